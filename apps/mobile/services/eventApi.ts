import type { DistrictEvent, EventQuery, EventSummary, Page } from '@headgate/domain';
import { api, fetchPage } from './apiClient';

export function fetchEventPage(districtId: string, query: Partial<EventQuery>): Promise<Page<DistrictEvent>> {
  return fetchPage(`/districts/${districtId}/events`, query);
}

export async function fetchEvent(districtId: string, id: string): Promise<DistrictEvent> {
  return (await api.get<DistrictEvent>(`/districts/${districtId}/events/${id}`)).data;
}

export async function fetchEventSummary(districtId: string): Promise<EventSummary> {
  return (await api.get<EventSummary>(`/districts/${districtId}/event-summary`)).data;
}

export async function acknowledgeEvents(districtId: string, eventIds: string[]): Promise<DistrictEvent[]> {
  const path = `/districts/${districtId}/events/acknowledge`;
  return (await api.post<Page<DistrictEvent>>(path, { eventIds })).data.items;
}
