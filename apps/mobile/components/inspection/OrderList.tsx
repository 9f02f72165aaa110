import { isOrderOpen, type OrderStatus, orderStatuses } from '@headgate/domain';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { EmptyState } from '@/components/ui/EmptyState';
import { FloatingButton } from '@/components/ui/FloatingButton';
import { OfflineBar } from '@/components/ui/OfflineBar';
import { PagedList } from '@/components/ui/PagedList';
import { QueryView } from '@/components/ui/QueryView';
import { Column } from '@/components/ui/Stack';
import { usePermission } from '@/contexts/SessionContext';
import { useOpenOrders, useOrderCounts, useOrderPages } from '@/hooks/useOrders';
import { useAppNavigation } from '@/navigation/types';
import { upsertById } from '@/utils/collections';
import { OrderRow } from './OrderRow';
import { orderBadges } from './orderText';
import { RefusedUploadCard } from './RefusedUploadCard';

/** Open orders by due time, followed by closed ones, latest first. */
export function OrderList(): ReactNode {
  const navigation = useAppNavigation();
  const canManage = usePermission('workOrder:manage');
  const [filter, setFilter] = useState<OrderStatus | null>(null);
  const isOpenFilter = filter !== null && isOrderOpen({ status: filter });
  const openQuery = useOpenOrders();
  const closedQuery = useOrderPages(isOpenFilter ? null : (filter ?? 'closed'));
  const counts = useOrderCounts().data;

  const openOrders = [...(openQuery.data ?? [])].sort(
    (first, second) => Date.parse(first.dueAt) - Date.parse(second.dueAt),
  );
  // An order that has just been closed is briefly in both lists.
  const orders = upsertById(openOrders, closedQuery.data ?? []).filter(
    ({ status }) => !filter || status === filter,
  );
  const filterOptions = [
    { value: null, label: 'All', count: counts && Object.values(counts).reduce((sum, count) => sum + count) },
    ...orderStatuses.map((value) => ({ value, label: orderBadges[value].label, count: counts?.[value] })),
  ];
  const guidance = canManage
    ? 'Create an order to send an inspector to one or more stations.'
    : 'Orders appear here as soon as a project lead assigns them to you.';

  const header = (
    <Column gap={5} style={styles.header}>
      <OfflineBar query={openQuery} />
      <RefusedUploadCard />
      <ChipGroup isScrollable label="Status" options={filterOptions} value={filter} onChange={setFilter} />
    </Column>
  );
  const emptyContent = (
    <QueryView
      query={isOpenFilter || !openQuery.data ? openQuery : closedQuery}
      skeletonHeights={[98, 98, 98, 98]}
    >
      {() => (
        <EmptyState
          icon={ClipboardCheck}
          title={filter ? `No ${filter} orders` : 'No orders yet'}
          message={filter ? 'Choose All to see the other orders.' : guidance}
        />
      )}
    </QueryView>
  );

  return (
    <>
      <PagedList
        query={closedQuery}
        hasFloatingButton={canManage}
        data={orders}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <OrderRow order={item} />}
        ListHeaderComponent={header}
        ListEmptyComponent={emptyContent}
      />
      {canManage && <FloatingButton label="New order" onPress={() => navigation.navigate('OrderForm')} />}
    </>
  );
}

const styles = StyleSheet.create({ header: { paddingBottom: 6 } });
