import { isOrderOpen, MAX_CHECK_IN_DISTANCE_M, type Track, type WorkOrder } from '@headgate/domain';
import { radii } from '@headgate/theme';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import Maximize from 'lucide-react-native/icons/maximize-2';
import Route from 'lucide-react-native/icons/route';
import { type ReactNode, useEffect, useMemo, useRef } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';
import { MapView, type MapViewHandle } from '@/components/map/MapView';
import { Badge } from '@/components/ui/Badge';
import { IconButton } from '@/components/ui/IconButton';
import { Column } from '@/components/ui/Stack';
import { createStyleHook } from '@/contexts/ThemeContext';
import { useQueueEntries } from '@/hooks/useFieldWork';
import { useCurrentFix } from '@/hooks/useLocation';
import type { DisplayedPoint } from '@/hooks/useOrderProgress';
import { isOfflineStore } from '@/services/connection';
import { useStore } from '@/utils/store';
import { describeEntries } from './orderText';

interface OrderMapProps {
  order: WorkOrder;
  points: DisplayedPoint[];
  track: Track;
  isTrackLoaded: boolean;
  /** Set on the small map, which omits the points' names. */
  onExpand?: () => void;
  style: StyleProp<ViewStyle>;
}

export function OrderMap({ order, points, track, isTrackLoaded, onExpand, style }: OrderMapProps): ReactNode {
  const styles = useStyles();
  const mapRef = useRef<MapViewHandle>(null);
  const fix = useCurrentFix();
  const entries = useQueueEntries().filter(({ workOrderId }) => workOrderId === order.id);
  // With a connection, a few track points always wait for the next periodic upload.
  const hasBacklog = useStore(isOfflineStore)
    ? entries.length > 0
    : entries.some(({ type }) => type === 'checkIn');
  const isOpen = isOrderOpen(order);
  const isNameVisible = !onExpand;
  const orderPoints = useMemo(
    () =>
      points.map(({ name, lat, lng, checkIn }) => ({
        name,
        lat,
        lng,
        isNameVisible,
        isDone: checkIn !== null,
        radiusM: isOpen && !checkIn ? MAX_CHECK_IN_DISTANCE_M : null,
      })),
    [points, isOpen, isNameVisible],
  );
  // Shows the whole track when it has loaded and when the order is closed; later points never move the view.
  useEffect(() => mapRef.current?.fitContent(), [isTrackLoaded, isOpen]);

  return (
    <View style={[styles.frame, style]}>
      <MapView
        ref={mapRef}
        orderPoints={orderPoints}
        trackSegments={track.segments}
        ownPosition={isOpen ? fix : null}
      />
      <Column gap={6} style={styles.controls}>
        {onExpand && <IconButton icon={Maximize} label="Open large map" onPress={onExpand} />}
        <IconButton icon={Route} label="Show all points" onPress={() => mapRef.current?.fitContent()} />
        {isOpen && fix && (
          <IconButton
            icon={LocateFixed}
            label="Show my position"
            onPress={() => mapRef.current?.showOwnPosition()}
          />
        )}
      </Column>
      {hasBacklog && (
        <View style={styles.pending}>
          <Badge variant="opaque" tone="warning" label={`${describeEntries(entries)} to send`} />
        </View>
      )}
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  frame: { borderRadius: radii.summary, borderWidth: 1, borderColor: colors.border, overflow: 'hidden' },
  controls: { position: 'absolute', top: 8, right: 8 },
  pending: { position: 'absolute', top: 10, left: 10, maxWidth: '80%', pointerEvents: 'none' },
}));
