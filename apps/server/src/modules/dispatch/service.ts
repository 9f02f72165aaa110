import { isDeepStrictEqual } from 'node:util';
import {
  type DispatchPlan,
  type DispatchSummary,
  findConflictingPlans,
  getPlanInterval,
  getPlanStatus,
  isPlanEditable,
  type Page,
  type PlanCreate,
  type PlanDetail,
  type PlanQuery,
  type PlanUpdate,
  type PlanValues,
  toIsoString,
  validatePlanInterval,
} from '@headgate/domain';
import type { Actor, ServerContext } from '../../context';
import type { Database, Transaction } from '../../db/client';
import { mapPage } from '../../db/pagination';
import { ApiError, createFieldError, requireFound } from '../../errors';
import type { DistrictResourceKey } from '../../plugins/authorization';
import { lockGate } from '../gates/repository';
import * as repository from './repository';

export function toPlan(view: repository.PlanView, nowMs: number): DispatchPlan {
  return { ...view, status: getPlanStatus(view, nowMs) };
}

/** Returns the canonical form, in which two requests for the same plan are equal. */
function toPlanValues({
  gateId,
  targetPct,
  startAt,
  endAt,
  endAction = 'none',
  note,
}: PlanCreate): PlanValues {
  return {
    gateId,
    targetPct,
    startAt: toIsoString(startAt),
    endAt: toIsoString(endAt),
    endAction,
    note: note || null,
  };
}

async function getPlanView(db: Database, key: DistrictResourceKey): Promise<repository.PlanView> {
  return requireFound(await repository.findPlan(db, key), 'plan', key.id);
}

/** The caller holds the lock of `values.gateId`. */
async function assertSchedulable(
  tx: Transaction,
  id: string | undefined,
  values: PlanValues,
  nowMs: number,
): Promise<void> {
  const candidate = { id, gateId: values.gateId, ...getPlanInterval(values) };
  const intervalError = validatePlanInterval(candidate, nowMs);
  if (intervalError) throw createFieldError(intervalError.field, intervalError.message);

  const conflicts = findConflictingPlans(candidate, await repository.listIntersectingPlans(tx, values));
  if (conflicts.length === 0) return;
  throw new ApiError(
    'PLAN_OVERLAP',
    `[${values.startAt}, ${values.endAt}) overlaps plan ${conflicts.map((plan) => plan.id).join(', ')}`,
    {
      conflictingPlans: conflicts.map((plan) => toPlan(plan, nowMs)),
    },
  );
}

function assertEditable(plan: repository.PlanView, nowMs: number): void {
  if (isPlanEditable(plan, nowMs)) return;
  throw new ApiError(
    'PLAN_NOT_EDITABLE',
    `plan ${plan.id} has ${plan.cancelledAt ? 'been cancelled' : 'started'}`,
  );
}

function createVersionConflict(plan: repository.PlanView, nowMs: number): ApiError {
  return new ApiError('VERSION_CONFLICT', `plan ${plan.id} is now at version ${plan.version}`, {
    currentPlan: toPlan(plan, nowMs),
  });
}

/** Locks the plan's gate and `targetGateId` in id order, so that the scheduler cannot start the plan meanwhile. */
async function lockEditablePlan(
  tx: Transaction,
  { clock }: ServerContext,
  key: DistrictResourceKey,
  targetGateId?: string,
): Promise<repository.PlanView> {
  const snapshot = await getPlanView(tx, key);
  assertEditable(snapshot, clock.now());
  for (const id of [...new Set([snapshot.gateId, targetGateId ?? snapshot.gateId])].sort()) {
    await lockGate(tx, { id, districtId: key.districtId });
  }
  const plan = await getPlanView(tx, key);
  assertEditable(plan, clock.now());
  if (plan.gateId !== snapshot.gateId) throw createVersionConflict(plan, clock.now());
  return plan;
}

export async function getPlanDetail(
  db: Database,
  key: DistrictResourceKey,
  nowMs: number,
): Promise<PlanDetail> {
  return {
    ...toPlan(await getPlanView(db, key), nowMs),
    history: await repository.listPlanHistory(db, key.id),
  };
}

export async function listPlans(
  { db, clock }: ServerContext,
  districtId: string,
  query: PlanQuery,
): Promise<Page<DispatchPlan>> {
  const nowMs = clock.now();
  return mapPage(await repository.listPlanPage(db, districtId, query, nowMs), (view) => toPlan(view, nowMs));
}

export async function getDispatchSummary(
  { db, clock }: ServerContext,
  districtId: string,
): Promise<DispatchSummary> {
  const nowMs = clock.now();
  const [running, planned, { items }] = await Promise.all([
    repository.summarizeStatus(db, districtId, 'running', nowMs),
    repository.summarizeStatus(db, districtId, 'planned', nowMs),
    repository.listPlanPage(db, districtId, { status: ['planned'], limit: 1 }, nowMs),
  ]);
  const nextPlan = items[0] ? toPlan(items[0], nowMs) : null;
  const [nextChangeAt = null] = [running.firstEndAt, nextPlan?.startAt].filter(Boolean).sort();
  return { runningCount: running.planCount, plannedCount: planned.planCount, nextPlan, nextChangeAt };
}

export function createPlan(
  { runTransaction, clock }: ServerContext,
  actor: Actor,
  districtId: string,
  input: PlanCreate,
): Promise<{ plan: PlanDetail; isReplay: boolean }> {
  const { id } = input;
  const values = toPlanValues(input);
  const change = { type: 'created', newValues: values } as const;
  return runTransaction(async (tx) => {
    await lockGate(tx, { id: values.gateId, districtId });
    const nowMs = clock.now();

    if (id && (await repository.findPlan(tx, { id, districtId }))) {
      const plan = await getPlanDetail(tx, { id, districtId }, nowMs);
      if (isDeepStrictEqual(plan.history[0]?.change, change)) return { plan, isReplay: true };
      throw new ApiError('ID_CONFLICT', `plan ${id} exists with a different body`, { currentPlan: plan });
    }

    await assertSchedulable(tx, id, values, nowMs);
    const key = await repository.insertPlan(tx, { ...values, id, districtId, issuedBy: actor.id });
    await repository.recordPlanChange(tx, key, { change, userId: actor.id, nowMs });
    return { plan: await getPlanDetail(tx, key, nowMs), isReplay: false };
  });
}

export function updatePlan(
  context: ServerContext,
  actor: Actor,
  key: DistrictResourceKey,
  { version, ...input }: PlanUpdate,
): Promise<PlanDetail> {
  return context.runTransaction(async (tx) => {
    const plan = await lockEditablePlan(tx, context, key, input.gateId);
    const nowMs = context.clock.now();
    if (version !== plan.version) throw createVersionConflict(plan, nowMs);

    const oldValues = toPlanValues(plan);
    const newValues = toPlanValues({ ...oldValues, ...input });
    if (!isDeepStrictEqual(oldValues, newValues)) {
      await assertSchedulable(tx, plan.id, newValues, nowMs);
      await repository.recordPlanChange(tx, key, {
        values: { ...newValues, version: version + 1 },
        change: { type: 'edited', oldValues, newValues },
        userId: actor.id,
        nowMs,
      });
    }
    return getPlanDetail(tx, key, nowMs);
  });
}

export function cancelPlan(
  context: ServerContext,
  actor: Actor,
  key: DistrictResourceKey,
): Promise<PlanDetail> {
  return context.runTransaction(async (tx) => {
    const plan = await lockEditablePlan(tx, context, key);
    const nowMs = context.clock.now();
    await repository.recordPlanChange(tx, key, {
      values: { cancelledAt: toIsoString(nowMs), version: plan.version + 1 },
      change: { type: 'cancelled' },
      userId: actor.id,
      nowMs,
    });
    return getPlanDetail(tx, key, nowMs);
  });
}
