import { HOUR_MS, type Interval } from '../common';
import { MAX_READING_AGE_MS, type Metric, type Sample } from '../stations';
import { createDayLocator, type DayLocator } from './periods';
import { type DayVolume, getVolumeIncrements } from './volume';

interface Aggregate {
  count: number;
  sum: number;
  min: number | null;
  max: number | null;
}

type HourlyRollup = { startMs: number } & Record<Metric, Aggregate>;

/** What new values add to a station's stored rollups. Stored values never change, so nothing is subtracted. */
export interface RollupIncrements {
  hours: HourlyRollup[];
  days: DayVolume[];
}

function createAggregate(): Aggregate {
  return { count: 0, sum: 0, min: null, max: null };
}

function addValue(aggregate: Aggregate, value: number | null): void {
  if (value === null) return;
  aggregate.count += 1;
  aggregate.sum += value;
  aggregate.min = Math.min(aggregate.min ?? value, value);
  aggregate.max = Math.max(aggregate.max ?? value, value);
}

/** Hours count from local midnight, so none spans two days, also in a zone with a fractional offset. */
function aggregateHours(samples: readonly Sample[], locateDay: DayLocator): HourlyRollup[] {
  const hours: HourlyRollup[] = [];
  let hour: HourlyRollup | undefined;
  for (const { atMs, flowM3s, levelM } of samples) {
    const startMs = atMs - ((atMs - locateDay(atMs).startMs) % HOUR_MS);
    if (hour?.startMs !== startMs) {
      hour = { startMs, flow: createAggregate(), level: createAggregate() };
      hours.push(hour);
    }
    addValue(hour.flow, flowM3s);
    addValue(hour.level, levelM);
  }
  return hours;
}

/** Returns the disjoint intervals whose stored readings can repeat or adjoin `samples`, which is oldest first. */
export function listNeighborIntervals(samples: readonly Sample[]): Interval[] {
  const intervals: Interval[] = [];
  for (const { atMs } of samples) {
    const [startMs, endMs] = [atMs - MAX_READING_AGE_MS, atMs + MAX_READING_AGE_MS + 1];
    const previous = intervals.at(-1);
    if (previous && startMs <= previous.endMs) previous.endMs = endMs;
    else intervals.push({ startMs, endMs });
  }
  return intervals;
}

/** `additions` holds only values that are not stored yet; see `getVolumeIncrements` for `neighbors`. */
export function getRollupIncrements(
  neighbors: readonly Sample[],
  additions: readonly Sample[],
  timeZone: string,
): RollupIncrements {
  const locateDay = createDayLocator(timeZone);
  return {
    hours: aggregateHours(additions, locateDay),
    days: additions.length > 0 ? getVolumeIncrements(neighbors, additions, locateDay) : [],
  };
}
