import { EVENT_SUPPRESSION_MS, type EventType, SECOND_MS, toEpochMs, toIsoString } from '@headgate/domain';
import type { Transaction } from '../../db/client';
import { type Job, processConcurrently } from '../../jobs/jobRunner';
import * as repository from './conditionRepository';
import { createEvent } from './service';

/** A station, or one of its gates or cameras. */
export interface ConditionSource {
  districtId: string;
  stationId: string;
  gateId?: string;
  cameraId?: string;
}

export interface Condition {
  /** Identifies the condition within its source. */
  key: string;
  type: EventType;
  message: string;
  /** Delays the event until this time. */
  notBeforeMs?: number | undefined;
}

/** The caller holds the station's condition lock. */
async function reportDueConditions(tx: Transaction, stationId: string, nowMs: number): Promise<void> {
  for (const condition of await repository.listDueConditions(tx, nowMs, stationId)) {
    const { districtId, gateId, cameraId, type, message } = condition;
    const suppressingEventAt = await repository.findLastConditionEventTime(
      tx,
      stationId,
      type,
      nowMs - EVENT_SUPPRESSION_MS,
    );
    if (suppressingEventAt) {
      await repository.setReportTime(
        tx,
        condition,
        toIsoString(toEpochMs(suppressingEventAt) + EVENT_SUPPRESSION_MS),
      );
    } else {
      await createEvent(tx, {
        districtId,
        stationId,
        gateId,
        cameraId,
        type,
        message,
        at: toIsoString(nowMs),
        isCondition: true,
      });
      await repository.setReportTime(tx, condition, null);
    }
  }
}

/**
 * Records that exactly `activeConditions` hold for `source`. A condition creates one event when it begins.
 * Suppression delays that event, and drops it only if the condition ends first.
 */
export async function syncConditions(
  tx: Transaction,
  source: ConditionSource,
  activeConditions: readonly Condition[],
  nowMs: number,
): Promise<void> {
  const sourceId = source.gateId ?? source.cameraId ?? source.stationId;
  const rows = activeConditions.map(({ notBeforeMs = nowMs, ...condition }) => ({
    ...source,
    ...condition,
    sourceId,
    beganAt: toIsoString(nowMs),
    reportAt: toIsoString(notBeforeMs),
  }));
  await repository.lockStationConditions(tx, source.stationId);
  await repository.replaceConditions(tx, sourceId, rows);
  if (rows.length > 0) await reportDueConditions(tx, source.stationId, nowMs);
}

export const delayedConditionJob: Job = {
  name: 'delayedConditions',
  intervalMs: SECOND_MS,
  async run({ db, runTransaction, clock }) {
    const stationIds = new Set(
      (await repository.listDueConditions(db, clock.now())).map(({ stationId }) => stationId),
    );
    await processConcurrently([...stationIds], (stationId) =>
      runTransaction(async (tx) => {
        await repository.lockStationConditions(tx, stationId);
        await reportDueConditions(tx, stationId, clock.now());
      }),
    );
  },
};
