import { type DistrictEvent, type Page, toLocalDate } from '@headgate/domain';
import {
  type InfiniteData,
  type QueryKey,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  useMutation,
  type UseMutationResult,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useEffect } from 'react';
import { type EventFilter, toEventQuery } from '@/components/events/eventFilter';
import { useDistrict } from '@/contexts/SessionContext';
import { acknowledgeEvents, fetchEvent, fetchEventPage, fetchEventSummary } from '@/services/eventApi';
import { subscribeToStream } from '@/services/eventStream';
import { getServerTimeMs } from '@/services/serverClock';
import { flattenPages } from '@/utils/collections';

const RECENT_EVENT_COUNT = 5;

type EventPages = InfiniteData<Page<DistrictEvent>>;

/** A preset's key has no dates, so that its cached pages are still found offline on the next day. */
function getListKey(districtId: string, filter: EventFilter): QueryKey {
  return [districtId, 'event', 'list', filter];
}

export function useEventList(filter: EventFilter): UseInfiniteQueryResult<DistrictEvent[]> {
  const { id: districtId, timeZone } = useDistrict();
  return useInfiniteQuery({
    queryKey: getListKey(districtId, filter),
    queryFn: ({ pageParam: cursor }) =>
      fetchEventPage(districtId, {
        ...toEventQuery(filter, toLocalDate(getServerTimeMs(), timeZone)),
        cursor,
      }),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: ({ nextCursor }) => nextCursor,
    select: flattenPages,
  });
}

/** A live event refetches every loaded page, so the later pages are dropped first while `isAtTop` returns true. */
export function useEventPageTrimming(filter: EventFilter, isAtTop: () => boolean): void {
  const queryClient = useQueryClient();
  const districtId = useDistrict().id;
  useEffect(
    () =>
      subscribeToStream(({ topic }) => {
        if (topic !== 'event' || !isAtTop()) return;
        queryClient.setQueryData<EventPages>(getListKey(districtId, filter), (data) =>
          data && data.pages.length > 1
            ? { pages: data.pages.slice(0, 1), pageParams: data.pageParams.slice(0, 1) }
            : undefined,
        );
      }),
    [queryClient, districtId, filter, isAtTop],
  );
}

export function useRecentEvents(stationId: string): UseQueryResult<DistrictEvent[]> {
  const districtId = useDistrict().id;
  return useQuery({
    queryKey: [districtId, 'event', 'recent', stationId],
    queryFn: async () => (await fetchEventPage(districtId, { stationId, limit: RECENT_EVENT_COUNT })).items,
  });
}

/** Starts from the newest cached list that has the event, so that a row opens at once, also offline. */
export function useEvent(eventId: string): UseQueryResult<DistrictEvent> {
  const queryClient = useQueryClient();
  const districtId = useDistrict().id;

  function findListedEvent(): { event: DistrictEvent; updatedAtMs: number } | undefined {
    return ['list', 'recent']
      .flatMap((listName) =>
        queryClient.getQueryCache().findAll({ queryKey: [districtId, 'event', listName] }),
      )
      .flatMap(({ state }) => {
        const data = (state.data ?? []) as DistrictEvent[] | EventPages;
        const event = (Array.isArray(data) ? data : flattenPages(data)).find(({ id }) => id === eventId);
        return event ? [{ event, updatedAtMs: state.dataUpdatedAt }] : [];
      })
      .sort((first, second) => second.updatedAtMs - first.updatedAtMs)[0];
  }

  return useQuery({
    queryKey: [districtId, 'event', 'detail', eventId],
    queryFn: () => fetchEvent(districtId, eventId),
    initialData: () => findListedEvent()?.event,
    initialDataUpdatedAt: () => findListedEvent()?.updatedAtMs,
    staleTime: 0,
  });
}

export function useOutstandingCount(): number {
  const districtId = useDistrict().id;
  const { data } = useQuery({
    queryKey: [districtId, 'event', 'summary'],
    queryFn: () => fetchEventSummary(districtId),
  });
  return data?.outstandingCount ?? 0;
}

export function useAcknowledgeEvents(): UseMutationResult<DistrictEvent[], Error, string[]> {
  const queryClient = useQueryClient();
  const districtId = useDistrict().id;
  return useMutation({
    mutationFn: (eventIds) => acknowledgeEvents(districtId, eventIds),
    onSuccess(events) {
      for (const event of events)
        queryClient.setQueriesData({ queryKey: [districtId, 'event', 'detail', event.id] }, event);
      void queryClient.invalidateQueries({ queryKey: [districtId, 'event'] });
    },
  });
}
