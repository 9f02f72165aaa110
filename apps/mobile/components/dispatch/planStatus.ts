import { type DispatchPlan, findPlanFailure, type PlanStatus } from '@headgate/domain';
import type { BadgeProps } from '@/components/ui/Badge';

export const planBadges: Record<PlanStatus, BadgeProps> = {
  running: { label: 'Running', tone: 'success' },
  planned: { label: 'Planned', tone: 'primary' },
  finished: { label: 'Finished', tone: 'neutral' },
  cancelled: { label: 'Cancelled', tone: 'neutral' },
};

const failureLabels = { missed: 'missed', failed: 'failed', timeout: 'not confirmed' };

/** Returns the badge of a plan whose gate did not, or may not, follow it. */
export function getDeviationBadge(plan: DispatchPlan): BadgeProps | null {
  const failure = findPlanFailure(plan);
  if (failure)
    return {
      label: `${failure.phase === 'start' ? 'Start' : 'Close'} ${failureLabels[failure.outcome]}`,
      tone: 'danger',
    };
  if (plan.travelError) return { label: 'Target not reached', tone: 'danger' };
  if (plan.overriddenAt) return { label: 'Overridden', tone: 'warning' };
  return plan.startOutcome === 'skipped' ? { label: 'Start skipped', tone: 'warning' } : null;
}
