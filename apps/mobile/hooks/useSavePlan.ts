import { type DispatchPlan, planSchema, type PlanValues } from '@headgate/domain';
import { useMutation, type UseMutationResult, useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import { useDistrict } from '@/contexts/SessionContext';
import { createPlan, updatePlan } from '@/services/planApi';
import { getErrorBody } from '@/services/requestError';
import { upsertById } from '@/utils/collections';
import { generateId } from '@/utils/ids';

interface PlanSaver {
  /** Fixed for the life of the form, so that a repeated save creates one plan. */
  planId: string;
  /** The stored plan that a save replaces. */
  basePlan: DispatchPlan | undefined;
  mutation: UseMutationResult<DispatchPlan, Error, PlanValues>;
}

function findCurrentPlan(error: unknown): DispatchPlan | undefined {
  return planSchema.safeParse(getErrorBody(error)?.details?.currentPlan).data;
}

function hasValues(plan: DispatchPlan, values: PlanValues): boolean {
  return (Object.keys(values) as (keyof PlanValues)[]).every((key) => plan[key] === values[key]);
}

export function useSavePlan(editedPlan: DispatchPlan | undefined): PlanSaver {
  const queryClient = useQueryClient();
  const districtId = useDistrict().id;
  const [planId] = useState(() => editedPlan?.id ?? generateId());
  const [basePlan, setBasePlan] = useState(editedPlan);

  const mutation = useMutation({
    async mutationFn(values: PlanValues): Promise<DispatchPlan> {
      try {
        return await (basePlan ? updatePlan(basePlan, values) : createPlan(districtId, planId, values));
      } catch (error) {
        // An earlier attempt succeeded, and only its response was lost.
        const currentPlan = findCurrentPlan(error);
        if (currentPlan && hasValues(currentPlan, values)) return currentPlan;
        throw error;
      }
    },
    onError(error) {
      // After the form has shown the stored version, saving again replaces it.
      setBasePlan((previous) => findCurrentPlan(error) ?? previous);
      // A conflict that only the server saw joins the gate's cached plans, and so shows like any other.
      const conflicts =
        planSchema.array().safeParse(getErrorBody(error)?.details?.conflictingPlans).data ?? [];
      if (!conflicts[0]) return;
      const queryKey = [districtId, 'dispatchPlan', 'list', { gateId: conflicts[0].gateId }];
      queryClient.setQueriesData<DispatchPlan[]>({ queryKey }, (plans = []) => upsertById(plans, conflicts));
    },
    onSettled: () => void queryClient.invalidateQueries({ queryKey: [districtId, 'dispatchPlan'] }),
  });
  return { planId, basePlan, mutation };
}
