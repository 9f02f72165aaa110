import {
  idSchema,
  instantSchema,
  MAX_PLAN_DURATION_MS,
  type Page,
  type PlanChange,
  type PlanHistoryEntry,
  type PlanQuery,
  type PlanStatus,
  toEpochMs,
  toIsoString,
} from '@headgate/domain';
import {
  and,
  count,
  eq,
  getTableColumns,
  gt,
  gte,
  inArray,
  isNotNull,
  isNull,
  lt,
  lte,
  min,
  or,
  type SQL,
} from 'drizzle-orm';
import * as z from 'zod';
import { type Database, getSingleRow, type Transaction } from '../../db/client';
import { createKeyset } from '../../db/pagination';
import { users } from '../../db/schema/accounts';
import { planHistory, dispatchPlans as plans } from '../../db/schema/dispatch';
import { gates } from '../../db/schema/gates';
import { ApiError } from '../../errors';
import type { DistrictResourceKey } from '../../plugins/authorization';

type PlanRow = Omit<typeof plans.$inferSelect, 'nextActionAt'>;
export type PlanView = PlanRow & { gateName: string; issuedByName: string };

const { nextActionAt: _nextActionAt, ...planColumns } = getTableColumns(plans);

const planKeyset = createKeyset<PlanRow>({
  columns: [plans.startAt, plans.id],
  direction: 'ascending',
  keySchema: z.tuple([instantSchema, idSchema]),
  getKey: ({ startAt, id }) => [startAt, id],
});

/** The bound on `startAt` follows from the maximum duration and limits the index scan. */
function matchEndAfter(instant: string): SQL | undefined {
  return and(
    gt(plans.endAt, instant),
    gte(plans.startAt, toIsoString(toEpochMs(instant) - MAX_PLAN_DURATION_MS)),
  );
}

/** The SQL form of `getPlanStatus`. */
function matchStatus(status: PlanStatus, nowMs: number): SQL | undefined {
  const now = toIsoString(nowMs);
  switch (status) {
    case 'cancelled':
      return isNotNull(plans.cancelledAt);
    case 'planned':
      return and(isNull(plans.cancelledAt), gt(plans.startAt, now));
    case 'running':
      return and(isNull(plans.cancelledAt), lte(plans.startAt, now), matchEndAfter(now));
    case 'finished':
      return and(isNull(plans.cancelledAt), lte(plans.endAt, now));
  }
}

function selectPlans(db: Database, condition: SQL | undefined, limit?: number): Promise<PlanView[]> {
  const query = db
    .select({ ...planColumns, gateName: gates.name, issuedByName: users.displayName })
    .from(plans)
    .innerJoin(gates, eq(gates.id, plans.gateId))
    .innerJoin(users, eq(users.id, plans.issuedBy))
    .where(condition)
    .orderBy(...planKeyset.orderBy);
  return limit === undefined ? query : query.limit(limit);
}

export function listPlansByIds(db: Database, ids: string[]): Promise<PlanView[]> {
  return selectPlans(db, inArray(plans.id, ids));
}

export async function findPlan(
  db: Database,
  { districtId, id }: DistrictResourceKey,
): Promise<PlanView | undefined> {
  return (await selectPlans(db, and(eq(plans.id, id), eq(plans.districtId, districtId))))[0];
}

export async function listPlanPage(
  db: Database,
  districtId: string,
  { gateId, status, from, to, startFrom, limit, cursor }: PlanQuery,
  nowMs: number,
): Promise<Page<PlanView>> {
  const condition = and(
    eq(plans.districtId, districtId),
    gateId ? eq(plans.gateId, gateId) : undefined,
    status && or(...status.map((item) => matchStatus(item, nowMs))),
    from ? matchEndAfter(from) : undefined,
    to ? lt(plans.startAt, to) : undefined,
    startFrom ? gte(plans.startAt, startFrom) : undefined,
    planKeyset.getCursorCondition(cursor),
  );
  return planKeyset.toPage(await selectPlans(db, condition, limit + 1), limit);
}

export function listIntersectingPlans(
  db: Database,
  { gateId, startAt, endAt }: Pick<PlanRow, 'gateId' | 'startAt' | 'endAt'>,
): Promise<PlanView[]> {
  return selectPlans(db, and(eq(plans.gateId, gateId), matchEndAfter(startAt), lt(plans.startAt, endAt)));
}

export async function findRunningPlan(
  db: Database,
  gateId: string,
  nowMs: number,
): Promise<PlanView | undefined> {
  return (await selectPlans(db, and(eq(plans.gateId, gateId), matchStatus('running', nowMs))))[0];
}

export function listPlansWithDueActions(db: Database, gateId: string, nowMs: number): Promise<PlanView[]> {
  return selectPlans(db, and(eq(plans.gateId, gateId), lte(plans.nextActionAt, toIsoString(nowMs))));
}

export async function listGateIdsWithDueActions(db: Database, nowMs: number): Promise<string[]> {
  const rows = await db
    .selectDistinct({ gateId: plans.gateId })
    .from(plans)
    .where(lte(plans.nextActionAt, toIsoString(nowMs)));
  return rows.map(({ gateId }) => gateId);
}

/** True if a plan of the gate is planned, is running, or still has to send its close. */
export async function hasUnfinishedPlan(db: Database, gateId: string, nowMs: number): Promise<boolean> {
  const condition = and(
    eq(plans.gateId, gateId),
    or(isNotNull(plans.nextActionAt), matchStatus('running', nowMs)),
  );
  return (await selectPlans(db, condition, 1)).length > 0;
}

export async function summarizeStatus(
  db: Database,
  districtId: string,
  status: PlanStatus,
  nowMs: number,
): Promise<{ planCount: number; firstEndAt: string | null }> {
  const rows = await db
    .select({ planCount: count(), firstEndAt: min(plans.endAt) })
    .from(plans)
    .where(and(eq(plans.districtId, districtId), matchStatus(status, nowMs)));
  return getSingleRow(rows);
}

export function listPlanHistory(db: Database, planId: string): Promise<PlanHistoryEntry[]> {
  const { id, at, userId, change } = planHistory;
  return db
    .select({ id, at, userId, change, userName: users.displayName })
    .from(planHistory)
    .leftJoin(users, eq(users.id, userId))
    .where(eq(planHistory.planId, planId))
    .orderBy(id);
}

export async function insertPlan(
  tx: Transaction,
  values: typeof plans.$inferInsert,
): Promise<DistrictResourceKey> {
  const [key] = await tx
    .insert(plans)
    .values(values)
    .onConflictDoNothing({ target: plans.id })
    .returning({ id: plans.id, districtId: plans.districtId });
  if (!key) throw new ApiError('ID_CONFLICT', `plan ${values.id} exists with a different body`);
  return key;
}

/** The only way in which a plan is changed, so that its history is complete. The caller holds the gate's lock. */
export async function recordPlanChange(
  tx: Transaction,
  { id, districtId }: DistrictResourceKey,
  {
    values,
    change,
    userId,
    nowMs,
  }: { values?: Partial<PlanRow>; change: PlanChange; userId?: string; nowMs: number },
): Promise<void> {
  if (values) await tx.update(plans).set(values).where(eq(plans.id, id));
  await tx.insert(planHistory).values({ planId: id, at: toIsoString(nowMs), userId, change });
  tx.publishChange({ topic: 'dispatchPlan', districtId, ids: [id] });
}
