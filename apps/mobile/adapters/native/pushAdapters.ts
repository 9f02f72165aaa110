import {
  type NotificationChannelId,
  type NotificationTarget,
  notificationTargetSchema,
  pushTokenSchema,
} from '@headgate/domain';
import * as Notifications from 'expo-notifications';
import { Linking, Platform } from 'react-native';
import type { PushAdapters, PushGateway, PushPermission } from '@/adapters/push';

const channels: Record<NotificationChannelId, Notifications.NotificationChannelInput> = {
  alarms: { name: 'Alarms and faults', importance: Notifications.AndroidImportance.HIGH },
  operations: { name: 'Gate operations', importance: Notifications.AndroidImportance.DEFAULT },
};

async function ensureChannels(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await Promise.all(
    Object.entries(channels).map(([id, channel]) => Notifications.setNotificationChannelAsync(id, channel)),
  );
}

async function getPermission(): Promise<PushPermission> {
  const { status, granted, canAskAgain } = await Notifications.getPermissionsAsync();
  if (status === Notifications.PermissionStatus.GRANTED) return 'granted';
  // On Android `granted` ignores the app's notification switch in the system settings; `status` does not.
  return canAskAgain && !granted ? 'requestable' : 'blocked';
}

function parseTarget({ request }: Notifications.Notification): NotificationTarget | undefined {
  return notificationTargetSchema.safeParse(request.content.data).data;
}

function isRelayed({ request: { trigger } }: Notifications.Notification): boolean {
  return trigger !== null && 'type' in trigger && trigger.type === 'push';
}

const pushGateway: PushGateway = {
  getPermission,
  async requestPermission() {
    await ensureChannels();
    if ((await getPermission()) === 'blocked') await Linking.openSettings();
    else await Notifications.requestPermissionsAsync();
  },
  async register() {
    await ensureChannels();
    return Notifications.getDevicePushTokenAsync().then(
      (deviceToken) => pushTokenSchema.parse({ token: String(deviceToken.data), platform: deviceToken.type }),
      // A build without push credentials has no token.
      () => null,
    );
  },
  async unregister() {
    // Unregistering fails without push credentials, and on Android without a connection.
    await Promise.allSettled([
      Notifications.dismissAllNotificationsAsync(),
      Notifications.unregisterForNotificationsAsync(),
    ]);
  },
  async presentNotification({ id, title, body, channelId, target }) {
    await ensureChannels();
    await Notifications.scheduleNotificationAsync({
      identifier: id,
      content: { title, body, data: target, sound: true },
      trigger: { channelId },
    });
  },
  dismissNotification: (id) => Notifications.dismissNotificationAsync(id),
  onOpen(listener) {
    let lastResponseKey: string | undefined;
    function handleResponse({ notification }: Notifications.NotificationResponse): void {
      // The tap that started the app can arrive both as the last response and as an event.
      const responseKey = `${notification.request.identifier}:${notification.date}`;
      const target = responseKey === lastResponseKey ? undefined : parseTarget(notification);
      lastResponseKey = responseKey;
      Notifications.clearLastNotificationResponse();
      if (target) listener(target);
    }
    const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
    const launchResponse = Notifications.getLastNotificationResponse();
    if (launchResponse) handleResponse(launchResponse);
    return () => subscription.remove();
  },
  setForegroundFilter(shouldPresent) {
    Notifications.setNotificationHandler({
      async handleNotification(notification) {
        const eventId = isRelayed(notification) ? parseTarget(notification)?.eventId : undefined;
        const isShown = eventId === undefined || (await shouldPresent(eventId));
        return {
          shouldShowBanner: isShown,
          shouldShowList: isShown,
          shouldPlaySound: isShown,
          shouldSetBadge: false,
        };
      },
    });
  },
};

export const pushAdapters: PushAdapters = { pushGateway };
