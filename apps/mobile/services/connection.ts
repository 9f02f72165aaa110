import { createStore } from '@/utils/store';

/** True from a request that got no response, or from a lost network, until the next response. */
export const isOfflineStore = createStore(false);

/** True while the event stream delivers changes. */
export const isLiveStore = createStore(false);
