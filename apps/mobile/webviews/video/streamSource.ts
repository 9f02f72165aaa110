import Hls from 'hls.js/light';
import type { PlaybackState } from './playbackStatus';

const MANIFEST_TIMEOUT_MS = 4000;
const MAX_EXTRA_LATENCY_SECONDS = 3;
const BUFFER_FILL_MS = 3000;

type PlaylistState = PlaybackState['playlistState'];

export interface StreamSource {
  getPlaylistState: () => PlaylistState;
  close: () => void;
}

function openHlsSource(video: HTMLVideoElement, url: string): StreamSource {
  const hls = new Hls({
    backBufferLength: 10,
    maxLiveSyncPlaybackRate: 1.5,
    manifestLoadPolicy: {
      default: {
        maxTimeToFirstByteMs: MANIFEST_TIMEOUT_MS,
        maxLoadTimeMs: MANIFEST_TIMEOUT_MS,
        timeoutRetry: null,
        errorRetry: null,
      },
    },
  });
  let state: PlaylistState = 'unchanged';
  let hasFailed = false;
  let initialEdge: string | undefined;

  hls.on(Hls.Events.ERROR, (_event, { fatal }) => (hasFailed ||= fatal));
  hls.on(Hls.Events.LEVEL_UPDATED, (_event, { details }) => {
    const edge = `${details.lastPartSn}.${details.lastPartIndex}`;
    initialEdge ??= edge;
    if (!details.live) state = 'ended';
    else if (edge !== initialEdge) state = 'advancing';
    // After a stall hls.js resumes where it stopped, which would show the past as live.
    const syncPosition = hls.liveSyncPosition ?? 0;
    const isLate = syncPosition - video.currentTime > details.targetduration + MAX_EXTRA_LATENCY_SECONDS;
    if (details.live && video.currentTime > 0 && isLate) video.currentTime = syncPosition;
  });
  hls.loadSource(url);
  hls.attachMedia(video);
  return { getPlaylistState: () => (hasFailed ? 'failed' : state), close: () => hls.destroy() };
}

function openNativeSource(video: HTMLVideoElement, url: string): StreamSource {
  let firstDataMs: number | undefined;
  let initialEdge: number | undefined;
  video.src = url;
  return {
    getPlaylistState() {
      if (video.error) return 'failed';
      if (Number.isFinite(video.duration)) return 'ended';
      // The playlist is not exposed, but once the buffer has filled, only new segments extend it.
      const { buffered } = video;
      if (buffered.length === 0) return 'unchanged';
      firstDataMs ??= performance.now();
      if (performance.now() - firstDataMs < BUFFER_FILL_MS) return 'unchanged';
      const edge = buffered.end(buffered.length - 1);
      initialEdge ??= edge;
      return edge === initialEdge ? 'unchanged' : 'advancing';
    },
    close() {
      video.removeAttribute('src');
      video.load();
    },
  };
}

/** iPhones before iOS 17.1 lack the Media Source API that hls.js needs, and play HLS natively. */
export function openStreamSource(video: HTMLVideoElement, url: string): StreamSource {
  return Hls.isSupported() ? openHlsSource(video, url) : openNativeSource(video, url);
}
