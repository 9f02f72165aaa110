import {
  type Camera,
  type CameraUpdate,
  collectPages,
  type District,
  type DistrictUpdate,
  type Gate,
  type GateUpdate,
  getFeeRate,
  MINUTE_MS,
  type Page,
  pickChangedFields,
  type Station,
  type StationUpdate,
  type TileMetadata,
  type User,
  type UserUpdate,
} from '@headgate/domain';
import { api } from './apiClient';

interface ResourceApi<Resource, Input> {
  listAll: () => Promise<Resource[]>;
  update: (id: string, input: Input) => Promise<Resource>;
  /** With `original`, sends only the changed fields. */
  save: (input: Input, original?: Resource) => Promise<Resource>;
  remove: (id: string) => Promise<unknown>;
}

function createResourceApi<Resource extends { id: string }, Input extends object>(
  path: string,
  updateTimeoutMs?: number,
): ResourceApi<Resource, Input> {
  async function updateFields(id: string, fields: object): Promise<Resource> {
    return (await api.patch<Resource>(`${path}/${id}`, fields, { timeout: updateTimeoutMs })).data;
  }

  return {
    listAll: () => collectPages(async (params) => (await api.get<Page<Resource>>(path, { params })).data),
    update: updateFields,
    async save(input, original) {
      if (!original) return (await api.post<Resource>(path, input)).data;
      const changes = pickChangedFields(input, original);
      return Object.keys(changes).length > 0 ? updateFields(original.id, changes) : original;
    },
    remove: (id) => api.delete(`${path}/${id}`),
  };
}

/** A time zone change responds only after the district's history has been recalculated. */
export const districtApi = createResourceApi<District, DistrictUpdate>('/districts', 10 * MINUTE_MS);
export const userApi = createResourceApi<User, UserUpdate>('/users');

export function getStationApi(districtId: string): ResourceApi<Station, StationUpdate> {
  return createResourceApi(`/districts/${districtId}/stations`);
}

export function getGateApi(districtId: string): ResourceApi<Gate, GateUpdate> {
  return createResourceApi(`/districts/${districtId}/gates`);
}

export function getCameraApi(districtId: string): ResourceApi<Camera, CameraUpdate> {
  return createResourceApi(`/districts/${districtId}/cameras`);
}

/**
 * Removes the change in `month` by repeating the rate before it, which the server does not store. That rate
 * is read again, because sending an outdated one would add a change.
 */
export async function removeFeeRate(district: District, month: string): Promise<District> {
  const { feeRates } = (await districtApi.listAll()).find(({ id }) => id === district.id) ?? district;
  const otherRates = feeRates.filter(({ effectiveMonth }) => effectiveMonth !== month);
  return districtApi.update(district.id, {
    feeRatePerM3: getFeeRate(otherRates, month),
    feeRateEffectiveMonth: month,
  });
}

export async function issueDeviceKey({ districtId, id }: Station): Promise<string> {
  return (await api.post<{ deviceKey: string }>(`/districts/${districtId}/stations/${id}/device-key`)).data
    .deviceKey;
}

export async function fetchTileMetadata(): Promise<TileMetadata> {
  return (await api.get<TileMetadata>('/tiles/metadata')).data;
}
