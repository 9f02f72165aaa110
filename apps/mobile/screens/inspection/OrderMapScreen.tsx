import { formatDistance, formatDuration, getTrackDurationMs, type OrderDetail } from '@headgate/domain';
import { spacing } from '@headgate/theme';
import type { ReactNode } from 'react';
import { OrderMap } from '@/components/inspection/OrderMap';
import { OfflineBar } from '@/components/ui/OfflineBar';
import { QueryView } from '@/components/ui/QueryView';
import { Column } from '@/components/ui/Stack';
import { StackScreen } from '@/components/ui/StackScreen';
import { Text } from '@/components/ui/Text';
import { useOrderPoints, useOrderTrack } from '@/hooks/useOrderProgress';
import { useOrder } from '@/hooks/useOrders';
import { useBottomMargin } from '@/hooks/useScreenMargins';
import type { StackRouteProps } from '@/navigation/types';

function LargeMap({ order }: { order: OrderDetail }): ReactNode {
  const points = useOrderPoints(order);
  const { track, isLoaded } = useOrderTrack(order);
  return (
    <>
      <OrderMap order={order} points={points} track={track} isTrackLoaded={isLoaded} style={{ flex: 1 }} />
      {track.end && (
        <Text variant="caption" isCentered>
          {formatDistance(track.lengthM)} in {formatDuration(getTrackDurationMs(track))}
          {track.segments.length > 1 && ' · dotted where nothing was recorded'}
        </Text>
      )}
    </>
  );
}

export function OrderMapScreen({ route }: StackRouteProps<'OrderMap'>): ReactNode {
  const query = useOrder(route.params.orderId);
  return (
    <StackScreen title={query.data?.title ?? 'Work order'} subtitle="Points and track">
      <Column fill style={{ paddingHorizontal: spacing.gap, paddingBottom: useBottomMargin() }}>
        <OfflineBar query={query} />
        <QueryView query={query} skeletonHeights={[480]}>
          {(order) => <LargeMap order={order} />}
        </QueryView>
      </Column>
    </StackScreen>
  );
}
