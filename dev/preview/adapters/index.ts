import type { Adapters } from '@/adapters';
import { BrowserDateTimePicker } from './BrowserDateTimePicker';
import { IframeHost } from './IframeHost';
import { localTokenStore } from './localTokenStore';

export const browserAdapters: Adapters = {
  tokenStore: localTokenStore,
  WebViewHost: IframeHost,
  DateTimePicker: BrowserDateTimePicker,
};
