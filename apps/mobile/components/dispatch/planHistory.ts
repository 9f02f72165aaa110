import {
  describeCommand,
  formatDayTime,
  type Instant,
  listUnsentActions,
  omissionDefinitions,
  type PlanChange,
  type PlanDetail,
  type PlanValues,
} from '@headgate/domain';
import type { ActivityItem } from '@/components/ui/ActivityList';

const endActionLabels = { none: 'leave as it is', close: 'close' };
const phaseLabels = { start: 'Start', end: 'Close' };

function describeEdit(
  oldValues: PlanValues,
  newValues: PlanValues,
  formatInstant: (instant: Instant) => string,
): string {
  const formatters: Record<string, (values: PlanValues) => string> = {
    Target: ({ targetPct }) => `${targetPct}%`,
    Start: ({ startAt }) => formatInstant(startAt),
    End: ({ endAt }) => formatInstant(endAt),
    'End action': ({ endAction }) => `“${endActionLabels[endAction]}”`,
    Note: ({ note }) => (note ? `“${note}”` : 'none'),
  };
  const lines = Object.entries(formatters)
    .filter(([, format]) => format(oldValues) !== format(newValues))
    .map(([label, format]) => `${label} changed from ${format(oldValues)} to ${format(newValues)}`);
  if (oldValues.gateId !== newValues.gateId) lines.unshift('Gate changed');
  return lines.join('\n') || 'Plan edited';
}

function describeChange(
  change: PlanChange,
  plan: PlanDetail,
  formatInstant: (instant: Instant) => string,
): Pick<ActivityItem, 'title' | 'tone'> {
  switch (change.type) {
    case 'created':
      return { tone: 'neutral', title: 'Plan created' };
    case 'edited':
      return { tone: 'neutral', title: describeEdit(change.oldValues, change.newValues, formatInstant) };
    case 'cancelled':
      return { tone: 'neutral', title: 'Plan cancelled' };
    case 'commandSent':
      return {
        tone: 'primary',
        title:
          change.phase === 'start'
            ? `Started: command sent for ${plan.targetPct}%`
            : 'Ended: command sent to close',
      };
    case 'commandSettled':
      if (change.status === 'done') return { tone: 'success', title: 'Gate confirmed the command' };
      if (change.status === 'timeout')
        return { tone: 'danger', title: 'No reply from the gate; it may have moved' };
      return { tone: 'danger', title: `Gate refused the command${change.error ? `: ${change.error}` : ''}` };
    case 'actionOmitted': {
      const { outcome, explanation, raisesEvent } = omissionDefinitions[change.reason];
      return {
        tone: raisesEvent ? 'danger' : 'neutral',
        title: `${phaseLabels[change.phase]} ${outcome}: ${explanation}`,
      };
    }
    case 'travelFailed':
      return { tone: 'danger', title: change.error };
    case 'overridden':
      return { tone: 'warning', title: `Overridden by hand: ${describeCommand(change)}` };
    case 'manualCommand':
      return { tone: 'primary', title: `Target sent by hand: ${describeCommand(change)}` };
  }
}

/** Returns the plan's remaining movements and its history, newest first. */
export function buildPlanActivity(
  plan: PlanDetail,
  isPaused: boolean,
  nowMs: number,
  timeZone: string,
): ActivityItem[] {
  const formatInstant = (instant: Instant): string => formatDayTime(instant, nowMs, timeZone);
  const pastItems = plan.history.map(({ id, at, userName, change }) => ({
    ...describeChange(change, plan, formatInstant),
    key: String(id),
    caption: [formatInstant(at), userName].filter(Boolean).join(' · '),
  }));
  const upcomingItems = listUnsentActions([plan]).map(({ phase, dueMs }): ActivityItem => {
    const movement = phase === 'start' ? `move to ${plan.targetPct}%` : 'close';
    const title = isPaused ? `Gate will not ${movement} while plans are paused` : `Gate will ${movement}`;
    return { key: phase, title, caption: formatInstant(dueMs), tone: 'neutral', isUpcoming: true };
  });
  return [...pastItems, ...upcomingItems].reverse();
}
