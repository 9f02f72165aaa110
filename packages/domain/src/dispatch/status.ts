import { toEpochMs } from '../common';
import { type CommandIntent, getCommandTargetPct } from '../gates';
import type { PlanTiming } from './intervals';
import type { DispatchPlan, PlanPhase, PlanStatus } from './schemas';

export function getPlanStatus(plan: PlanTiming, nowMs: number): PlanStatus {
  if (plan.cancelledAt !== null) return 'cancelled';
  if (nowMs < toEpochMs(plan.startAt)) return 'planned';
  return nowMs < toEpochMs(plan.endAt) ? 'running' : 'finished';
}

/** `startOutcome` covers a start that was handled by a server instance whose clock is ahead of `nowMs`. */
export function isPlanEditable(
  plan: PlanTiming & Pick<DispatchPlan, 'startOutcome'>,
  nowMs: number,
): boolean {
  return getPlanStatus(plan, nowMs) === 'planned' && plan.startOutcome === null;
}

export function doesCommandOverridePlan(
  command: CommandIntent,
  plan: Pick<DispatchPlan, 'targetPct'>,
): boolean {
  return getCommandTargetPct(command) !== plan.targetPct;
}

interface PlanFailure {
  phase: PlanPhase;
  outcome: 'missed' | 'failed' | 'timeout';
}

/** Returns the plan's latest action that should have moved the gate and was not confirmed. */
export function findPlanFailure(plan: Pick<DispatchPlan, 'startOutcome' | 'endOutcome'>): PlanFailure | null {
  for (const phase of ['end', 'start'] as const) {
    const outcome = plan[`${phase}Outcome`];
    if (outcome === 'missed' || outcome === 'failed' || outcome === 'timeout') return { phase, outcome };
  }
  return null;
}
