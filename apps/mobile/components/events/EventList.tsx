import { type DistrictEvent, formatDay, toLocalDate } from '@headgate/domain';
import { spacing } from '@headgate/theme';
import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import { type ReactNode, useCallback, useMemo, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { PagedList } from '@/components/ui/PagedList';
import { QueryView } from '@/components/ui/QueryView';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { useDistrict } from '@/contexts/SessionContext';
import { useEventPageTrimming } from '@/hooks/useEvents';
import { groupBy } from '@/utils/collections';
import { type EventFilter, toEventQuery } from './eventFilter';
import { EventRow } from './EventRow';

const ROW_HEIGHT = 88;

interface EventListProps {
  filter: EventFilter;
  query: UseInfiniteQueryResult<DistrictEvent[]>;
  today: string;
  emptyContent: ReactNode;
}

/** Paged events under a heading per district-local day. */
export function EventList({ filter, query, today, emptyContent }: EventListProps): ReactNode {
  const { timeZone } = useDistrict();
  const scrollOffset = useRef(0);
  const isAtTop = useCallback(() => scrollOffset.current < ROW_HEIGHT, []);
  useEventPageTrimming(filter, isAtTop);
  // Cached days may have left a preset's period since they were loaded.
  const fromDate = toEventQuery(filter, today).from ?? '';
  const items = useMemo(
    () =>
      [...groupBy(query.data ?? [], ({ at }) => toLocalDate(at, timeZone))]
        .filter(([date]) => date >= fromDate)
        .flatMap(([date, events]) => [date, ...events]),
    [query.data, timeZone, fromDate],
  );

  return (
    <PagedList
      query={query}
      data={items}
      keyExtractor={(item) => (typeof item === 'string' ? item : item.id)}
      getItemType={(item) => typeof item}
      renderItem={({ item }) =>
        typeof item === 'string' ? (
          <View style={styles.heading}>
            <SectionTitle>{formatDay(item, today)}</SectionTitle>
          </View>
        ) : (
          <EventRow event={item} />
        )
      }
      ListEmptyComponent={
        <View style={styles.placeholder}>
          <QueryView query={query} skeletonHeights={Array<number>(6).fill(ROW_HEIGHT)}>
            {() => emptyContent}
          </QueryView>
        </View>
      }
      onScroll={({ nativeEvent }) => void (scrollOffset.current = nativeEvent.contentOffset.y)}
    />
  );
}

const styles = StyleSheet.create({
  heading: { paddingBottom: spacing.gap },
  placeholder: { paddingTop: spacing.gap },
});
