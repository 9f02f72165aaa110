import type { Adapters } from '@/adapters';
import { inspectionAdapters } from './inspectionAdapters';
import { NativeDateTimePicker } from './NativeDateTimePicker';
import { NativeWebViewHost } from './NativeWebViewHost';
import { pushAdapters } from './pushAdapters';
import { secureTokenStore } from './secureTokenStore';
import { videoAdapters } from './videoAdapters';

export const nativeAdapters: Adapters = {
  tokenStore: secureTokenStore,
  WebViewHost: NativeWebViewHost,
  DateTimePicker: NativeDateTimePicker,
  ...pushAdapters,
  ...inspectionAdapters,
  ...videoAdapters,
};
