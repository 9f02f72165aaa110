import { formatPercent, getCommandTargetPct, isAtTarget, toEpochMs } from '@headgate/domain';
import type { Transaction } from '../../db/client';
import { recordPlanChange } from '../dispatch/repository';
import { type GateRow, updateGateRow } from '../gates/repository';
import { createGateFaultEvent } from './lifecycle';
import { findEffectiveCommand } from './repository';

// Verifies that a gate reaches the target that it acknowledged. Callers hold the gate's lock.

interface Travel {
  targetPct: number;
  planId: string | null;
}

/** Returns undefined while a newer command, which may replace the target, has no acknowledgement. */
async function findTravel(tx: Transaction, gate: GateRow): Promise<Travel | undefined> {
  const command = await findEffectiveCommand(tx, gate.id);
  const targetPct = command?.ackAt ? getCommandTargetPct(command) : null;
  return command && targetPct !== null ? { targetPct, planId: command.planId } : undefined;
}

async function failTravel(
  tx: Transaction,
  gate: GateRow,
  { planId }: Travel,
  error: string,
  nowMs: number,
): Promise<void> {
  await updateGateRow(tx, gate, { travelDeadlineAt: null, travelError: error });
  await createGateFaultEvent(tx, gate, planId, error, nowMs);
  if (!planId) return;
  await recordPlanChange(
    tx,
    { id: planId, districtId: gate.districtId },
    { values: { travelError: error }, change: { type: 'travelFailed', error }, nowMs },
  );
}

export async function checkTravelReport(
  tx: Transaction,
  gate: GateRow,
  { state, openingPct }: Pick<GateRow, 'state' | 'openingPct'>,
  nowMs: number,
): Promise<void> {
  if (state !== 'idle' || (gate.travelDeadlineAt === null && gate.travelError === null)) return;
  const travel = await findTravel(tx, gate);
  if (!travel) return;
  if (isAtTarget(openingPct, travel.targetPct)) {
    await updateGateRow(tx, gate, { travelDeadlineAt: null, travelError: null });
  } else if (gate.travelDeadlineAt !== null) {
    await failTravel(
      tx,
      gate,
      travel,
      `${gate.name} stopped at ${formatPercent(openingPct)} instead of ${travel.targetPct}%`,
      nowMs,
    );
  }
}

export async function checkTravelDeadline(tx: Transaction, gate: GateRow, nowMs: number): Promise<void> {
  if (gate.travelDeadlineAt === null || nowMs < toEpochMs(gate.travelDeadlineAt)) return;
  const travel = await findTravel(tx, gate);
  if (travel)
    await failTravel(
      tx,
      gate,
      travel,
      `${gate.name} did not report reaching ${travel.targetPct}% within 15 minutes`,
      nowMs,
    );
}
