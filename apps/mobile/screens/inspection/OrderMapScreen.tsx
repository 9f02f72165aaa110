import {
  formatDistance,
  formatDuration,
  getTrackDurationMs,
  type OrderDetail,
  type Track,
} from '@headgate/domain';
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

function describeTrack(track: Track): string {
  if (!track.end) return 'No track recorded';
  const gapText = track.segments.length > 1 ? ' · dotted where nothing was recorded' : '';
  return `${formatDistance(track.lengthM)} in ${formatDuration(getTrackDurationMs(track))}${gapText}`;
}

function LargeMap({ order }: { order: OrderDetail }): ReactNode {
  const points = useOrderPoints(order);
  const { track, query } = useOrderTrack(order);
  return (
    <>
      <OrderMap
        order={order}
        points={points}
        track={track}
        isTrackLoaded={query.data !== undefined}
        style={{ flex: 1 }}
      />
      <QueryView query={query} skeletonHeights={[16]} sectionName="Track">
        {() => (
          <Text variant="caption" isCentered>
            {describeTrack(track)}
          </Text>
        )}
      </QueryView>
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
