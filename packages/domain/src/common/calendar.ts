import { tzOffset } from '@date-fns/tz';

export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** A `Date`, an ISO 8601 string with an offset, or epoch milliseconds. */
export type Instant = Date | string | number;

/** Half-open interval `[startMs, endMs)` in epoch milliseconds. */
export interface Interval {
  startMs: number;
  endMs: number;
}

/** Wall-clock value without a zone: `date` is `YYYY-MM-DD`, `time` is `HH:mm`. */
interface LocalDateTime {
  date: string;
  time: string;
}

export function toEpochMs(instant: Instant): number {
  return typeof instant === 'string' ? Date.parse(instant) : Number(instant);
}

export function toIsoString(instant: Instant): string {
  return new Date(instant).toISOString();
}

const offsetsByUtcDay = new Map<string, number>();

function getMidnightOffsetMs(utcDay: number, timeZone: string): number {
  const key = `${utcDay} ${timeZone}`;
  const offsetMs = offsetsByUtcDay.get(key) ?? tzOffset(timeZone, new Date(utcDay * DAY_MS)) * MINUTE_MS;
  offsetsByUtcDay.set(key, offsetMs);
  return offsetMs;
}

/** `tzOffset` formats a date, which is slow in the phone's `Intl` polyfill; only a day with a transition needs it per instant. */
function getOffsetMs(epochMs: number, timeZone: string): number {
  const utcDay = Math.floor(epochMs / DAY_MS);
  const offsetMs = getMidnightOffsetMs(utcDay, timeZone);
  return offsetMs === getMidnightOffsetMs(utcDay + 1, timeZone)
    ? offsetMs
    : tzOffset(timeZone, new Date(epochMs)) * MINUTE_MS;
}

export function toLocalDateTime(instant: Instant, timeZone: string): LocalDateTime {
  const epochMs = toEpochMs(instant);
  const isoText = toIsoString(epochMs + getOffsetMs(epochMs, timeZone));
  return { date: isoText.slice(0, 10), time: isoText.slice(11, 16) };
}

export function toLocalDate(instant: Instant, timeZone: string): string {
  return toLocalDateTime(instant, timeZone).date;
}

/** Returns `YYYY-MM`. */
export function toLocalMonth(instant: Instant, timeZone: string): string {
  return toLocalDate(instant, timeZone).slice(0, 7);
}

/**
 * Returns the instants at which clocks in `timeZone` show `local`, earliest first:
 * none in a daylight saving gap, two in a repeated hour, otherwise one.
 */
export function resolveLocalDateTime(local: LocalDateTime, timeZone: string): number[] {
  const wallClockMs = Date.parse(`${local.date}T${local.time}:00Z`);
  const offsetsMs = new Set([-DAY_MS, DAY_MS].map((shiftMs) => getOffsetMs(wallClockMs + shiftMs, timeZone)));
  return [...offsetsMs]
    .filter((offsetMs) => getOffsetMs(wallClockMs - offsetMs, timeZone) === offsetMs)
    .map((offsetMs) => wallClockMs - offsetMs);
}

/** Returns the first instant of `date`, also in zones whose daylight saving gap skips midnight. */
export function getDayStartMs(date: string, timeZone: string): number {
  const wallClockMs = Date.parse(date);
  return (
    resolveLocalDateTime({ date, time: '00:00' }, timeZone)[0] ??
    wallClockMs - getOffsetMs(wallClockMs - DAY_MS, timeZone)
  );
}

export function addLocalDays(date: string, dayCount: number): string {
  return toIsoString(Date.parse(date) + dayCount * DAY_MS).slice(0, 10);
}

/** Returns `toDate` minus `fromDate` in days. */
export function getDayDifference(fromDate: string, toDate: string): number {
  return (Date.parse(toDate) - Date.parse(fromDate)) / DAY_MS;
}

/** Returns the interval that covers the local days `fromDate` to `toDate`, both included. */
export function getDateRangeInterval(fromDate: string, toDate: string, timeZone: string): Interval {
  return {
    startMs: getDayStartMs(fromDate, timeZone),
    endMs: getDayStartMs(addLocalDays(toDate, 1), timeZone),
  };
}

export function doIntervalsOverlap(first: Interval, second: Interval): boolean {
  return first.startMs < second.endMs && second.startMs < first.endMs;
}
