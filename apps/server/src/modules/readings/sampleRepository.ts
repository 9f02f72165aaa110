import { type Interval, type RollupIncrements, type Sample } from '@headgate/domain';
import type { Database, Transaction } from '../../db/client';
import { requireFound } from '../../errors';
import type { MonitoredStation } from '../stations/monitoring';
import { getRollupParameters, ROLLUP_UPSERTS } from '../statistics/rollupRepository';

const SAMPLE_PAGE_SIZE = 5000;
const SAMPLE_COLUMNS = `round(date_part('epoch', at) * 1000) AS "atMs", flow_m3s AS "flowM3s", level_m AS "levelM"`;
const TIME_ZONE_COLUMN = '(SELECT time_zone FROM districts WHERE id = district_id) AS "timeZone"';
const FLOAT8_TYPE_ID = 701;

type IngestStation = MonitoredStation & { timeZone: string };

export interface SampleWrite {
  /** With its new latest values. */
  station: MonitoredStation & { nextEvaluationAt: string | null };
  /** Null if the caller holds the station's row lock. */
  expectedRowVersion: string | null;
  newSamples: readonly Sample[];
  increments: RollupIncrements;
  nowMs: number;
}

export interface WriteResult {
  stationId: string;
  rowVersion: string;
  /** The district's current time zone. */
  timeZone: string;
}

/** Returns a `float8[]` in PostgreSQL's binary format, which spares both sides the conversion to text. */
function encodeColumn(samples: readonly Sample[], getValue: (sample: Sample) => number | null): Buffer {
  // Dimension count, null flag, element type, length and lower bound.
  const header = [1, 1, FLOAT8_TYPE_ID, samples.length, 1];
  const buffer = Buffer.allocUnsafe(header.length * 4 + samples.length * 12);
  let offset = 0;
  for (const field of header) offset = buffer.writeInt32BE(field, offset);
  for (const sample of samples) {
    const value = getValue(sample);
    offset = buffer.writeInt32BE(value === null ? -1 : 8, offset);
    if (value !== null) offset = buffer.writeDoubleBE(value, offset);
  }
  return buffer.subarray(0, offset);
}

function encodeSamples(samples: readonly Sample[]): Buffer[] {
  return [
    encodeColumn(samples, ({ atMs }) => atMs),
    encodeColumn(samples, ({ flowM3s }) => flowM3s),
    encodeColumn(samples, ({ levelM }) => levelM),
  ];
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
    values: [stationId, ...encodeSamples(samples)],
  });
}

/**
 * Stores the new readings, rollup increments and latest values of distinct stations in one statement. Skips, and
 * omits from the result, a station whose row another transaction has locked or lacks `expectedRowVersion`.
 */
export async function storeSamples(db: Database, writes: readonly SampleWrite[]): Promise<WriteResult[]> {
  const samples: Sample[] = [];
  const stationRecords = writes.map(({ station, expectedRowVersion, newSamples, nowMs }) => {
    samples.push(...newSamples);
    return {
      id: station.id,
      row_version: expectedRowVersion,
      flow_m3s: station.flowM3s,
      flow_at: station.flowAt,
      level_m: station.levelM,
      level_at: station.levelAt,
      condition_keys: station.conditionKeys,
      next_evaluation_at: station.nextEvaluationAt,
      now_ms: nowMs,
      first_index: samples.length - newSamples.length + 1,
      last_index: samples.length,
    };
  });
  const { rows } = await db.$client.query<WriteResult>({
    name: 'store_samples',
    // The subquery around $7 hides its length, which would make PostgreSQL plan every execution anew.
    text: `WITH station AS (
        UPDATE stations SET flow_m3s = latest.flow_m3s, flow_at = latest.flow_at,
          level_m = latest.level_m, level_at = latest.level_at, condition_keys = latest.condition_keys,
          next_evaluation_at = latest.next_evaluation_at, last_contact_at = to_timestamp(now_ms / 1000)
        FROM json_to_recordset($6) AS latest(id uuid, row_version xid, flow_m3s float8, flow_at timestamptz,
          level_m float8, level_at timestamptz, condition_keys text, next_evaluation_at timestamptz,
          now_ms float8, first_index int, last_index int)
        WHERE stations.id = ANY(ARRAY(
            SELECT id FROM stations WHERE id = ANY((SELECT $7::uuid[])::uuid[]) FOR NO KEY UPDATE SKIP LOCKED))
          AND stations.id = latest.id AND stations.xmin = coalesce(row_version, stations.xmin)
        RETURNING stations.id, stations.xmin AS "rowVersion", ${TIME_ZONE_COLUMN}, first_index, last_index
      ), inserted_readings AS (
        INSERT INTO readings (station_id, at, flow_m3s, level_m)
        SELECT id, to_timestamp(unnest(($3::float8[])[first_index:last_index]) / 1000),
          unnest(($4::float8[])[first_index:last_index]), unnest(($5::float8[])[first_index:last_index])
        FROM station
      ), ${ROLLUP_UPSERTS}
      SELECT id AS "stationId", "rowVersion", "timeZone" FROM station`,
    values: [
      ...getRollupParameters(writes),
      ...encodeSamples(samples),
      JSON.stringify(stationRecords),
      writes.map(({ station }) => station.id),
    ],
  });
  return rows;
}
