import { getRollupIncrements, MINUTE_MS, type Sample } from '@headgate/domain';
import type { ServerContext } from '../../context';
import type { Transaction } from '../../db/client';
import type { Job } from '../../jobs/jobRunner';
import { getDistrictRow } from '../districts/repository';
import { readSamplePages } from '../readings/sampleRepository';
import * as repository from './rollupRepository';

/** Recomputes hourly rollups and usage days from stored readings. The caller holds the station's row lock. */
export async function rebuildStationRollups(
  tx: Transaction,
  stationId: string,
  timeZone: string,
): Promise<void> {
  await repository.deleteRollups(tx, stationId);
  let lastFlowSample: Sample | undefined;
  for await (const samples of readSamplePages(tx, stationId)) {
    const increments = getRollupIncrements(lastFlowSample ? [lastFlowSample] : [], samples, timeZone);
    await repository.addRollupIncrements(tx, stationId, increments);
    lastFlowSample = samples.findLast(({ flowM3s }) => flowM3s !== null) ?? lastFlowSample;
  }
}

/** Takes one transaction per station, so that readings and gate commands wait for one station at most. */
export async function runQueuedRebuilds(
  { db, runTransaction, shutdownSignal }: ServerContext,
  districtId?: string,
): Promise<void> {
  for (const stationId of await repository.listQueuedStationIds(db, districtId)) {
    if (shutdownSignal.aborted) return;
    await runTransaction(async (tx) => {
      const stationDistrictId = await repository.claimRebuild(tx, stationId);
      if (!stationDistrictId) return;
      const { timeZone } = await getDistrictRow(tx, stationDistrictId);
      await rebuildStationRollups(tx, stationId, timeZone);
    });
  }
}

export async function rebuildDistrictRollups(context: ServerContext, districtId: string): Promise<void> {
  await repository.enqueueRebuilds(context.db, districtId);
  await runQueuedRebuilds(context, districtId);
}

/** Finishes the rebuilds that a restart interrupted. */
export const rollupRebuildJob: Job = { name: 'rollupRebuild', intervalMs: MINUTE_MS, run: runQueuedRebuilds };
