import {
  type CommandIntent,
  DAY_MS,
  describeCommand,
  type DispatchPlan,
  doesCommandOverridePlan,
  type EndAction,
  findNextMovement,
  formatDayTime,
  formatShortTime,
  formatTime,
  formatTimeOnDay,
  type Gate,
  type Interval,
  toLocalDate,
} from '@headgate/domain';

/** Formats `06:00 – 13:00`, and names the days that `contextDate` and the start do not imply. */
export function formatInterval(
  { startMs, endMs }: Interval,
  nowMs: number,
  timeZone: string,
  contextDate?: string,
): string {
  const startDate = toLocalDate(startMs, timeZone);
  const endsOnStartDate = toLocalDate(endMs - 1, timeZone) === startDate && endMs - startMs < DAY_MS;
  const startText =
    startDate === contextDate ? formatTime(startMs, timeZone) : formatDayTime(startMs, nowMs, timeZone);
  return `${startText} – ${endsOnStartDate ? formatTime(endMs, timeZone) : formatDayTime(endMs, nowMs, timeZone)}`;
}

/** States both movements of a plan. `followingPlan` starts exactly at its end. */
export function describePlanMovements(
  { startMs, endMs, targetPct, endAction }: Interval & { targetPct: number; endAction: EndAction },
  followingPlan: DispatchPlan | undefined,
  nowMs: number,
  timeZone: string,
): string {
  const startText =
    startMs <= nowMs ? 'as soon as you save' : `by itself at ${formatTimeOnDay(startMs, nowMs, timeZone)}`;
  const endTime = formatTimeOnDay(endMs, nowMs, timeZone);
  const endText =
    endAction === 'close' ? `closes at ${endTime}` : `stays there after the plan ends at ${endTime}`;
  return `The gate moves to ${targetPct}% ${startText} and ${followingPlan ? `goes straight to the next plan’s ${followingPlan.targetPct}% at ${endTime}` : endText}.`;
}

export function describeUpcomingPlan(plan: DispatchPlan, nowMs: number, timeZone: string): string {
  if (plan.status !== 'running')
    return `Next plan: ${plan.targetPct}% at ${formatShortTime(plan.startAt, nowMs, timeZone)}`;
  const ending = plan.endAction === 'close' ? ', then closes' : '';
  return `Plan ${plan.overriddenAt ? 'overridden' : 'running'}: ${plan.targetPct}% until ${formatShortTime(plan.endAt, nowMs, timeZone)}${ending}`;
}

/** Tells the lead how `command` and the gate's `plans` affect each other; null if they do not. */
export function describeScheduleImpact(
  command: CommandIntent,
  { schedulePaused }: Pick<Gate, 'schedulePaused'>,
  plans: readonly DispatchPlan[],
  nowMs: number,
  timeZone: string,
): { message: string; canPause: boolean } | null {
  if (schedulePaused)
    return { message: 'Plans on this gate are paused and will not move it.', canPause: false };
  const overriddenPlan = plans.find(
    (plan) => plan.status === 'running' && doesCommandOverridePlan(command, plan),
  );
  const movement = findNextMovement(plans);
  if (!movement)
    return overriddenPlan ? { message: 'This overrides the running plan.', canPause: false } : null;

  const movementText = `${describeCommand(movement.command, 'the gate')} at ${formatShortTime(movement.dueMs, nowMs, timeZone)}`;
  const message =
    movement.plan === overriddenPlan
      ? `This overrides the running plan, which will still ${movementText}.`
      : `${overriddenPlan ? 'This overrides the running plan. The next' : 'A'} plan will ${movementText}.`;
  return { message, canPause: true };
}
