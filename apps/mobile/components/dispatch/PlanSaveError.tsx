import { type DispatchPlan, getPlanInterval } from '@headgate/domain';
import type { ReactNode } from 'react';
import { ErrorNotice } from '@/components/ui/ErrorNotice';
import { Notice } from '@/components/ui/Notice';
import { useDistrict } from '@/contexts/SessionContext';
import { getErrorBody } from '@/services/requestError';
import { formatInterval } from './planText';

interface PlanSaveErrorProps {
  error: Error;
  storedPlan: DispatchPlan | undefined;
  nowMs: number;
}

/** Why a plan was not saved. An overlap is shown at the time fields instead. */
export function PlanSaveError({ error, storedPlan, nowMs }: PlanSaveErrorProps): ReactNode {
  const { timeZone } = useDistrict();
  const { code, details } = getErrorBody(error) ?? {};
  if (code === 'PLAN_OVERLAP') return null;
  if (!details?.currentPlan || !storedPlan) {
    return (
      <ErrorNotice
        error={error}
        unknownOutcomeText="The plan may still have been saved. Save again, or check Dispatch."
      />
    );
  }
  const storedText = `${storedPlan.gateName}, ${storedPlan.targetPct}%, ${formatInterval(getPlanInterval(storedPlan), nowMs, timeZone)}${storedPlan.endAction === 'close' ? ', then close' : ''}`;
  const advice =
    storedPlan.status === 'planned' ? 'Save again to replace it.' : 'It can no longer be changed.';
  return <Notice tone="warning" message={`${error.message} It is now: ${storedText}. ${advice}`} />;
}
