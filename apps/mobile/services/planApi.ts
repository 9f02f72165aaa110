import type { DispatchPlan, DispatchSummary, Page, PlanDetail, PlanValues } from '@headgate/domain';
import { api, fetchAllPages, fetchPage } from './apiClient';

export interface PlanFilter {
  gateId?: string | undefined;
  /** Comma-separated statuses. */
  status?: string;
  from?: string;
  to?: string;
  startFrom?: string;
}

function getPlansPath(districtId: string): string {
  return `/districts/${districtId}/dispatch-plans`;
}

export function fetchPlans(districtId: string, filter: PlanFilter): Promise<DispatchPlan[]> {
  return fetchAllPages(getPlansPath(districtId), filter);
}

export function fetchPlanPage(
  districtId: string,
  filter: PlanFilter,
  limit: number,
): Promise<Page<DispatchPlan>> {
  return fetchPage(getPlansPath(districtId), { ...filter, limit });
}

export async function fetchPlan(districtId: string, id: string): Promise<PlanDetail> {
  return (await api.get<PlanDetail>(`${getPlansPath(districtId)}/${id}`)).data;
}

export async function fetchDispatchSummary(districtId: string): Promise<DispatchSummary> {
  return (await api.get<DispatchSummary>(`/districts/${districtId}/dispatch-summary`)).data;
}

export async function createPlan(districtId: string, id: string, values: PlanValues): Promise<PlanDetail> {
  return (await api.post<PlanDetail>(getPlansPath(districtId), { ...values, id })).data;
}

export async function updatePlan(
  { districtId, id, version }: DispatchPlan,
  values: PlanValues,
): Promise<PlanDetail> {
  return (await api.patch<PlanDetail>(`${getPlansPath(districtId)}/${id}`, { ...values, version })).data;
}

export async function cancelPlan({ districtId, id }: DispatchPlan): Promise<PlanDetail> {
  return (await api.post<PlanDetail>(`${getPlansPath(districtId)}/${id}/cancel`)).data;
}
