import { formatCount, formatDistance, isOrderOverdue, toEpochMs, type WorkOrder } from '@headgate/domain';
import type { ReactNode } from 'react';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useDistrict, usePermission } from '@/contexts/SessionContext';
import { useNow } from '@/hooks/useNow';
import { useCheckInCount } from '@/hooks/useOrderProgress';
import { useAppNavigation } from '@/navigation/types';
import { describeOrderTime, orderBadges } from './orderText';

export function OrderRow({ order }: { order: WorkOrder }): ReactNode {
  const navigation = useAppNavigation();
  const { timeZone } = useDistrict();
  const canManage = usePermission('workOrder:manage');
  const nowMs = useNow([toEpochMs(order.dueAt) + 1]);
  const doneCount = useCheckInCount(order);
  const pointCount = order.pointIds.length;
  return (
    <Card isListItem onPress={() => navigation.navigate('OrderDetail', { orderId: order.id })}>
      <Column gap={4}>
        <Row justify="space-between" align="flex-start">
          <Text variant="label">{order.title}</Text>
          <Badge {...orderBadges[order.status]} />
        </Row>
        <Text variant="caption">
          {canManage ? order.assigneeName : `From ${order.createdByName}`}
          {' · '}
          <Text variant="caption" tone={isOrderOverdue(order, nowMs) ? 'danger' : undefined}>
            {describeOrderTime(order, nowMs, timeZone)}
          </Text>
          {order.trackLengthM ? ` · ${formatDistance(order.trackLengthM)}` : ''}
        </Text>
      </Column>
      <Row>
        <Column fill>
          <ProgressBar
            label="Points checked in"
            fraction={doneCount / pointCount}
            color={order.status === 'cancelled' ? 'textMuted' : 'primary'}
          />
        </Column>
        <Text variant="caption">{`${doneCount} of ${formatCount(pointCount, 'point')}`}</Text>
      </Row>
    </Card>
  );
}
