import { MINUTE_MS, type Statistics, type StatisticsQuery, type Usage } from '@headgate/domain';
import { useFocusEffect } from '@react-navigation/native';
import { skipToken, useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { useCallback } from 'react';
import { AppState } from 'react-native';
import { useDistrict } from '@/contexts/SessionContext';
import { fetchStatistics, fetchUsage } from '@/services/statisticsApi';

/**
 * Reports have no stream topic, so they are refetched when their screen is shown and then every minute.
 * `refetchInterval` would continue in a hidden tab.
 */
function useRefetchWhileFocused(districtId: string, reportName: string): void {
  const queryClient = useQueryClient();
  useFocusEffect(
    useCallback(() => {
      function refetchReport(): void {
        if (AppState.currentState !== 'active') return;
        void queryClient.invalidateQueries({ queryKey: [districtId, reportName] }, { cancelRefetch: false });
      }
      refetchReport();
      const timer = setInterval(refetchReport, MINUTE_MS);
      return () => clearInterval(timer);
    }, [queryClient, districtId, reportName]),
  );
}

/** Loads nothing while `stationIds` is empty. */
export function useStatistics(query: StatisticsQuery): UseQueryResult<Statistics> {
  const districtId = useDistrict().id;
  useRefetchWhileFocused(districtId, 'statistics');
  return useQuery({
    // Series are large: the stored cache drops the longest keys first, and unused series leave memory early.
    queryKey: [districtId, 'statistics', query.metric, query.from, query.to, ...query.stationIds],
    gcTime: 15 * MINUTE_MS,
    queryFn: query.stationIds.length > 0 ? () => fetchStatistics(districtId, query) : skipToken,
  });
}

export function useUsage(period: string, stationId?: string): UseQueryResult<Usage> {
  const districtId = useDistrict().id;
  useRefetchWhileFocused(districtId, 'usage');
  return useQuery({
    queryKey: [districtId, 'usage', 'period', period, 'station', stationId ?? 'all'],
    queryFn: () => fetchUsage(districtId, { period, stationId }),
  });
}
