import type { DistrictEvent, EventQuery, Page } from '@headgate/domain';
import { fetchPage } from './apiClient';

export function fetchEventPage(districtId: string, query: Partial<EventQuery>): Promise<Page<DistrictEvent>> {
  return fetchPage(`/districts/${districtId}/events`, query);
}
