import {
  addLocalDays,
  getDateRangeInterval,
  getDayDifference,
  type Interval,
  toIsoString,
  toLocalDate,
} from '../common';

export interface LocalDay extends Interval {
  date: string;
}

/** Returns the local day that contains `atMs`. */
export type DayLocator = (atMs: number) => LocalDay;

/** The locator caches the last day, so ascending times cost one time zone lookup per day. */
export function createDayLocator(timeZone: string): DayLocator {
  const getDay = (date: string): LocalDay => ({ date, ...getDateRangeInterval(date, date, timeZone) });
  let day: LocalDay | undefined;
  return (atMs) => {
    if (day && atMs >= day.startMs && atMs < day.endMs) return day;
    day = getDay(toLocalDate(atMs, timeZone));
    // Clocks that are set back across midnight show the previous date again.
    if (atMs >= day.endMs) day = getDay(addLocalDays(day.date, 1));
    return day;
  };
}

/** Returns `fromDate` to `toDate`, both included. */
export function listDates(fromDate: string, toDate: string): string[] {
  return Array.from({ length: getDayDifference(fromDate, toDate) + 1 }, (_, index) =>
    addLocalDays(fromDate, index),
  );
}

/** A usage period is a year (`YYYY`) or a month (`YYYY-MM`); a bucket's period is a month or a date. */
export function isYearPeriod(period: string): boolean {
  return period.length === 4;
}

/** Returns the year or month that lies `periodCount` years or months after `period`. */
export function addPeriods(period: string, periodCount: number): string {
  const start = new Date(period);
  start.setUTCMonth(start.getUTCMonth() + periodCount * (isYearPeriod(period) ? 12 : 1));
  return toIsoString(start).slice(0, period.length);
}

/** Returns the first and last date of a year, a month or a date. */
export function getPeriodDates(period: string): { from: string; to: string } {
  const from = addLocalDays(period, 0);
  return { from, to: from === period ? from : addLocalDays(addPeriods(period, 1), -1) };
}

/** Returns the months of a year, or the dates of a month. */
export function listBucketPeriods(period: string): string[] {
  if (isYearPeriod(period))
    return Array.from({ length: 12 }, (_, index) => addPeriods(`${period}-01`, index));
  const { from, to } = getPeriodDates(period);
  return listDates(from, to);
}
