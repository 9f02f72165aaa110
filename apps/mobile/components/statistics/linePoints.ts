import { HOUR_MS, type Interval, MAX_READING_AGE_MS, SECOND_MS, type Series } from '@headgate/domain';

type SeriesPoints = Pick<Series, 'resolution' | 'timestamps' | 'values'>;

export interface LinePoint {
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

/** Keeps the lowest and highest point of each of `columnCount` columns, and both ends of each run. */
export function reduceSeries(series: SeriesPoints, interval: Interval, columnCount: number): LinePoint[] {
  const maxStepSeconds = getMaxStepSeconds(series);
  const extremesByColumn = new Map<number, [lowest: LinePoint, highest: LinePoint]>();
  let runIndex = 0;
  const points = series.timestamps.map((timestamp, index) => {
    if (timestamp - (series.timestamps[index - 1] ?? timestamp) > maxStepSeconds) runIndex += 1;
    const point = {
      fraction: getFraction(timestamp * SECOND_MS, interval),
      value: series.values[index] ?? 0,
      runIndex,
    };
    const columnIndex = Math.floor(point.fraction * columnCount);
    const extremes = extremesByColumn.get(columnIndex);
    if (!extremes) extremesByColumn.set(columnIndex, [point, point]);
    else if (point.value < extremes[0].value) extremes[0] = point;
    else if (point.value > extremes[1].value) extremes[1] = point;
    return point;
  });
  const extremePoints = new Set([...extremesByColumn.values()].flat());
  return points.filter(
    (point, index) =>
      extremePoints.has(point) ||
      points[index - 1]?.runIndex !== point.runIndex ||
      points[index + 1]?.runIndex !== point.runIndex,
  );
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
