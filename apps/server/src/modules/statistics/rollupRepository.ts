import type { RollupIncrements } from '@headgate/domain';
import { eq, sql } from 'drizzle-orm';
import { type Database, getSingleRow, type Transaction } from '../../db/client';
import { stations } from '../../db/schema/stations';
import { hourlyRollups, rollupRebuilds, usageDays } from '../../db/schema/statistics';

/** `WITH` entries that add increments to the rollups of a preceding entry `station`; see `getRollupParameters`. */
export const ROLLUP_UPSERTS = `upserted_hours AS (
    INSERT INTO hourly_rollups AS stored
      (station_id, start_at, flow_count, flow_sum, flow_min, flow_max, level_count, level_sum, level_min, level_max)
    SELECT station.id, to_timestamp(start_ms / 1000),
      flow_count, flow_sum, flow_min, flow_max, level_count, level_sum, level_min, level_max
    FROM station, json_to_recordset($1) AS increment(station_id uuid, start_ms float8,
      flow_count int, flow_sum float8, flow_min float8, flow_max float8,
      level_count int, level_sum float8, level_min float8, level_max float8)
    WHERE station_id = station.id
    ON CONFLICT (station_id, start_at) DO UPDATE SET
      flow_count = stored.flow_count + excluded.flow_count,
      flow_sum = stored.flow_sum + excluded.flow_sum,
      flow_min = least(stored.flow_min, excluded.flow_min),
      flow_max = greatest(stored.flow_max, excluded.flow_max),
      level_count = stored.level_count + excluded.level_count,
      level_sum = stored.level_sum + excluded.level_sum,
      level_min = least(stored.level_min, excluded.level_min),
      level_max = greatest(stored.level_max, excluded.level_max)
  ), upserted_days AS (
    INSERT INTO usage_days AS stored
      (station_id, date, first_flow_at, covered_ms, exact_volume_m3, reverse_volume_m3)
    SELECT station.id, date, to_timestamp(first_flow_ms / 1000), covered_ms, volume_m3, reverse_volume_m3
    FROM station, json_to_recordset($2) AS increment(station_id uuid,
      date date, first_flow_ms float8, covered_ms int, volume_m3 numeric, reverse_volume_m3 numeric)
    WHERE station_id = station.id
    ON CONFLICT (station_id, date) DO UPDATE SET
      first_flow_at = least(stored.first_flow_at, excluded.first_flow_at),
      covered_ms = stored.covered_ms + excluded.covered_ms,
      exact_volume_m3 = stored.exact_volume_m3 + excluded.exact_volume_m3,
      reverse_volume_m3 = stored.reverse_volume_m3 + excluded.reverse_volume_m3
  )`;

/** Returns $1 and $2 of a statement that contains `ROLLUP_UPSERTS`. */
export function getRollupParameters(
  entries: readonly { station: { id: string }; increments: RollupIncrements }[],
): string[] {
  const hourRecords = entries.flatMap(({ station, increments }) =>
    increments.hours.map(({ startMs, flow, level }) => ({
      station_id: station.id,
      start_ms: startMs,
      flow_count: flow.count,
      flow_sum: flow.sum,
      flow_min: flow.min,
      flow_max: flow.max,
      level_count: level.count,
      level_sum: level.sum,
      level_min: level.min,
      level_max: level.max,
    })),
  );
  const dayRecords = entries.flatMap(({ station, increments }) =>
    increments.days.map((day) => ({
      station_id: station.id,
      date: day.date,
      first_flow_ms: day.firstFlowMs,
      covered_ms: day.coveredMs,
      volume_m3: `${day.volumeNl}e-12`,
      reverse_volume_m3: `${day.reverseVolumeNl}e-12`,
    })),
  );
  return [JSON.stringify(hourRecords), JSON.stringify(dayRecords)];
}

export async function addRollupIncrements(
  tx: Transaction,
  stationId: string,
  increments: RollupIncrements,
): Promise<void> {
  await tx.$client.query(`WITH station AS (SELECT $3::uuid AS id), ${ROLLUP_UPSERTS} SELECT`, [
    ...getRollupParameters([{ station: { id: stationId }, increments }]),
    stationId,
  ]);
}

export async function deleteRollups(tx: Transaction, stationId: string): Promise<void> {
  await tx.delete(hourlyRollups).where(eq(hourlyRollups.stationId, stationId));
  await tx.delete(usageDays).where(eq(usageDays.stationId, stationId));
}

/** Includes archived stations, whose usage stays in past months. */
export async function enqueueRebuilds(db: Database, districtId: string): Promise<void> {
  await db.execute(
    sql`INSERT INTO ${rollupRebuilds} (station_id) SELECT id FROM ${stations} WHERE district_id = ${districtId}`,
  );
}

/** Returns the stations of all districts if `districtId` is undefined. */
export async function listQueuedStationIds(db: Database, districtId: string | undefined): Promise<string[]> {
  const rows = await db
    .selectDistinct({ id: stations.id })
    .from(rollupRebuilds)
    .innerJoin(stations, eq(stations.id, rollupRebuilds.stationId))
    .where(districtId ? eq(stations.districtId, districtId) : undefined);
  return rows.map(({ id }) => id);
}

/** Locks the station and returns its district's id, or undefined if another transaction has rebuilt it. */
export async function claimRebuild(tx: Transaction, stationId: string): Promise<string | undefined> {
  // Unlike a plain lock, an update changes the row version, and so invalidates snapshots with the old time zone.
  const { districtId } = getSingleRow(
    await tx.update(stations).set({ kind: stations.kind }).where(eq(stations.id, stationId)).returning(),
  );
  const { rowCount } = await tx.delete(rollupRebuilds).where(eq(rollupRebuilds.stationId, stationId));
  return rowCount ? districtId : undefined;
}
