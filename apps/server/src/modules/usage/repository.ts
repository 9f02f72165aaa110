import { type BucketTotal, getPeriodDates, isYearPeriod } from '@headgate/domain';
import { and, eq, sql } from 'drizzle-orm';
import type { Database } from '../../db/client';
import { stations } from '../../db/schema/stations';
import { usageDays } from '../../db/schema/statistics';
import type { StationRow } from '../stations/repository';

type UsageStationRow = Pick<
  StationRow,
  'id' | 'name' | 'kind' | 'billable' | 'flowAt' | 'meteringEndedAt' | 'archivedAt'
> & {
  firstFlowAt: string | null;
};

/** Includes archived stations. */
export function listUsageStations(
  db: Database,
  districtId: string,
  stationId: string | undefined,
): Promise<UsageStationRow[]> {
  const firstDay = db
    .select({ firstFlowAt: usageDays.firstFlowAt })
    .from(usageDays)
    .where(eq(usageDays.stationId, stations.id))
    .orderBy(usageDays.date)
    .limit(1)
    .as('first_day');
  const { id, name, kind, billable, flowAt, meteringEndedAt, archivedAt } = stations;
  return db
    .select({
      id,
      name,
      kind,
      billable,
      flowAt,
      meteringEndedAt,
      archivedAt,
      firstFlowAt: firstDay.firstFlowAt,
    })
    .from(stations)
    .leftJoinLateral(firstDay, sql`true`)
    .where(and(eq(stations.districtId, districtId), stationId ? eq(id, stationId) : undefined));
}

type BucketTotalRow = BucketTotal & { stationId: string; period: string };

/**
 * Sums each station's usage days, up to `lastDate`, by month if `period` is a year, and otherwise by date.
 * The result has a row per station and bucket, so it skips the query builder's row mapping.
 */
export async function listBucketTotals(
  db: Database,
  stationIds: readonly string[],
  period: string,
  lastDate?: string,
): Promise<BucketTotalRow[]> {
  const { from, to } = getPeriodDates(period);
  const bucketNumber = `date_part('${isYearPeriod(period) ? 'month' : 'day'}', date)`;
  const { rows } = await db.$client.query<BucketTotalRow>(
    `SELECT station_id AS "stationId", $1 || '-' || lpad(${bucketNumber}::text, 2, '0') AS period,
        (sum(volume_m3) * 1000)::float8 AS "volumeLitres",
        round(sum(reverse_volume_m3) * 1000)::float8 AS "reverseVolumeLitres",
        sum(covered_ms)::float8 AS "coveredMs"
      FROM usage_days WHERE station_id = ANY($2) AND date BETWEEN $3 AND least($4::date, $5::date)
      GROUP BY station_id, ${bucketNumber}`,
    [period, stationIds, from, to, lastDate],
  );
  return rows;
}
