import {
  type DistrictEvent,
  MAX_PAGE_SIZE,
  type NotificationSettings,
  type PushRegistration,
  type PushToken,
} from '@headgate/domain';
import { api, fetchAllPages } from './apiClient';

/** Returns the events newest first. */
export function fetchMissedEvents(from: string): Promise<DistrictEvent[]> {
  return fetchAllPages('/me/notifications', { from });
}

export async function sendReceipts(eventIds: readonly string[]): Promise<void> {
  for (let offset = 0; offset < eventIds.length; offset += MAX_PAGE_SIZE) {
    await api.post('/me/notifications/receipts', {
      eventIds: eventIds.slice(offset, offset + MAX_PAGE_SIZE),
    });
  }
}

export async function fetchNotificationSettings(): Promise<NotificationSettings> {
  return (await api.get<NotificationSettings>('/me/notification-settings')).data;
}

export async function updateNotificationSettings(
  toggles: Partial<NotificationSettings>,
): Promise<NotificationSettings> {
  return (await api.put<NotificationSettings>('/me/notification-settings', toggles)).data;
}

export async function savePushToken(pushToken: PushToken): Promise<PushRegistration> {
  return (await api.put<PushRegistration>('/me/push-token', pushToken)).data;
}
