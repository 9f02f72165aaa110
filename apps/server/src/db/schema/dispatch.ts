import type { ActionOutcome, EndAction, PlanChange } from '@headgate/domain';
import { sql } from 'drizzle-orm';
import { bigint, check, index, integer, jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { instant } from '../columns';
import { districts, users } from './accounts';
import { gates } from './gates';

/** Drizzle cannot declare exclusion constraints: `dispatch_plans_no_overlap` has its own migration. */
export const dispatchPlans = pgTable(
  'dispatch_plans',
  {
    id: uuid().primaryKey().defaultRandom(),
    districtId: uuid()
      .notNull()
      .references(() => districts.id),
    gateId: uuid()
      .notNull()
      .references(() => gates.id),
    targetPct: integer().notNull(),
    startAt: instant().notNull(),
    endAt: instant().notNull(),
    endAction: text().$type<EndAction>().notNull(),
    note: text(),
    issuedBy: uuid()
      .notNull()
      .references(() => users.id),
    version: integer().notNull().default(1),
    startOutcome: text().$type<ActionOutcome>(),
    endOutcome: text().$type<ActionOutcome>(),
    travelError: text(),
    overriddenAt: instant(),
    overriddenBy: uuid().references(() => users.id),
    cancelledAt: instant(),
    /** Due time of the first unsent action; the scheduler's index. */
    nextActionAt: instant().generatedAlwaysAs(
      sql`CASE WHEN cancelled_at IS NOT NULL THEN NULL WHEN start_outcome IS NULL THEN start_at WHEN end_action = 'close' AND end_outcome IS NULL THEN end_at END`,
    ),
  },
  (table) => [
    index('dispatch_plans_district_index').on(table.districtId, table.startAt, table.id, table.endAt),
    index('dispatch_plans_gate_index').on(table.gateId, table.startAt, table.id, table.endAt),
    index('dispatch_plans_due_index')
      .on(table.nextActionAt, table.gateId)
      .where(sql`next_action_at IS NOT NULL`),
    check('dispatch_plans_interval_order', sql`start_at < end_at`),
    check('dispatch_plans_target_range', sql`target_pct BETWEEN 0 AND 100`),
  ],
);

export const planHistory = pgTable(
  'plan_history',
  {
    id: bigint({ mode: 'number' }).primaryKey().generatedAlwaysAsIdentity(),
    planId: uuid()
      .notNull()
      .references(() => dispatchPlans.id),
    at: instant().notNull(),
    userId: uuid().references(() => users.id),
    change: jsonb().$type<PlanChange>().notNull(),
  },
  (table) => [index('plan_history_plan_index').on(table.planId, table.id)],
);
