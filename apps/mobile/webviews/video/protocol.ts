/**
 * `unconfirmed` shows moving video whose playlist has not yet advanced: the files of a stopped encoder look the same.
 * `recording` shows a playlist that has ended.
 */
export type PlaybackStatus = 'loading' | 'unconfirmed' | 'live' | 'recording' | 'stalled' | 'failed';

export type VideoHostMessage =
  /** Restarts playback; a null `url` stops it. */
  { type: 'setStream'; url: string | null } | { type: 'captureFrame' };

export type VideoPageMessage =
  | { type: 'statusChange'; status: PlaybackStatus }
  /** `dataUrl` is a JPEG, or null if the frame is blank or cannot be read. */
  | { type: 'frameCapture'; dataUrl: string | null };
