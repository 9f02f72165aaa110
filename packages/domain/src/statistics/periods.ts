import {
  addLocalDays,
  DAY_MS,
  getDateRangeInterval,
  getDayDifference,
  type Interval,
  toIsoString,
} from '../common';

interface LocalDay extends Interval {
  date: string;
}

/** Returns the local day that contains `atMs`. */
export type DayLocator = (atMs: number) => LocalDay;

/** By time zone, then by days since 1970. Finding a day's bounds costs more than integrating its readings. */
const cachedDays = new Map<string, Map<number, LocalDay>>();

export function createDayLocator(timeZone: string): DayLocator {
  const days = cachedDays.get(timeZone) ?? new Map<number, LocalDay>();
  cachedDays.set(timeZone, days);

  function getDay(dayNumber: number): LocalDay {
    let day = days.get(dayNumber);
    if (!day) {
      const date = addLocalDays('1970-01-01', dayNumber);
      day = { date, ...getDateRangeInterval(date, date, timeZone) };
      days.set(dayNumber, day);
    }
    return day;
  }

  return (atMs) => {
    // The local date differs from the UTC date by one day at most.
    const dayNumber = Math.floor(atMs / DAY_MS);
    const day = getDay(dayNumber);
    if (atMs < day.startMs) return getDay(dayNumber - 1);
    return atMs < day.endMs ? day : getDay(dayNumber + 1);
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
