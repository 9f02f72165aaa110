import {
  formatAge,
  getExcess,
  getStationMetrics,
  type Metric,
  type Station,
  type StationStatus,
} from '@headgate/domain';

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
