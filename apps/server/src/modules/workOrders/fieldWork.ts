import {
  type CheckIn,
  type CheckInCreate,
  findCheckInViolation,
  getDistanceM,
  isOrderOpen,
  MAX_CHECK_IN_ACCURACY_M,
  MAX_CHECK_IN_DISTANCE_M,
  toIsoString,
  type TrackBatch,
  type TrackBatchResult,
} from '@headgate/domain';
import type { Actor, ServerContext } from '../../context';
import type { Transaction } from '../../db/client';
import { ApiError, createFieldError } from '../../errors';
import type { DistrictResourceKey } from '../../plugins/authorization';
import { findMedia } from '../media/repository';
import * as repository from './fieldWorkRepository';
import { listOrderPoints, type OrderRow, publishOrderChange, updateOrderRow } from './repository';
import { assertReplay, getTrack, lockOrder } from './service';

/** Any order that was once accepted takes field work: a phone without signal does not learn of a cancellation. */
async function lockStartedOrder(tx: Transaction, actor: Actor, key: DistrictResourceKey): Promise<OrderRow> {
  const order = await lockOrder(tx, actor, key);
  if (!order.acceptedAt) throw new ApiError('ORDER_NOT_ACCEPTED', `work order ${key.id} was never accepted`);
  return order;
}

/** Returns the distance to the point, or throws the first rule that `input` violates. */
async function validateCheckIn(tx: Transaction, actor: Actor, input: CheckInCreate): Promise<number> {
  const { workOrderId, stationId, accuracyM, photoRef } = input;
  const point = (await listOrderPoints(tx, workOrderId)).find((item) => item.stationId === stationId);
  if (!point) throw createFieldError('stationId', 'This station is not a point of the order');
  if (point.checkIn)
    throw new ApiError('DUPLICATE_CHECK_IN', `station ${stationId} has check-in ${point.checkIn.id}`);

  const distanceM = getDistanceM(input, point);
  const violation = findCheckInViolation(distanceM, accuracyM);
  if (violation) {
    throw new ApiError(
      violation,
      `distanceM is ${distanceM} (limit ${MAX_CHECK_IN_DISTANCE_M}) and accuracyM is ${accuracyM} (limit ${MAX_CHECK_IN_ACCURACY_M})`,
      { distanceM },
    );
  }
  if (photoRef && (await findMedia(tx, photoRef))?.uploadedBy !== actor.id) {
    throw createFieldError('photoRef', 'This photo is not one of your uploads');
  }
  return distanceM;
}

export function createCheckIn(
  { runTransaction, clock }: ServerContext,
  actor: Actor,
  districtId: string,
  input: CheckInCreate,
): Promise<{ checkIn: CheckIn; isReplay: boolean }> {
  const { at, note, photoRef, ...fields } = input;
  const values = { ...fields, recordedAt: toIsoString(at), note: note || null, photoRef: photoRef ?? null };
  return runTransaction(async (tx) => {
    const order = await lockStartedOrder(tx, actor, { districtId, id: input.workOrderId });
    const existing = await repository.findCheckIn(tx, input.id);
    if (existing) {
      assertReplay('check-in', existing, values);
      return { checkIn: existing, isReplay: true };
    }

    if (order.submittedAt) throw new ApiError('ORDER_NOT_ACCEPTED', `work order ${order.id} is submitted`);
    const distanceM = await validateCheckIn(tx, actor, input);
    const checkIn = await repository.insertCheckIn(tx, {
      ...values,
      distanceM,
      receivedAt: toIsoString(clock.now()),
    });
    if (!checkIn) throw new ApiError('ID_CONFLICT', `check-in ${input.id} exists in another work order`);
    publishOrderChange(tx, order);
    return { checkIn, isReplay: false };
  });
}

export function addTrackPoints(
  { runTransaction, clock }: ServerContext,
  actor: Actor,
  districtId: string,
  { workOrderId, points }: TrackBatch,
): Promise<TrackBatchResult> {
  return runTransaction(async (tx) => {
    const order = await lockStartedOrder(tx, actor, { districtId, id: workOrderId });
    const rows = points
      .map(({ at, ...point }) => ({ ...point, workOrderId, recordedAt: toIsoString(at) }))
      // A phone that lost the response to Submit keeps recording. A refusal would block its queue.
      .filter(({ recordedAt }) => !order.submittedAt || recordedAt <= order.submittedAt);
    const acceptedCount = await repository.insertTrackPoints(tx, rows, toIsoString(clock.now()));

    if (acceptedCount < rows.length) {
      const rowsById = new Map(rows.map((row) => [row.id, row]));
      for (const stored of await repository.listTrackPointsByIds(tx, workOrderId, [...rowsById.keys()])) {
        assertReplay('track point', stored, rowsById.get(stored.id) ?? {});
      }
    }
    if (acceptedCount > 0 && !isOrderOpen(order)) {
      await updateOrderRow(tx, order, { trackLengthM: (await getTrack(tx, workOrderId)).lengthM });
    }
    return {
      acceptedCount,
      duplicateCount: rows.length - acceptedCount,
      ignoredCount: points.length - rows.length,
    };
  });
}
