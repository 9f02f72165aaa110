import {
  DAY_MS,
  type IngestResult,
  type Metric,
  MINUTE_MS,
  parseReadingBatch,
  SECOND_MS,
  type Sparkline,
  toIsoString,
} from '@headgate/domain';
import type { ServerContext } from '../../context';
import type { DistrictResourceKey } from '../../plugins/authorization';
import { getStationView } from '../stations/repository';
import { appendSamples, createAppendState, mergeSamples } from './ingest';
import { listBucketPeaks } from './repository';

/** Equals the longest interval that is not a gap, so that a regular logger leaves no bucket empty. */
const SPARKLINE_BUCKET_MS = 30 * MINUTE_MS;

export async function ingestReadings(
  context: ServerContext,
  stationId: string,
  readings: readonly unknown[],
  appendState = createAppendState(context),
): Promise<IngestResult> {
  const { samples, rejectedReadings } = parseReadingBatch(readings, context.clock.now());
  if (samples.length === 0) return { acceptedCount: 0, duplicateCount: 0, rejectedReadings };

  const { snapshot, acceptedCount } =
    (await appendSamples(context, appendState, stationId, samples)) ??
    (await mergeSamples(context, stationId, samples));
  appendState.snapshots.set(stationId, snapshot);
  context.changeBus.publishStationChange(snapshot.station.districtId, stationId);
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
