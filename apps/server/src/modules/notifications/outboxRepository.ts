import { type NotifiedEvent, PUSH_RETRY_WINDOW_MS, type PushToken, toIsoString } from '@headgate/domain';
import { and, eq, gte, inArray, isNotNull, isNull, lte, sql } from 'drizzle-orm';
import type { Database } from '../../db/client';
import { sessions, users } from '../../db/schema/accounts';
import { events } from '../../db/schema/events';
import { pushDeliveries, pushTokens } from '../../db/schema/notifications';
import { stations } from '../../db/schema/stations';
import { subscriptionCondition } from './repository';

export interface Delivery extends PushToken {
  id: string;
  attemptCount: number;
  event: NotifiedEvent;
}

/** Hides due rows from other instances until `leaseEndMs`, so that no lock is held while the relay responds. */
export async function leaseDueDeliveries(
  db: Database,
  nowMs: number,
  leaseEndMs: number,
  limit: number,
): Promise<string[]> {
  const dueIds = db
    .select({ id: pushDeliveries.id })
    .from(pushDeliveries)
    .where(lte(pushDeliveries.nextAttemptAt, toIsoString(nowMs)))
    .orderBy(pushDeliveries.nextAttemptAt)
    .limit(limit)
    .for('no key update', { skipLocked: true });
  const rows = await db
    .update(pushDeliveries)
    .set({ nextAttemptAt: toIsoString(leaseEndMs), attemptCount: sql`attempt_count + 1` })
    .where(sql`id = ANY(ARRAY${dueIds})`)
    .returning({ id: pushDeliveries.id });
  return rows.map(({ id }) => id);
}

/** Omits a delivery whose event is acknowledged or too old, or whose user signed out, opted out or lost access. */
export function listSendableDeliveries(db: Database, ids: string[], nowMs: number): Promise<Delivery[]> {
  return db
    .select({
      id: pushDeliveries.id,
      attemptCount: pushDeliveries.attemptCount,
      token: pushTokens.token,
      platform: pushTokens.platform,
      event: {
        id: events.id,
        districtId: events.districtId,
        type: events.type,
        message: events.message,
        stationName: stations.name,
      },
    })
    .from(pushDeliveries)
    .innerJoin(pushTokens, eq(pushTokens.sessionId, pushDeliveries.sessionId))
    .innerJoin(sessions, eq(sessions.id, pushDeliveries.sessionId))
    .innerJoin(users, eq(users.id, sessions.userId))
    .innerJoin(events, eq(events.id, pushDeliveries.eventId))
    .leftJoin(stations, eq(stations.id, events.stationId))
    .where(
      and(
        inArray(pushDeliveries.id, ids),
        gte(pushDeliveries.eventAt, toIsoString(nowMs - PUSH_RETRY_WINDOW_MS)),
        isNull(events.acknowledgedAt),
        subscriptionCondition,
      ),
    )
    .orderBy(events.sequence);
}

export async function finishDeliveries(db: Database, ids: string[], isAccepted: boolean): Promise<void> {
  if (ids.length === 0) return;
  await db
    .update(pushDeliveries)
    .set({ nextAttemptAt: null, isAccepted })
    .where(inArray(pushDeliveries.id, ids));
}

/** Skips a delivery that was cancelled during its attempt. */
export async function rescheduleDeliveries(
  db: Database,
  ids: string[],
  nextAttemptMs: number,
): Promise<void> {
  await db
    .update(pushDeliveries)
    .set({ nextAttemptAt: toIsoString(nextAttemptMs) })
    .where(and(inArray(pushDeliveries.id, ids), isNotNull(pushDeliveries.nextAttemptAt)));
}

/** Returns the number of pending deliveries that were cancelled. */
export async function cancelDeliveries(db: Database, sessionId: string, eventIds: string[]): Promise<number> {
  const { rowCount } = await db
    .update(pushDeliveries)
    .set({ nextAttemptAt: null })
    .where(
      and(
        eq(pushDeliveries.sessionId, sessionId),
        inArray(pushDeliveries.eventId, eventIds),
        isNotNull(pushDeliveries.nextAttemptAt),
      ),
    );
  return rowCount ?? 0;
}
