import { formatShortTime } from '@headgate/domain';
import { useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { useDistrict } from '@/contexts/SessionContext';
import { isOfflineStore } from '@/services/connection';
import { getServerTimeMs } from '@/services/serverClock';
import { useStore } from '@/utils/store';
import { Notice } from './Notice';

interface OfflineBarProps {
  /** The screen's main query. */
  query: Pick<UseQueryResult, 'dataUpdatedAt' | 'isError'>;
}

/** Shows the age of cached data that could not be refreshed; renders nothing otherwise. */
export function OfflineBar({ query: { dataUpdatedAt, isError } }: OfflineBarProps): ReactNode {
  const queryClient = useQueryClient();
  const { timeZone } = useDistrict();
  const isOffline = useStore(isOfflineStore);
  if (dataUpdatedAt === 0 || !(isOffline || isError)) return null;
  const time = formatShortTime(getServerTimeMs(dataUpdatedAt), getServerTimeMs(), timeZone);
  return (
    <Notice
      tone="warning"
      icon={WifiOff}
      message={`Offline, data from ${time}`}
      actionLabel="Retry"
      onPress={() => void queryClient.invalidateQueries()}
    />
  );
}
