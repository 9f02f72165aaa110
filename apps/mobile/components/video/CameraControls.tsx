import type { Camera } from '@headgate/domain';
import { radii, spacing } from '@headgate/theme';
import CameraIcon from 'lucide-react-native/icons/camera';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Column, Row } from '@/components/ui/Stack';
import { createStyleHook } from '@/contexts/ThemeContext';
import { usePtz } from '@/hooks/usePtz';
import { useBottomMargin } from '@/hooks/useScreenMargins';
import type { SnapshotUploads } from '@/hooks/useSnapshotUploads';
import type { VideoPlayer } from '@/hooks/useVideoPlayer';
import { Joystick } from './Joystick';
import { SnapshotNotice } from './SnapshotNotice';
import { ZoomButtons } from './ZoomButtons';

interface CameraControlsProps {
  camera: Camera;
  player: VideoPlayer;
  uploads: SnapshotUploads;
  isLandscape: boolean;
}

/** The full-screen controls: below the video in portrait, and under each thumb on top of it in landscape. */
export function CameraControls({
  camera: { id, ptz },
  player,
  uploads,
  isLandscape,
}: CameraControlsProps): ReactNode {
  const styles = useStyles();
  const paddingBottom = useBottomMargin() + (isLandscape ? 0 : spacing.gap);
  const { setVelocity, isDisabled, errorMessage } = usePtz(id);
  // A frozen frame would be stored with a time at which the scene no longer looked like that.
  const canCapture = player.status === 'live' || player.status === 'recording';

  const joystick = ptz && <Joystick isDisabled={isDisabled} onChange={setVelocity} />;
  const zoomButtons = ptz && <ZoomButtons isDisabled={isDisabled} onChange={setVelocity} />;
  const snapshotButton = (
    <Button
      label={canCapture ? 'Snapshot' : 'Snapshot needs video'}
      icon={CameraIcon}
      disabled={!canCapture}
      onPress={player.captureFrame}
    />
  );
  const isBrief = uploads.isUploading && errorMessage === undefined;
  const notices = (
    <Column gap={4} style={isLandscape ? styles.landscapeNotices : isBrief && styles.floating}>
      <View style={styles.noticeBackground}>
        {ptz && errorMessage !== undefined && <Notice tone="warning" message={errorMessage} />}
      </View>
      <View style={styles.noticeBackground}>
        <SnapshotNotice uploads={uploads} />
      </View>
    </Column>
  );

  return isLandscape ? (
    <Row
      fill
      align="flex-end"
      justify="space-between"
      gap={spacing.gutter}
      style={[styles.landscape, { paddingBottom }]}
    >
      {joystick}
      {notices}
      <Column gap={14} align="flex-end">
        {zoomButtons}
        {snapshotButton}
      </Column>
    </Row>
  ) : (
    <View style={[styles.portrait, { paddingBottom }]}>
      {notices}
      <Column gap={24} style={styles.portraitButtons}>
        {ptz && (
          <Row justify="space-between">
            {joystick}
            {zoomButtons}
          </Row>
        )}
        {snapshotButton}
      </Column>
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  portrait: { paddingHorizontal: spacing.gutter },
  portraitButtons: { paddingTop: 12, paddingHorizontal: 12 },
  landscape: { paddingHorizontal: spacing.gutter, pointerEvents: 'box-none' },
  // A brief notice must not move the video.
  floating: { position: 'absolute', bottom: '100%', left: spacing.gutter, right: spacing.gutter },
  landscapeNotices: { flex: 1, maxWidth: 380 },
  noticeBackground: { borderRadius: radii.notice, backgroundColor: colors.background },
}));
