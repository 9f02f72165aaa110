import {
  EVENT_SUPPRESSION_MS,
  type EventType,
  MINUTE_MS,
  SECOND_MS,
  toEpochMs,
  toIsoString,
} from '@headgate/domain';
import type { Transaction } from '../../db/client';
import { type Job, processConcurrently } from '../../jobs/jobRunner';
import * as repository from './conditionRepository';
import { findDowntimeEndSinceContact, recordHeartbeat } from './downtimeRepository';
import { createEvent } from './service';

/** Time that loggers get to reconnect after server downtime before their silence is an event. */
const RECONNECT_GRACE_MS = 15 * MINUTE_MS;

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
}

/** Returns the earliest time at which the station may have a condition event of `type`. */
async function getEarliestReportMs(
  tx: Transaction,
  stationId: string,
  type: EventType,
  nowMs: number,
): Promise<number> {
  const lastEventAt = await repository.findLastConditionEventTime(
    tx,
    stationId,
    type,
    nowMs - EVENT_SUPPRESSION_MS,
  );
  const downtimeEndAt =
    type === 'offline' ? await findDowntimeEndSinceContact(tx, stationId, nowMs) : undefined;
  return Math.max(
    toEpochMs(lastEventAt ?? -Infinity) + EVENT_SUPPRESSION_MS,
    toEpochMs(downtimeEndAt ?? -Infinity) + RECONNECT_GRACE_MS,
  );
}

/** The caller holds the station's condition lock. */
async function reportDueConditions(tx: Transaction, stationId: string, nowMs: number): Promise<void> {
  for (const condition of await repository.listDueConditions(tx, nowMs, stationId)) {
    const { districtId, gateId, cameraId, type, message } = condition;
    const reportMs = await getEarliestReportMs(tx, stationId, type, nowMs);
    if (reportMs > nowMs) {
      await repository.setReportTime(tx, condition, toIsoString(reportMs));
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
 * Suppression and server downtime delay that event, and drop it only if the condition ends first.
 */
export async function syncConditions(
  tx: Transaction,
  source: ConditionSource,
  activeConditions: readonly Condition[],
  nowMs: number,
): Promise<void> {
  const sourceId = source.gateId ?? source.cameraId ?? source.stationId;
  const rows = activeConditions.map((condition) => ({
    ...source,
    ...condition,
    sourceId,
    beganAt: toIsoString(nowMs),
    reportAt: toIsoString(nowMs),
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

export const heartbeatJob: Job = {
  name: 'heartbeat',
  intervalMs: SECOND_MS,
  run: ({ db, clock }) => recordHeartbeat(db, clock.now()),
};
