import {
  type DispatchPlan,
  type DispatchSummary,
  getPlanStatus,
  HOUR_MS,
  type Page,
  type PlanDetail,
  SECOND_MS,
  toEpochMs,
} from '@headgate/domain';
import { skipToken, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useDistrict } from '@/contexts/SessionContext';
import {
  fetchDispatchSummary,
  fetchPlan,
  fetchPlanPage,
  fetchPlans,
  type PlanFilter,
} from '@/services/planApi';
import { getServerTimeMs } from '@/services/serverClock';
import { useNow } from './useNow';

/** Loads every plan that matches `filter`; a null filter loads nothing. */
export function usePlans(filter: PlanFilter | null): UseQueryResult<DispatchPlan[]> {
  const districtId = useDistrict().id;
  return useQuery({
    queryKey: [districtId, 'dispatchPlan', 'list', filter],
    queryFn: filter ? () => fetchPlans(districtId, filter) : skipToken,
  });
}

export function usePlanPage(filter: PlanFilter, limit: number): UseQueryResult<Page<DispatchPlan>> {
  const districtId = useDistrict().id;
  return useQuery({
    queryKey: [districtId, 'dispatchPlan', 'page', filter, limit],
    queryFn: () => fetchPlanPage(districtId, filter, limit),
  });
}

/** Loads the gate's running plan and the ones that follow it. */
export function useUpcomingPlans(gateId: string): UseQueryResult<Page<DispatchPlan>> {
  return usePlanPage({ gateId, status: 'running,planned' }, 3);
}

export function usePlan(planId: string): UseQueryResult<PlanDetail> {
  const districtId = useDistrict().id;
  return useQuery({
    queryKey: [districtId, 'dispatchPlan', planId],
    queryFn: () => fetchPlan(districtId, planId),
  });
}

export function useDispatchSummary(): UseQueryResult<DispatchSummary> {
  const districtId = useDistrict().id;
  return useQuery({
    queryKey: [districtId, 'dispatchPlan', 'summary'],
    queryFn: () => fetchDispatchSummary(districtId),
    // A plan that ends without an action sends no stream message.
    refetchInterval({ state }) {
      const delayMs = toEpochMs(state.data?.nextChangeAt ?? Infinity) - getServerTimeMs();
      return state.status === 'success' && Math.min(HOUR_MS, Math.max(SECOND_MS, delayMs));
    },
  });
}

/** Derives the statuses from the clock, so that they change on screen at the boundary without a refetch. */
export function useLiveStatuses<Plan extends DispatchPlan>(
  loadedPlans: readonly Plan[] | undefined,
): { plans: Plan[]; nowMs: number } {
  const boundariesMs = useMemo(
    () => loadedPlans?.flatMap(({ startAt, endAt }) => [toEpochMs(startAt), toEpochMs(endAt)]),
    [loadedPlans],
  );
  const nowMs = useNow(boundariesMs);
  const plans = useMemo(
    () =>
      (loadedPlans ?? []).map((plan) => {
        const status = getPlanStatus(plan, nowMs);
        return status === plan.status ? plan : { ...plan, status };
      }),
    [loadedPlans, nowMs],
  );
  return { plans, nowMs };
}
