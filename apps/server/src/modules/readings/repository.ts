import {
  idSchema,
  instantSchema,
  type Page,
  type Reading,
  type ReadingQuery,
  type Sample,
  toIsoString,
} from '@headgate/domain';
import { and, eq, getTableColumns, gte, lt, max, sql } from 'drizzle-orm';
import * as z from 'zod';
import { type Database, getSingleRow, type Transaction } from '../../db/client';
import { createKeyset } from '../../db/pagination';
import { readings, stations } from '../../db/schema/stations';
import { requireFound } from '../../errors';
import type { MonitoredStation } from '../stations/monitoring';

const readingKeyset = createKeyset<Reading>({
  columns: [readings.at, readings.stationId],
  direction: 'ascending',
  keySchema: z.tuple([instantSchema, idSchema]),
  getKey: ({ at, stationId }) => [at, stationId],
});

/** Station and time identify a reading, so its id is a name-based (version 3) UUID and takes no storage. */
const readingIdExpression = sql<string>`overlay(overlay(
  md5(${readings.stationId}::text || extract(epoch FROM ${readings.at})::text)
  PLACING '3' FROM 13) PLACING '8' FROM 17)::uuid`;

/** Serializes a station's batches; without the lock, concurrent ones corrupt the derived values. */
export async function lockIngestStation(tx: Transaction, stationId: string): Promise<MonitoredStation> {
  const { rows } = await tx.$client.query<MonitoredStation>({
    name: 'lock_ingest_station',
    text: `SELECT id, district_id AS "districtId", kind, condition_keys AS "conditionKeys",
        flow_m3s AS "flowM3s", flow_at AS "flowAt", flow_max AS "flowMax",
        level_m AS "levelM", level_at AS "levelAt", level_max AS "levelMax"
      FROM stations WHERE id = $1 AND archived_at IS NULL FOR NO KEY UPDATE`,
    values: [stationId],
  });
  return requireFound(rows[0], 'station', stationId);
}

/**
 * Stores `samples` and the station's new latest values in one round trip, and returns the number of new rows.
 * A sample whose row exists fills that row's missing values and overwrites none.
 */
export async function storeSamples(
  tx: Transaction,
  station: MonitoredStation & { nextEvaluationAt: string | null },
  samples: readonly Sample[],
  nowMs: number,
): Promise<number> {
  const { rows } = await tx.$client.query<{ insertedCount: number }>({
    name: 'store_samples',
    text: `WITH stored AS (
        INSERT INTO readings (station_id, at, flow_m3s, level_m)
        SELECT $1, to_timestamp(at_ms / 1000), flow_m3s, level_m
        FROM unnest($2::float8[], $3::float8[], $4::float8[]) AS sample(at_ms, flow_m3s, level_m)
        ON CONFLICT (station_id, at) DO UPDATE
        SET flow_m3s = coalesce(readings.flow_m3s, excluded.flow_m3s),
          level_m = coalesce(readings.level_m, excluded.level_m)
        WHERE readings.flow_m3s IS NULL AND excluded.flow_m3s IS NOT NULL
          OR readings.level_m IS NULL AND excluded.level_m IS NOT NULL
        RETURNING xmax = 0 AS is_inserted
      ), updated AS (
        UPDATE stations SET flow_m3s = $5, flow_at = $6, level_m = $7, level_at = $8,
          condition_keys = $9, next_evaluation_at = $10, last_contact_at = $11
        WHERE id = $1
      )
      SELECT count(*)::int AS "insertedCount" FROM stored WHERE is_inserted`,
    values: [
      station.id,
      samples.map(({ atMs }) => atMs),
      samples.map(({ flowM3s }) => flowM3s),
      samples.map(({ levelM }) => levelM),
      station.flowM3s,
      station.flowAt,
      station.levelM,
      station.levelAt,
      station.conditionKeys,
      station.nextEvaluationAt,
      toIsoString(nowMs),
    ],
  });
  return getSingleRow(rows).insertedCount;
}

export async function listReadings(
  db: Database,
  districtId: string,
  { stationId, from, to, limit, cursor }: ReadingQuery,
): Promise<Page<Reading>> {
  // The lateral subquery reads at most one page per station from the primary key.
  const stationPage = db
    .select({ ...getTableColumns(readings), id: readingIdExpression.as('reading_id') })
    .from(readings)
    .where(
      and(
        eq(readings.stationId, stations.id),
        from ? gte(readings.at, from) : undefined,
        to ? lt(readings.at, to) : undefined,
        readingKeyset.getCursorCondition(cursor),
      ),
    )
    .orderBy(readings.at)
    .limit(limit + 1)
    .as('station_page');
  const { id, at, flowM3s, levelM } = stationPage;
  const rows = await db
    .select({ id, stationId: stations.id, at, flowM3s, levelM })
    .from(stations)
    .crossJoinLateral(stationPage)
    .where(and(eq(stations.districtId, districtId), stationId ? eq(stations.id, stationId) : undefined))
    .orderBy(at, stations.id)
    .limit(limit + 1);
  return readingKeyset.toPage(rows, limit);
}

export function listBucketPeaks(
  db: Database,
  stationId: string,
  startAt: string,
  bucketSeconds: number,
): Promise<{ bucketIndex: number; flow: number | null; level: number | null }[]> {
  return db
    .select({
      bucketIndex: sql<number>`floor(extract(epoch FROM ${readings.at} - ${startAt}::timestamptz) / ${bucketSeconds})::int`,
      flow: max(readings.flowM3s),
      level: max(readings.levelM),
    })
    .from(readings)
    .where(and(eq(readings.stationId, stationId), gte(readings.at, startAt)))
    .groupBy(sql`1`);
}
