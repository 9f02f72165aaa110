import type { NotificationTarget } from '@headgate/domain';
import type { PushGateway, PushPermission } from '@/adapters/push';
import { createStore } from '@/utils/store';
import { savePushToken } from './notificationApi';

/** Null until it has been read. */
export const permissionStore = createStore<PushPermission | null>(null);

/** True if the server pushes to this phone while the app is closed; null until that is known. */
export const hasRelayStore = createStore<boolean | null>(null);

/** The target of a tapped notification, until a navigator can show it. */
export const pendingTargetStore = createStore<NotificationTarget | null>(null);

export async function refreshPermission(gateway: PushGateway): Promise<void> {
  permissionStore.setValue(await gateway.getPermission());
}

export async function enableNotifications(gateway: PushGateway): Promise<void> {
  await gateway.requestPermission();
  await refreshPermission(gateway);
}

export async function registerDevice(gateway: PushGateway): Promise<void> {
  const pushToken = await gateway.register();
  hasRelayStore.setValue(pushToken !== null && (await savePushToken(pushToken)).relayConfigured);
}
