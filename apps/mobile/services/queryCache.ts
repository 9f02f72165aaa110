import { DAY_MS, SECOND_MS } from '@headgate/domain';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { QueryClient } from '@tanstack/react-query';
import type { PersistedClient, PersistQueryClientProviderProps } from '@tanstack/react-query-persist-client';
import manifest from '@/package.json';
import { getApiHeaders } from './apiClient';

const CACHE_KEY = 'headgate.cache';
const CACHE_LIFETIME_MS = 14 * DAY_MS;
/** Android's AsyncStorage cannot read a value above 2 MB and holds 6 MB in all; the upload queue needs the rest. */
const MAX_CACHE_BYTES = 1_500_000;
/** Upper estimate for a query's key and state. */
const QUERY_METADATA_BYTES = 1000;

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      // The event stream invalidates queries, also after a lost connection, so they need no retries of their own.
      queries: { networkMode: 'always', retry: false, staleTime: 30 * SECOND_MS, gcTime: CACHE_LIFETIME_MS },
      // The default mode would hold an offline mutation and replay it later: a stale gate command.
      mutations: { networkMode: 'always', retry: false },
    },
  });
}

const byteCountsByData = new WeakMap<object, number>();

/** Live updates trigger a save every few seconds, so unchanged data is not measured again. */
function measureBytes(data: object): number {
  const byteCount = byteCountsByData.get(data) ?? new TextEncoder().encode(JSON.stringify(data)).length;
  byteCountsByData.set(data, byteCount);
  return byteCount;
}

/** Keeps the queries that fit `MAX_CACHE_BYTES`: short keys, which are the main lists, then the most recent. */
export function serializeCache(client: PersistedClient): string {
  let remainingBytes = MAX_CACHE_BYTES;
  const queries = client.clientState.queries
    .map((query) => ({
      ...query,
      state: {
        ...query.state,
        status: 'success',
        error: null,
        fetchFailureReason: null,
        isInvalidated: true,
      },
    }))
    .sort(
      (first, second) =>
        first.queryKey.length - second.queryKey.length ||
        second.state.dataUpdatedAt - first.state.dataUpdatedAt,
    )
    .filter((query) => {
      const byteCount = QUERY_METADATA_BYTES + measureBytes(new Object(query.state.data));
      if (byteCount > remainingBytes) return false;
      remainingBytes -= byteCount;
      return true;
    });
  return JSON.stringify({ ...client, clientState: { queries, mutations: [] } });
}

const persister = createAsyncStoragePersister({
  storage: {
    ...AsyncStorage,
    // A throttled save can run after sign-out has deleted the cache.
    setItem: (key, json) => getApiHeaders().Authorization && AsyncStorage.setItem(key, json),
  },
  key: CACHE_KEY,
  throttleTime: 3 * SECOND_MS,
  serialize: serializeCache,
});

/** A query with `meta: { isTransient: true }` is not stored. */
export function getPersistOptions(userId: string): PersistQueryClientProviderProps['persistOptions'] {
  return {
    persister,
    maxAge: CACHE_LIFETIME_MS,
    // Discards the cache of another user or app version.
    buster: `${userId}:${manifest.version}`,
    dehydrateOptions: {
      shouldDehydrateQuery: ({ state, meta }) => state.data !== undefined && !meta?.isTransient,
    },
  };
}

export function deleteStoredCache(): Promise<void> {
  return AsyncStorage.removeItem(CACHE_KEY);
}
