import { formatCount } from '@headgate/domain';
import { formatOutstandingCount } from '@/components/events/eventStatus';
import { usePermission } from '@/contexts/SessionContext';
import { useOutstandingCount } from './useEvents';
import { useIsUploadRefused } from './useFieldWork';
import { useOpenOrders } from './useOrders';

export function useEventsTabBadge(): string | undefined {
  const count = useOutstandingCount();
  return count > 0 ? `${formatOutstandingCount(count)} new` : undefined;
}

/** Marks the tab while the inspector has an order to accept or a refused upload to decide on. */
export function useInspectionTabBadge(): string | undefined {
  const canPerform = usePermission('workOrder:perform');
  const newOrderCount = useOpenOrders().data?.filter(({ status }) => status === 'assigned').length;
  if (useIsUploadRefused()) return 'upload refused';
  return canPerform && newOrderCount ? formatCount(newOrderCount, 'new order') : undefined;
}
