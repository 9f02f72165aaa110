import {
  type BucketTotal,
  createUsageReport,
  type MeteredStation,
  toEpochMs,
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
  const flowStationRows = stationRows.filter(({ kind }) => kind !== 'level');

  const totalsByStation = new Map(flowStationRows.map(({ id }) => [id, new Map<string, BucketTotal>()]));
  for (const total of await repository.listBucketTotals(db, [...totalsByStation.keys()], query.period))
    totalsByStation.get(total.stationId)?.set(total.period, total);

  const stations = flowStationRows.map(
    ({ id, name, billable, firstFlowAt, flowAt, archivedAt }): MeteredStation => ({
      stationId: id,
      name,
      billable,
      flowInterval:
        firstFlowAt && flowAt ? { startMs: toEpochMs(firstFlowAt), endMs: toEpochMs(flowAt) } : null,
      archivedMs: archivedAt ? toEpochMs(archivedAt) : null,
      totals: totalsByStation.get(id) ?? new Map<string, BucketTotal>(),
    }),
  );
  return createUsageReport(district, query, stations, nowMs);
}
