import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import {
  DAY_MS,
  getDayDifference,
  HOUR_MS,
  type Instant,
  MINUTE_MS,
  toEpochMs,
  toLocalDate,
  toLocalDateTime,
} from './calendar';

export const UNKNOWN_VALUE = '–';

/** Constructing an `Intl` formatter per row stalls Hermes. */
const numberFormatters = new Map<number, Intl.NumberFormat>();

/** Formats `value` with grouping, for example `1,200.00`; null is a dash. */
export function formatNumber(value: number | null, fractionDigits = 2): string {
  if (value === null) return UNKNOWN_VALUE;
  let formatter = numberFormatters.get(fractionDigits);
  if (!formatter) {
    formatter = new Intl.NumberFormat('en-US', {
      minimumFractionDigits: fractionDigits,
      maximumFractionDigits: fractionDigits,
    });
    numberFormatters.set(fractionDigits, formatter);
  }
  return formatter.format(value).replace(/^-(?=[0.]+$)/, '');
}

export function formatPercent(value: number | null): string {
  return value === null ? UNKNOWN_VALUE : `${Math.round(value)}%`;
}

/** Formats `1 plan` or `3 plans`. */
export function formatCount(count: number, noun: string): string {
  return `${formatNumber(count, 0)} ${noun}${count === 1 ? '' : 's'}`;
}

/** Formats a `YYYY-MM-DD` date with a date-fns `pattern`. */
export function formatLocalDate(date: string, pattern: string): string {
  return format(parseISO(date), pattern);
}

/** Formats `7 – 13 July` or `28 Jun – 4 Jul`. */
export function formatDateRange(fromDate: string, toDate: string): string {
  if (fromDate === toDate) return formatLocalDate(toDate, 'd MMMM');
  return fromDate.slice(0, 7) === toDate.slice(0, 7)
    ? `${formatLocalDate(fromDate, 'd')} – ${formatLocalDate(toDate, 'd MMMM')}`
    : `${formatLocalDate(fromDate, 'd MMM')} – ${formatLocalDate(toDate, 'd MMM')}`;
}

export function formatTime(instant: Instant, timeZone: string): string {
  return toLocalDateTime(instant, timeZone).time;
}

const relativeDayNames: Partial<Record<number, string>> = { [-1]: 'Yesterday', 0: 'Today', 1: 'Tomorrow' };

export function getRelativeDayName(date: string, today: string): string | undefined {
  return relativeDayNames[getDayDifference(today, date)];
}

/** Formats `Today`, `Yesterday`, `Tomorrow` or `Tue 13 Jul`, with the year if it differs from `today`'s. */
export function formatDay(date: string, today: string): string {
  const isSameYear = date.slice(0, 4) === today.slice(0, 4);
  return getRelativeDayName(date, today) ?? formatLocalDate(date, isSameYear ? 'EEE d MMM' : 'd MMM yyyy');
}

/** Formats `Today 18:00` or `Tue 13 Jul 18:00`. */
export function formatDayTime(instant: Instant, now: Instant, timeZone: string): string {
  const { date, time } = toLocalDateTime(instant, timeZone);
  return `${formatDay(date, toLocalDate(now, timeZone))} ${time}`;
}

/** Formats an instant to follow "at" in a sentence: `18:00 today` or `18:00 on Tue 13 Jul`. */
export function formatTimeOnDay(instant: Instant, now: Instant, timeZone: string): string {
  const { date, time } = toLocalDateTime(instant, timeZone);
  const today = toLocalDate(now, timeZone);
  return `${time} ${getRelativeDayName(date, today)?.toLowerCase() ?? `on ${formatDay(date, today)}`}`;
}

/** Formats `13:00` for today, and otherwise `13:00 tomorrow` or `13:00 on Tue 13 Jul`. */
export function formatShortTime(instant: Instant, nowMs: number, timeZone: string): string {
  return formatTimeOnDay(instant, nowMs, timeZone).replace(' today', '');
}

/** Formats the two most significant units, for example `3 h 20 min` or `2 d 4 h`; seconds round up. */
export function formatDuration(durationMs: number): string {
  const roundedMs = Math.ceil(durationMs / MINUTE_MS) * MINUTE_MS;
  const days = Math.floor(roundedMs / DAY_MS);
  const hours = Math.floor((roundedMs % DAY_MS) / HOUR_MS);
  const minutes = days > 0 ? 0 : (roundedMs % HOUR_MS) / MINUTE_MS;
  const parts = [days > 0 && `${days} d`, hours > 0 && `${hours} h`, minutes > 0 && `${minutes} min`];
  return parts.filter(Boolean).join(' ') || '0 min';
}

/** Formats `just now`, `47 min ago`, `3 h ago` or `2 d ago`. */
export function formatAge(instant: Instant, now: Instant): string {
  const ageMs = toEpochMs(now) - toEpochMs(instant);
  if (ageMs < MINUTE_MS) return 'just now';
  if (ageMs < HOUR_MS) return `${Math.floor(ageMs / MINUTE_MS)} min ago`;
  if (ageMs < 2 * DAY_MS) return `${Math.floor(ageMs / HOUR_MS)} h ago`;
  return `${Math.floor(ageMs / DAY_MS)} d ago`;
}

export function capitalizeText(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

export function formatInitials(name: string): string {
  return name
    .split(/\s+/, 2)
    .map((word) => [...word][0])
    .join('')
    .toUpperCase();
}
