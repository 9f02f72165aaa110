import type { CommandAction, CommandStatus, GateState, PlanPhase } from '@headgate/domain';
import { sql } from 'drizzle-orm';
import {
  bigint,
  boolean,
  check,
  doublePrecision,
  index,
  integer,
  pgTable,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { instant } from '../columns';
import { districts, users } from './accounts';
import { stations } from './stations';

export const gates = pgTable(
  'gates',
  {
    id: uuid().primaryKey().defaultRandom(),
    districtId: uuid()
      .notNull()
      .references(() => districts.id),
    stationId: uuid()
      .notNull()
      .references(() => stations.id),
    name: text().notNull(),
    openingPct: doublePrecision(),
    state: text().$type<GateState>().notNull().default('idle'),
    reportedAt: instant(),
    faultMessage: text(),
    schedulePaused: boolean().notNull().default(false),
    lastCommandId: uuid(),
    /** Time by which the last command's target must be reached; null when no travel is monitored. */
    travelDeadlineAt: instant(),
    travelError: text(),
    archivedAt: instant(),
  },
  (table) => [
    index('gates_district_index').on(table.districtId),
    index('gates_station_index').on(table.stationId),
  ],
);

export const gateCommands = pgTable(
  'gate_commands',
  {
    id: uuid().primaryKey().defaultRandom(),
    sequence: bigint({ mode: 'number' }).generatedAlwaysAsIdentity(),
    districtId: uuid()
      .notNull()
      .references(() => districts.id),
    gateId: uuid()
      .notNull()
      .references(() => gates.id),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    planId: uuid(),
    planPhase: text().$type<PlanPhase>(),
    action: text().$type<CommandAction>().notNull(),
    targetPct: integer(),
    pauseSchedule: boolean().notNull().default(false),
    status: text().$type<CommandStatus>().notNull().default('pending'),
    sentAt: instant().notNull(),
    ackAt: instant(),
    error: text(),
  },
  (table) => [
    uniqueIndex('gate_commands_one_pending_per_gate')
      .on(table.gateId)
      .where(sql`status = 'pending'`),
    uniqueIndex('gate_commands_one_per_plan_action').on(table.planId, table.planPhase),
    index('gate_commands_gate_index').on(table.gateId, table.sequence),
    index('gate_commands_district_index').on(table.districtId, table.sequence),
    check('gate_commands_target_range', sql`target_pct BETWEEN 0 AND 100`),
  ],
);
