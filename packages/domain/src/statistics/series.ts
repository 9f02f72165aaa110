import { SECOND_MS } from '../common';
import type { DayLocator } from './periods';
import type { Series } from './schemas';

/** A series with more readings is returned as hourly averages. */
export const MAX_RAW_POINTS = 2000;

/** One metric's hourly rollups as parallel arrays, oldest first, with the extremes of all of them. */
export interface HourlyColumns extends Pick<Series, 'stationId' | 'timestamps' | 'min' | 'max'> {
  counts: number[];
  sums: number[];
}

interface Total {
  count: number;
  sum: number;
}

/** Six decimals exceed any sensor's precision; the other digits would double the response. */
function getAverage({ count, sum }: Total): number {
  return Math.round((sum / count) * 1e6) / 1e6;
}

/** Daily and overall averages are weighted by each hour's count, and so equal those of the raw readings. */
export function createHourlySeries(
  { counts, sums, ...series }: HourlyColumns,
  locateDay: DayLocator,
): Series {
  const rangeTotal: Total = { count: 0, sum: 0 };
  const dayTotals = new Map<string, Total>();
  const values = series.timestamps.map((timestamp, index) => {
    const hourTotal = { count: counts[index] ?? 0, sum: sums[index] ?? 0 };
    const { date } = locateDay(timestamp * SECOND_MS);
    const dayTotal = dayTotals.get(date) ?? { count: 0, sum: 0 };
    dayTotals.set(date, dayTotal);
    for (const total of [dayTotal, rangeTotal]) {
      total.count += hourTotal.count;
      total.sum += hourTotal.sum;
    }
    return getAverage(hourTotal);
  });
  return {
    ...series,
    resolution: 'hour',
    values,
    dailyAverages: [...dayTotals].map(([date, total]) => ({ date, value: getAverage(total) })),
    avg: rangeTotal.count > 0 ? getAverage(rangeTotal) : null,
  };
}
