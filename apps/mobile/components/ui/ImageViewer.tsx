import { palettes, spacing } from '@headgate/theme';
import { StatusBar } from 'expo-status-bar';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { Modal, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useReducedMotion } from 'react-native-reanimated';
import { FixedScheme } from '@/contexts/ThemeContext';
import { useBottomMargin } from '@/hooks/useScrollProps';
import { IconButton } from './IconButton';
import { MediaImage, type MediaImageProps } from './MediaImage';
import { useTopMargin } from './Screen';
import { Column, Row } from './Stack';
import { Text } from './Text';
import { ZoomView } from './ZoomView';

interface ImageViewerProps extends Pick<MediaImageProps, 'mediaId' | 'localUri'> {
  title: string;
  caption: string;
  /** Fixed below the image. */
  footer?: ReactNode;
  onClose: () => void;
}

/** A full-screen, zoomable image that is open while it is mounted. It is dark in both themes. */
export function ImageViewer({ title, caption, footer, onClose, ...imageProps }: ImageViewerProps): ReactNode {
  const padding = { paddingTop: useTopMargin(), paddingBottom: useBottomMargin() };
  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      animationType={useReducedMotion() ? 'none' : 'fade'}
      aria-label={title}
      onRequestClose={onClose}
    >
      <StatusBar style="light" />
      <FixedScheme scheme="dark">
        {/* On Android a modal is outside the app's own gesture root. */}
        <GestureHandlerRootView style={[styles.viewer, padding]}>
          <Row gap={12} style={styles.bar}>
            <IconButton icon={X} label="Close picture" onPress={onClose} />
            <Column fill gap={1}>
              <Text role="heading" variant="headline" numberOfLines={2}>
                {title}
              </Text>
              <Text variant="caption">{caption}</Text>
            </Column>
          </Row>
          <ZoomView key={imageProps.mediaId}>
            <MediaImage {...imageProps} variant="full" label={`${title}, ${caption}`} style={styles.image} />
          </ZoomView>
          {footer && <Column style={styles.bar}>{footer}</Column>}
        </GestureHandlerRootView>
      </FixedScheme>
    </Modal>
  );
}

const styles = StyleSheet.create({
  viewer: { flex: 1, gap: 12, backgroundColor: palettes.dark.background },
  bar: { paddingHorizontal: spacing.gutter },
  image: { flex: 1 },
});
