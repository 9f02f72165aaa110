import { toIsoString } from '@headgate/domain';
import { and, eq, lte, ne, type SQL, sql } from 'drizzle-orm';
import type { Actor } from '../../context';
import { type Database, getSingleRow, type Transaction } from '../../db/client';
import { loginAttempts, sessions } from '../../db/schema/accounts';

export async function insertSession(
  db: Database,
  userId: string,
  tokenHash: string,
  nowMs: number,
): Promise<void> {
  await db.insert(sessions).values({ userId, tokenHash, lastUsedAt: toIsoString(nowMs) });
}

export async function findSessionActor(
  db: Database,
  tokenHash: string,
): Promise<(Actor & { lastUsedAt: Date }) | undefined> {
  const { rows } = await db.$client.query<Actor & { lastUsedAt: Date }>({
    name: 'find_session_actor',
    text: `SELECT sessions.id AS "sessionId", last_used_at AS "lastUsedAt", users.id, email, role, active,
        display_name AS "displayName",
        ARRAY(SELECT district_id FROM memberships WHERE user_id = users.id ORDER BY 1) AS "districtIds"
      FROM sessions JOIN users ON users.id = sessions.user_id
      WHERE token_hash = $1 AND active`,
    values: [tokenHash],
  });
  return rows[0];
}

export async function touchSession(db: Database, sessionId: string, nowMs: number): Promise<void> {
  await db
    .update(sessions)
    .set({ lastUsedAt: toIsoString(nowMs) })
    .where(eq(sessions.id, sessionId));
}

/** The only way in which sessions are deleted, so that no stream outlives its session. */
async function revokeSessions(tx: Transaction, condition: SQL | undefined): Promise<void> {
  const rows = await tx.delete(sessions).where(condition).returning({ id: sessions.id });
  tx.publishChange({ topic: 'revocation', ids: rows.map(({ id }) => id) });
}

export function revokeSession(tx: Transaction, sessionId: string): Promise<void> {
  return revokeSessions(tx, eq(sessions.id, sessionId));
}

/** Revokes every session of `userId` except `retainedSessionId`. */
export function revokeUserSessions(
  tx: Transaction,
  userId: string,
  retainedSessionId?: string,
): Promise<void> {
  return revokeSessions(
    tx,
    and(eq(sessions.userId, userId), retainedSessionId ? ne(sessions.id, retainedSessionId) : undefined),
  );
}

export function revokeSessionsUnusedSince(tx: Transaction, cutoffMs: number): Promise<void> {
  return revokeSessions(tx, lte(sessions.lastUsedAt, toIsoString(cutoffMs)));
}

/** Counts an attempt and returns the total of the current window. */
export async function countLoginAttempt(
  db: Database,
  keyHash: string,
  nowMs: number,
  windowMs: number,
): Promise<number> {
  const isWindowExpired = lte(loginAttempts.windowStartAt, toIsoString(nowMs - windowMs));
  const rows = await db
    .insert(loginAttempts)
    .values({ keyHash, windowStartAt: toIsoString(nowMs), attemptCount: 1 })
    .onConflictDoUpdate({
      target: loginAttempts.keyHash,
      set: {
        attemptCount: sql`CASE WHEN ${isWindowExpired} THEN 1 ELSE ${loginAttempts.attemptCount} + 1 END`,
        windowStartAt: sql`CASE WHEN ${isWindowExpired} THEN excluded.window_start_at ELSE ${loginAttempts.windowStartAt} END`,
      },
    })
    .returning();
  return getSingleRow(rows).attemptCount;
}

export async function resetLoginAttempts(db: Database, keyHash: string): Promise<void> {
  await db.delete(loginAttempts).where(eq(loginAttempts.keyHash, keyHash));
}

export async function deleteLoginAttemptsBefore(db: Database, cutoffMs: number): Promise<void> {
  await db.delete(loginAttempts).where(lte(loginAttempts.windowStartAt, toIsoString(cutoffMs)));
}

export async function findDeviceStationId(db: Database, keyHash: string): Promise<string | undefined> {
  const { rows } = await db.$client.query<{ stationId: string }>({
    name: 'find_device_station',
    text: 'SELECT station_id AS "stationId" FROM device_keys WHERE key_hash = $1',
    values: [keyHash],
  });
  return rows[0]?.stationId;
}
