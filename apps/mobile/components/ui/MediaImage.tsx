import type { ImageVariant } from '@headgate/domain';
import { Image } from 'expo-image';
import ImageOff from 'lucide-react-native/icons/image-off';
import { type ReactNode, useEffect, useMemo, useState } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { useTheme } from '@/contexts/ThemeContext';
import { isOfflineStore } from '@/services/connection';
import { getMediaSource } from '@/services/mediaApi';
import { Text } from './Text';

export interface MediaImageProps {
  mediaId: string;
  /** Copy on the phone, shown in place of the server's. */
  localUri?: string | null | undefined;
  label: string;
  /** A thumbnail is cropped to fill its frame; the full image is fitted inside it. */
  variant?: ImageVariant;
  /** Sets the frame's size and corner radius. */
  style?: StyleProp<ViewStyle>;
}

/** An image from the server's media storage, requested with the user's token. */
export function MediaImage({
  mediaId,
  localUri,
  label,
  variant = 'thumbnail',
  style,
}: MediaImageProps): ReactNode {
  const { colors } = useTheme();
  // expo-image refetches whenever `source` is a new object.
  const source = useMemo(
    () => (localUri ? { uri: localUri } : getMediaSource(mediaId, variant)),
    [mediaId, localUri, variant],
  );
  const [failedUri, setFailedUri] = useState<string | null>(null);
  // A change of connection retries a failed load.
  useEffect(() => isOfflineStore.subscribe(() => setFailedUri(null)), []);
  const isThumbnail = variant === 'thumbnail';

  return (
    <View style={[styles.frame, isThumbnail && { backgroundColor: colors.surfaceRaised }, style]}>
      {failedUri === source.uri ? (
        <View accessible role="img" aria-label={`${label}, not loaded`} style={styles.fallback}>
          <ImageOff size={isThumbnail ? 20 : 32} color={colors.textMuted} />
          {!isThumbnail && <Text color="textMuted">Could not load this picture. Check your connection.</Text>}
        </View>
      ) : (
        <Image
          source={source}
          recyclingKey={source.uri}
          accessibilityLabel={label}
          contentFit={isThumbnail ? 'cover' : 'contain'}
          style={StyleSheet.absoluteFill}
          onError={() => setFailedUri(source.uri)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden' },
  fallback: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: 12 },
});
