import { type Camera, formatAge, formatCount } from '@headgate/domain';
import { radii, spacing } from '@headgate/theme';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { IconDisc } from '@/components/ui/IconDisc';
import { MediaImage } from '@/components/ui/MediaImage';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { createStyleHook } from '@/contexts/ThemeContext';
import { useNow } from '@/hooks/useNow';
import { useAppNavigation } from '@/navigation/types';
import { PictureLabel } from './PictureLabel';
import { getCameraBadge, getCameraIcon } from './videoStatus';

export const CAMERA_CARD_HEIGHT = 124;
const PICTURE_INSET = 6;

export function CameraCard({ camera, stationName }: { camera: Camera; stationName: string }): ReactNode {
  const styles = useStyles();
  const navigation = useAppNavigation();
  const nowMs = useNow();
  const { latestSnapshot, snapshotCount } = camera;

  return (
    <Card style={styles.card} onPress={() => navigation.navigate('Camera', { cameraId: camera.id })}>
      <Column fill gap={8} justify="center" style={styles.details}>
        <Column gap={2}>
          <Text variant="label">{camera.name}</Text>
          <Text variant="caption" numberOfLines={1}>
            {stationName}
          </Text>
          <Text variant="caption">
            {camera.ptz ? 'Steerable' : 'Fixed'} ·{' '}
            {snapshotCount > 0 ? formatCount(snapshotCount, 'snapshot') : 'no snapshots'}
          </Text>
        </Column>
        <Row>
          <Badge {...getCameraBadge(camera)} />
        </Row>
      </Column>
      <View style={styles.picture}>
        {latestSnapshot ? (
          <>
            <MediaImage
              mediaId={latestSnapshot.imageRef}
              label="Latest snapshot"
              style={[styles.image, !camera.online && styles.muted]}
            />
            <PictureLabel text={formatAge(latestSnapshot.takenAt, nowMs)} hasIcon />
          </>
        ) : (
          <IconDisc icon={getCameraIcon(camera)} />
        )}
      </View>
    </Card>
  );
}

const useStyles = createStyleHook((colors) => ({
  // Reversed, so that a screen reader starts with the name.
  card: {
    flexDirection: 'row-reverse',
    minHeight: CAMERA_CARD_HEIGHT,
    marginBottom: spacing.gap,
    padding: PICTURE_INSET,
    gap: 12,
  },
  details: { paddingVertical: 6, paddingRight: 4 },
  picture: {
    width: '46%',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.row - PICTURE_INSET,
    overflow: 'hidden',
    backgroundColor: colors.surfaceRaised,
  },
  image: { position: 'absolute', inset: 0 },
  muted: { opacity: 0.45 },
}));
