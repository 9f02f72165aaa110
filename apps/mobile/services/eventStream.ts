import { SECOND_MS, type StreamTopic, streamTopics } from '@headgate/domain';
import EventSource from 'react-native-sse';
import { getApiHeaders, getApiUrl, REQUEST_TIMEOUT_MS } from './apiClient';
import { isLiveStore, isOfflineStore } from './connection';

/** Three missed heartbeats. */
const SILENCE_TIMEOUT_MS = 45 * SECOND_MS;
const MAX_RECONNECT_DELAY_MS = 15 * SECOND_MS;
/** XMLHttpRequest keeps the whole response in memory. */
const MAX_RESPONSE_LENGTH = 2_000_000;

export interface StreamMessage {
  topic: StreamTopic;
  data: { id: string };
}

const messageListeners = new Set<(message: StreamMessage) => void>();

export function subscribeToStream(listener: (message: StreamMessage) => void): () => void {
  messageListeners.add(listener);
  return () => messageListeners.delete(listener);
}

/**
 * Keeps the district's event stream open until the returned function is called.
 * `onGap` runs whenever changes may have been missed: on each connect and after each failed attempt.
 */
export function openEventStream(districtId: string, onGap: () => void): () => void {
  const path = `/districts/${districtId}/stream`;
  let source: EventSource<StreamTopic | 'heartbeat'> | undefined;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let failureCount = 0;

  function restartTimer(callback: () => void, delayMs: number): void {
    clearTimeout(timer);
    timer = setTimeout(callback, delayMs);
  }

  function disconnect(): void {
    clearTimeout(timer);
    const closedSource = source;
    source = undefined;
    closedSource?.removeAllEventListeners();
    // Deferred: after dispatching an event the library may schedule a reconnect, which `close` must cancel.
    // A timer would not do, because Android runs none in the background.
    queueMicrotask(() => closedSource?.close());
    isLiveStore.setValue(false);
  }

  function handleFailure(): void {
    disconnect();
    onGap();
    restartTimer(
      connect,
      Math.min(MAX_RECONNECT_DELAY_MS, SECOND_MS * 2 ** failureCount++) * (0.5 + Math.random() / 2),
    );
  }

  function connect(): void {
    disconnect();
    let responseLength = 0;
    // The library reports nothing when the server ends a stream; it reopens it after `pollingInterval`.
    source = new EventSource(getApiUrl(path), {
      headers: getApiHeaders(path),
      timeoutBeforeConnection: 0,
      pollingInterval: SECOND_MS,
      lineEndingCharacter: '\n',
    });
    restartTimer(handleFailure, REQUEST_TIMEOUT_MS);
    source.addEventListener('error', handleFailure);
    source.addEventListener('open', () => isLiveStore.setValue(false));
    source.addEventListener('heartbeat', () => {
      restartTimer(handleFailure, SILENCE_TIMEOUT_MS);
      if (isLiveStore.getValue()) return;
      failureCount = 0;
      isLiveStore.setValue(true);
      onGap();
    });
    for (const topic of streamTopics) {
      source.addEventListener(topic, ({ data: json }) => {
        if (!json) return;
        const data = JSON.parse(json) as StreamMessage['data'];
        messageListeners.forEach((listener) => listener({ topic, data }));
        responseLength += json.length;
        if (responseLength > MAX_RESPONSE_LENGTH) connect();
      });
    }
  }

  connect();
  const unsubscribe = isOfflineStore.subscribe(() => {
    // A response ends the backoff early; a failed request means that the stream is probably dead too.
    if (isOfflineStore.getValue() ? isLiveStore.getValue() : !source) restartTimer(connect, SECOND_MS);
  });
  return () => {
    unsubscribe();
    disconnect();
  };
}
