import {
  type BucketTotal,
  createUsageReport,
  type MeteredStation,
  toEpochMs,
  toLocalDate,
  type Usage,
  type UsageQuery,
} from '@headgate/domain';
import type { ServerContext } from '../../context';
import { requireFound } from '../../errors';
import { getDistrictRow } from '../districts/repository';
import * as repository from './repository';

export async function getUsage(
  { db, clock }: ServerContext,
  districtId: string,
  query: UsageQuery,
): Promise<Usage> {
  const nowMs = clock.now();
  const district = await getDistrictRow(db, districtId);
  // Stations are read before their totals: a reading that arrives in between then cannot look like a gap.
  const stationRows = await repository.listUsageStations(db, districtId, query.stationId);
  if (query.stationId) requireFound(stationRows[0], 'station', query.stationId);
  const meteredRows = stationRows
    .filter(({ kind, meteringEndedAt }) => kind !== 'level' || meteringEndedAt)
    .map((row) => ({
      ...row,
      lastDate: row.meteringEndedAt ? toLocalDate(row.meteringEndedAt, district.timeZone) : undefined,
    }));

  const totalsByStation = new Map(meteredRows.map(({ id }) => [id, new Map<string, BucketTotal>()]));
  for (const lastDate of new Set(meteredRows.map((row) => row.lastDate))) {
    const stationIds = meteredRows.filter((row) => row.lastDate === lastDate).map(({ id }) => id);
    for (const total of await repository.listBucketTotals(db, stationIds, query.period, lastDate))
      totalsByStation.get(total.stationId)?.set(total.period, total);
  }

  const stations = meteredRows.map(
    ({ id, name, billable, firstFlowAt, flowAt, meteringEndedAt, archivedAt }): MeteredStation => ({
      stationId: id,
      name,
      billable,
      archived: archivedAt !== null,
      flowInterval:
        firstFlowAt && flowAt ? { startMs: toEpochMs(firstFlowAt), endMs: toEpochMs(flowAt) } : null,
      meteringEndedAt: meteringEndedAt ?? archivedAt,
      totals: totalsByStation.get(id) ?? new Map<string, BucketTotal>(),
    }),
  );
  return createUsageReport(district, query, stations, nowMs);
}
