import {
  addLocalDays,
  type DistrictEvent,
  type EventQuery,
  getDayStartMs,
  type Page,
} from '@headgate/domain';
import type { ServerContext } from '../../context';
import type { Transaction } from '../../db/client';
import { createFieldError } from '../../errors';
import { getDistrictRow } from '../districts/repository';
import * as repository from './repository';

/** The only way in which events are created. `message` is user-facing text. */
export async function createEvent(tx: Transaction, values: repository.EventValues): Promise<void> {
  const id = await repository.insertEvent(tx, values);
  tx.publishChange({ topic: 'event', districtId: values.districtId, ids: [id] });
}

export async function listEvents(
  { db }: ServerContext,
  districtId: string,
  query: EventQuery,
): Promise<Page<DistrictEvent>> {
  const { from, to } = query;
  if (from && to && from > to) throw createFieldError('to', 'The end date is before the start date');
  const { timeZone } = await getDistrictRow(db, districtId);
  return repository.listEventPage(db, districtId, query, {
    startMs: from ? getDayStartMs(from, timeZone) : undefined,
    endMs: to ? getDayStartMs(addLocalDays(to, 1), timeZone) : undefined,
  });
}
