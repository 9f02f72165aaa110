import type { Adapters } from '@/adapters';
import { BrowserDateTimePicker } from './BrowserDateTimePicker';
import { IframeHost } from './IframeHost';
import { inspectionAdapters } from './inspectionAdapters';
import { localTokenStore } from './localTokenStore';
import { pushAdapters } from './pushAdapters';
import { videoAdapters } from './videoAdapters';

export const browserAdapters: Adapters = {
  tokenStore: localTokenStore,
  WebViewHost: IframeHost,
  DateTimePicker: BrowserDateTimePicker,
  ...pushAdapters,
  ...inspectionAdapters,
  ...videoAdapters,
};
