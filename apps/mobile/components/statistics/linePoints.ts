import { HOUR_MS, type Interval, MAX_READING_AGE_MS, SECOND_MS, type Series } from '@headgate/domain';
import { groupBy } from '@/utils/collections';

type SeriesPoints = Pick<Series, 'resolution' | 'timestamps' | 'values'>;

interface LinePoint {
  /** Position in the range, from 0 to 1. */
  fraction: number;
  value: number;
  /** Points are joined only within a run, which a gap ends. */
  runIndex: number;
}

/** Returns the longest time between two points that is not a gap. */
function getMaxStepSeconds({ resolution }: SeriesPoints): number {
  return (resolution === 'hour' ? HOUR_MS : MAX_READING_AGE_MS) / SECOND_MS;
}

export function getFraction(atMs: number, { startMs, endMs }: Interval): number {
  return (atMs - startMs) / (endMs - startMs);
}

/**
 * Keeps the lowest and highest point of each of `columnCount` columns, and both ends of each run that spans
 * several columns: at most four points per column, however many gaps the series has.
 */
export function reduceSeries(series: SeriesPoints, interval: Interval, columnCount: number): LinePoint[] {
  const maxStepSeconds = getMaxStepSeconds(series);
  let runIndex = 0;
  const points = series.timestamps.map((timestamp, index): LinePoint => {
    if (timestamp - (series.timestamps[index - 1] ?? timestamp) > maxStepSeconds) runIndex += 1;
    return {
      fraction: getFraction(timestamp * SECOND_MS, interval),
      value: series.values[index] ?? 0,
      runIndex,
    };
  });
  const getColumnIndex = ({ fraction }: LinePoint): number => Math.floor(fraction * columnCount);

  const retainedPoints = new Set<LinePoint>();
  for (const column of groupBy(points, getColumnIndex).values()) {
    retainedPoints.add(column.reduce((lowest, point) => (point.value < lowest.value ? point : lowest)));
    retainedPoints.add(column.reduce((highest, point) => (point.value > highest.value ? point : highest)));
  }
  for (const run of groupBy(points, (point) => point.runIndex).values()) {
    const [first, last] = [run[0], run.at(-1)];
    if (first && last && getColumnIndex(first) < getColumnIndex(last)) retainedPoints.add(first).add(last);
  }
  return points.filter((point) => retainedPoints.has(point));
}

export function isJoinedToNext(points: readonly LinePoint[], index: number): boolean {
  return points[index]?.runIndex === points[index + 1]?.runIndex;
}

/** Returns the index ranges of `points` within which no line is drawn. */
export function listGapRanges(points: readonly LinePoint[]): { startIndex: number; endIndex: number }[] {
  const ranges: ReturnType<typeof listGapRanges> = [];
  for (let index = 0; index < points.length - 1; index++) {
    if (isJoinedToNext(points, index)) continue;
    const previous = ranges.at(-1);
    if (previous?.endIndex === index) previous.endIndex += 1;
    else ranges.push({ startIndex: index, endIndex: index + 1 });
  }
  return ranges;
}

/** `timestamps` is ascending. Returns -1 if it is empty. */
function findNearestIndex(timestamps: readonly number[], target: number): number {
  return timestamps.findIndex(
    (timestamp, index) => target - timestamp < (timestamps[index + 1] ?? Infinity) - target,
  );
}

/** Returns the time of the point nearest to `targetMs`, and each series' value then; null in a gap. */
export function getReadout(
  seriesList: readonly SeriesPoints[],
  targetMs: number,
): { atMs: number; values: (number | null)[] } {
  const target = targetMs / SECOND_MS;
  const candidates = seriesList
    .flatMap(({ timestamps }) => timestamps[findNearestIndex(timestamps, target)] ?? [])
    .sort((first, second) => first - second);
  const timestamp = candidates[findNearestIndex(candidates, target)] ?? target;
  return {
    atMs: timestamp * SECOND_MS,
    values: seriesList.map((series) => {
      const index = findNearestIndex(series.timestamps, timestamp);
      const distanceSeconds = Math.abs((series.timestamps[index] ?? Infinity) - timestamp);
      return distanceSeconds <= getMaxStepSeconds(series) / 2 ? (series.values[index] ?? null) : null;
    }),
  };
}
