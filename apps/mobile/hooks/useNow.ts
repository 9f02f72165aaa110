import { SECOND_MS } from '@headgate/domain';
import { useSyncExternalStore } from 'react';
import { getServerTimeMs } from '@/services/serverClock';

const listeners = new Set<() => void>();
let timer: ReturnType<typeof setInterval> | undefined;

function subscribeToTicks(listener: () => void): () => void {
  if (listeners.size === 0) timer = setInterval(() => listeners.forEach((notify) => notify()), SECOND_MS / 2);
  listeners.add(listener);
  return () => {
    listeners.delete(listener);
    if (listeners.size === 0) clearInterval(timer);
  };
}

/** Returns the server's time. The component re-renders every 10 s, and when one of `boundariesMs` is reached. */
export function useNow(boundariesMs: readonly number[] = []): number {
  return useSyncExternalStore(subscribeToTicks, () => {
    const nowMs = getServerTimeMs();
    return boundariesMs.reduce(
      (latestMs, boundaryMs) => (boundaryMs <= nowMs ? Math.max(latestMs, boundaryMs) : latestMs),
      nowMs - (nowMs % (10 * SECOND_MS)),
    );
  });
}
