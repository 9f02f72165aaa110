import type { StationKind } from '@headgate/domain';
import { boolean, doublePrecision, index, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { instant } from '../columns';
import { districts } from './accounts';

export const stations = pgTable(
  'stations',
  {
    id: uuid().primaryKey().defaultRandom(),
    districtId: uuid()
      .notNull()
      .references(() => districts.id),
    name: text().notNull(),
    lat: doublePrecision().notNull(),
    lng: doublePrecision().notNull(),
    kind: text().$type<StationKind>().notNull(),
    /** Time at which `kind` changed to `level`; null while the station measures flow, or if it never did. */
    meteringEndedAt: instant(),
    levelMax: doublePrecision(),
    flowMax: doublePrecision(),
    billable: boolean().notNull().default(true),
    flowM3s: doublePrecision('flow_m3s'),
    flowAt: instant(),
    levelM: doublePrecision(),
    levelAt: instant(),
    /** Server time at which readings last arrived. */
    lastContactAt: instant(),
    /** Not indexed, so that the update after each reading stays a heap-only update. */
    nextEvaluationAt: instant(),
    /** Comma-separated keys of the station's rows in `conditions`; lets ingest skip that table. */
    conditionKeys: text().notNull().default(''),
    archivedAt: instant(),
  },
  (table) => [index('stations_district_index').on(table.districtId)],
);

export const deviceKeys = pgTable('device_keys', {
  stationId: uuid()
    .primaryKey()
    .references(() => stations.id),
  keyHash: text().notNull().unique('device_keys_key_hash_unique'),
  polledAt: instant(),
});

/** Has no foreign key: ingest holds the station's row lock, and stations are archived, never deleted. */
export const readings = pgTable(
  'readings',
  {
    stationId: uuid().notNull(),
    at: instant().notNull(),
    flowM3s: doublePrecision('flow_m3s'),
    levelM: doublePrecision(),
  },
  (table) => [primaryKey({ columns: [table.stationId, table.at] })],
);

/** One row, shared by all instances. */
export const serverUptime = pgTable('server_uptime', {
  isSingleton: boolean().primaryKey().default(true),
  heartbeatAt: instant().notNull(),
  /** End of the last downtime. */
  resumedAt: instant(),
});
