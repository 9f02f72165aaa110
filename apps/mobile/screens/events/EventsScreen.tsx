import { toLocalDate } from '@headgate/domain';
import { spacing } from '@headgate/theme';
import Bell from 'lucide-react-native/icons/bell';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Search from 'lucide-react-native/icons/search';
import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';
import { defaultHistoryFilter, type EventFilter } from '@/components/events/eventFilter';
import { EventFilterBar } from '@/components/events/EventFilterBar';
import { EventList } from '@/components/events/EventList';
import { formatOutstandingCount } from '@/components/events/eventStatus';
import { OutstandingBar } from '@/components/events/OutstandingBar';
import { PermissionBanner } from '@/components/events/PermissionBanner';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { OfflineBar } from '@/components/ui/OfflineBar';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Column } from '@/components/ui/Stack';
import { TabScreen } from '@/components/ui/TabScreen';
import { useDistrict } from '@/contexts/SessionContext';
import { useEventList, useOutstandingCount } from '@/hooks/useEvents';
import { useNow } from '@/hooks/useNow';

function NoEvents({ filter, onReset }: { filter: EventFilter; onReset: () => void }): ReactNode {
  if (filter === 'outstanding') {
    return (
      <EmptyState
        icon={CircleCheck}
        tone="success"
        title="Nothing new"
        message="No alarm or fault is waiting to be acknowledged."
      />
    );
  }
  if (filter.type === null && filter.period === defaultHistoryFilter.period) {
    return (
      <EmptyState
        icon={Bell}
        title="No recent events"
        message="Alarms, faults and gate operations appear here as they happen. Change the dates to look further back."
      />
    );
  }
  return (
    <EmptyState icon={Search} title="No matching events" message="Try other dates or another type.">
      <Button label="Reset filters" variant="secondary" isCompact onPress={onReset} />
    </EmptyState>
  );
}

export function EventsScreen(): ReactNode {
  const today = toLocalDate(useNow(), useDistrict().timeZone);
  const outstandingCount = useOutstandingCount();
  const [isOutstandingView, setIsOutstandingView] = useState(false);
  const [historyFilter, setHistoryFilter] = useState(defaultHistoryFilter);
  const filter = isOutstandingView ? 'outstanding' : historyFilter;
  const query = useEventList(filter);
  const viewOptions = [
    { value: false, label: 'All' },
    { value: true, label: outstandingCount > 0 ? `New ${formatOutstandingCount(outstandingCount)}` : 'New' },
  ];

  return (
    <TabScreen
      title="Events"
      actions={
        <SegmentedControl
          label="View"
          options={viewOptions}
          value={isOutstandingView}
          onChange={setIsOutstandingView}
        />
      }
    >
      <Column gap={5} style={styles.header}>
        <OfflineBar query={query} />
        <PermissionBanner />
        {isOutstandingView ? (
          <OutstandingBar events={query.data ?? []} />
        ) : (
          <EventFilterBar filter={historyFilter} today={today} onChange={setHistoryFilter} />
        )}
      </Column>
      <EventList
        // Another filter starts at the top of its list.
        key={JSON.stringify(filter)}
        filter={filter}
        query={query}
        today={today}
        emptyContent={<NoEvents filter={filter} onReset={() => setHistoryFilter(defaultHistoryFilter)} />}
      />
    </TabScreen>
  );
}

const styles = StyleSheet.create({ header: { paddingHorizontal: spacing.gutter } });
