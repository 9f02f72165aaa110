import type { NotificationSettings, PushToken } from '@headgate/domain';
import { sql } from 'drizzle-orm';
import { boolean, index, integer, jsonb, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { instant } from '../columns';
import { sessions, users } from './accounts';

export const notificationSettings = pgTable('notification_settings', {
  userId: uuid()
    .primaryKey()
    .references(() => users.id),
  /** An absent event type is on. */
  toggles: jsonb().$type<Partial<NotificationSettings>>().notNull(),
});

export const pushTokens = pgTable('push_tokens', {
  sessionId: uuid()
    .primaryKey()
    .references(() => sessions.id, { onDelete: 'cascade' }),
  token: text().notNull().unique('push_tokens_token_unique'),
  platform: text().$type<PushToken['platform']>().notNull(),
});

/** Recipients of recent events. Has no foreign keys: their checks would run per recipient on the command path. */
export const notifications = pgTable(
  'notifications',
  { eventId: uuid().notNull(), userId: uuid().notNull(), eventAt: instant().notNull() },
  (table) => [
    primaryKey({ columns: [table.eventId, table.userId] }),
    index('notifications_user_index').on(table.userId, table.eventAt),
  ],
);

/** The push outbox. Has no foreign keys: a concurrent sign-out would fail the event's transaction. */
export const pushDeliveries = pgTable(
  'push_deliveries',
  {
    id: uuid().primaryKey().defaultRandom(),
    eventId: uuid().notNull(),
    sessionId: uuid().notNull(),
    eventAt: instant().notNull(),
    attemptCount: integer().notNull().default(0),
    /** Null once the push is accepted, abandoned or no longer needed. */
    nextAttemptAt: instant(),
    /** True once the relay has accepted the push. */
    isAccepted: boolean().notNull().default(false),
  },
  (table) => [
    index('push_deliveries_session_index').on(table.sessionId, table.eventId),
    index('push_deliveries_due_index')
      .on(table.nextAttemptAt)
      .where(sql`next_attempt_at IS NOT NULL`),
  ],
);
