import { MINUTE_MS, type Sparkline, type Station } from '@headgate/domain';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useDistrict } from '@/contexts/SessionContext';
import { fetchSparkline, fetchStations } from '@/services/stationApi';

export function useStations<Result = Station[]>(
  select?: (stations: Station[]) => Result,
): UseQueryResult<Result> {
  const districtId = useDistrict().id;
  return useQuery({ queryKey: [districtId, 'station'], queryFn: () => fetchStations(districtId), select });
}

/** `data` is null if the station does not exist. */
export function useStation(stationId: string | undefined): UseQueryResult<Station | null> {
  return useStations((stations) => stations.find(({ id }) => id === stationId) ?? null);
}

export function useSparkline(stationId: string): UseQueryResult<Sparkline> {
  const districtId = useDistrict().id;
  return useQuery({
    queryKey: [districtId, 'sparkline', stationId],
    queryFn: () => fetchSparkline(districtId, stationId),
    refetchInterval: MINUTE_MS / 2,
  });
}
