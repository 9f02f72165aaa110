import { formatCount } from '@headgate/domain';
import { getToneColor, spacing } from '@headgate/theme';
import Route from 'lucide-react-native/icons/route';
import RouteOff from 'lucide-react-native/icons/route-off';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { createStyleHook, useTheme } from '@/contexts/ThemeContext';
import { useAcceptedOrders } from '@/hooks/useFieldWork';
import { useCurrentFix, useLocationAccess } from '@/hooks/useLocation';
import { hasRecordingFailedStore } from '@/services/trackRecorder';
import { useStore } from '@/utils/store';

/** Says whether the track is being recorded. It takes its own space below the navigator, so it covers no control. */
export function RecordingBar(): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const { bottom } = useSafeAreaInsets();
  const orders = useAcceptedOrders();
  const { data: access = 'granted' } = useLocationAccess();
  const fix = useCurrentFix();
  const hasRecordingFailed = useStore(hasRecordingFailedStore);
  const pauseReason = [
    access !== 'granted' && 'needs your location',
    !fix && 'waiting for GPS',
    hasRecordingFailed && 'phone storage is full',
  ].find(Boolean);
  const tone = pauseReason ? 'warning' : 'primary';
  const Icon = pauseReason ? RouteOff : Route;
  // Screens keep the home bar's height free, which this bar now does for them.
  const insetStyle = { paddingBottom: bottom + 4, marginTop: -Math.max(0, bottom - spacing.gap) };

  return (
    <Row role="status" gap={6} justify="center" style={[styles.bar, insetStyle]}>
      <View>
        <Icon size={13} color={getToneColor(colors, tone)} />
      </View>
      <Text variant="captionStrong" tone={tone} numberOfLines={1}>
        {pauseReason
          ? `Track paused · ${pauseReason}`
          : `Recording track · ${orders.length === 1 ? orders[0]?.title : formatCount(orders.length, 'order')}`}
      </Text>
    </Row>
  );
}

const useStyles = createStyleHook((colors) => ({
  bar: {
    paddingTop: 4,
    paddingHorizontal: 2 * spacing.gutter,
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
