import {
  addLocalDays,
  type DistrictEvent,
  type EventQuery,
  getDayStartMs,
  type Page,
  toIsoString,
} from '@headgate/domain';
import type { Actor, ServerContext } from '../../context';
import type { Transaction } from '../../db/client';
import { ApiError, createFieldError, requireFound } from '../../errors';
import type { DistrictResourceKey } from '../../plugins/authorization';
import { getDistrictRow } from '../districts/repository';
import * as repository from './repository';

/** The only way in which events are created. `message` is user-facing text. */
export async function createEvent(tx: Transaction, values: repository.EventValues): Promise<void> {
  const { id, streamDistrictIds } = await repository.insertEvent(tx, values);
  tx.publishChange({ topic: 'event', districtId: values.districtId, ids: [id] });
  for (const districtId of streamDistrictIds)
    tx.publishChange({ topic: 'notification', districtId, ids: [id] });
}

export async function getEvent(
  { db }: ServerContext,
  { districtId, id }: DistrictResourceKey,
): Promise<DistrictEvent> {
  const [event] = await repository.listEventsByIds(db, [id], districtId);
  return requireFound(event, 'event', id);
}

/** The first acknowledgement of an event stands. Returns those of `ids` that are events of the district. */
export function acknowledgeEvents(
  { runTransaction, clock }: ServerContext,
  actor: Actor,
  districtId: string,
  ids: string[],
): Promise<DistrictEvent[]> {
  return runTransaction(async (tx) => {
    const changedIds = await repository.recordAcknowledgements(tx, districtId, ids, {
      acknowledgedBy: actor.id,
      acknowledgedAt: toIsoString(clock.now()),
    });
    tx.publishChange({ topic: 'event', districtId, ids: changedIds });
    return repository.listEventsByIds(tx, ids, districtId);
  });
}

export async function acknowledgeEvent(
  context: ServerContext,
  actor: Actor,
  { districtId, id }: DistrictResourceKey,
): Promise<DistrictEvent> {
  const [event] = await acknowledgeEvents(context, actor, districtId, [id]);
  return requireFound(event, 'event', id);
}

export async function listEvents(
  { db }: ServerContext,
  districtId: string,
  query: EventQuery,
): Promise<Page<DistrictEvent>> {
  const { from, to, type, stationId, onlyOutstanding } = query;
  // No index serves this combination, so its cost would grow with the history.
  if (onlyOutstanding && (type || stationId)) {
    throw new ApiError('VALIDATION_FAILED', 'onlyOutstanding cannot be combined with type or stationId');
  }
  if (from && to && from > to) throw createFieldError('to', 'The end date is before the start date');
  const { timeZone } = await getDistrictRow(db, districtId);
  return repository.listEventPage(db, districtId, query, {
    startMs: from ? getDayStartMs(from, timeZone) : undefined,
    endMs: to ? getDayStartMs(addLocalDays(to, 1), timeZone) : undefined,
  });
}
