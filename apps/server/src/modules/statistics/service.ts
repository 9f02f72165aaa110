import {
  createDayLocator,
  createHourlySeries,
  getDateRangeInterval,
  MAX_RAW_POINTS,
  type Series,
  type Statistics,
  type StatisticsQuery,
} from '@headgate/domain';
import type { Database } from '../../db/client';
import { requireFound } from '../../errors';
import { getDistrictRow } from '../districts/repository';
import * as repository from './repository';

export async function getStatistics(
  db: Database,
  districtId: string,
  { stationIds, metric, from, to }: StatisticsQuery,
): Promise<Statistics> {
  const { timeZone } = await getDistrictRow(db, districtId);
  const interval = getDateRangeInterval(from, to, timeZone);
  const locateDay = createDayLocator(timeZone);
  const rows = await repository.listHourlyColumns(db, districtId, stationIds, metric, interval);

  const series: Series[] = [];
  for (const stationId of new Set(stationIds)) {
    const columns = requireFound(
      rows.find((row) => row.stationId === stationId),
      'station',
      stationId,
    );
    const hourlySeries = createHourlySeries(columns, locateDay);
    const readingCount = columns.counts.reduce((total, count) => total + count, 0);
    series.push(
      readingCount > MAX_RAW_POINTS
        ? hourlySeries
        : {
            ...hourlySeries,
            resolution: 'raw',
            ...(await repository.getRawPoints(db, stationId, metric, interval)),
          },
    );
  }
  return { series };
}
