import type { Statistics, StatisticsQuery, Usage, UsageQuery } from '@headgate/domain';
import { api } from './apiClient';

export async function fetchStatistics(districtId: string, query: StatisticsQuery): Promise<Statistics> {
  const params = { ...query, stationIds: query.stationIds.join() };
  return (await api.get<Statistics>(`/districts/${districtId}/statistics`, { params })).data;
}

export async function fetchUsage(districtId: string, params: UsageQuery): Promise<Usage> {
  return (await api.get<Usage>(`/districts/${districtId}/usage`, { params })).data;
}
