import type { StreamTopic } from '@headgate/domain';
import type { QueryClient } from '@tanstack/react-query';
import { upsertById } from '@/utils/collections';
import { type StreamMessage, subscribeToStream } from './eventStream';

// A query whose key starts with `[districtId, topic]` follows that topic of the event stream.

const FLUSH_INTERVAL_MS = 120;

/** The whole list of these topics is cached under exactly `[districtId, topic]`, and is patched without a refetch. */
const listTopics = ['station', 'gate', 'camera'] as const;
type ListTopic = (typeof listTopics)[number];

type Resource = StreamMessage['data'];

export function upsertCachedItems(
  queryClient: QueryClient,
  districtId: string,
  topic: ListTopic,
  updates: readonly Resource[],
): void {
  queryClient.setQueryData<Resource[]>([districtId, topic], (items) => items && upsertById(items, updates));
}

function getAffectedTopics(topic: StreamTopic): readonly StreamTopic[] {
  return topic === 'deletion' ? listTopics : [topic];
}

function applyMessages(
  queryClient: QueryClient,
  districtId: string,
  topic: StreamTopic,
  resources: Resource[],
): void {
  const listTopic = listTopics.find((candidate) => candidate === topic);
  // Patching a list whose refetch failed would make its other, stale items look current.
  if (listTopic && queryClient.getQueryState([districtId, topic])?.status === 'success') {
    upsertCachedItems(queryClient, districtId, listTopic, resources);
    return;
  }
  for (const affectedTopic of getAffectedTopics(topic))
    void queryClient.invalidateQueries({ queryKey: [districtId, affectedTopic] });
}

/** Applies stream messages to the cache in batches until the returned function is called. */
export function syncCacheWithStream(queryClient: QueryClient, districtId: string): () => void {
  const pendingResources = new Map<StreamTopic, Map<string, Resource>>();
  let timer: ReturnType<typeof setTimeout> | undefined;

  function flushMessages(): void {
    for (const [topic, resources] of pendingResources) {
      // A response in flight may be older than these messages, so they are applied after it.
      if (queryClient.isFetching({ queryKey: [districtId, topic] }) > 0) continue;
      pendingResources.delete(topic);
      applyMessages(queryClient, districtId, topic, [...resources.values()]);
    }
    timer = pendingResources.size > 0 ? setTimeout(flushMessages, FLUSH_INTERVAL_MS) : undefined;
  }

  const unsubscribe = subscribeToStream(({ topic, data }) => {
    pendingResources.set(
      topic,
      (pendingResources.get(topic) ?? new Map<string, Resource>()).set(data.id, data),
    );
    timer ??= setTimeout(flushMessages, FLUSH_INTERVAL_MS);
  });
  return () => {
    unsubscribe();
    clearTimeout(timer);
  };
}
