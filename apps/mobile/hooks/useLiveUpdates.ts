import NetInfo from '@react-native-community/netinfo';
import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useDistrict, useSession } from '@/contexts/SessionContext';
import { isOfflineStore } from '@/services/connection';
import { openEventStream } from '@/services/eventStream';
import { syncCacheWithStream } from '@/services/liveCache';
import { useIsAppActive } from './useIsAppActive';

// By default NetInfo polls a third-party host.
NetInfo.configure({ reachabilityShouldRun: () => false });

/** Keeps the current district's cached data live while the app is in the foreground and has a network. */
export function useLiveUpdates(): void {
  const queryClient = useQueryClient();
  const districtId = useDistrict().id;
  const { refreshProfile } = useSession();
  const isAppActive = useIsAppActive();
  const [hasNetwork, setHasNetwork] = useState(true);

  useEffect(() => NetInfo.addEventListener(({ isConnected }) => setHasNetwork(isConnected !== false)), []);
  useEffect(() => syncCacheWithStream(queryClient, districtId), [queryClient, districtId]);
  useEffect(() => {
    if (!hasNetwork) isOfflineStore.setValue(true);
    if (!hasNetwork || !isAppActive) return undefined;
    // Failures show through the offline bar.
    return openEventStream(
      districtId,
      () => void Promise.allSettled([queryClient.invalidateQueries(), refreshProfile()]),
    );
  }, [queryClient, districtId, refreshProfile, hasNetwork, isAppActive]);
}
