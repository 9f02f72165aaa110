import type { DistrictEvent } from '@headgate/domain';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useDistrict } from '@/contexts/SessionContext';
import { fetchEventPage } from '@/services/eventApi';

const RECENT_EVENT_COUNT = 5;

export function useRecentEvents(stationId: string): UseQueryResult<DistrictEvent[]> {
  const districtId = useDistrict().id;
  return useQuery({
    queryKey: [districtId, 'event', 'recent', stationId],
    queryFn: async () => (await fetchEventPage(districtId, { stationId, limit: RECENT_EVENT_COUNT })).items,
  });
}
