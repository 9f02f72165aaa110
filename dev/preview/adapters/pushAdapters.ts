import type { PushAdapters, PushGateway } from '@/adapters/push';
import { addToTray, pushSystemStore, removeFromTray, updatePushSystem } from './fakePushSystem';

const pushGateway: PushGateway = {
  getPermission: () => Promise.resolve(pushSystemStore.getValue().permission),
  requestPermission: () => Promise.resolve(updatePushSystem({ permission: 'granted' })),
  // A browser has no device token, so no relayed push arrives that could be filtered.
  register: () => Promise.resolve(null),
  setForegroundFilter: () => undefined,
  unregister: () => Promise.resolve(updatePushSystem({ tray: [] })),
  presentNotification: (content) => Promise.resolve(addToTray(content)),
  dismissNotification: (id) => Promise.resolve(removeFromTray(id)),
  onOpen(listener) {
    function deliverTap(): void {
      const { openedTarget } = pushSystemStore.getValue();
      if (!openedTarget) return;
      updatePushSystem({ openedTarget: null });
      listener(openedTarget);
    }
    deliverTap();
    return pushSystemStore.subscribe(deliverTap);
  },
};

export const pushAdapters: PushAdapters = { pushGateway };
