import {
  formatAge,
  getStationMetrics,
  type Metric,
  metricDefinitions,
  type Station,
  type StationStatus,
} from '@headgate/domain';
import type { Tone } from '@headgate/theme';
import type { BadgeProps } from '@/components/ui/Badge';

export const stationBadges: Record<StationStatus, BadgeProps> = {
  alarm: { label: 'Alarm', tone: 'danger', variant: 'solid' },
  offline: { label: 'Offline', tone: 'neutral' },
  online: { label: 'Online', tone: 'success' },
};

/** Returns how far the metric is above its limit, or null if it is not in alarm. */
export function getExcess(station: Station, metric: Metric): number | null {
  const { valueKey, limitKey } = metricDefinitions[metric];
  const excess = (station[valueKey] ?? -Infinity) - (station[limitKey] ?? Infinity);
  return station.status === 'alarm' && excess > 0 ? excess : null;
}

export function getMetricTone(station: Station, metric: Metric): Tone | undefined {
  if (station.status === 'offline') return 'neutral';
  return getExcess(station, metric) === null ? undefined : 'danger';
}

/** Returns the metric that is in alarm, or else the station's first one. */
export function getLeadingMetric(station: Station): Metric {
  const stationMetrics = getStationMetrics(station.kind);
  return stationMetrics.find((metric) => getExcess(station, metric) !== null) ?? stationMetrics[0];
}

export function describeLastReading({ lastReadingAt }: Station, nowMs: number): string {
  return lastReadingAt ? `read ${formatAge(lastReadingAt, nowMs)}` : 'no readings yet';
}

export function countByStatus(stations: readonly Station[], status: StationStatus): number {
  return stations.filter((station) => station.status === status).length;
}
