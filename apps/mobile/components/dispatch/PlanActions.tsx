import { isPlanEditable, type PlanDetail } from '@headgate/domain';
import { useQueryClient } from '@tanstack/react-query';
import Copy from 'lucide-react-native/icons/copy';
import type { ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { ConfirmButton } from '@/components/ui/ConfirmButton';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { showToast } from '@/components/ui/Toast';
import { useAppNavigation } from '@/navigation/types';
import { cancelPlan } from '@/services/planApi';
import { getErrorBody } from '@/services/requestError';

export function PlanActions({ plan, nowMs }: { plan: PlanDetail; nowMs: number }): ReactNode {
  const navigation = useAppNavigation();
  const queryClient = useQueryClient();
  const copyPlan = (): void => navigation.push('PlanForm', { mode: 'copy', plan });

  async function requestCancellation(): Promise<void> {
    try {
      await cancelPlan(plan);
      showToast('The plan was cancelled');
    } catch (error) {
      // The confirmation closes when the plan starts, so it cannot show this refusal.
      if (getErrorBody(error)?.code === 'PLAN_NOT_EDITABLE')
        showToast('Too late: the plan had already started or been cancelled', 'danger');
      throw error;
    } finally {
      void queryClient.invalidateQueries({ queryKey: [plan.districtId, 'dispatchPlan'] });
    }
  }

  if (isPlanEditable(plan, nowMs)) {
    return (
      <Row gap={8}>
        <IconButton icon={Copy} label="Copy plan" onPress={copyPlan} />
        <ConfirmButton
          label="Cancel plan"
          cancelLabel="Keep plan"
          flex={1}
          title="Cancel this plan?"
          message={`${plan.gateName} will not move to ${plan.targetPct}%, and the time becomes free for other plans.`}
          onConfirm={requestCancellation}
        />
        <Button
          label="Edit plan"
          flex={1}
          onPress={() => navigation.push('PlanForm', { mode: 'edit', plan })}
        />
      </Row>
    );
  }
  return (
    <>
      <Text variant="caption" isCentered>
        {plan.status === 'cancelled'
          ? 'A cancelled plan can’t be edited.'
          : `A ${plan.status === 'finished' ? 'finished' : 'running'} plan can’t be edited or cancelled.`}
      </Text>
      <Row>
        <Button label="Copy plan" variant="secondary" flex={1} onPress={copyPlan} />
        <Button
          label="Control gate"
          flex={1}
          onPress={() => navigation.navigate('GateDetail', { gateId: plan.gateId }, { pop: true })}
        />
      </Row>
    </>
  );
}
