import type { Camera } from '@headgate/domain';
import { useEffect, useState } from 'react';
import type { WebViewHostProps } from '@/adapters';
import { isOfflineStore } from '@/services/connection';
import { useStore } from '@/utils/store';
import type { PlaybackStatus, VideoHostMessage, VideoPageMessage } from '@/webviews/video/protocol';
import { useWebViewChannel } from './useWebViewChannel';

/** `disconnected` is a failure while the phone itself is offline. */
export type VideoStatus = PlaybackStatus | 'disconnected';

export interface VideoPlayer {
  status: VideoStatus;
  hostProps: Omit<WebViewHostProps, 'html' | 'label'>;
  restartPlayback: () => void;
  /** The result goes to `onFrameCapture`. */
  captureFrame: () => void;
}

/** Plays the camera's stream in the video page while `isActive` is true. */
export function useVideoPlayer(
  { streamUrl, online }: Camera,
  isActive: boolean,
  onFrameCapture: (dataUrl: string | null) => void,
): VideoPlayer {
  const isOffline = useStore(isOfflineStore);
  const [pageStatus, setPageStatus] = useState<PlaybackStatus>('loading');
  const [restartCount, setRestartCount] = useState(0);
  const { hostProps, postToPage } = useWebViewChannel<VideoHostMessage, VideoPageMessage>((message) =>
    message.type === 'statusChange' ? setPageStatus(message.status) : onFrameCapture(message.dataUrl),
  );
  useEffect(
    () => postToPage({ type: 'setStream', url: isActive ? streamUrl : null }),
    [postToPage, isActive, streamUrl, restartCount],
  );

  // The server's probe spares the user the wait. The page still tries, because the probe can be 30 s old.
  const isKnownOffline = !online && restartCount === 0 && pageStatus === 'loading';
  const failureStatus = isOffline ? 'disconnected' : 'failed';
  return {
    status: isKnownOffline || pageStatus === 'failed' ? failureStatus : pageStatus,
    hostProps,
    restartPlayback: () => setRestartCount(restartCount + 1),
    captureFrame: () => postToPage({ type: 'captureFrame' }),
  };
}
