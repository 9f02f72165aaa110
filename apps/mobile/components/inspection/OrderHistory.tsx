import { formatDayTime, isOrderOpen, type OrderStatus, type WorkOrder } from '@headgate/domain';
import type { ReactNode } from 'react';
import { type ActivityItem, ActivityList } from '@/components/ui/ActivityList';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { useDistrict } from '@/contexts/SessionContext';
import { formatInlineDayTime, orderBadges } from './orderText';

export function OrderHistory({ order, nowMs }: { order: WorkOrder; nowMs: number }): ReactNode {
  const { timeZone } = useDistrict();
  const dueText = `${isOrderOpen(order) ? 'due' : 'was due'} ${formatInlineDayTime(order.dueAt, nowMs, timeZone)}`;
  const transitions: [OrderStatus, string | null, string][] = [
    ['cancelled', order.cancelledAt, `Cancelled by ${order.cancelledByName}`],
    [
      'submitted',
      order.submittedAt,
      (order.submittedAt ?? '') > order.dueAt ? 'Submitted late' : 'Submitted',
    ],
    ['accepted', order.acceptedAt, `Accepted by ${order.assigneeName}`],
    ['assigned', order.createdAt, `${order.createdByName} assigned it to ${order.assigneeName}`],
  ];
  const items = transitions.flatMap(([status, at, title]): ActivityItem[] => {
    if (!at) return [];
    const caption = formatDayTime(at, nowMs, timeZone) + (status === 'assigned' ? ` · ${dueText}` : '');
    return [{ key: status, title, caption, tone: orderBadges[status].tone }];
  });
  return (
    <Card>
      <Text variant="label">History</Text>
      <ActivityList items={items} />
    </Card>
  );
}
