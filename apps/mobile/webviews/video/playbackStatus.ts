import type { PlaybackStatus } from './protocol';

/** Allows for cameras that send one frame per second. */
const STALL_TIMEOUT_MS = 1500;
const FAILURE_TIMEOUT_MS = 15_000;

export interface PlaybackState {
  hasFrame: boolean;
  /** Time since the last frame was shown or, before the first, since loading began. */
  idleMs: number;
  playlistState: 'unchanged' | 'advancing' | 'ended' | 'failed';
}

const playingStatuses = { unchanged: 'unconfirmed', advancing: 'live', ended: 'recording' } as const;

export function getPlaybackStatus({ hasFrame, idleMs, playlistState }: PlaybackState): PlaybackStatus {
  if (playlistState === 'failed' || idleMs > FAILURE_TIMEOUT_MS) return 'failed';
  if (!hasFrame) return 'loading';
  return idleMs > STALL_TIMEOUT_MS ? 'stalled' : playingStatuses[playlistState];
}
