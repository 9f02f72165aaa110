import { type Instant, MINUTE_MS, toEpochMs } from '../common';
import {
  getStationMetrics,
  type Metric,
  metricDefinitions,
  metrics,
  type Station,
  type StationKind,
  type StationStatus,
} from './schemas';

/** A value older than this is stale, and a longer interval between readings is a gap. */
export const MAX_READING_AGE_MS = 30 * MINUTE_MS;

/** The newest value of each metric, with the station's thresholds. */
export interface StationMeasurements {
  kind: StationKind;
  flowM3s: number | null;
  flowAt: Instant | null;
  flowMax: number | null;
  levelM: number | null;
  levelAt: Instant | null;
  levelMax: number | null;
}

export interface StationEvaluation {
  status: StationStatus;
  /** An offline station keeps its last values; a silent sensor's value is null. */
  flowM3s: number | null;
  levelM: number | null;
  lastReadingMs: number | null;
  exceededMetrics: Metric[];
  /** Metrics that stopped arriving while the station still reports. */
  silentMetrics: Metric[];
  /** Earliest time at which the evaluation changes without a new reading. */
  nextChangeMs: number | null;
}

export function evaluateStation(station: StationMeasurements, nowMs: number): StationEvaluation {
  const timesMs = {
    flow: toEpochMs(station.flowAt ?? -Infinity),
    level: toEpochMs(station.levelAt ?? -Infinity),
  };
  const lastReadingMs = Math.max(timesMs.flow, timesMs.level);
  const isOffline = nowMs - lastReadingMs > MAX_READING_AGE_MS;
  const evaluation: StationEvaluation = {
    status: isOffline ? 'offline' : 'online',
    flowM3s: null,
    levelM: null,
    lastReadingMs: Number.isFinite(lastReadingMs) ? lastReadingMs : null,
    exceededMetrics: [],
    silentMetrics: [],
    nextChangeMs: null,
  };

  for (const metric of metrics) {
    const { valueKey, limitKey } = metricDefinitions[metric];
    const staleFromMs = timesMs[metric] + MAX_READING_AGE_MS + 1;
    const isStale = (isOffline ? lastReadingMs : nowMs) >= staleFromMs;
    const value = isStale ? null : station[valueKey];
    evaluation[valueKey] = value;
    if (isOffline) continue;

    if (value === null) {
      const hasReported = Number.isFinite(staleFromMs);
      if (hasReported && getStationMetrics(station.kind).includes(metric))
        evaluation.silentMetrics.push(metric);
      continue;
    }
    evaluation.nextChangeMs = Math.min(evaluation.nextChangeMs ?? Infinity, staleFromMs);
    if (value > (station[limitKey] ?? Infinity)) {
      evaluation.exceededMetrics.push(metric);
      evaluation.status = 'alarm';
    }
  }
  return evaluation;
}

/** Returns how far the metric is above its limit, or null if it is not in alarm. */
export function getExcess(station: Station, metric: Metric): number | null {
  const { valueKey, limitKey } = metricDefinitions[metric];
  const excess = (station[valueKey] ?? -Infinity) - (station[limitKey] ?? Infinity);
  return station.status === 'alarm' && excess > 0 ? excess : null;
}

/** Sums the billable flow meters that are reporting; null if none of them has a flow. */
export function sumDeliveredFlow(stations: readonly Station[]): number | null {
  return stations.reduce<number | null>(
    (total, { kind, billable, status, flowM3s }) =>
      kind !== 'level' && billable && status !== 'offline' && flowM3s !== null
        ? (total ?? 0) + flowM3s
        : total,
    null,
  );
}
