import { isFixCurrent, type LocationFix, MAX_FIX_AGE_MS, SECOND_MS } from '@headgate/domain';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';
import type { LocationAccess } from '@/adapters/inspection';
import { useAdapters } from '@/contexts/AdaptersContext';
import { locationFixStore, recordTrack, watchLocation } from '@/services/trackRecorder';
import { useStore } from '@/utils/store';
import { useFieldWork } from './useFieldWork';
import { useIsAppActive } from './useIsAppActive';
import { useNow } from './useNow';

/** Polled, because neither system reports a change of the permission or of its location switch. */
export function useLocationAccess(isEnabled = true): UseQueryResult<LocationAccess> {
  const { locationProvider } = useAdapters();
  return useQuery({
    queryKey: ['locationAccess'],
    queryFn: () => locationProvider.getAccess(),
    enabled: useIsAppActive() && isEnabled,
    staleTime: 0,
    refetchInterval: 2 * SECOND_MS,
    meta: { isTransient: true },
  });
}

/** Returns the latest fix, or null if there is none or it is too old to use. */
export function useCurrentFix(): LocationFix | null {
  const fix = useStore(locationFixStore);
  const nowMs = useNow(fix ? [fix.atMs + MAX_FIX_AGE_MS + 1] : []);
  return fix && isFixCurrent(fix, nowMs) ? fix : null;
}

/** Queues the track of every accepted order while the app is open and may use the location. */
export function useTrackRecording(): void {
  const { locationProvider } = useAdapters();
  const { queue, acceptedOrders } = useFieldWork();
  const isAppActive = useIsAppActive();
  const isGranted = useLocationAccess().data === 'granted';

  useEffect(() => {
    if (!isAppActive || !isGranted) return undefined;
    const stopRecording = recordTrack((point) =>
      Promise.all(acceptedOrders.store.getValue().map((order) => queue.addTrackPoint(order, point))),
    );
    const stopWatching = watchLocation(locationProvider);
    return () => {
      stopRecording();
      stopWatching();
    };
  }, [locationProvider, queue, acceptedOrders, isAppActive, isGranted]);
}
