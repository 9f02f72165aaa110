import {
  addLocalDays,
  type DispatchPlan,
  formatDateRange,
  formatLocalDate,
  getDateRangeInterval,
  getDayStartMs,
  getPlanInterval,
  getRelativeDayName,
  HOUR_MS,
  type Interval,
  MINUTE_MS,
  resolveLocalDateTime,
} from '@headgate/domain';

const DEFAULT_DURATION_MS = 4 * HOUR_MS;
const START_STEP_MS = 30 * MINUTE_MS;
/** Time for filling in the form before a proposed start arrives. */
const MIN_LEAD_TIME_MS = 5 * MINUTE_MS;

export const dayCountsByScale = { day: 1, week: 7 };
export type TimelineScale = keyof typeof dayCountsByScale;

export interface TimelinePeriod extends Interval {
  title: string;
  ticks: { atMs: number; label: string }[];
}

/** A week is the seven days from `firstDate`, so that it shows what lies ahead on any weekday. */
export function getTimelinePeriod(
  scale: TimelineScale,
  firstDate: string,
  today: string,
  timeZone: string,
): TimelinePeriod {
  const lastDate = addLocalDays(firstDate, dayCountsByScale[scale] - 1);
  const interval = getDateRangeInterval(firstDate, lastDate, timeZone);
  if (scale === 'week') {
    const dates = Array.from({ length: dayCountsByScale.week }, (_, index) => addLocalDays(firstDate, index));
    const ticks = dates.map((date) => ({
      atMs: getDayStartMs(date, timeZone),
      label: formatLocalDate(date, 'EEE'),
    }));
    return { ...interval, title: formatDateRange(firstDate, lastDate), ticks };
  }
  const dayName = getRelativeDayName(firstDate, today) ?? formatLocalDate(firstDate, 'EEEE');
  const ticks = ['00', '06', '12', '18'].map((label) => ({
    atMs: resolveLocalDateTime({ date: firstDate, time: `${label}:00` }, timeZone)[0] ?? interval.startMs,
    label,
  }));
  return { ...interval, title: `${dayName}, ${formatLocalDate(firstDate, 'd MMMM')}`, ticks };
}

/** Returns the position of `atMs` in `period`, clamped to the range from 0 to 100. */
export function getPositionPct(period: Interval, atMs: number): number {
  return Math.min(100, Math.max(0, ((atMs - period.startMs) / (period.endMs - period.startMs)) * 100));
}

/** Returns the position of `atMs` in `period`, or null if it lies outside. */
export function findPositionPct(period: Interval, atMs: number): number | null {
  return period.startMs <= atMs && atMs < period.endMs ? getPositionPct(period, atMs) : null;
}

/** Proposes a new plan at `requestedMs`, fitted into the free time between one gate's `plans`. */
export function proposeInterval(
  requestedMs: number,
  plans: readonly DispatchPlan[],
  nowMs: number,
): Interval {
  let startMs =
    Math.max(Math.floor(requestedMs / START_STEP_MS), Math.ceil((nowMs + MIN_LEAD_TIME_MS) / START_STEP_MS)) *
    START_STEP_MS;
  const occupiedIntervals = plans
    .filter(({ cancelledAt }) => cancelledAt === null)
    .map(getPlanInterval)
    .sort((first, second) => first.startMs - second.startMs);
  for (const occupied of occupiedIntervals) {
    if (occupied.startMs > Math.max(startMs, requestedMs))
      return { startMs, endMs: Math.min(startMs + DEFAULT_DURATION_MS, occupied.startMs) };
    startMs = Math.max(startMs, occupied.endMs);
  }
  return { startMs, endMs: startMs + DEFAULT_DURATION_MS };
}
