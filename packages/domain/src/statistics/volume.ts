import { MAX_READING_AGE_MS, type Sample } from '../stations';
import type { DayLocator } from './periods';

/** 1 m³/s in nanolitres per millisecond. Integer volumes add up to the same total in any order. */
const NANOLITRES_PER_MS = 1e9;

export interface DayVolume {
  date: string;
  /** Time of the day's first flow reading. */
  firstFlowMs: number;
  /** Time that lies in an interval between flow readings which is not a gap. */
  coveredMs: number;
  /** Net volume in nanolitres (10⁻¹² m³). */
  volumeNl: bigint;
  reverseVolumeNl: bigint;
}

function addInterval(day: DayVolume, flowM3s: number, durationMs: number): void {
  const volumeNl = BigInt(Math.round(flowM3s * NANOLITRES_PER_MS)) * BigInt(durationMs);
  day.coveredMs += durationMs;
  day.volumeNl += volumeNl;
  if (flowM3s < 0) day.reverseVolumeNl -= volumeNl;
}

/**
 * Returns the volume of each day that has a flow reading. `samples` is oldest first.
 * An interval takes its earlier reading's flow and is split at midnight; a gap counts as zero.
 */
export function integrateFlow(samples: readonly Sample[], locateDay: DayLocator): DayVolume[] {
  const days: DayVolume[] = [];
  let previous: { atMs: number; flowM3s: number; day: DayVolume } | undefined;
  for (const { atMs, flowM3s } of samples) {
    if (flowM3s === null) continue;
    const { date, startMs } = locateDay(atMs);
    let day = previous?.day;
    if (day?.date !== date) {
      day = { date, firstFlowMs: atMs, coveredMs: 0, volumeNl: 0n, reverseVolumeNl: 0n };
      days.push(day);
    }
    if (previous && atMs - previous.atMs <= MAX_READING_AGE_MS) {
      if (previous.atMs < startMs) addInterval(previous.day, previous.flowM3s, startMs - previous.atMs);
      addInterval(day, previous.flowM3s, atMs - Math.max(previous.atMs, startMs));
    }
    previous = { atMs, flowM3s, day };
  }
  return days;
}

/**
 * Returns the amounts that `additions` add to each day. Both lists are oldest first, and
 * `neighbors` includes each stored flow that precedes or follows an addition without a gap.
 */
export function getVolumeIncrements(
  neighbors: readonly Sample[],
  additions: readonly Sample[],
  locateDay: DayLocator,
): DayVolume[] {
  const storedDays = new Map(integrateFlow(neighbors, locateDay).map((day) => [day.date, day]));
  const samples = [...neighbors, ...additions].sort((first, second) => first.atMs - second.atMs);
  return integrateFlow(samples, locateDay).map((day) => {
    const storedDay = storedDays.get(day.date);
    if (!storedDay) return day;
    return {
      ...day,
      coveredMs: day.coveredMs - storedDay.coveredMs,
      volumeNl: day.volumeNl - storedDay.volumeNl,
      reverseVolumeNl: day.reverseVolumeNl - storedDay.reverseVolumeNl,
    };
  });
}
