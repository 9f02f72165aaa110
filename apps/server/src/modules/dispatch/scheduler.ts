import {
  decideDueActions,
  describeCommand,
  doesCommandOverridePlan,
  type Gate,
  omissionDefinitions,
} from '@headgate/domain';
import type { Actor, ServerContext } from '../../context';
import type { Transaction } from '../../db/client';
import { type Job, processConcurrently } from '../../jobs/jobRunner';
import { assertDistrictAccess } from '../../plugins/authorization';
import { createGateFaultEvent, issueCommand, resolvePendingCommand } from '../commands/lifecycle';
import type { CommandRow } from '../commands/repository';
import { claimGate, type GateRow, lockGate, updateGateRow } from '../gates/repository';
import { getGate } from '../gates/service';
import * as repository from './repository';

const SCHEDULER_INTERVAL_MS = 200;

/**
 * Applies `decideDueActions` to a locked gate. An action's outcome commits together with its command,
 * so it is sent at most once across restarts and instances.
 */
async function executeDueActions(
  tx: Transaction,
  gate: GateRow,
  nowMs: number,
  hasManualCommand = false,
): Promise<void> {
  const plans = await repository.listPlansWithDueActions(tx, gate.id, nowMs);
  if (plans.length === 0) return;
  const hasPendingCommand = (await resolvePendingCommand(tx, gate, nowMs)) !== undefined;
  const gateState = {
    isPaused: gate.schedulePaused,
    isFaulted: gate.state === 'fault',
    hasPendingCommand,
    hasManualCommand,
  };
  const { omissions, actionToSend } = decideDueActions(plans, gateState, nowMs);

  for (const { action, reason } of omissions) {
    const { plan, phase, command } = action;
    const { outcome, raisesEvent, explanation } = omissionDefinitions[reason];
    await repository.recordPlanChange(tx, plan, {
      values: { [`${phase}Outcome`]: outcome },
      change: { type: 'actionOmitted', phase, reason },
      nowMs,
    });
    const message = `A plan did not ${describeCommand(command, gate.name)}: ${explanation}`;
    if (raisesEvent) await createGateFaultEvent(tx, gate, plan.id, message, nowMs);
  }

  if (!actionToSend) return;
  const { plan, phase, command } = actionToSend;
  const values = {
    ...command,
    userId: plan.issuedBy,
    userName: plan.issuedByName,
    planId: plan.id,
    planPhase: phase,
  };
  const { id: commandId } = await issueCommand(tx, gate, values, nowMs);
  await repository.recordPlanChange(tx, plan, {
    values: { [`${phase}Outcome`]: 'pending' },
    change: { type: 'commandSent', phase, commandId },
    nowMs,
  });
}

/**
 * Skips the actions that a manual command supersedes and records it on the running plan.
 * This shares the command's transaction, so no comparison of timestamps decides which intent is newer.
 */
export async function applyManualCommand(
  tx: Transaction,
  gate: GateRow,
  command: CommandRow,
  nowMs: number,
): Promise<void> {
  await executeDueActions(tx, gate, nowMs, true);
  const plan = await repository.findRunningPlan(tx, gate.id, nowMs);
  if (!plan) return;
  const { action, targetPct, userId, sentAt } = command;
  const isOverride = doesCommandOverridePlan(command, plan);
  await repository.recordPlanChange(tx, plan, {
    values: isOverride ? { overriddenAt: sentAt, overriddenBy: userId } : undefined,
    change: { type: isOverride ? 'overridden' : 'manualCommand', action, targetPct },
    userId,
    nowMs,
  });
}

export function setSchedulePaused(
  { runTransaction, clock }: ServerContext,
  actor: Actor,
  gateId: string,
  isPaused: boolean,
): Promise<Gate> {
  return runTransaction(async (tx) => {
    const gate = await lockGate(tx, { id: gateId });
    assertDistrictAccess(actor, gate.districtId);
    // Actions that fell due during the pause are skipped even if the scheduler has not seen them yet.
    if (gate.schedulePaused) await executeDueActions(tx, gate, clock.now());
    await updateGateRow(tx, gate, { schedulePaused: isPaused });
    return getGate(tx, gate, clock.now());
  });
}

export const schedulerJob: Job = {
  name: 'dispatchScheduler',
  intervalMs: SCHEDULER_INTERVAL_MS,
  async run({ db, runTransaction, clock }) {
    await processConcurrently(await repository.listGateIdsWithDueActions(db, clock.now()), (gateId) =>
      runTransaction(async (tx) => {
        const gate = await claimGate(tx, gateId);
        if (gate) await executeDueActions(tx, gate, clock.now());
      }),
    );
  },
};
