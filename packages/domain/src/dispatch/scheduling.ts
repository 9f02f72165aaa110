import { MINUTE_MS, toEpochMs } from '../common';
import type { CommandIntent } from '../gates';
import type { PlanTiming } from './intervals';
import type { ActionOutcome, DispatchPlan, OmissionReason, PlanPhase } from './schemas';

const MAX_ACTION_DELAY_MS = 15 * MINUTE_MS;

type SchedulablePlan = PlanTiming &
  Pick<DispatchPlan, 'targetPct' | 'endAction' | 'startOutcome' | 'endOutcome'>;

interface PlanAction<Plan extends SchedulablePlan> {
  plan: Plan;
  phase: PlanPhase;
  dueMs: number;
  command: CommandIntent;
}

interface GateSchedulingState {
  isPaused: boolean;
  isFaulted: boolean;
  hasPendingCommand: boolean;
  /** True when a manual command is being sent at this moment, which supersedes every due action. */
  hasManualCommand: boolean;
}

interface SchedulingDecision<Plan extends SchedulablePlan> {
  omissions: { action: PlanAction<Plan>; reason: OmissionReason }[];
  /** Due actions that are neither omitted nor sent wait for the next decision. */
  actionToSend: PlanAction<Plan> | null;
}

/** `explanation` is user-facing text. Newer intent is not a fault, so it raises no event. */
export const omissionDefinitions: Record<
  OmissionReason,
  { outcome: ActionOutcome; raisesEvent: boolean; explanation: string }
> = {
  paused: { outcome: 'skipped', raisesEvent: true, explanation: 'plans on this gate were paused' },
  late: { outcome: 'missed', raisesEvent: true, explanation: 'it could not be sent in time' },
  gateFault: { outcome: 'failed', raisesEvent: true, explanation: 'the gate had a fault' },
  manualCommand: { outcome: 'skipped', raisesEvent: false, explanation: 'a lead sent a newer command' },
  nextPlan: { outcome: 'skipped', raisesEvent: false, explanation: 'the next plan took over' },
};

export function getPlanCommand(plan: Pick<DispatchPlan, 'targetPct'>, phase: PlanPhase): CommandIntent {
  return phase === 'start' ? { action: 'set', targetPct: plan.targetPct } : { action: 'close' };
}

/** Returns the actions without an outcome in due order; at equal times a close precedes a start. */
export function listUnsentActions<Plan extends SchedulablePlan>(plans: readonly Plan[]): PlanAction<Plan>[] {
  return plans
    .filter((plan) => plan.cancelledAt === null)
    .sort((first, second) => toEpochMs(first.startAt) - toEpochMs(second.startAt))
    .flatMap((plan) => {
      const phases: PlanPhase[] = plan.endAction === 'close' ? ['start', 'end'] : ['start'];
      return phases
        .filter((phase) => plan[`${phase}Outcome`] === null)
        .map((phase) => ({
          plan,
          phase,
          dueMs: toEpochMs(plan[`${phase}At`]),
          command: getPlanCommand(plan, phase),
        }));
    });
}

function findOmissionReason(
  action: PlanAction<SchedulablePlan>,
  gate: GateSchedulingState,
  nowMs: number,
): OmissionReason | null {
  if (gate.isPaused) return 'paused';
  const isStartAfterEnd = action.phase === 'start' && nowMs >= toEpochMs(action.plan.endAt);
  if (isStartAfterEnd || nowMs - action.dueMs > MAX_ACTION_DELAY_MS) return 'late';
  if (gate.hasManualCommand) return 'manualCommand';
  return gate.isFaulted ? 'gateFault' : null;
}

/** Decides what happens at `nowMs` to the due actions of one gate's `plans`. */
export function decideDueActions<Plan extends SchedulablePlan>(
  plans: readonly Plan[],
  gate: GateSchedulingState,
  nowMs: number,
): SchedulingDecision<Plan> {
  const omissions: SchedulingDecision<Plan>['omissions'] = [];
  const sendableActions: PlanAction<Plan>[] = [];
  for (const action of listUnsentActions(plans).filter(({ dueMs }) => dueMs <= nowMs)) {
    const reason = findOmissionReason(action, gate, nowMs);
    if (reason) omissions.push({ action, reason });
    else sendableActions.push(action);
  }
  if (gate.hasPendingCommand) return { omissions, actionToSend: null };

  // Plans do not overlap, so a sendable start belongs to the running plan and is the last due action.
  const lastAction = sendableActions.at(-1);
  if (lastAction?.phase !== 'start') return { omissions, actionToSend: sendableActions[0] ?? null };
  for (const action of sendableActions.slice(0, -1)) omissions.push({ action, reason: 'nextPlan' });
  return { omissions, actionToSend: lastAction };
}

/** Returns the next action that will move the gate; a close that the following start replaces is excluded. */
export function findNextMovement<Plan extends SchedulablePlan>(
  plans: readonly Plan[],
): PlanAction<Plan> | null {
  const [first, second] = listUnsentActions(plans);
  return (first?.phase === 'end' && second?.dueMs === first.dueMs ? second : first) ?? null;
}
