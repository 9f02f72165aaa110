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

  async function getSeries(id: string): Promise<Series> {
    const columns = await repository.getHourlyColumns(db, { districtId, id }, metric, interval);
    const series = createHourlySeries(columns, locateDay);
    const readingCount = columns.counts.reduce((total, count) => total + count, 0);
    if (readingCount > MAX_RAW_POINTS) return series;
    return { ...series, resolution: 'raw', ...(await repository.getRawPoints(db, id, metric, interval)) };
  }

  return { series: await Promise.all([...new Set(stationIds)].map(getSeries)) };
}
