import { registerRootComponent } from 'expo';
import { enableScreens } from 'react-native-screens';
import { App } from '@/App';
import { setApiUrl } from '@/services/apiClient';
import { browserAdapters } from './adapters';
import { startNotificationBanners } from './adapters/notificationBanner';
import { Workbench } from './workbench/Workbench';

const MIN_WORKBENCH_WIDTH = 900;

// Browser tests run one build against many servers.
setApiUrl(
  new URLSearchParams(location.search).get('server') ?? process.env.EXPO_PUBLIC_API_URL ?? location.origin,
);
// Hides inactive tabs, as on a phone.
enableScreens();
// A phone keeps a covered screen's layout. With `display: none`, its lists would measure zero and render every row.
document.head.append(
  Object.assign(document.createElement('style'), {
    textContent: '#root div[style*="display: none"] { display: flex !important; visibility: hidden; }',
  }),
);

if (window.innerWidth >= MIN_WORKBENCH_WIDTH) {
  registerRootComponent(Workbench);
} else {
  startNotificationBanners();
  registerRootComponent(() => <App adapters={browserAdapters} />);
}
