import {
  DAY_MS,
  findAdditions,
  getRollupIncrements,
  type IngestResult,
  listNeighborIntervals,
  type Metric,
  metricDefinitions,
  metrics,
  MINUTE_MS,
  parseReadingBatch,
  type Sample,
  SECOND_MS,
  type Sparkline,
  toEpochMs,
  toIsoString,
} from '@headgate/domain';
import type { ServerContext } from '../../context';
import type { Transaction } from '../../db/client';
import type { DistrictResourceKey } from '../../plugins/authorization';
import { type MonitoredStation, monitorStation } from '../stations/monitoring';
import { getStationView } from '../stations/repository';
import { rebuildStationRollups } from '../statistics/rebuild';
import { listBucketPeaks } from './repository';
import * as repository from './sampleRepository';

/** Equals the longest interval that is not a gap, so that a regular logger leaves no bucket empty. */
const SPARKLINE_BUCKET_MS = 30 * MINUTE_MS;

/** Backfill never replaces a newer value. `samples` is oldest first. */
function applyLatestValues(station: MonitoredStation, samples: readonly Sample[]): MonitoredStation {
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

/** Returns the stored readings that `samples` repeat or adjoin. */
async function loadNeighbors(
  tx: Transaction,
  station: MonitoredStation,
  samples: readonly Sample[],
): Promise<Sample[]> {
  const { id, flowAt, levelAt, flowM3s } = station;
  const lastReadingMs = Math.max(toEpochMs(flowAt ?? -Infinity), toEpochMs(levelAt ?? -Infinity));
  if (samples.some(({ atMs }) => atMs <= lastReadingMs))
    return repository.listSamples(tx, id, listNeighborIntervals(samples));
  // The usual batch follows everything stored, and so adjoins only the latest flow.
  return flowAt === null ? [] : [{ atMs: toEpochMs(flowAt), flowM3s, levelM: null }];
}

export async function ingestReadings(
  { runTransaction, clock, changeBus }: ServerContext,
  stationId: string,
  readings: readonly unknown[],
): Promise<IngestResult> {
  const { samples, rejectedReadings } = parseReadingBatch(readings, clock.now());
  if (samples.length === 0) return { acceptedCount: 0, duplicateCount: 0, rejectedReadings };

  const { districtId, acceptedCount } = await runTransaction(async (tx) => {
    const lockedStation = await repository.lockIngestStation(tx, stationId);
    const neighbors = await loadNeighbors(tx, lockedStation, samples);
    const { additions, newSamples, fills } = findAdditions(samples, neighbors);
    if (fills.length > 0) await repository.fillSamples(tx, stationId, fills);

    const station = applyLatestValues(lockedStation, samples);
    const nowMs = clock.now();
    const timeZone = await repository.storeSamples(
      tx,
      { ...station, ...(await monitorStation(tx, station, nowMs)) },
      newSamples,
      getRollupIncrements(neighbors, additions, lockedStation.timeZone),
      nowMs,
    );
    // The zone was read before the wait for the station's lock, during which a change may have been rebuilt.
    if (timeZone !== lockedStation.timeZone) await rebuildStationRollups(tx, stationId, timeZone);
    return { districtId: station.districtId, acceptedCount: newSamples.length };
  });
  changeBus.publishStationChange(districtId, stationId);
  return {
    acceptedCount,
    duplicateCount: readings.length - rejectedReadings.length - acceptedCount,
    rejectedReadings,
  };
}

/** Returns the last 24 hours as peaks, so that a short excursion above a threshold stays visible. */
export async function getSparkline(
  { db, clock }: ServerContext,
  key: DistrictResourceKey,
): Promise<Sparkline> {
  const { id } = await getStationView(db, key);
  // The last bucket ends just after now, and so includes a reading taken at this instant.
  const startAt = toIsoString(clock.now() + 1 - DAY_MS);
  const bucketSeconds = SPARKLINE_BUCKET_MS / SECOND_MS;
  const rows = await listBucketPeaks(db, id, startAt, bucketSeconds);
  const rowsByIndex = new Map(rows.map((row) => [row.bucketIndex, row]));
  const listPeaks = (metric: Metric): (number | null)[] =>
    Array.from(
      { length: DAY_MS / SPARKLINE_BUCKET_MS },
      (_, index) => rowsByIndex.get(index)?.[metric] ?? null,
    );
  return { startAt, bucketSeconds, flow: listPeaks('flow'), level: listPeaks('level') };
}
