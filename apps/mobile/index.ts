import './polyfills';
import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { createElement } from 'react';
import { nativeAdapters } from './adapters/native';
import { registerNotificationTask } from './adapters/native/notificationTask';
import { App } from './App';
import { setApiUrl } from './services/apiClient';
import { deliverInBackground } from './services/notificationDelivery';

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
if (!apiUrl) throw new Error('EXPO_PUBLIC_API_URL was not set when this bundle was built');
setApiUrl(apiUrl);

void preventAutoHideAsync();
void registerNotificationTask(() => deliverInBackground(nativeAdapters));

registerRootComponent(() => createElement(App, { adapters: nativeAdapters }));
