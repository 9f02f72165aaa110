import {
  addLocalDays,
  formatDateRange,
  getStationMetrics,
  type Metric,
  type Station,
} from '@headgate/domain';
import type { DateRange } from '@/components/ui/DateRangeSheet';

const DEFAULT_STATION_COUNT = 2;

export const presetDayCounts = { day: 1, week: 7, month: 30 };

export interface RangeChoice {
  kind: keyof typeof presetDayCounts | 'custom';
  dayCount: number;
  /** Omitted while the range ends today, so that it follows the date. */
  lastDate?: string | undefined;
}

/** What the user has chosen; an omitted field takes its default. */
export interface SeriesChoice {
  stationIds?: string[] | undefined;
  metric?: Metric;
}

export function hasMetric({ kind }: Station, metric: Metric): boolean {
  return getStationMetrics(kind).includes(metric);
}

/** Drops chosen stations that were deleted or lack the metric; if none remains, reporting stations stand in. */
export function resolveSeriesChoice(
  choice: SeriesChoice,
  stations: readonly Station[],
): { metric: Metric; selectedStations: Station[] } {
  const chosenStations = (choice.stationIds ?? []).flatMap(
    (id) => stations.find((station) => station.id === id) ?? [],
  );
  const candidates = chosenStations.length > 0 ? chosenStations : stations;
  const metric =
    choice.metric ?? (candidates.some((station) => hasMetric(station, 'flow')) ? 'flow' : 'level');
  const selectedStations = chosenStations.filter((station) => hasMetric(station, metric));
  if (selectedStations.length > 0 || choice.stationIds?.length === 0) return { metric, selectedStations };

  const measuringStations = stations.filter((station) => hasMetric(station, metric));
  const reportingStations = measuringStations.filter(({ lastReadingAt }) => lastReadingAt !== null);
  const defaultStations = reportingStations.length > 0 ? reportingStations : measuringStations;
  return { metric, selectedStations: defaultStations.slice(0, DEFAULT_STATION_COUNT) };
}

export function resolveRangeChoice({ dayCount, lastDate }: RangeChoice, today: string): DateRange {
  const to = lastDate ?? today;
  return { from: addLocalDays(to, 1 - dayCount), to };
}

/** Moves the range by its own length, and not past `today`. */
export function stepRangeChoice(choice: RangeChoice, direction: -1 | 1, today: string): RangeChoice {
  const lastDate = addLocalDays(choice.lastDate ?? today, direction * choice.dayCount);
  return { ...choice, lastDate: lastDate < today ? lastDate : undefined };
}

export function formatRangeTitle({ from, to }: DateRange, today: string): string {
  const year = to.slice(0, 4);
  return `${formatDateRange(from, to)}${today.startsWith(year) ? '' : ` ${year}`}`;
}
