import type { Camera } from '@headgate/domain';
import { spacing } from '@headgate/theme';
import { LinearGradient } from 'expo-linear-gradient';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Badge } from '@/components/ui/Badge';
import { IconButton } from '@/components/ui/IconButton';
import { useTopMargin } from '@/components/ui/Screen';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useStation } from '@/hooks/useStations';
import type { VideoStatus } from '@/hooks/useVideoPlayer';
import { videoBadges } from './videoStatus';

/** Eases out, so that the scrim has no visible edge on a bright sky. */
const SCRIM_COLORS = ['#000A', '#0009', '#0008', '#0005', '#0002', '#0000'] as const;

/** `portrait` and `landscape` are full screen. */
export type CameraLayout = 'inline' | 'portrait' | 'landscape';

interface CameraHeaderProps {
  camera: Camera;
  status: VideoStatus;
  layout: CameraLayout;
  onBack: () => void;
}

export function CameraHeader({ camera, status, layout, onBack }: CameraHeaderProps): ReactNode {
  const paddingTop = useTopMargin();
  const { left, right } = useSafeAreaInsets();
  const station = useStation(camera.stationId).data;
  const isOverVideo = layout === 'landscape';
  return (
    <Row gap={12} style={[styles.header, { paddingTop }]}>
      {isOverVideo && (
        <LinearGradient colors={SCRIM_COLORS} style={[styles.scrim, { left: -left, right: -right }]} />
      )}
      <IconButton
        icon={layout === 'inline' ? ChevronLeft : X}
        label={layout === 'inline' ? 'Back' : 'Exit full screen'}
        onPress={onBack}
      />
      <Column fill gap={1}>
        <Text role="heading" variant="headline" numberOfLines={2}>
          {camera.name}
        </Text>
        <Text variant="caption" color={isOverVideo ? 'text' : undefined} numberOfLines={1}>
          {station?.name}
        </Text>
      </Column>
      <Badge {...videoBadges[status]} variant={isOverVideo ? 'opaque' : 'tinted'} />
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { zIndex: 1, paddingHorizontal: spacing.gutter, paddingBottom: 12 },
  scrim: { position: 'absolute', top: 0, bottom: -56, pointerEvents: 'none' },
});
