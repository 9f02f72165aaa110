import {
  evaluateStation,
  formatLocalDate,
  formatNumber,
  type Instant,
  type Metric,
  metricDefinitions,
  SECOND_MS,
  type StationEvaluation,
  type StationMeasurements,
  toIsoString,
  toLocalDate,
  toLocalDateTime,
} from '@headgate/domain';
import type { Transaction } from '../../db/client';
import type { Job } from '../../jobs/jobRunner';
import { getDistrictRow } from '../districts/repository';
import { type Condition, syncConditions } from '../events/conditions';
import * as repository from './repository';

const EVALUATION_BATCH_SIZE = 100;

type MonitoringState = Pick<repository.StationRow, 'conditionKeys' | 'nextEvaluationAt'>;
export type MonitoredStation = StationMeasurements &
  Pick<repository.StationRow, 'id' | 'districtId' | 'conditionKeys'>;

function describeExceededLimit(station: MonitoredStation, metric: Metric): string {
  const { label, unit, valueKey, limitKey } = metricDefinitions[metric];
  const [value, limit] = [station[valueKey], station[limitKey]];
  // "3.00 m is above the 3.00 m limit" would read as an error.
  const fractionDigits =
    [2, 3].find((digits) => formatNumber(value, digits) !== formatNumber(limit, digits)) ?? 4;
  return `${label} ${formatNumber(value, fractionDigits)} ${unit} is above the ${formatNumber(limit, fractionDigits)} ${unit} limit`;
}

function formatSilenceStart(lastReadingAt: Instant, nowMs: number, timeZone: string): string {
  const { date, time } = toLocalDateTime(lastReadingAt, timeZone);
  return date === toLocalDate(nowMs, timeZone) ? time : `${time} on ${formatLocalDate(date, 'd MMM yyyy')}`;
}

function listConditions(
  station: MonitoredStation,
  evaluation: StationEvaluation,
  formatInstant: (instant: Instant) => string,
): Condition[] {
  const { status, lastReadingMs, exceededMetrics, silentMetrics } = evaluation;
  if (lastReadingMs === null) return [];
  if (status === 'offline')
    return [{ key: 'silent', type: 'offline', message: `No readings since ${formatInstant(lastReadingMs)}` }];
  return [
    ...exceededMetrics.map((metric): Condition => ({
      key: `exceeded:${metric}`,
      type: 'threshold',
      message: describeExceededLimit(station, metric),
    })),
    ...silentMetrics.map((metric): Condition => {
      const lastValueAt = station[metricDefinitions[metric].timeKey] ?? lastReadingMs;
      return {
        key: `silent:${metric}`,
        type: 'offline',
        message: `No readings from the ${metric} sensor since ${formatInstant(lastValueAt)}`,
      };
    }),
  ];
}

/**
 * Evaluates a locked station and creates the events of conditions that began.
 * The caller stores the returned columns together with its own changes to the row.
 */
export async function monitorStation(
  tx: Transaction,
  station: MonitoredStation,
  nowMs: number,
): Promise<MonitoringState> {
  const evaluation = evaluateStation(station, nowMs);
  // The keys do not depend on the time zone, which is loaded only if they changed.
  const conditionKeys = listConditions(station, evaluation, () => '')
    .map(({ key }) => key)
    .join();
  if (conditionKeys !== station.conditionKeys) {
    const { timeZone } = await getDistrictRow(tx, station.districtId);
    const activeConditions = listConditions(station, evaluation, (instant) =>
      formatSilenceStart(instant, nowMs, timeZone),
    );
    // Unlike a new value, a new status must reach other instances even if this one stops after the commit.
    tx.publishChange({ topic: 'station', districtId: station.districtId, ids: [station.id] });
    await syncConditions(
      tx,
      { districtId: station.districtId, stationId: station.id },
      activeConditions,
      nowMs,
    );
  }
  return {
    conditionKeys,
    nextEvaluationAt: evaluation.nextChangeMs === null ? null : toIsoString(evaluation.nextChangeMs),
  };
}

/** Detects stations and sensors that fell silent. */
export const stationSilenceJob: Job = {
  name: 'stationSilence',
  intervalMs: SECOND_MS,
  async run({ runTransaction, clock }) {
    let stationCount: number;
    do {
      stationCount = await runTransaction(async (tx) => {
        const nowMs = clock.now();
        const dueStations = await repository.claimStationsDueForEvaluation(tx, nowMs, EVALUATION_BATCH_SIZE);
        for (const station of dueStations) {
          await repository.updateStationRow(tx, station.id, await monitorStation(tx, station, nowMs));
          tx.publishChange({ topic: 'station', districtId: station.districtId, ids: [station.id] });
        }
        return dueStations.length;
      });
    } while (stationCount === EVALUATION_BATCH_SIZE);
  },
};
