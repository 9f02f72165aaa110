import {
  evaluateStation,
  findAdditions,
  getRollupIncrements,
  listNeighborIntervals,
  metricDefinitions,
  metrics,
  type Sample,
  type StationEvaluation,
  toEpochMs,
  toIsoString,
} from '@headgate/domain';
import type { ServerContext } from '../../context';
import { requireFound } from '../../errors';
import { type MonitoredStation, monitorStation } from '../stations/monitoring';
import { rebuildStationRollups } from '../statistics/rebuild';
import { createGroupWriter, type SampleWriter } from './groupWriter';
import * as repository from './sampleRepository';

/** A station as this instance last wrote it. Any other write to its row changes `rowVersion`. */
interface StationSnapshot extends repository.WriteResult {
  station: repository.SampleWrite['station'];
  conditionSignature: string;
}

/** What `appendSamples` keeps between requests. */
interface AppendState {
  snapshots: Map<string, StationSnapshot>;
  writeSamples: SampleWriter;
}

export function createAppendState({ db }: ServerContext): AppendState {
  return { snapshots: new Map(), writeSamples: createGroupWriter(db) };
}

interface IngestOutcome {
  snapshot: StationSnapshot;
  acceptedCount: number;
}

/** Backfill never replaces a newer value. `samples` is oldest first. */
function applyLatestValues<Row extends MonitoredStation>(station: Row, samples: readonly Sample[]): Row {
  const updated = { ...station };
  for (const metric of metrics) {
    const { valueKey, timeKey } = metricDefinitions[metric];
    const newest = samples.findLast((sample) => sample[valueKey] !== null);
    if (newest && newest.atMs > toEpochMs(station[timeKey] ?? -Infinity)) {
      updated[valueKey] = newest[valueKey];
      updated[timeKey] = toIsoString(newest.atMs);
    }
  }
  return updated;
}

/** Returns the latest flow, which is all that newer samples adjoin; undefined if any sample is not newer. */
function findAppendNeighbors(
  { flowAt, levelAt, flowM3s }: MonitoredStation,
  samples: readonly Sample[],
): Sample[] | undefined {
  const lastReadingMs = Math.max(toEpochMs(flowAt ?? -Infinity), toEpochMs(levelAt ?? -Infinity));
  if (samples.some(({ atMs }) => atMs <= lastReadingMs)) return undefined;
  return flowAt === null ? [] : [{ atMs: toEpochMs(flowAt), flowM3s, levelM: null }];
}

function getConditionSignature({ status, exceededMetrics, silentMetrics }: StationEvaluation): string {
  return `${status};${exceededMetrics.join()};${silentMetrics.join()}`;
}

/**
 * Stores the usual batch, which is newer than all readings and begins or ends no condition, in one round trip.
 * Returns undefined, having stored nothing, for any other batch or if the snapshot is missing or stale.
 */
export async function appendSamples(
  { clock }: ServerContext,
  { snapshots, writeSamples }: AppendState,
  stationId: string,
  samples: readonly Sample[],
): Promise<IngestOutcome | undefined> {
  const snapshot = snapshots.get(stationId);
  const neighbors = snapshot && findAppendNeighbors(snapshot.station, samples);
  if (!neighbors) return undefined;
  const nowMs = clock.now();
  const station = applyLatestValues(snapshot.station, samples);
  const evaluation = evaluateStation(station, nowMs);
  const conditionSignature = getConditionSignature(evaluation);
  if (conditionSignature !== snapshot.conditionSignature) return undefined;

  station.nextEvaluationAt = evaluation.nextChangeMs === null ? null : toIsoString(evaluation.nextChangeMs);
  const result = await writeSamples({
    station,
    expectedRowVersion: snapshot.rowVersion,
    newSamples: samples,
    increments: getRollupIncrements(neighbors, samples, snapshot.timeZone),
    nowMs,
  });
  if (!result) return undefined;
  const { rowVersion, timeZone } = result;
  return {
    snapshot: { stationId, rowVersion, timeZone, station, conditionSignature },
    acceptedCount: samples.length,
  };
}

/** Stores any batch, including late and repeated readings, under the station's row lock. */
export function mergeSamples(
  { runTransaction, clock }: ServerContext,
  stationId: string,
  samples: readonly Sample[],
): Promise<IngestOutcome> {
  return runTransaction(async (tx) => {
    const { timeZone, ...lockedStation } = await repository.lockIngestStation(tx, stationId);
    const neighbors =
      findAppendNeighbors(lockedStation, samples) ??
      (await repository.listSamples(tx, stationId, listNeighborIntervals(samples)));
    const { additions, newSamples, fills } = findAdditions(samples, neighbors);
    if (fills.length > 0) await repository.fillSamples(tx, stationId, fills);

    const nowMs = clock.now();
    const updatedStation = applyLatestValues(lockedStation, samples);
    const station = { ...updatedStation, ...(await monitorStation(tx, updatedStation, nowMs)) };
    const increments = getRollupIncrements(neighbors, additions, timeZone);
    const write = { station, expectedRowVersion: null, newSamples, increments, nowMs };
    const result = requireFound((await repository.storeSamples(tx, [write]))[0], 'station', stationId);
    // `timeZone` was read before the wait for the lock, during which a new zone's rebuild may have finished.
    if (result.timeZone !== timeZone) await rebuildStationRollups(tx, stationId, result.timeZone);
    return {
      snapshot: {
        ...result,
        station,
        conditionSignature: getConditionSignature(evaluateStation(station, nowMs)),
      },
      acceptedCount: newSamples.length,
    };
  });
}
