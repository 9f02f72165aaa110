import { type HourlyColumns, type Interval, type Metric, type Series, toIsoString } from '@headgate/domain';
import { type Database, getSingleRow } from '../../db/client';
import { requireFound } from '../../errors';
import type { DistrictResourceKey } from '../../plugins/authorization';

const valueColumns: Record<Metric, string> = { flow: 'flow_m3s', level: 'level_m' };

/** The driver parses a JSON array several times faster than one row per point. */
function aggregateAsJson(expression: string): string {
  return `coalesce(array_to_json(array_agg(${expression})), '[]')`;
}

export async function getHourlyColumns(
  db: Database,
  { districtId, id }: DistrictResourceKey,
  metric: Metric,
  { startMs, endMs }: Interval,
): Promise<HourlyColumns> {
  const { rows } = await db.$client.query<HourlyColumns>({
    name: `get_hourly_${metric}`,
    text: `SELECT id AS "stationId", series.* FROM stations, (
        SELECT ${aggregateAsJson("date_part('epoch', start_at)::int8")} AS timestamps,
          ${aggregateAsJson(`${metric}_count`)} AS counts, ${aggregateAsJson(`${metric}_sum`)} AS sums,
          min(${metric}_min), max(${metric}_max)
        FROM (
          SELECT * FROM hourly_rollups
          WHERE station_id = $2 AND start_at >= $3 AND start_at < $4 AND ${metric}_count > 0
          ORDER BY start_at
        ) AS hours
      ) AS series
      WHERE district_id = $1 AND id = $2`,
    values: [districtId, id, toIsoString(startMs), toIsoString(endMs)],
  });
  return requireFound(rows[0], 'station', id);
}

export async function getRawPoints(
  db: Database,
  stationId: string,
  metric: Metric,
  { startMs, endMs }: Interval,
): Promise<Pick<Series, 'timestamps' | 'values'>> {
  const { rows } = await db.$client.query<Pick<Series, 'timestamps' | 'values'>>({
    name: `get_raw_${metric}`,
    text: `SELECT ${aggregateAsJson('round(extract(epoch FROM at), 3)')} AS timestamps,
        ${aggregateAsJson('value')} AS "values"
      FROM (
        SELECT at, ${valueColumns[metric]} AS value FROM readings
        WHERE station_id = $1 AND at >= $2 AND at < $3 AND ${valueColumns[metric]} IS NOT NULL
        ORDER BY at
      ) AS points`,
    values: [stationId, toIsoString(startMs), toIsoString(endMs)],
  });
  return getSingleRow(rows);
}
