import {
  type DeletionBlocker,
  type Gate,
  type GateCreate,
  type GateUpdate,
  toIsoString,
} from '@headgate/domain';
import type { ServerContext } from '../../context';
import type { Database, Transaction } from '../../db/client';
import { ApiError } from '../../errors';
import type { DistrictResourceKey } from '../../plugins/authorization';
import { resolvePendingCommand, toCommand } from '../commands/lifecycle';
import { hasUnfinishedPlan } from '../dispatch/repository';
import { syncConditions } from '../events/conditions';
import { lockStation } from '../stations/repository';
import * as repository from './repository';

export function toGate(view: repository.GateView, nowMs: number): Gate {
  const {
    lastCommand,
    lastCommandUserName,
    travelDeadlineAt: _travelDeadlineAt,
    archivedAt: _archivedAt,
    ...gate
  } = view;
  return {
    ...gate,
    lastCommand: lastCommand && toCommand({ ...lastCommand, userName: lastCommandUserName ?? '' }, nowMs),
  };
}

export async function getGate(db: Database, key: DistrictResourceKey, nowMs: number): Promise<Gate> {
  return toGate(await repository.getGateView(db, key), nowMs);
}

async function findDeletionBlocker(
  tx: Transaction,
  gate: repository.GateRow,
  nowMs: number,
): Promise<DeletionBlocker | undefined> {
  if (await resolvePendingCommand(tx, gate, nowMs)) return 'pendingCommand';
  return (await hasUnfinishedPlan(tx, gate.id, nowMs)) ? 'activePlan' : undefined;
}

/** Ends the locked gate's link to its controller, and discards what that controller reported. */
async function detachController(
  tx: Transaction,
  gate: repository.GateRow,
  values: Partial<repository.GateRow>,
  nowMs: number,
): Promise<void> {
  const cause = await findDeletionBlocker(tx, gate, nowMs);
  if (cause) {
    const reference = cause === 'activePlan' ? 'a planned or running plan' : 'a pending command';
    throw new ApiError('RESOURCE_IN_USE', `gate ${gate.id} has ${reference}`, { cause });
  }
  await syncConditions(tx, repository.getGateSource(gate), [], nowMs);
  await repository.updateGateRow(tx, gate, {
    ...values,
    openingPct: null,
    state: 'idle',
    reportedAt: null,
    faultMessage: null,
    travelDeadlineAt: null,
    travelError: null,
  });
}

export function createGate(
  { runTransaction, clock }: ServerContext,
  districtId: string,
  input: GateCreate,
): Promise<Gate> {
  return runTransaction(async (tx) => {
    await lockStation(tx, { districtId, id: input.stationId });
    return getGate(tx, await repository.insertGate(tx, { ...input, districtId }), clock.now());
  });
}

export function updateGate(
  { runTransaction, clock }: ServerContext,
  key: DistrictResourceKey,
  { stationId, name }: GateUpdate,
): Promise<Gate> {
  return runTransaction(async (tx) => {
    if (stationId) await lockStation(tx, { districtId: key.districtId, id: stationId });
    const gate = await repository.lockGate(tx, key);
    if (stationId && stationId !== gate.stationId)
      await detachController(tx, gate, { stationId }, clock.now());
    if (name) await repository.updateGateRow(tx, gate, { name });
    return getGate(tx, key, clock.now());
  });
}

export function archiveGate(
  { runTransaction, clock }: ServerContext,
  key: DistrictResourceKey,
): Promise<void> {
  return runTransaction(async (tx) => archiveLockedGate(tx, await repository.lockGate(tx, key), clock.now()));
}

export async function archiveLockedGate(
  tx: Transaction,
  gate: repository.GateRow,
  nowMs: number,
): Promise<void> {
  await detachController(tx, gate, { archivedAt: toIsoString(nowMs) }, nowMs);
  tx.publishChange({ topic: 'deletion', districtId: gate.districtId, ids: [gate.id] });
}
