import { type DistrictEvent, formatDay, toLocalDate } from '@headgate/domain';
import { spacing } from '@headgate/theme';
import { FlashList } from '@shopify/flash-list';
import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import { type ReactNode, useCallback, useMemo, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { QueryView } from '@/components/ui/QueryView';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { useDistrict } from '@/contexts/SessionContext';
import { useEventPageTrimming } from '@/hooks/useEvents';
import { useScrollProps } from '@/hooks/useScrollProps';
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
  // Cancelling a running refetch would lose the event that caused it.
  const loadNextPage = (): void => void (query.hasNextPage && query.fetchNextPage({ cancelRefetch: false }));

  return (
    <FlashList
      {...useScrollProps()}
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
      ListFooterComponent={
        query.hasNextPage ? (
          <Button
            label="Show earlier events"
            variant="secondary"
            isCompact
            isLoading={query.isFetchingNextPage}
            onPress={loadNextPage}
          />
        ) : null
      }
      onScroll={({ nativeEvent }) => void (scrollOffset.current = nativeEvent.contentOffset.y)}
      onEndReached={loadNextPage}
      onEndReachedThreshold={1}
      // Otherwise the list would scroll to hide an event that arrives at the top.
      maintainVisibleContentPosition={{ disabled: true }}
    />
  );
}

const styles = StyleSheet.create({
  heading: { paddingBottom: spacing.gap },
  placeholder: { paddingTop: spacing.gap },
});
