import { connectToHost } from '../bridge';
import { captureFrame } from './frameCapture';
import { getPlaybackStatus } from './playbackStatus';
import type { PlaybackStatus, VideoHostMessage, VideoPageMessage } from './protocol';
import { openStreamSource } from './streamSource';

const STATUS_INTERVAL_MS = 400;
const RETRY_DELAY_MS = 10_000;
/** Without a poster, Android's WebView shows a grey play button. */
const EMPTY_POSTER = 'data:image/svg+xml,<svg xmlns="http://www.w3.org/2000/svg"/>';

const video = Object.assign(document.createElement('video'), {
  muted: true,
  playsInline: true,
  crossOrigin: 'anonymous',
  poster: EMPTY_POSTER,
});
// Safari may withhold `canplay` until `play` is called.
// `play` rejects when the source closes first. Any other refusal shows as missing frames.
video.addEventListener('loadedmetadata', () => void Promise.allSettled([video.play()]));
document.getElementById('root')?.append(video);

let reportedStatus: PlaybackStatus | undefined;
let stopPlayback: (() => void) | undefined;

const postToHost = connectToHost<VideoHostMessage, VideoPageMessage>((message) => {
  if (message.type === 'setStream') setStream(message.url);
  if (message.type === 'captureFrame') postToHost({ type: 'frameCapture', dataUrl: captureFrame(video) });
});

function setStream(url: string | null): void {
  stopPlayback?.();
  stopPlayback = undefined;
  reportStatus('loading');
  if (url) startPlayback(url);
}

function reportStatus(status: PlaybackStatus): void {
  if (status !== reportedStatus) postToHost({ type: 'statusChange', status });
  reportedStatus = status;
}

function startPlayback(url: string): void {
  const source = openStreamSource(video, url);
  const statusTimer = setInterval(updateStatus, STATUS_INTERVAL_MS);
  // `currentTime` would also advance with the audio of a frozen picture.
  let frameRequest = video.requestVideoFrameCallback(handleFrame);
  let lastProgressMs = performance.now();
  let hasFrame = false;

  function handleFrame(): void {
    frameRequest = video.requestVideoFrameCallback(handleFrame);
    lastProgressMs = performance.now();
    hasFrame = true;
    updateStatus();
  }

  function closeSource(): void {
    clearInterval(statusTimer);
    video.cancelVideoFrameCallback(frameRequest);
    source.close();
  }

  function updateStatus(): void {
    const idleMs = performance.now() - lastProgressMs;
    const status = getPlaybackStatus({ hasFrame, idleMs, playlistState: source.getPlaylistState() });
    // An automatic retry shows only once it has succeeded.
    if (reportedStatus !== 'failed' || status === 'live') reportStatus(status);
    if (status !== 'failed') return;
    closeSource();
    const retryTimer = setTimeout(() => startPlayback(url), RETRY_DELAY_MS);
    stopPlayback = () => clearTimeout(retryTimer);
  }

  stopPlayback = closeSource;
}
