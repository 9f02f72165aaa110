import {
  instantSchema,
  isOrderOpen,
  type OrderCounts,
  type OrderPoint,
  type OrderQuery,
  orderStatuses,
  type Page,
  type WorkOrder,
} from '@headgate/domain';
import { and, count, eq, getTableColumns, inArray, isNull, type SQL, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import * as z from 'zod';
import type { Database, Transaction } from '../../db/client';
import { createKeyset } from '../../db/pagination';
import { memberships, users } from '../../db/schema/accounts';
import { checkIns, workOrderPoints as points, workOrders as orders } from '../../db/schema/inspections';
import { stations } from '../../db/schema/stations';
import { ApiError } from '../../errors';
import type { DistrictResourceKey } from '../../plugins/authorization';

export type OrderRow = typeof orders.$inferSelect;
type OrderView = OrderRow & WorkOrder;

export interface OrderScope {
  districtIds: string[];
  assigneeId?: string | undefined;
}

const assignees = alias(users, 'assignees');
const creators = alias(users, 'creators');
const cancellers = alias(users, 'cancellers');

const orderKeyset = createKeyset<OrderRow>({
  columns: [orders.statusChangedAt, orders.sequence],
  direction: 'descending',
  keySchema: z.tuple([instantSchema, z.int()]),
  getKey: ({ statusChangedAt, sequence }) => [statusChangedAt, sequence],
});

function matchKey({ districtId, id }: DistrictResourceKey): SQL | undefined {
  return and(eq(orders.id, id), eq(orders.districtId, districtId));
}

function matchScope({ districtIds, assigneeId }: OrderScope): SQL | undefined {
  return and(
    inArray(orders.districtId, districtIds),
    assigneeId ? eq(orders.assigneeId, assigneeId) : undefined,
  );
}

function matchStatus(filter: NonNullable<OrderQuery['status']>): SQL {
  return inArray(
    orders.status,
    orderStatuses.filter(
      (status) => filter === status || filter === (isOrderOpen({ status }) ? 'open' : 'closed'),
    ),
  );
}

function selectOrders(db: Database, condition: SQL | undefined, limit?: number): Promise<OrderView[]> {
  const pointIdQuery = db
    .select({ stationId: points.stationId })
    .from(points)
    .where(eq(points.workOrderId, orders.id))
    .orderBy(points.pointIndex);
  const query = db
    .select({
      ...getTableColumns(orders),
      assigneeName: assignees.displayName,
      createdByName: creators.displayName,
      cancelledByName: cancellers.displayName,
      pointIds: sql<string[]>`ARRAY${pointIdQuery}`,
      checkInCount: db.$count(checkIns, eq(checkIns.workOrderId, orders.id)),
    })
    .from(orders)
    .innerJoin(assignees, eq(assignees.id, orders.assigneeId))
    .innerJoin(creators, eq(creators.id, orders.createdBy))
    .leftJoin(cancellers, eq(cancellers.id, orders.cancelledBy))
    .where(condition)
    .orderBy(...orderKeyset.orderBy);
  return limit === undefined ? query : query.limit(limit);
}

export function listOrdersByIds(db: Database, ids: string[]): Promise<OrderView[]> {
  return selectOrders(db, inArray(orders.id, ids));
}

export function listAcceptedOrders(db: Database, scope: OrderScope): Promise<OrderView[]> {
  return selectOrders(db, and(matchScope(scope), matchStatus('accepted')));
}

export async function findOrder(db: Database, key: DistrictResourceKey): Promise<OrderView | undefined> {
  return (await selectOrders(db, matchKey(key)))[0];
}

/** Serializes an order's transitions, check-ins and track points. */
export async function lockOrderRow(tx: Transaction, key: DistrictResourceKey): Promise<OrderRow | undefined> {
  return (await tx.select().from(orders).where(matchKey(key)).for('no key update'))[0];
}

export async function listOrderPage(
  db: Database,
  scope: OrderScope,
  { status, limit, cursor }: OrderQuery,
): Promise<Page<OrderView>> {
  const condition = and(
    matchScope(scope),
    status && matchStatus(status),
    orderKeyset.getCursorCondition(cursor),
  );
  return orderKeyset.toPage(await selectOrders(db, condition, limit + 1), limit);
}

export async function countOrders(db: Database, scope: OrderScope): Promise<OrderCounts> {
  const rows = await db
    .select({ status: orders.status, orderCount: count() })
    .from(orders)
    .where(matchScope(scope))
    .groupBy(orders.status);
  const counts = { assigned: 0, accepted: 0, submitted: 0, cancelled: 0 };
  for (const { status, orderCount } of rows) counts[status] = orderCount;
  return counts;
}

/** Includes archived stations, which past inspections keep. */
export function listOrderPoints(db: Database, workOrderId: string): Promise<OrderPoint[]> {
  const { id: stationId, name, lat, lng } = stations;
  return db
    .select({ stationId, name, lat, lng, checkIn: checkIns })
    .from(points)
    .innerJoin(stations, eq(stationId, points.stationId))
    .leftJoin(checkIns, and(eq(checkIns.workOrderId, points.workOrderId), eq(checkIns.stationId, stationId)))
    .where(eq(points.workOrderId, workOrderId))
    .orderBy(points.pointIndex);
}

export async function findOpenOrderId(db: Database, stationId: string): Promise<string | undefined> {
  const [row] = await db
    .select({ id: orders.id })
    .from(points)
    .innerJoin(orders, eq(orders.id, points.workOrderId))
    .where(and(eq(points.stationId, stationId), matchStatus('open')))
    .limit(1);
  return row?.id;
}

export async function isActiveInspector(db: Database, districtId: string, userId: string): Promise<boolean> {
  const rows = await db
    .select({ id: users.id })
    .from(users)
    .innerJoin(memberships, eq(memberships.userId, users.id))
    .where(
      and(
        eq(users.id, userId),
        eq(memberships.districtId, districtId),
        eq(users.role, 'inspector'),
        users.active,
      ),
    );
  return rows.length > 0;
}

/** Locks the district's stations among `ids` against deletion, and returns their count. */
export async function lockStations(tx: Transaction, districtId: string, ids: string[]): Promise<number> {
  const rows = await tx
    .select({ id: stations.id })
    .from(stations)
    .where(and(inArray(stations.id, ids), eq(stations.districtId, districtId), isNull(stations.archivedAt)))
    .orderBy(stations.id)
    .for('no key update');
  return rows.length;
}

export async function insertOrder(
  tx: Transaction,
  values: typeof orders.$inferInsert,
  pointIds: string[],
): Promise<DistrictResourceKey> {
  const [key] = await tx
    .insert(orders)
    .values(values)
    .onConflictDoNothing()
    .returning({ id: orders.id, districtId: orders.districtId });
  if (!key) throw new ApiError('ID_CONFLICT', `work order ${values.id} exists with a different body`);
  await tx
    .insert(points)
    .values(pointIds.map((stationId, pointIndex) => ({ workOrderId: key.id, stationId, pointIndex })));
  publishOrderChange(tx, key);
  return key;
}

export async function updateOrderRow(
  tx: Transaction,
  key: DistrictResourceKey,
  values: Partial<OrderRow>,
): Promise<void> {
  await tx.update(orders).set(values).where(matchKey(key));
  publishOrderChange(tx, key);
}

export function publishOrderChange(tx: Transaction, { districtId, id }: DistrictResourceKey): void {
  tx.publishChange({ topic: 'workOrder', districtId, ids: [id] });
}
