import {
  type DistrictMember,
  isOrderOpen,
  type OrderAction,
  orderActions,
  type OrderCounts,
  type OrderDetail,
  type OrderQuery,
  type WorkOrder,
} from '@headgate/domain';
import {
  skipToken,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  useMutation,
  type UseMutationResult,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import { showToast } from '@/components/ui/Toast';
import { useDistrict, usePermission } from '@/contexts/SessionContext';
import {
  fetchInspectors,
  fetchOpenOrders,
  fetchOrder,
  fetchOrderCounts,
  fetchOrderPage,
  sendOrderAction,
} from '@/services/orderApi';
import { flattenPages, upsertById } from '@/utils/collections';
import { useAcceptedOrders, useFieldWork } from './useFieldWork';

/** A query whose data may come from the orders stored on the phone. */
type OfflineQuery<Data> = Pick<UseQueryResult<Data>, 'data' | 'dataUpdatedAt' | 'error' | 'isError'>;

function mergeStoredData<Data>(
  query: UseQueryResult<Data>,
  data: Data,
  storedAtMs: number,
): OfflineQuery<Data> {
  const { error, isError, dataUpdatedAt } = query;
  return { data, error, isError, dataUpdatedAt: Math.max(dataUpdatedAt, storedAtMs) };
}

/** Loads every assigned or accepted order that the user may see. */
export function useOpenOrders(): OfflineQuery<WorkOrder[]> {
  const districtId = useDistrict().id;
  const query = useQuery({
    queryKey: [districtId, 'workOrder', 'open'],
    queryFn: () => fetchOpenOrders(districtId),
    enabled: usePermission('workOrder:read'),
  });
  const storedOrders = useAcceptedOrders().filter((order) => order.districtId === districtId);
  if (!storedOrders[0]) return query;
  return mergeStoredData(query, upsertById(query.data ?? [], storedOrders), storedOrders[0].storedAtMs);
}

/** Loads orders page by page, latest change of status first; a null `status` loads nothing. */
export function useOrderPages(status: OrderQuery['status'] | null): UseInfiniteQueryResult<WorkOrder[]> {
  const districtId = useDistrict().id;
  return useInfiniteQuery({
    queryKey: [districtId, 'workOrder', 'pages', status],
    queryFn: status
      ? ({ pageParam }) => fetchOrderPage(districtId, { status, cursor: pageParam || undefined })
      : skipToken,
    initialPageParam: '',
    getNextPageParam: ({ nextCursor }) => nextCursor,
    select: flattenPages,
  });
}

export function useOrderCounts(): UseQueryResult<OrderCounts> {
  const districtId = useDistrict().id;
  return useQuery({
    queryKey: [districtId, 'workOrder', 'counts'],
    queryFn: () => fetchOrderCounts(districtId),
  });
}

export function useOrder(id: string): OfflineQuery<OrderDetail> {
  const districtId = useDistrict().id;
  const query = useQuery({
    queryKey: [districtId, 'workOrder', id],
    queryFn: () => fetchOrder({ districtId, id }),
  });
  const storedOrder = useAcceptedOrders().find((order) => order.id === id);
  if (!storedOrder || (query.data && !isOrderOpen(query.data))) return query;
  return mergeStoredData<OrderDetail>(query, storedOrder, storedOrder.storedAtMs);
}

export function useInspectors(): UseQueryResult<DistrictMember[]> {
  const districtId = useDistrict().id;
  return useQuery({
    queryKey: [districtId, 'inspectors'],
    queryFn: () => fetchInspectors(districtId),
    staleTime: 0,
  });
}

export function useOrderAction(order: WorkOrder): UseMutationResult<void, Error, OrderAction> {
  const queryClient = useQueryClient();
  const { queue, acceptedOrders } = useFieldWork();
  const queryKey = [order.districtId, 'workOrder'];
  return useMutation({
    async mutationFn(action) {
      if (action === 'submit') {
        await queue.flushEntries();
        const entries = queue.store.getValue();
        const refusal = entries.some(({ workOrderId }) => workOrderId === order.id) && entries[0]?.refusal;
        if (refusal) throw new Error(`Not submitted. ${refusal.message}`);
      }
      const newOrder = await sendOrderAction(order, action);
      // A response in flight would bring back the previous status.
      await queryClient.cancelQueries({ queryKey });
      queryClient.setQueryData([...queryKey, order.id], newOrder);
      await acceptedOrders.updateOrder(newOrder);
    },
    onSuccess: (_result, action) => showToast(`Order ${orderActions[action].status}`),
    onSettled: () => void queryClient.invalidateQueries({ queryKey }),
  });
}
