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

/** Hourly averages make up most of a response, and 0.1 mm or 0.1 l/s is finer than a field sensor resolves. */
const HOURLY_SCALE = 1e4;
const SUMMARY_SCALE = 1e9;

/** Returns the average, rounded to a multiple of `1 / scale`. */
function getAverage({ count, sum }: Total, scale: number): number {
  return Math.round((sum / count) * scale) / scale;
}

function addToTotal(total: Total, { count, sum }: Total): void {
  total.count += count;
  total.sum += sum;
}

/** Daily and overall averages are weighted by each hour's count, and so equal those of the raw readings. */
export function createHourlySeries(
  { counts, sums, ...series }: HourlyColumns,
  locateDay: DayLocator,
): Series {
  const rangeTotal: Total = { count: 0, sum: 0 };
  const dayTotals: (Total & { date: string })[] = [];
  const values = series.timestamps.map((timestamp, index) => {
    const hourTotal = { count: counts[index] ?? 0, sum: sums[index] ?? 0 };
    const { date } = locateDay(timestamp * SECOND_MS);
    const dayTotal = dayTotals.at(-1);
    if (dayTotal?.date === date) addToTotal(dayTotal, hourTotal);
    else dayTotals.push({ date, ...hourTotal });
    addToTotal(rangeTotal, hourTotal);
    return getAverage(hourTotal, HOURLY_SCALE);
  });
  return {
    ...series,
    resolution: 'hour',
    values,
    dailyAverages: dayTotals.map((total) => ({ date: total.date, value: getAverage(total, SUMMARY_SCALE) })),
    avg: rangeTotal.count > 0 ? getAverage(rangeTotal, SUMMARY_SCALE) : null,
  };
}
