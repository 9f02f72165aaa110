import type { FeeRate, Role } from '@headgate/domain';
import { boolean, index, integer, jsonb, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { instant } from '../columns';

export const districts = pgTable('districts', {
  id: uuid().primaryKey().defaultRandom(),
  name: text().notNull(),
  currency: text().notNull(),
  timeZone: text().notNull(),
  feeRates: jsonb().$type<FeeRate[]>().notNull(),
});

export const users = pgTable('users', {
  id: uuid().primaryKey().defaultRandom(),
  email: text().notNull().unique('users_email_unique'),
  displayName: text().notNull(),
  role: text().$type<Role>().notNull(),
  passwordHash: text().notNull(),
  active: boolean().notNull().default(true),
});

export const memberships = pgTable(
  'memberships',
  {
    userId: uuid()
      .notNull()
      .references(() => users.id),
    districtId: uuid()
      .notNull()
      .references(() => districts.id),
  },
  (table) => [
    primaryKey({ columns: [table.userId, table.districtId] }),
    index('memberships_district_index').on(table.districtId),
  ],
);

export const sessions = pgTable(
  'sessions',
  {
    id: uuid().primaryKey().defaultRandom(),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    tokenHash: text().notNull().unique('sessions_token_hash_unique'),
    lastUsedAt: instant().notNull(),
  },
  (table) => [index('sessions_user_index').on(table.userId)],
);

export const loginAttempts = pgTable('login_attempts', {
  /** Hash of the e-mail address and the client address. */
  keyHash: text().primaryKey(),
  windowStartAt: instant().notNull(),
  attemptCount: integer().notNull(),
});
