import type { EventType } from '@headgate/domain';
import { sql } from 'drizzle-orm';
import { bigint, boolean, index, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { instant } from '../columns';
import { districts, users } from './accounts';
import { stations } from './stations';

/** SQL form of `isEventOutstanding`, and the predicate of `events_outstanding_index`. */
export const outstandingEventCondition = sql`acknowledged_at IS NULL AND type <> 'gateOperated'`;

export const events = pgTable(
  'events',
  {
    id: uuid().primaryKey().defaultRandom(),
    /** Orders events that have the same `at`. */
    sequence: bigint({ mode: 'number' }).generatedAlwaysAsIdentity(),
    districtId: uuid()
      .notNull()
      .references(() => districts.id),
    stationId: uuid().references(() => stations.id),
    gateId: uuid(),
    planId: uuid(),
    cameraId: uuid(),
    type: text().$type<EventType>().notNull(),
    at: instant().notNull(),
    message: text().notNull(),
    /** True for events of a condition; only these suppress one another. */
    isCondition: boolean().notNull().default(false),
    /** For a manual command's `gateOperated` event, the lead who sent it. */
    causedBy: uuid().references(() => users.id),
    acknowledgedBy: uuid().references(() => users.id),
    acknowledgedAt: instant(),
  },
  (table) => [
    index('events_district_index').on(table.districtId, table.at, table.sequence),
    index('events_district_type_index').on(table.districtId, table.type, table.at, table.sequence),
    index('events_station_index').on(table.stationId, table.at, table.sequence),
    index('events_station_type_index').on(table.stationId, table.type, table.at, table.sequence),
    index('events_outstanding_index')
      .on(table.districtId, table.at, table.sequence)
      .where(outstandingEventCondition),
  ],
);

/** Abnormal states that currently hold: exceeded thresholds, silence, gate faults and offline cameras. */
export const conditions = pgTable(
  'conditions',
  {
    /** Id of the station, gate or camera. */
    sourceId: uuid().notNull(),
    key: text().notNull(),
    districtId: uuid().notNull(),
    stationId: uuid()
      .notNull()
      .references(() => stations.id),
    gateId: uuid(),
    cameraId: uuid(),
    type: text().$type<EventType>().notNull(),
    message: text().notNull(),
    beganAt: instant().notNull(),
    /** Earliest time for the condition's event; null once the event exists. */
    reportAt: instant(),
  },
  (table) => [
    primaryKey({ columns: [table.sourceId, table.key] }),
    index('conditions_station_index').on(table.stationId),
  ],
);
