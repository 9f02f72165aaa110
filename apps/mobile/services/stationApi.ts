import type { Sparkline, Station, StationCreate, StationUpdate, TileMetadata } from '@headgate/domain';
import { api, fetchPage } from './apiClient';

export async function fetchStations(districtId: string): Promise<Station[]> {
  return (await fetchPage<Station>(`/districts/${districtId}/stations`)).items;
}

export async function fetchSparkline(districtId: string, id: string): Promise<Sparkline> {
  return (await api.get<Sparkline>(`/districts/${districtId}/stations/${id}/sparkline`)).data;
}

export async function createStation(districtId: string, values: StationCreate): Promise<Station> {
  return (await api.post<Station>(`/districts/${districtId}/stations`, values)).data;
}

export async function updateStation(districtId: string, id: string, values: StationUpdate): Promise<Station> {
  return (await api.patch<Station>(`/districts/${districtId}/stations/${id}`, values)).data;
}

export async function deleteStation({ districtId, id }: Station): Promise<void> {
  await api.delete(`/districts/${districtId}/stations/${id}`);
}

export async function fetchTileMetadata(): Promise<TileMetadata> {
  return (await api.get<TileMetadata>('/tiles/metadata')).data;
}
