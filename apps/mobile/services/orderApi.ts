import {
  type CheckIn,
  type DistrictMember,
  type OrderAction,
  orderActions,
  type OrderCounts,
  type OrderCreate,
  type OrderDetail,
  type OrderQuery,
  type Page,
  type Track,
  type WorkOrder,
} from '@headgate/domain';
import type { FileStore } from '@/adapters/inspection';
import { api, fetchAllPages, fetchPage } from './apiClient';
import { uploadImage } from './mediaApi';
import { getErrorBody } from './requestError';
import type { QueueTransport } from './uploadQueue';

type OrderKey = Pick<WorkOrder, 'districtId' | 'id'>;

function getOrdersPath(districtId: string): string {
  return `/districts/${districtId}/work-orders`;
}

function getOrderPath({ districtId, id }: OrderKey): string {
  return `${getOrdersPath(districtId)}/${id}`;
}

export function fetchOpenOrders(districtId: string): Promise<WorkOrder[]> {
  return fetchAllPages(getOrdersPath(districtId), { status: 'open' });
}

export function fetchOrderPage(
  districtId: string,
  query: Omit<OrderQuery, 'limit'>,
): Promise<Page<WorkOrder>> {
  return fetchPage(getOrdersPath(districtId), query);
}

export async function fetchOrderCounts(districtId: string): Promise<OrderCounts> {
  return (await api.get<OrderCounts>(`/districts/${districtId}/work-order-counts`)).data;
}

/** Returns the user's accepted orders in all districts. */
export async function fetchAcceptedOrders(signal: AbortSignal): Promise<OrderDetail[]> {
  return (await api.get<Page<OrderDetail>>('/me/accepted-work-orders', { signal })).data.items;
}

export async function fetchOrder(key: OrderKey): Promise<OrderDetail> {
  return (await api.get<OrderDetail>(getOrderPath(key))).data;
}

export async function fetchTrack(key: OrderKey): Promise<Track> {
  return (await api.get<Track>(`${getOrderPath(key)}/track`)).data;
}

export function fetchInspectors(districtId: string): Promise<DistrictMember[]> {
  return fetchAllPages(`/districts/${districtId}/users`, { role: 'inspector' });
}

export async function createOrder(districtId: string, values: OrderCreate): Promise<OrderDetail> {
  return (await api.post<OrderDetail>(getOrdersPath(districtId), values)).data;
}

export async function sendOrderAction(key: OrderKey, action: OrderAction): Promise<OrderDetail> {
  try {
    return (await api.post<OrderDetail>(`${getOrderPath(key)}/${action}`)).data;
  } catch (error) {
    // An earlier attempt succeeded, and only its response was lost.
    if (getErrorBody(error)?.details?.currentStatus === orderActions[action].status) return fetchOrder(key);
    throw error;
  }
}

/** Sends with `token` whatever the current session is, so that a queue never goes out under another account. */
export function createQueueTransport(
  token: string,
  fileStore: FileStore,
  onCheckInSent: (checkIn: CheckIn) => Promise<unknown>,
): QueueTransport {
  const config = { headers: { Authorization: `Bearer ${token}` } };
  return {
    sendPhoto: (id, uri) => uploadImage(fileStore, { path: '/media', uri, fields: { id } }, config),
    sendCheckIn: async (districtId, checkIn) =>
      onCheckInSent((await api.post<CheckIn>(`/districts/${districtId}/check-ins`, checkIn, config)).data),
    sendTrackPoints: (districtId, batch) => api.post(`/districts/${districtId}/track-points`, batch, config),
  };
}
