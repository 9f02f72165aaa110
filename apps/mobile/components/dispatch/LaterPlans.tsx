import { type DispatchPlan, toEpochMs } from '@headgate/domain';
import type { ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { Column } from '@/components/ui/Stack';
import { usePlanPage } from '@/hooks/usePlans';
import { PlanRow } from './PlanRow';

const LATER_PLAN_COUNT = 5;

interface LaterPlansProps {
  gateId: string | undefined;
  /** End of the period that the screen shows. */
  startFrom: string;
  nowMs: number;
  onJump: (startMs: number) => void;
}

/** The next planned items beyond the shown period. */
export function LaterPlans({ gateId, startFrom, nowMs, onJump }: LaterPlansProps): ReactNode {
  const page = usePlanPage({ gateId, status: 'planned', startFrom }, LATER_PLAN_COUNT).data;
  const firstPlan: DispatchPlan | undefined = page?.items[0];
  if (!page || !firstPlan) return null;
  return (
    <Column>
      <SectionTitle>Coming up later</SectionTitle>
      <Column gap={0}>
        {page.items.map((plan) => (
          <PlanRow key={plan.id} plan={plan} nowMs={nowMs} hasGateName />
        ))}
        {page.nextCursor !== undefined && (
          <Button
            label="Show that week"
            variant="secondary"
            isCompact
            onPress={() => onJump(toEpochMs(firstPlan.startAt))}
          />
        )}
      </Column>
    </Column>
  );
}
