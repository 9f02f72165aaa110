import { type NotificationSettings, type PushToken, toIsoString } from '@headgate/domain';
import { and, eq, gte, inArray, isNull, lt, type SQL, sql } from 'drizzle-orm';
import type { Actor } from '../../context';
import type { Database, Transaction } from '../../db/client';
import { sessions } from '../../db/schema/accounts';
import { events } from '../../db/schema/events';
import {
  notifications,
  notificationSettings,
  pushDeliveries,
  pushTokens,
} from '../../db/schema/notifications';

/** True if the enclosing query's `users` row may read its `events` row and has that type's toggle on. */
export const subscriptionCondition = sql`users.active
  AND (users.role = 'admin'
    OR EXISTS (SELECT FROM memberships WHERE user_id = users.id AND district_id = events.district_id))
  AND NOT EXISTS (SELECT FROM notification_settings WHERE user_id = users.id AND toggles -> events.type = 'false')`;

/** Returns `WITH` clauses that insert the recipients and outbox rows for the event in relation `source`. */
export function buildFanOutClauses(source: SQL): SQL {
  return sql`recipients AS (
      INSERT INTO notifications (event_id, user_id, event_at)
      SELECT events.id, users.id, events.at FROM ${source} AS events, users
      WHERE users.id IS DISTINCT FROM events.caused_by AND ${subscriptionCondition}
      RETURNING *
    ), deliveries AS (
      INSERT INTO push_deliveries (event_id, session_id, event_at, next_attempt_at)
      SELECT event_id, session_id, event_at, event_at
      FROM recipients JOIN sessions USING (user_id) JOIN push_tokens ON session_id = sessions.id
    )`;
}

/** Matches the actor's unacknowledged `events`, except those that the relay accepted for this session. */
export function buildMissedEventCondition(
  { id, sessionId }: Actor,
  from: string | undefined,
): SQL | undefined {
  const isRecipient = and(eq(notifications.userId, id), from ? gte(notifications.eventAt, from) : undefined);
  return and(
    isNull(events.acknowledgedAt),
    sql`events.id IN (SELECT event_id FROM notifications WHERE ${isRecipient})`,
    sql`EXISTS (SELECT FROM users WHERE users.id = ${id} AND ${subscriptionCondition})`,
    sql`NOT EXISTS (SELECT FROM push_deliveries WHERE session_id = ${sessionId} AND event_id = events.id AND is_accepted)`,
  );
}

/** Returns the recipients' user ids by event id. */
export async function loadRecipientIds(db: Database, eventIds: string[]): Promise<Map<string, Set<string>>> {
  const rows = await db
    .select({ eventId: notifications.eventId, userIds: sql<string[]>`array_agg(user_id)` })
    .from(notifications)
    .where(inArray(notifications.eventId, eventIds))
    .groupBy(notifications.eventId);
  return new Map(rows.map(({ eventId, userIds }) => [eventId, new Set(userIds)]));
}

export async function deleteNotificationsBefore(db: Database, cutoffMs: number): Promise<void> {
  await db.delete(notifications).where(lt(notifications.eventAt, toIsoString(cutoffMs)));
  await db.delete(pushDeliveries).where(lt(pushDeliveries.eventAt, toIsoString(cutoffMs)));
}

export async function loadToggles(db: Database, userId: string): Promise<Partial<NotificationSettings>> {
  const [row] = await db.select().from(notificationSettings).where(eq(notificationSettings.userId, userId));
  return row?.toggles ?? {};
}

export async function mergeToggles(
  db: Database,
  userId: string,
  toggles: Partial<NotificationSettings>,
): Promise<void> {
  await db
    .insert(notificationSettings)
    .values({ userId, toggles })
    .onConflictDoUpdate({
      target: notificationSettings.userId,
      set: { toggles: sql`${notificationSettings.toggles} || excluded.toggles` },
    });
}

/** Returns false if the session no longer exists. */
export async function lockSession(tx: Transaction, sessionId: string): Promise<boolean> {
  const rows = await tx
    .select({ id: sessions.id })
    .from(sessions)
    .where(eq(sessions.id, sessionId))
    .for('no key update');
  return rows.length > 0;
}

/** Replaces the token of a locked session, and takes `pushToken` from any other session. */
export async function replacePushToken(
  tx: Transaction,
  sessionId: string,
  pushToken: PushToken,
): Promise<void> {
  await tx.delete(pushTokens).where(eq(pushTokens.sessionId, sessionId));
  await tx
    .insert(pushTokens)
    .values({ ...pushToken, sessionId })
    .onConflictDoUpdate({ target: pushTokens.token, set: { sessionId, platform: pushToken.platform } });
}

export async function deletePushTokens(db: Database, tokens: string[]): Promise<void> {
  await db.delete(pushTokens).where(inArray(pushTokens.token, tokens));
}
