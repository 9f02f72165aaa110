import type { Camera } from '@headgate/domain';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Badge } from '@/components/ui/Badge';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { useTopMargin } from '@/hooks/useScreenMargins';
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
    <View style={[styles.header, { paddingTop }]}>
      {isOverVideo && (
        <LinearGradient colors={SCRIM_COLORS} style={[styles.scrim, { left: -left, right: -right }]} />
      )}
      <ScreenHeader
        title={camera.name}
        subtitle={station?.name}
        subtitleColor={isOverVideo ? 'text' : undefined}
        closeLabel={layout === 'inline' ? undefined : 'Exit full screen'}
        actions={<Badge {...videoBadges[status]} variant={isOverVideo ? 'opaque' : 'tinted'} />}
        onBack={onBack}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { zIndex: 1 },
  scrim: { position: 'absolute', top: 0, bottom: -56, pointerEvents: 'none' },
});
