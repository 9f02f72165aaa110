import { isDeepStrictEqual } from 'node:util';
import {
  canReadOrder,
  type DeletionBlocker,
  EMPTY_TRACK,
  extendTrack,
  hasPermission,
  isOrderTransitionAllowed,
  type OrderCreate,
  type OrderDetail,
  type OrderStatus,
  toIsoString,
  type Track,
  type WorkOrder,
} from '@headgate/domain';
import type { Actor, ServerContext } from '../../context';
import type { Database, Transaction } from '../../db/client';
import { ApiError, createFieldError, requireFound } from '../../errors';
import type { DistrictResourceKey } from '../../plugins/authorization';
import { listTrackPoints } from './fieldWorkRepository';
import * as repository from './repository';

function requireReadable<Order extends repository.OrderRow>(
  actor: Actor,
  id: string,
  row: Order | undefined,
): Order {
  const order = requireFound(row, 'work order', id);
  if (!canReadOrder(actor, order)) throw new ApiError('FORBIDDEN', `work order ${id} has another assignee`);
  return order;
}

export async function getOrder(db: Database, actor: Actor, key: DistrictResourceKey): Promise<WorkOrder> {
  return requireReadable(actor, key.id, await repository.findOrder(db, key));
}

export async function lockOrder(
  tx: Transaction,
  actor: Actor,
  key: DistrictResourceKey,
): Promise<repository.OrderRow> {
  return requireReadable(actor, key.id, await repository.lockOrderRow(tx, key));
}

async function toOrderDetail(db: Database, order: WorkOrder): Promise<OrderDetail> {
  return { ...order, points: await repository.listOrderPoints(db, order.id) };
}

export async function getOrderDetail(
  db: Database,
  actor: Actor,
  key: DistrictResourceKey,
): Promise<OrderDetail> {
  return toOrderDetail(db, await getOrder(db, actor, key));
}

/** The list form of `canReadOrder`. */
export function getOrderScope(actor: Actor, districtId: string): repository.OrderScope {
  const canReadAll = hasPermission(actor.role, 'workOrder:manage');
  return { districtIds: [districtId], assigneeId: canReadAll ? undefined : actor.id };
}

export async function listAcceptedOrderDetails(
  db: Database,
  { id, districtIds }: Actor,
): Promise<OrderDetail[]> {
  const orders = await repository.listAcceptedOrders(db, { districtIds, assigneeId: id });
  return Promise.all(orders.map((order) => toOrderDetail(db, order)));
}

export async function getTrack(db: Database, workOrderId: string): Promise<Track> {
  return extendTrack(EMPTY_TRACK, await listTrackPoints(db, workOrderId));
}

/** Throws unless the stored `row` has every property of `values`, a repeated request's body. */
export function assertReplay<Row extends { id: string }>(
  resourceName: string,
  row: Row,
  values: Partial<Row>,
): void {
  if (isDeepStrictEqual({ ...row }, { ...row, ...values })) return;
  throw new ApiError('ID_CONFLICT', `${resourceName} ${row.id} exists with a different body`);
}

export function createOrder(
  { runTransaction, clock }: ServerContext,
  actor: Actor,
  districtId: string,
  { id, title, note, assigneeId, pointIds, dueAt }: OrderCreate,
): Promise<{ order: OrderDetail; isReplay: boolean }> {
  const values = { districtId, title, note: note || null, assigneeId, dueAt: toIsoString(dueAt) };
  return runTransaction(async (tx) => {
    const stationCount = await repository.lockStations(tx, districtId, pointIds);
    const existing = id && (await repository.findOrder(tx, { id, districtId }));
    if (existing) {
      assertReplay('work order', existing, { ...values, pointIds });
      return { order: await toOrderDetail(tx, existing), isReplay: true };
    }

    if (stationCount < pointIds.length)
      throw createFieldError('pointIds', 'Choose stations of this district');
    if (!(await repository.isActiveInspector(tx, districtId, assigneeId))) {
      throw createFieldError('assigneeId', 'Choose an active inspector of this district');
    }
    const createdAt = toIsoString(clock.now());
    const key = await repository.insertOrder(tx, { ...values, id, createdBy: actor.id, createdAt }, pointIds);
    return { order: await getOrderDetail(tx, actor, key), isReplay: false };
  });
}

async function assertAllCheckedIn(tx: Transaction, workOrderId: string): Promise<void> {
  const points = await repository.listOrderPoints(tx, workOrderId);
  const missingPointIds = points.filter(({ checkIn }) => !checkIn).map(({ stationId }) => stationId);
  if (missingPointIds.length === 0) return;
  throw new ApiError(
    'CHECK_INS_MISSING',
    `${missingPointIds.length} of ${points.length} points have no check-in`,
    { missingPointIds },
  );
}

export function transitionOrder(
  { runTransaction, clock }: ServerContext,
  actor: Actor,
  key: DistrictResourceKey,
  status: Exclude<OrderStatus, 'assigned'>,
): Promise<OrderDetail> {
  return runTransaction(async (tx) => {
    const { status: currentStatus } = await lockOrder(tx, actor, key);
    if (!isOrderTransitionAllowed(currentStatus, status)) {
      throw new ApiError(
        'INVALID_TRANSITION',
        `work order ${key.id} is ${currentStatus} and cannot become ${status}`,
        { currentStatus },
      );
    }
    if (status === 'submitted') await assertAllCheckedIn(tx, key.id);
    await repository.updateOrderRow(tx, key, {
      status,
      [`${status}At`]: toIsoString(clock.now()),
      cancelledBy: status === 'cancelled' ? actor.id : null,
      trackLengthM: status === 'accepted' ? null : (await getTrack(tx, key.id)).lengthM,
    });
    return getOrderDetail(tx, actor, key);
  });
}

/** The caller holds the station's lock, which `createOrder` also takes. */
export async function assertNoOpenWorkOrder(tx: Transaction, stationId: string): Promise<void> {
  const orderId = await repository.findOpenOrderId(tx, stationId);
  if (!orderId) return;
  throw new ApiError('RESOURCE_IN_USE', `open work order ${orderId} includes station ${stationId}`, {
    cause: 'openWorkOrder' satisfies DeletionBlocker,
  });
}
