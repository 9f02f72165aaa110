import { setImmediate } from 'node:timers/promises';
import type { Database } from '../../db/client';
import { type SampleWrite, storeSamples, type WriteResult } from './sampleRepository';

/** Larger batches are faster on a connection of their own. */
const MAX_GROUPED_SAMPLE_COUNT = 20;

/** Resolves after the commit; to undefined if nothing was stored, as described at `storeSamples`. */
export type SampleWriter = (write: SampleWrite) => Promise<WriteResult | undefined>;

/** Returns a writer that commits the small writes of one event loop iteration in a single statement. */
export function createGroupWriter(db: Database): SampleWriter {
  let pendingGroup: { writes: Map<string, SampleWrite>; results: Promise<WriteResult[]> } | undefined;

  async function flushGroup(): Promise<WriteResult[]> {
    await setImmediate();
    const writes = [...(pendingGroup?.writes.values() ?? [])];
    pendingGroup = undefined;
    return storeSamples(db, writes);
  }

  return async (write) => {
    const { id } = write.station;
    if (write.newSamples.length > MAX_GROUPED_SAMPLE_COUNT || pendingGroup?.writes.has(id))
      return (await storeSamples(db, [write]))[0];
    pendingGroup ??= { writes: new Map(), results: flushGroup() };
    pendingGroup.writes.set(id, write);
    return (await pendingGroup.results).find(({ stationId }) => stationId === id);
  };
}
