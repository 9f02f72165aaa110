import type { ComponentType, Ref } from 'react';
import type { InspectionAdapters } from './inspection';
import type { PushAdapters } from './push';
import type { VideoAdapters } from './video';

export interface TokenStore {
  readToken: () => Promise<string | null>;
  writeToken: (token: string) => Promise<void>;
  deleteToken: () => Promise<void>;
}

export interface WebViewHandle {
  postMessage: (json: string) => void;
}

export interface WebViewHostProps {
  ref: Ref<WebViewHandle>;
  html: string;
  /** Origin of the page. */
  baseUrl: string;
  label: string;
  onMessage: (json: string) => void;
}

export interface DateTimePickerProps {
  mode: 'date' | 'time';
  /** Wall-clock `YYYY-MM-DD` or `HH:mm`; the phone's own time zone never applies. */
  value: string;
  label: string;
  onChange: (value: string) => void;
}

/** Everything that depends on the platform. An entry point passes an implementation to `App`. */
export interface Adapters extends PushAdapters, InspectionAdapters, VideoAdapters {
  tokenStore: TokenStore;
  WebViewHost: ComponentType<WebViewHostProps>;
  DateTimePicker: ComponentType<DateTimePickerProps>;
}
