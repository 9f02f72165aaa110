import {
  DAY_MS,
  type DistrictEvent,
  eventSchema,
  eventTypes,
  HOUR_MS,
  type NotificationQuery,
  type NotificationSettings,
  type Page,
  type PushRegistration,
  type PushToken,
} from '@headgate/domain';
import type { Actor, ServerContext, StreamMessage } from '../../context';
import { ApiError } from '../../errors';
import type { Job } from '../../jobs/jobRunner';
import { listEventsByIds, selectEventPage } from '../events/repository';
import * as repository from './repository';

const NOTIFICATION_RETENTION_MS = 7 * DAY_MS;

export async function getNotificationSettings(
  { db }: ServerContext,
  actor: Actor,
): Promise<NotificationSettings> {
  const toggles = await repository.loadToggles(db, actor.id);
  return Object.fromEntries(eventTypes.map((type) => [type, toggles[type] ?? true])) as NotificationSettings;
}

export async function updateNotificationSettings(
  context: ServerContext,
  actor: Actor,
  toggles: Partial<NotificationSettings>,
): Promise<NotificationSettings> {
  await repository.mergeToggles(context.db, actor.id, toggles);
  return getNotificationSettings(context, actor);
}

export async function registerPushToken(
  { runTransaction, pushSender }: ServerContext,
  { sessionId }: Actor,
  pushToken: PushToken,
): Promise<PushRegistration> {
  await runTransaction(async (tx) => {
    if (!(await repository.lockSession(tx, sessionId))) {
      throw new ApiError('UNAUTHENTICATED', 'the session was revoked during the request');
    }
    await repository.replacePushToken(tx, sessionId, pushToken);
  });
  return { ...pushToken, relayConfigured: pushSender !== undefined };
}

export function listMissedEvents(
  { db }: ServerContext,
  actor: Actor,
  query: NotificationQuery,
): Promise<Page<DistrictEvent>> {
  return selectEventPage(db, repository.buildMissedEventCondition(actor, query.from), query);
}

export async function loadNotificationMessages(
  { db }: ServerContext,
  eventIds: string[],
): Promise<StreamMessage[]> {
  const [events, recipientIds] = await Promise.all([
    listEventsByIds(db, eventIds),
    repository.loadRecipientIds(db, eventIds),
  ]);
  return events.map((event) => ({
    data: eventSchema.parse(event),
    canRead: (actor) => recipientIds.get(event.id)?.has(actor.id) ?? false,
  }));
}

export const notificationCleanupJob: Job = {
  name: 'notificationCleanup',
  intervalMs: HOUR_MS,
  run: ({ db, clock }) => repository.deleteNotificationsBefore(db, clock.now() - NOTIFICATION_RETENTION_MS),
};
