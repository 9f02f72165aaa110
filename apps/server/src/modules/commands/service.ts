import { type CommandRequest, type GateCommand, SECOND_MS, toEpochMs } from '@headgate/domain';
import type { Actor, ServerContext } from '../../context';
import { ApiError, requireFound } from '../../errors';
import { type Job, processConcurrently } from '../../jobs/jobRunner';
import { assertDistrictAccess } from '../../plugins/authorization';
import { applyManualCommand } from '../dispatch/scheduler';
import { claimGate, lockGate, updateGateRow } from '../gates/repository';
import { issueCommand, resolvePendingCommand, toCommand } from './lifecycle';
import * as repository from './repository';
import { checkTravelDeadline } from './travel';

interface CommandResult {
  command: GateCommand;
  isReplay: boolean;
}

function isSameRequest(
  stored: repository.CommandRow,
  gateId: string,
  actor: Actor,
  request: CommandRequest,
): boolean {
  return (
    stored.gateId === gateId &&
    stored.userId === actor.id &&
    stored.action === request.action &&
    stored.targetPct === (request.targetPct ?? null) &&
    stored.pauseSchedule === (request.pauseSchedule ?? false)
  );
}

export async function sendManualCommand(
  { runTransaction, clock }: ServerContext,
  actor: Actor,
  gateId: string,
  request: CommandRequest,
): Promise<CommandResult> {
  const { validUntil, ...values } = request;
  // A refusal is returned rather than thrown, because the pause must commit whatever becomes of the command.
  const result = await runTransaction(async (tx): Promise<CommandResult | ApiError> => {
    const gate = await lockGate(tx, { id: gateId });
    assertDistrictAccess(actor, gate.districtId);
    const nowMs = clock.now();

    const stored = await repository.findCommand(tx, request.id);
    if (stored) {
      return isSameRequest(stored, gateId, actor, request)
        ? { command: toCommand(stored, nowMs), isReplay: true }
        : new ApiError('ID_CONFLICT', `command ${stored.id} exists with a different body`);
    }

    if (request.pauseSchedule) await updateGateRow(tx, gate, { schedulePaused: true });
    if (validUntil && nowMs > toEpochMs(validUntil)) {
      return new ApiError('COMMAND_EXPIRED', `the request arrived after validUntil ${validUntil}`);
    }
    const pending = await resolvePendingCommand(tx, gate, nowMs);
    if (pending)
      return new ApiError('COMMAND_PENDING', `gate ${gateId} has pending command ${pending.id}`, {
        commandId: pending.id,
      });

    const command = await issueCommand(
      tx,
      gate,
      { ...values, userId: actor.id, userName: actor.displayName },
      nowMs,
    );
    await applyManualCommand(tx, gate, command, nowMs);
    return { command: toCommand(command, nowMs), isReplay: false };
  });
  if (result instanceof ApiError) throw result;
  return result;
}

export async function getCommand(
  { db, clock }: ServerContext,
  actor: Actor,
  id: string,
): Promise<GateCommand> {
  const command = requireFound(await repository.findCommand(db, id), 'command', id);
  assertDistrictAccess(actor, command.districtId);
  return toCommand(command, clock.now());
}

export const gateDeadlineJob: Job = {
  name: 'gateDeadlines',
  intervalMs: SECOND_MS / 2,
  async run({ db, runTransaction, clock }) {
    await processConcurrently(await repository.listOverdueGateIds(db, clock.now()), (gateId) =>
      runTransaction(async (tx) => {
        const gate = await claimGate(tx, gateId);
        if (!gate) return;
        await resolvePendingCommand(tx, gate, clock.now());
        await checkTravelDeadline(tx, gate, clock.now());
      }),
    );
  },
};
