import { type Interval, type RollupIncrements, type Sample, toIsoString } from '@headgate/domain';
import { getSingleRow, type Transaction } from '../../db/client';
import { requireFound } from '../../errors';
import type { MonitoredStation } from '../stations/monitoring';
import { getRollupParameters, ROLLUP_UPSERTS } from '../statistics/rollupRepository';

const SAMPLE_PAGE_SIZE = 5000;
const SAMPLE_COLUMNS = `round(date_part('epoch', at) * 1000) AS "atMs", flow_m3s AS "flowM3s", level_m AS "levelM"`;
const TIME_ZONE_COLUMN = '(SELECT time_zone FROM districts WHERE id = district_id) AS "timeZone"';

export type IngestStation = MonitoredStation & { timeZone: string };

/** Returns three `float8[]` literals. The driver's own conversion quotes and escapes every element. */
function toSampleArrays(samples: readonly Sample[]): string[] {
  return [
    samples.map(({ atMs }) => atMs),
    samples.map(({ flowM3s }) => flowM3s),
    samples.map(({ levelM }) => levelM),
  ].map((values) => `{${JSON.stringify(values).slice(1, -1)}}`);
}

/** Serializes a station's batches; without the lock, concurrent ones corrupt the derived values. */
export async function lockIngestStation(tx: Transaction, stationId: string): Promise<IngestStation> {
  const { rows } = await tx.$client.query<IngestStation>({
    name: 'lock_ingest_station',
    text: `SELECT id, district_id AS "districtId", kind, condition_keys AS "conditionKeys",
        flow_m3s AS "flowM3s", flow_at AS "flowAt", flow_max AS "flowMax",
        level_m AS "levelM", level_at AS "levelAt", level_max AS "levelMax", ${TIME_ZONE_COLUMN}
      FROM stations WHERE id = $1 AND archived_at IS NULL FOR NO KEY UPDATE`,
    values: [stationId],
  });
  return requireFound(rows[0], 'station', stationId);
}

/** Returns the station's readings in the disjoint `intervals`, oldest first. */
export async function listSamples(
  tx: Transaction,
  stationId: string,
  intervals: readonly Interval[],
): Promise<Sample[]> {
  const { rows } = await tx.$client.query<Sample>({
    name: 'list_samples',
    // The inner ORDER BY keeps the subquery separate, so that each interval is one index range scan.
    text: `SELECT sample.* FROM unnest($2::float8[], $3::float8[]) AS bounds(start_ms, end_ms), LATERAL (
        SELECT ${SAMPLE_COLUMNS} FROM readings
        WHERE station_id = $1 AND at >= to_timestamp(start_ms / 1000) AND at < to_timestamp(end_ms / 1000)
        ORDER BY at
      ) AS sample ORDER BY "atMs"`,
    values: [stationId, intervals.map(({ startMs }) => startMs), intervals.map(({ endMs }) => endMs)],
  });
  return rows;
}

/** Yields all readings of the station, oldest first. */
export async function* readSamplePages(tx: Transaction, stationId: string): AsyncGenerator<Sample[]> {
  await tx.$client.query(
    `DECLARE samples CURSOR FOR SELECT ${SAMPLE_COLUMNS} FROM readings WHERE station_id = $1 ORDER BY at`,
    [stationId],
  );
  let page: Sample[];
  do {
    page = (await tx.$client.query<Sample>(`FETCH ${SAMPLE_PAGE_SIZE} FROM samples`)).rows;
    yield page;
  } while (page.length === SAMPLE_PAGE_SIZE);
  await tx.$client.query('CLOSE samples');
}

/** Sets the missing values of stored readings. */
export async function fillSamples(
  tx: Transaction,
  stationId: string,
  samples: readonly Sample[],
): Promise<void> {
  await tx.$client.query({
    name: 'fill_samples',
    text: `INSERT INTO readings (station_id, at, flow_m3s, level_m)
      SELECT $1, to_timestamp(at_ms / 1000), flow_m3s, level_m
      FROM unnest($2::float8[], $3::float8[], $4::float8[]) AS sample(at_ms, flow_m3s, level_m)
      ON CONFLICT (station_id, at) DO UPDATE
      SET flow_m3s = coalesce(readings.flow_m3s, excluded.flow_m3s),
        level_m = coalesce(readings.level_m, excluded.level_m)`,
    values: [stationId, ...toSampleArrays(samples)],
  });
}

/**
 * Stores `newSamples`, the rollup increments and the station's latest values in one round trip.
 * Returns the district's current time zone.
 */
export async function storeSamples(
  tx: Transaction,
  station: MonitoredStation & { nextEvaluationAt: string | null },
  newSamples: readonly Sample[],
  increments: RollupIncrements,
  nowMs: number,
): Promise<string> {
  const { rows } = await tx.$client.query<{ timeZone: string }>({
    name: 'store_samples',
    text: `WITH ${ROLLUP_UPSERTS}, inserted_readings AS (
        INSERT INTO readings (station_id, at, flow_m3s, level_m)
        SELECT $1, to_timestamp(unnest($4::int8[])::float8 / 1000), unnest($5::float8[]), unnest($6::float8[])
      )
      UPDATE stations SET flow_m3s = $7, flow_at = $8, level_m = $9, level_at = $10,
        condition_keys = $11, next_evaluation_at = $12, last_contact_at = $13
      WHERE id = $1 RETURNING ${TIME_ZONE_COLUMN}`,
    values: [
      ...getRollupParameters(station.id, increments),
      ...toSampleArrays(newSamples),
      station.flowM3s,
      station.flowAt,
      station.levelM,
      station.levelAt,
      station.conditionKeys,
      station.nextEvaluationAt,
      toIsoString(nowMs),
    ],
  });
  return getSingleRow(rows).timeZone;
}
