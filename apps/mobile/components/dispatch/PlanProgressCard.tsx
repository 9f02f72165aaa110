import {
  type DispatchPlan,
  formatAge,
  formatDayTime,
  formatDuration,
  formatPercent,
  type Gate,
  getPlanInterval,
  isAtTarget,
} from '@headgate/domain';
import type { ReactNode } from 'react';
import type { BadgeProps } from '@/components/ui/Badge';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Quantity } from '@/components/ui/Quantity';
import { Row } from '@/components/ui/Stack';
import { SummaryCard } from '@/components/ui/SummaryCard';
import { Text } from '@/components/ui/Text';
import { useDistrict } from '@/contexts/SessionContext';

function getOpeningBadge(plan: DispatchPlan, { openingPct, state }: Gate): BadgeProps {
  if (openingPct === null) return { label: 'No position reported', tone: 'neutral' };
  if (state === 'moving')
    return { label: `Gate is moving, at ${formatPercent(openingPct)}`, tone: 'primary' };
  const runningTone = isAtTarget(openingPct, plan.targetPct) ? 'success' : 'warning';
  return {
    label: `Gate is at ${formatPercent(openingPct)}`,
    tone: plan.status === 'running' ? runningTone : 'primary',
  };
}

export function PlanProgressCard({
  plan,
  gate,
  nowMs,
}: {
  plan: DispatchPlan;
  gate: Gate | undefined;
  nowMs: number;
}): ReactNode {
  const { timeZone } = useDistrict();
  const { startMs, endMs } = getPlanInterval(plan);
  const progressText = {
    planned: `Starts in ${formatDuration(startMs - nowMs)}`,
    running: `${formatDuration(endMs - nowMs)} left`,
    finished: `Ended ${formatAge(endMs, nowMs)}`,
    cancelled: 'Did not run',
  }[plan.status];

  return (
    <SummaryCard title="Target opening" badge={gate && getOpeningBadge(plan, gate)}>
      <Row justify="space-between" align="baseline">
        <Quantity variant="display" value={String(plan.targetPct)} unit="%" unitColor="text" />
        <Text variant="control">{progressText}</Text>
      </Row>
      <ProgressBar
        label="Plan progress"
        fraction={plan.status === 'cancelled' ? 0 : (nowMs - startMs) / (endMs - startMs)}
        color="text"
        trackColor="border"
      />
      <Row justify="space-between">
        <Text variant="captionStrong">{formatDayTime(startMs, nowMs, timeZone)}</Text>
        <Text variant="captionStrong">{formatDayTime(endMs, nowMs, timeZone)}</Text>
      </Row>
    </SummaryCard>
  );
}
