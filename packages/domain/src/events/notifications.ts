import * as z from 'zod';
import { instantSchema, MINUTE_MS, pageQuerySchema, SECOND_MS } from '../common';
import { type DistrictEvent, eventTypeLabels, eventTypes, isAlarmType } from './schemas';

/** Time after an event during which a failed push is retried. */
export const PUSH_RETRY_WINDOW_MS = 15 * MINUTE_MS;
const MAX_PUSH_RETRY_DELAY_MS = 30 * SECOND_MS;
/** Keeps a message of four-byte characters within the 4 KB payload limit of APNs and FCM. */
const MAX_NOTIFICATION_BODY_LENGTH = 400;

export const notificationSettingsSchema = z.record(z.enum(eventTypes), z.boolean());
export type NotificationSettings = z.infer<typeof notificationSettingsSchema>;

/** An omitted type keeps its value. */
export const notificationSettingsUpdateSchema = z.partialRecord(z.enum(eventTypes), z.boolean());

export const notificationQuerySchema = pageQuerySchema.extend({ from: instantSchema.optional() });
export type NotificationQuery = z.infer<typeof notificationQuerySchema>;

export const pushPlatforms = ['ios', 'android'] as const;

export const pushTokenSchema = z.object({
  token: z.string().regex(/^[!-~]{1,2000}$/, 'Use 1 to 2,000 ASCII characters without spaces'),
  platform: z.enum(pushPlatforms),
});
export type PushToken = z.infer<typeof pushTokenSchema>;

export const pushRegistrationSchema = pushTokenSchema.extend({
  /** False if the server has no relay, and so never sends to `token`. */
  relayConfigured: z.boolean(),
});
export type PushRegistration = z.infer<typeof pushRegistrationSchema>;

/** What a tap on a notification opens: an event, or without `eventId` the district's event list. */
export const notificationTargetSchema = z.object({ districtId: z.guid(), eventId: z.guid().optional() });
export type NotificationTarget = z.infer<typeof notificationTargetSchema>;

/** Android channel ids. Installed apps and the relay payload share them, so they must not change. */
export type NotificationChannelId = 'alarms' | 'operations';

export interface NotificationContent {
  /** The phone replaces a displayed notification that has the same `id`. */
  id: string;
  title: string;
  body: string;
  channelId: NotificationChannelId;
  target: NotificationTarget;
}

export type NotifiedEvent = Pick<DistrictEvent, 'id' | 'districtId' | 'type' | 'stationName' | 'message'>;

/** Returns the content of both the local and the relayed notification of an event. */
export function buildNotificationContent(event: NotifiedEvent): NotificationContent {
  const characters = [...event.message];
  return {
    id: event.id,
    title: [eventTypeLabels[event.type], event.stationName].filter(Boolean).join(' · '),
    body:
      characters.length > MAX_NOTIFICATION_BODY_LENGTH
        ? `${characters.slice(0, MAX_NOTIFICATION_BODY_LENGTH - 1).join('')}…`
        : event.message,
    channelId: isAlarmType(event.type) ? 'alarms' : 'operations',
    target: { districtId: event.districtId, eventId: event.id },
  };
}

/** Returns the delay that follows `attemptCount` failed attempts. */
export function getPushRetryDelayMs(attemptCount: number): number {
  return Math.min(MAX_PUSH_RETRY_DELAY_MS, SECOND_MS * 2 ** (attemptCount - 1));
}
