import {
  type CommandAck,
  type GateCommand,
  getCommandTargetPct,
  type PositionReport,
  toIsoString,
  TRAVEL_TIMEOUT_MS,
} from '@headgate/domain';
import type { Device, ServerContext } from '../../context';
import type { Transaction } from '../../db/client';
import { requireFound } from '../../errors';
import { type Condition, syncConditions } from '../events/conditions';
import { type GateRow, getGateSource, lockGate, updateGateRow } from '../gates/repository';
import { resolvePendingCommand, settleCommand, toCommand } from './lifecycle';
import { type CommandView, findCommand, updateCommandRow } from './repository';
import { checkTravelReport } from './travel';

async function storePosition(
  tx: Transaction,
  gate: GateRow,
  { state, openingPct, error }: PositionReport,
  nowMs: number,
): Promise<void> {
  const faultMessage = state === 'fault' ? error || gate.faultMessage : null;
  await updateGateRow(tx, gate, { state, openingPct, faultMessage, reportedAt: toIsoString(nowMs) });
  if ((state === 'fault') === (gate.state === 'fault')) return;
  const fault: Condition = {
    key: 'fault',
    type: 'gateFault',
    message: faultMessage ? `${gate.name} reported: ${faultMessage}` : `${gate.name} reported a fault`,
  };
  await syncConditions(tx, getGateSource(gate), state === 'fault' ? [fault] : [], nowMs);
}

async function applyAcknowledgedPosition(
  tx: Transaction,
  gate: GateRow,
  command: CommandView,
  report: PositionReport,
  nowMs: number,
): Promise<void> {
  // Only a position report clears a fault: a controller may accept a command while its drive is still faulted.
  await storePosition(tx, gate, gate.state === 'fault' ? { ...report, state: 'fault' } : report, nowMs);
  if (command.id !== gate.lastCommandId) return;
  const travelDeadlineAt =
    getCommandTargetPct(command) === null ? null : toIsoString(nowMs + TRAVEL_TIMEOUT_MS);
  await updateGateRow(tx, gate, { travelDeadlineAt });
  await checkTravelReport(tx, { ...gate, travelDeadlineAt }, report, nowMs);
}

/** A late acknowledgement updates the gate and leaves the command at `timeout`; a repeated one changes nothing. */
export function acknowledgeCommand(
  { runTransaction, clock }: ServerContext,
  { stationId }: Device,
  id: string,
  ack: CommandAck,
): Promise<GateCommand> {
  return runTransaction(async (tx) => {
    const loadCommand = async (): Promise<CommandView> =>
      requireFound(await findCommand(tx, id), 'command', id);
    const gate = await lockGate(tx, { id: (await loadCommand()).gateId, stationId });
    const nowMs = clock.now();
    await resolvePendingCommand(tx, gate, nowMs);

    const command = await loadCommand();
    if (command.ackAt !== null) return toCommand(command, nowMs);
    const error = ack.ok ? null : ack.error;
    if (command.status === 'pending')
      await settleCommand(tx, gate, command, { status: ack.ok ? 'done' : 'failed', error }, nowMs);
    else await updateCommandRow(tx, command, { ackAt: toIsoString(nowMs), error });
    // After a refusal the previous target still applies, also to a position that was reported meanwhile.
    if (ack.ok) await applyAcknowledgedPosition(tx, gate, command, ack, nowMs);
    else if (command.status === 'pending') await checkTravelReport(tx, gate, gate, nowMs);
    return toCommand(await loadCommand(), nowMs);
  });
}

export function reportGatePosition(
  { runTransaction, clock }: ServerContext,
  { stationId }: Device,
  id: string,
  report: PositionReport,
): Promise<GateRow> {
  return runTransaction(async (tx) => {
    const gate = await lockGate(tx, { id, stationId });
    const nowMs = clock.now();
    await storePosition(tx, gate, report, nowMs);
    await checkTravelReport(tx, gate, report, nowMs);
    return { ...gate, ...report, reportedAt: toIsoString(nowMs) };
  });
}
