import { formatNumber, type Metric, type Series } from '@headgate/domain';
import type { DateRange } from '@/components/ui/DateRangeSheet';

/** The loaded statistics that the cards of the Statistics tab share. */
export interface SeriesCardProps extends DateRange {
  seriesList: readonly Series[];
  /** Parallel to `seriesList`. */
  stationNames: readonly string[];
  metric: Metric;
}

/** Formats `values` with two decimals, or three if every series stays below 1. */
export function formatSeriesValues(
  seriesList: readonly Series[],
  values: readonly (number | null)[],
): string[] {
  const isSmall = seriesList.every(({ min, max }) => (min ?? 0) > -1 && (max ?? 0) < 1);
  return values.map((value) => formatNumber(value, isSmall ? 3 : 2));
}

/** Formats `Today 14:00: East Lateral 2.09, West Lateral 4.71`. */
export function describeReadout(
  cursorLabel: string,
  stationNames: readonly string[],
  values: readonly string[],
): string {
  return `${cursorLabel}: ${values.map((value, index) => `${stationNames[index]} ${value}`).join(', ')}`;
}
