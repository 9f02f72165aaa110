import { sql } from 'drizzle-orm';
import { date, doublePrecision, integer, numeric, pgTable, primaryKey, uuid } from 'drizzle-orm/pg-core';
import { instant } from '../columns';
import { stations } from './stations';

// Rollups derive from `readings` and, like them, are written only under the station's row lock.

/** One row per station and district-local hour with a reading. */
export const hourlyRollups = pgTable(
  'hourly_rollups',
  {
    stationId: uuid().notNull(),
    startAt: instant().notNull(),
    flowCount: integer().notNull(),
    levelCount: integer().notNull(),
    flowSum: doublePrecision().notNull(),
    levelSum: doublePrecision().notNull(),
    flowMin: doublePrecision(),
    flowMax: doublePrecision(),
    levelMin: doublePrecision(),
    levelMax: doublePrecision(),
  },
  (table) => [primaryKey({ columns: [table.stationId, table.startAt] })],
);

/** One row per station and district-local day with a flow reading. */
export const usageDays = pgTable(
  'usage_days',
  {
    stationId: uuid().notNull(),
    date: date().notNull(),
    /** The day is incomplete if this is less than the time that its readings should cover. */
    coveredMs: integer().notNull(),
    firstFlowAt: instant().notNull(),
    volumeM3: numeric('volume_m3')
      .notNull()
      .generatedAlwaysAs(sql`round(exact_volume_m3, 3)`),
    reverseVolumeM3: numeric('reverse_volume_m3').notNull(),
    /** Not rounded, so that increments add up to the same volume in any order. */
    exactVolumeM3: numeric('exact_volume_m3').notNull(),
  },
  (table) => [primaryKey({ columns: [table.stationId, table.date] })],
);

/** Stations whose rollups await a rebuild. A station has one row per request, so a running rebuild loses none. */
export const rollupRebuilds = pgTable('rollup_rebuilds', {
  id: uuid().primaryKey().defaultRandom(),
  stationId: uuid()
    .notNull()
    .references(() => stations.id),
});
