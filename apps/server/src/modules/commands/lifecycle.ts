import {
  type CommandIntent,
  type CommandStatus,
  describeCommand,
  type GateCommand,
  getCommandStatus,
  toIsoString,
} from '@headgate/domain';
import type { Transaction } from '../../db/client';
import { recordPlanChange } from '../dispatch/repository';
import { createEvent } from '../events/service';
import { type GateRow, getGateSource, updateGateRow } from '../gates/repository';
import * as repository from './repository';

// State transitions of a command, shared by leads, the scheduler and controllers. Callers hold the gate's lock.

type CommandValues = CommandIntent &
  Pick<repository.CommandView, 'userId' | 'userName'> &
  Partial<Pick<repository.CommandRow, 'id' | 'planId' | 'planPhase' | 'pauseSchedule'>>;

export function toCommand(view: repository.CommandView, nowMs: number): GateCommand {
  const { id, gateId, userId, userName, planId, action, targetPct, sentAt, ackAt, error } = view;
  return {
    id,
    gateId,
    userId,
    userName,
    planId,
    action,
    targetPct,
    status: getCommandStatus(view, nowMs),
    sentAt,
    ackAt,
    error,
  };
}

/** Creates a `gateFault` event about a command or plan; such events are never suppressed. */
export function createGateFaultEvent(
  tx: Transaction,
  gate: GateRow,
  planId: string | null,
  message: string,
  nowMs: number,
): Promise<void> {
  return createEvent(tx, {
    ...getGateSource(gate),
    planId,
    type: 'gateFault',
    at: toIsoString(nowMs),
    message,
  });
}

/** The only way in which a command is created. The gate must have no pending command. */
export async function issueCommand(
  tx: Transaction,
  gate: GateRow,
  { userName, ...values }: CommandValues,
  nowMs: number,
): Promise<repository.CommandView> {
  const sentAt = toIsoString(nowMs);
  const command = await repository.insertCommand(tx, {
    ...values,
    districtId: gate.districtId,
    gateId: gate.id,
    sentAt,
  });
  await updateGateRow(tx, gate, { lastCommandId: command.id, travelError: null });
  await createEvent(tx, {
    ...getGateSource(gate),
    planId: command.planId,
    type: 'gateOperated',
    at: sentAt,
    message: `${command.planId ? `A plan by ${userName}` : userName} asked to ${describeCommand(command, gate.name)}`,
    causedBy: command.planId ? null : command.userId,
  });
  tx.publishChange({ topic: 'device', ids: [gate.stationId] });
  return { ...command, userName };
}

/** Moves a pending command to its final status, and records that on its plan. */
export async function settleCommand(
  tx: Transaction,
  gate: GateRow,
  command: repository.CommandRow,
  { status, error = null }: { status: Exclude<CommandStatus, 'pending'>; error?: string | null },
  nowMs: number,
): Promise<void> {
  await repository.updateCommandRow(tx, command, {
    status,
    error,
    ackAt: status === 'timeout' ? null : toIsoString(nowMs),
  });
  const { planId, planPhase: phase, districtId } = command;
  if (planId && phase) {
    await recordPlanChange(
      tx,
      { id: planId, districtId },
      {
        values: { [`${phase}Outcome`]: status },
        change: { type: 'commandSettled', phase, status, error },
        nowMs,
      },
    );
  }
  if (status === 'done') return;
  const description = describeCommand(command, gate.name);
  const message =
    status === 'timeout'
      ? `No reply to the command to ${description}. The gate may have moved.`
      : `The command to ${description} failed${error ? `: ${error}` : ''}`;
  await createGateFaultEvent(tx, gate, planId, message, nowMs);
}

/** Returns the gate's pending command; one that is overdue is moved to `timeout` instead. */
export async function resolvePendingCommand(
  tx: Transaction,
  gate: GateRow,
  nowMs: number,
): Promise<repository.CommandRow | undefined> {
  const command = await repository.findStoredPendingCommand(tx, gate.id);
  if (!command || getCommandStatus(command, nowMs) === 'pending') return command;
  await settleCommand(tx, gate, command, { status: 'timeout' }, nowMs);
  // The command may have replaced the monitored target.
  await updateGateRow(tx, gate, { travelDeadlineAt: null });
  return undefined;
}
