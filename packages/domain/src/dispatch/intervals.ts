import { DAY_MS, doIntervalsOverlap, type Instant, type Interval, MINUTE_MS, toEpochMs } from '../common';

export const MAX_PLAN_DURATION_MS = 31 * DAY_MS;
const MAX_START_AGE_MS = 5 * MINUTE_MS;

export interface PlanTiming {
  startAt: Instant;
  endAt: Instant;
  cancelledAt: Instant | null;
}

interface StoredPlan extends PlanTiming {
  id: string;
  gateId: string;
}

/** A plan that is being created or, with `id`, edited. */
export interface PlanCandidate extends Interval {
  id?: string | undefined;
  gateId: string;
}

export interface PlanIntervalError {
  field: 'startAt' | 'endAt';
  /** User-facing text. */
  message: string;
}

export function getPlanInterval(plan: Pick<PlanTiming, 'startAt' | 'endAt'>): Interval {
  return { startMs: toEpochMs(plan.startAt), endMs: toEpochMs(plan.endAt) };
}

export function validatePlanInterval({ startMs, endMs }: Interval, nowMs: number): PlanIntervalError | null {
  if (startMs >= endMs) return { field: 'endAt', message: 'The end must be after the start' };
  if (startMs < nowMs - MAX_START_AGE_MS) {
    return { field: 'startAt', message: 'The start is more than 5 minutes in the past' };
  }
  if (endMs <= nowMs) return { field: 'endAt', message: 'The end must be in the future' };
  if (endMs - startMs > MAX_PLAN_DURATION_MS)
    return { field: 'endAt', message: 'A plan can last at most 31 days' };
  return null;
}

function listCompetingPlans<Plan extends StoredPlan>(
  candidate: PlanCandidate,
  plans: readonly Plan[],
): Plan[] {
  return plans
    .filter(
      (plan) => plan.gateId === candidate.gateId && plan.cancelledAt === null && plan.id !== candidate.id,
    )
    .sort((first, second) => toEpochMs(first.startAt) - toEpochMs(second.startAt));
}

/** Returns the plans that `candidate` overlaps, earliest first. */
export function findConflictingPlans<Plan extends StoredPlan>(
  candidate: PlanCandidate,
  plans: readonly Plan[],
): Plan[] {
  return listCompetingPlans(candidate, plans).filter((plan) =>
    doIntervalsOverlap(candidate, getPlanInterval(plan)),
  );
}

/** Returns the earliest conflict-free interval of `candidate`'s duration that starts no earlier than it. */
export function findNextFreeInterval(candidate: PlanCandidate, plans: readonly StoredPlan[]): Interval {
  const durationMs = candidate.endMs - candidate.startMs;
  return listCompetingPlans(candidate, plans)
    .map(getPlanInterval)
    .reduce(
      (interval, occupied) =>
        doIntervalsOverlap(interval, occupied)
          ? { startMs: occupied.endMs, endMs: occupied.endMs + durationMs }
          : interval,
      { startMs: candidate.startMs, endMs: candidate.endMs },
    );
}
