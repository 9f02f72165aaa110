import type { Adapters } from '@/adapters';
import { NativeDateTimePicker } from './NativeDateTimePicker';
import { NativeWebViewHost } from './NativeWebViewHost';
import { secureTokenStore } from './secureTokenStore';

export const nativeAdapters: Adapters = {
  tokenStore: secureTokenStore,
  WebViewHost: NativeWebViewHost,
  DateTimePicker: NativeDateTimePicker,
};
