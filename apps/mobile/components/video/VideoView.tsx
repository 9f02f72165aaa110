import { palettes } from '@headgate/theme';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import VideoOff from 'lucide-react-native/icons/video-off';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { IconDisc } from '@/components/ui/IconDisc';
import { Column } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useAdapters } from '@/contexts/AdaptersContext';
import { FixedScheme } from '@/contexts/ThemeContext';
import type { VideoPlayer } from '@/hooks/useVideoPlayer';
import { NEEDS_CONNECTION_MESSAGE } from '@/services/requestError';
import { videoPageHtml } from '@/webviews/generated/video';
import { VIDEO_BACKGROUND } from './videoStatus';

const progressMessages = { loading: 'Connecting to the camera…', stalled: 'Picture frozen, reconnecting…' };
const failures = {
  failed: { icon: VideoOff, title: 'Camera offline', message: 'Video resumes when the camera is back.' },
  disconnected: {
    icon: WifiOff,
    title: NEEDS_CONNECTION_MESSAGE,
    message: 'Video resumes when you are back online.',
  },
};

/** The video page with the player's state on top. It fills its parent and is dark in both themes. */
export function VideoView({
  player: { status, hostProps, restartPlayback },
}: {
  player: VideoPlayer;
}): ReactNode {
  const { WebViewHost } = useAdapters();
  return (
    <FixedScheme scheme="dark">
      <View style={styles.page}>
        <WebViewHost {...hostProps} html={videoPageHtml} label="Camera video" />
      </View>
      {(status === 'loading' || status === 'stalled') && (
        <Column role="status" aria-live="polite" align="center" justify="center" style={styles.overlay}>
          <ActivityIndicator aria-hidden color={palettes.dark.text} />
          <Text variant="notice">{progressMessages[status]}</Text>
        </Column>
      )}
      {(status === 'failed' || status === 'disconnected') && (
        <Column
          role="alert"
          aria-live="polite"
          align="center"
          justify="center"
          style={[styles.overlay, styles.opaque]}
        >
          <IconDisc icon={failures[status].icon} />
          <Column gap={2} align="center">
            <Text variant="headline">{failures[status].title}</Text>
            <Text variant="caption" isCentered>
              {failures[status].message}
            </Text>
          </Column>
          <Button label="Retry" icon={RotateCw} variant="secondary" isCompact onPress={restartPlayback} />
        </Column>
      )}
    </FixedScheme>
  );
}

const styles = StyleSheet.create({
  // The margin hides the sliver of letterbox that rounding leaves.
  page: { flex: 1, margin: -1, backgroundColor: VIDEO_BACKGROUND, pointerEvents: 'none' },
  overlay: { position: 'absolute', inset: 0, backgroundColor: palettes.dark.scrim },
  opaque: { backgroundColor: VIDEO_BACKGROUND },
});
