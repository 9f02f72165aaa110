import type { Gate } from '@headgate/domain';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Pause from 'lucide-react-native/icons/pause';
import { type ReactNode, useState } from 'react';
import { IconButton } from '@/components/ui/IconButton';
import { Notice } from '@/components/ui/Notice';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useDistrict, usePermission } from '@/contexts/SessionContext';
import { useLiveStatuses, useUpcomingPlans } from '@/hooks/usePlans';
import { useAppNavigation } from '@/navigation/types';
import { PausedNotice } from './PausedNotice';
import { PauseSheet } from './PauseSheet';
import { describeUpcomingPlan } from './planText';

function useCurrentPlanSummary(gateId: string): { planId: string; text: string } | undefined {
  const { timeZone } = useDistrict();
  const { plans, nowMs } = useLiveStatuses(useUpcomingPlans(gateId).data?.items);
  const plan = plans.find(({ status }) => status !== 'finished');
  return plan && { planId: plan.id, text: describeUpcomingPlan(plan, nowMs, timeZone) };
}

/** The gate's pause, or its running or next plan, as one line of a list row. */
export function GateScheduleLine({ gate }: { gate: Gate }): ReactNode {
  const summary = useCurrentPlanSummary(gate.id);
  if (!summary && !gate.schedulePaused) return null;
  return (
    <Text variant="captionStrong" tone={gate.schedulePaused ? 'warning' : 'primary'}>
      {gate.schedulePaused ? 'Plans are paused' : summary?.text}
    </Text>
  );
}

/** The gate's pause, or its running or next plan, with the controls for both. */
export function GateScheduleNotice({ gate }: { gate: Gate }): ReactNode {
  const navigation = useAppNavigation();
  const canManagePlans = usePermission('plan:manage');
  const summary = useCurrentPlanSummary(gate.id);
  const [isPausing, setIsPausing] = useState(false);
  return (
    <>
      {gate.schedulePaused && <PausedNotice gate={gate} />}
      {!gate.schedulePaused && summary && (
        <Row gap={6}>
          <Column fill>
            <Notice
              tone="primary"
              icon={CalendarClock}
              message={summary.text}
              onPress={() => navigation.navigate('PlanDetail', { planId: summary.planId }, { pop: true })}
            />
          </Column>
          {canManagePlans && (
            <IconButton icon={Pause} label="Pause plans" onPress={() => setIsPausing(true)} />
          )}
        </Row>
      )}
      {isPausing && <PauseSheet gate={gate} onClose={() => setIsPausing(false)} />}
    </>
  );
}
