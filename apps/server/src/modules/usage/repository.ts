import { type BucketTotal, getPeriodDates, isYearPeriod } from '@headgate/domain';
import { and, between, eq, lte, sql } from 'drizzle-orm';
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

/** Sums each station's usage days, up to `lastDate`, by month if `period` is a year, and otherwise by date. */
export function listBucketTotals(
  db: Database,
  stationIds: readonly string[],
  period: string,
  lastDate?: string,
): Promise<(BucketTotal & { stationId: string; period: string })[]> {
  const { from, to } = getPeriodDates(period);
  const bucketNumber = sql`date_part(${sql.raw(isYearPeriod(period) ? "'month'" : "'day'")}, ${usageDays.date})`;
  return db
    .select({
      stationId: usageDays.stationId,
      period: bucketNumber.mapWith((value) => `${period}-${String(value).padStart(2, '0')}`),
      volumeLitres: sql`sum(${usageDays.volumeM3}) * 1000`.mapWith(Number),
      reverseVolumeLitres: sql`round(sum(${usageDays.reverseVolumeM3}) * 1000)`.mapWith(Number),
      coveredMs: sql`sum(${usageDays.coveredMs})`.mapWith(Number),
    })
    .from(usageDays)
    .where(
      and(
        sql`${usageDays.stationId} = ANY(${sql.param(stationIds)})`,
        between(usageDays.date, from, to),
        lastDate ? lte(usageDays.date, lastDate) : undefined,
      ),
    )
    .groupBy(usageDays.stationId, bucketNumber);
}
