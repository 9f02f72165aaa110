import { palettes, spacing } from '@headgate/theme';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { Modal, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useReducedMotion } from 'react-native-reanimated';
import { FixedScheme } from '@/contexts/ThemeContext';
import { useTopMargin, useBottomMargin } from '@/hooks/useScreenMargins';
import { MediaImage, type MediaImageProps } from './MediaImage';
import { ScreenHeader } from './ScreenHeader';
import { Column } from './Stack';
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
          <ScreenHeader title={title} subtitle={caption} closeLabel="Close picture" onBack={onClose} />
          <ZoomView key={imageProps.mediaId}>
            <MediaImage {...imageProps} variant="full" label={`${title}, ${caption}`} style={styles.image} />
          </ZoomView>
          {footer && <Column style={styles.footer}>{footer}</Column>}
        </GestureHandlerRootView>
      </FixedScheme>
    </Modal>
  );
}

const styles = StyleSheet.create({
  viewer: { flex: 1, backgroundColor: palettes.dark.background },
  footer: { paddingHorizontal: spacing.gutter, paddingTop: 12 },
  image: { flex: 1 },
});
