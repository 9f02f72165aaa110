import {
  formatDistance,
  formatDuration,
  formatTime,
  getTrackDurationMs,
  isOrderOpen,
  isOrderOverdue,
  type OrderDetail,
  toEpochMs,
  UNKNOWN_VALUE,
} from '@headgate/domain';
import Ban from 'lucide-react-native/icons/ban';
import type { PropsWithChildren, ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { LocationNotice } from '@/components/inspection/LocationNotice';
import { InspectorActions, LeadActions } from '@/components/inspection/OrderActions';
import { OrderHistory } from '@/components/inspection/OrderHistory';
import { OrderMap } from '@/components/inspection/OrderMap';
import { describeOrderTime, orderBadges } from '@/components/inspection/orderText';
import { PointList } from '@/components/inspection/PointList';
import { ProgressRing } from '@/components/inspection/ProgressRing';
import { RefusedUploadCard } from '@/components/inspection/RefusedUploadCard';
import { Card } from '@/components/ui/Card';
import { FactTiles } from '@/components/ui/FactTiles';
import { Notice } from '@/components/ui/Notice';
import { OfflineBar } from '@/components/ui/OfflineBar';
import { QueryView } from '@/components/ui/QueryView';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { StackScreen } from '@/components/ui/StackScreen';
import { Text } from '@/components/ui/Text';
import { useDistrict, usePermission } from '@/contexts/SessionContext';
import { useNow } from '@/hooks/useNow';
import { useOrderPoints, useOrderTrack } from '@/hooks/useOrderProgress';
import { useOrder } from '@/hooks/useOrders';
import { type StackRouteProps, useAppNavigation } from '@/navigation/types';

const MAP_HEIGHT_FRACTION = 0.31;

/** `children` are shown above the content. */
function LoadedOrder({ order, children }: PropsWithChildren<{ order: OrderDetail }>): ReactNode {
  const navigation = useAppNavigation();
  const { timeZone } = useDistrict();
  const mapHeight = useWindowDimensions().height * MAP_HEIGHT_FRACTION;
  const canManage = usePermission('workOrder:manage');
  const nowMs = useNow([toEpochMs(order.dueAt) + 1]);
  const points = useOrderPoints(order);
  const { track, query: trackQuery } = useOrderTrack(order);
  const openPoints = points.filter(({ checkIn }) => !checkIn);
  const isActive = !canManage && order.status === 'accepted';

  return (
    <StackScreen
      title={order.title}
      subtitle={`${orderBadges[order.status].label} · ${describeOrderTime(order, nowMs, timeZone)}`}
      actions={<ProgressRing doneCount={points.length - openPoints.length} totalCount={points.length} />}
      footer={
        canManage ? (
          <LeadActions order={order} />
        ) : (
          isOrderOpen(order) && <InspectorActions order={order} openPoints={openPoints} />
        )
      }
    >
      <ScrollBody hasMap>
        {children}
        <RefusedUploadCard />
        {isActive && <LocationNotice />}
        {isOrderOverdue(order, nowMs) && (
          <Notice tone="danger" message={`Overdue by ${formatDuration(nowMs - toEpochMs(order.dueAt))}`} />
        )}
        {order.status === 'cancelled' && (
          <Notice
            tone="neutral"
            icon={Ban}
            message={`${order.cancelledByName} cancelled this order.${order.acceptedAt ? ' Its check-ins and track are kept.' : ''}`}
          />
        )}
        <OrderMap
          order={order}
          points={points}
          track={track}
          isTrackLoaded={trackQuery.data !== undefined}
          style={{ height: mapHeight }}
          onExpand={() => navigation.navigate('OrderMap', { orderId: order.id })}
        />
        {order.acceptedAt !== null && !isActive && (
          <QueryView query={trackQuery} skeletonHeights={[62]} sectionName="Track">
            {() => (
              <FactTiles
                facts={{
                  Started: track.startedAt ? formatTime(track.startedAt, timeZone) : UNKNOWN_VALUE,
                  'Track length': track.end ? formatDistance(track.lengthM) : UNKNOWN_VALUE,
                  Duration: track.end ? formatDuration(getTrackDurationMs(track)) : UNKNOWN_VALUE,
                }}
              />
            )}
          </QueryView>
        )}
        {order.note !== null && (
          <Card style={{ gap: 3 }}>
            <Text variant="caption">Note from {order.createdByName}</Text>
            <Text selectable>{order.note}</Text>
          </Card>
        )}
        {canManage && <SectionTitle>{`Check-ins by ${order.assigneeName}`}</SectionTitle>}
        <PointList order={order} points={points} isActive={isActive} />
        <OrderHistory order={order} nowMs={nowMs} />
      </ScrollBody>
    </StackScreen>
  );
}

export function OrderDetailScreen({ route }: StackRouteProps<'OrderDetail'>): ReactNode {
  const query = useOrder(route.params.orderId);
  return query.data ? (
    <LoadedOrder key={query.data.id} order={query.data}>
      <OfflineBar query={query} />
    </LoadedOrder>
  ) : (
    <StackScreen title="Work order">
      <ScrollBody>
        <QueryView query={query} skeletonHeights={[260, 200, 120]} />
      </ScrollBody>
    </StackScreen>
  );
}
