import type { Camera } from '@headgate/domain';
import { palettes, radii, spacing } from '@headgate/theme';
import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import Maximize from 'lucide-react-native/icons/maximize';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Touchable } from '@/components/ui/Touchable';
import { usePermission } from '@/contexts/SessionContext';
import { FixedScheme, useTheme } from '@/contexts/ThemeContext';
import { useFullScreen } from '@/hooks/useFullScreen';
import { useIsAppActive } from '@/hooks/useIsAppActive';
import { useSnapshotUploads } from '@/hooks/useSnapshotUploads';
import { useVideoPlayer } from '@/hooks/useVideoPlayer';
import { useAppNavigation } from '@/navigation/types';
import { CameraControls } from './CameraControls';
import { CameraHeader, type CameraLayout } from './CameraHeader';
import { SnapshotGallery } from './SnapshotGallery';
import { SnapshotNotice } from './SnapshotNotice';
import { VIDEO_ASPECT_RATIO, VIDEO_BACKGROUND } from './videoStatus';
import { VideoView } from './VideoView';

/** The video keeps its position in the tree in every layout, so that full screen does not restart the stream. */
export function CameraView({ camera }: { camera: Camera }): ReactNode {
  const navigation = useAppNavigation();
  const { scheme, colors } = useTheme();
  const { width, height } = useWindowDimensions();
  const { left: paddingLeft, right: paddingRight } = useSafeAreaInsets();
  const canOperate = usePermission('camera:operate');
  const isFocused = useIsFocused();
  const isVisible = useIsAppActive() && isFocused;
  const [isFullScreen, setIsFullScreen] = useFullScreen();
  const uploads = useSnapshotUploads(camera);
  const player = useVideoPlayer(camera, isVisible, uploads.saveFrame);

  const orientation = width > height ? 'landscape' : 'portrait';
  const layout: CameraLayout = isFullScreen ? orientation : 'inline';
  const backgroundColor = isFullScreen ? VIDEO_BACKGROUND : colors.background;
  const hasFailed = player.status === 'failed' || player.status === 'disconnected';

  return (
    <FixedScheme scheme={isFullScreen ? 'dark' : scheme}>
      <View style={[styles.screen, { backgroundColor, paddingLeft, paddingRight }]}>
        {isFullScreen && <StatusBar style="light" hidden={layout === 'landscape'} />}
        <CameraHeader
          camera={camera}
          status={player.status}
          layout={layout}
          onBack={() => navigation.goBack()}
        />
        <View style={videoStyles[layout]}>
          <VideoView player={player} />
          {!isFullScreen && !hasFailed && (
            <Touchable
              aria-label="Full screen"
              style={styles.expandButton}
              onPress={() => setIsFullScreen(true)}
            >
              <View style={styles.expandIcon}>
                <Maximize size={20} color={palettes.dark.text} />
              </View>
            </Touchable>
          )}
        </View>
        {!isFullScreen && <SnapshotGallery camera={camera} notice={<SnapshotNotice uploads={uploads} />} />}
        {isFullScreen && isVisible && canOperate && (
          // The key stops the camera when a control that may be held is replaced or removed.
          <CameraControls
            key={`${layout}:${camera.ptz}`}
            camera={camera}
            player={player}
            uploads={uploads}
            isLandscape={layout === 'landscape'}
          />
        )}
      </View>
    </FixedScheme>
  );
}

const videoStyles = StyleSheet.create({
  inline: {
    aspectRatio: VIDEO_ASPECT_RATIO,
    marginHorizontal: spacing.gutter,
    marginBottom: spacing.gap,
    borderRadius: radii.row,
    borderWidth: 1,
    borderColor: palettes.dark.border,
    overflow: 'hidden',
  },
  portrait: { flex: 1 },
  landscape: { position: 'absolute', inset: 0 },
});

const styles = StyleSheet.create({
  screen: { flex: 1, overflow: 'hidden' },
  expandButton: {
    position: 'absolute',
    inset: 0,
    padding: 10,
    alignItems: 'flex-end',
    justifyContent: 'flex-end',
  },
  expandIcon: { padding: 12, borderRadius: radii.pill, backgroundColor: palettes.dark.scrim },
});
