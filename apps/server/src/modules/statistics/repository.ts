import { type HourlyColumns, type Interval, type Metric, type Series, toIsoString } from '@headgate/domain';
import { type Database, getSingleRow } from '../../db/client';

const valueColumns: Record<Metric, string> = { flow: 'flow_m3s', level: 'level_m' };

// Series are read as JSON arrays, which the driver parses several times faster than one row per point.

/** Omits ids that are not stations of the district. */
export async function listHourlyColumns(
  db: Database,
  districtId: string,
  stationIds: readonly string[],
  metric: Metric,
  { startMs, endMs }: Interval,
): Promise<HourlyColumns[]> {
  const { rows } = await db.$client.query<HourlyColumns>({
    name: `list_hourly_${metric}`,
    text: `SELECT stations.id AS "stationId", series.* FROM stations, LATERAL (
        SELECT coalesce(json_agg(date_part('epoch', start_at)::int8), '[]') AS timestamps,
          coalesce(json_agg(${metric}_count), '[]') AS counts, coalesce(json_agg(${metric}_sum), '[]') AS sums,
          min(hours.${metric}_min), max(hours.${metric}_max)
        FROM (
          SELECT * FROM hourly_rollups
          WHERE station_id = stations.id AND start_at >= $3 AND start_at < $4 AND ${metric}_count > 0
          ORDER BY start_at
        ) AS hours
      ) AS series
      WHERE district_id = $1 AND stations.id = ANY($2)`,
    values: [districtId, stationIds, toIsoString(startMs), toIsoString(endMs)],
  });
  return rows;
}

export async function getRawPoints(
  db: Database,
  stationId: string,
  metric: Metric,
  { startMs, endMs }: Interval,
): Promise<Pick<Series, 'timestamps' | 'values'>> {
  const { rows } = await db.$client.query<Pick<Series, 'timestamps' | 'values'>>({
    name: `get_raw_${metric}`,
    text: `SELECT coalesce(json_agg(round(extract(epoch FROM at), 3)), '[]') AS timestamps,
        coalesce(json_agg(value), '[]') AS "values"
      FROM (
        SELECT at, ${valueColumns[metric]} AS value FROM readings
        WHERE station_id = $1 AND at >= $2 AND at < $3 AND ${valueColumns[metric]} IS NOT NULL
        ORDER BY at
      ) AS points`,
    values: [stationId, toIsoString(startMs), toIsoString(endMs)],
  });
  return getSingleRow(rows);
}
