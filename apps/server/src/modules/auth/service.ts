import {
  type Credentials,
  DAY_MS,
  HOUR_MS,
  type LoginResult,
  MINUTE_MS,
  type PasswordChange,
} from '@headgate/domain';
import type { Actor, Device, ServerContext } from '../../context';
import { ApiError, createFieldError } from '../../errors';
import type { Job } from '../../jobs/jobRunner';
import { listUserDistricts } from '../districts/service';
import { findActiveUserByEmail, updateUserRow, type UserWithPasswordHash } from '../users/repository';
import * as repository from './repository';
import { generateToken, hashPassword, hashToken, verifyPassword } from './secrets';

const SESSION_LIFETIME_MS = 30 * DAY_MS;
/** Limits the writes to `lastUsedAt` to one per session and minute. */
const SESSION_TOUCH_INTERVAL_MS = MINUTE_MS;
const MAX_FAILED_LOGIN_COUNT = 10;
const LOGIN_WINDOW_MS = 15 * MINUTE_MS;

/** Counts the attempt before verifying it, so that concurrent attempts cannot exceed the limit. */
async function verifyCredentials(
  { db, clock }: ServerContext,
  { email, password }: Credentials,
  clientAddress: string,
): Promise<UserWithPasswordHash | undefined> {
  const keyHash = hashToken(`${email} ${clientAddress}`);
  if (
    (await repository.countLoginAttempt(db, keyHash, clock.now(), LOGIN_WINDOW_MS)) > MAX_FAILED_LOGIN_COUNT
  ) {
    throw new ApiError(
      'RATE_LIMITED',
      `limit of ${MAX_FAILED_LOGIN_COUNT} failed sign-ins in 15 minutes reached`,
    );
  }
  const user = await findActiveUserByEmail(db, email);
  if (!(await verifyPassword(user?.passwordHash, password))) return undefined;
  await repository.resetLoginAttempts(db, keyHash);
  return user;
}

export async function logIn(
  context: ServerContext,
  credentials: Credentials,
  clientAddress: string,
): Promise<LoginResult> {
  const account = await verifyCredentials(context, credentials, clientAddress);
  if (!account) throw new ApiError('UNAUTHENTICATED', 'email or password is incorrect');
  const { passwordHash: _passwordHash, ...user } = account;
  const token = generateToken();
  await repository.insertSession(context.db, user.id, hashToken(token), context.clock.now());
  return { token, user, districts: await listUserDistricts(context, user) };
}

export function logOut({ runTransaction }: ServerContext, actor: Actor): Promise<void> {
  return runTransaction((tx) => repository.revokeSession(tx, actor.sessionId));
}

/** Signs the user's other sessions out. */
export async function changePassword(
  context: ServerContext,
  actor: Actor,
  change: PasswordChange,
  clientAddress: string,
): Promise<void> {
  if (
    !(await verifyCredentials(
      context,
      { email: actor.email, password: change.currentPassword },
      clientAddress,
    ))
  ) {
    throw createFieldError('currentPassword', 'This is not your current password');
  }
  const passwordHash = await hashPassword(change.newPassword);
  await context.runTransaction(async (tx) => {
    await updateUserRow(tx, actor.id, { passwordHash });
    await repository.revokeUserSessions(tx, actor.id, actor.sessionId);
  });
}

export async function authenticateUser({ db, clock }: ServerContext, token: string): Promise<Actor> {
  const row = await repository.findSessionActor(db, hashToken(token));
  const nowMs = clock.now();
  if (!row || nowMs - row.lastUsedAt.getTime() >= SESSION_LIFETIME_MS) {
    throw new ApiError('UNAUTHENTICATED', 'the token is unknown, revoked or expired');
  }
  const { lastUsedAt, ...actor } = row;
  if (nowMs - lastUsedAt.getTime() >= SESSION_TOUCH_INTERVAL_MS)
    await repository.touchSession(db, actor.sessionId, nowMs);
  return actor;
}

export async function authenticateDevice({ db }: ServerContext, deviceKey: string): Promise<Device> {
  const keyHash = hashToken(deviceKey);
  const stationId = await repository.findDeviceStationId(db, keyHash);
  if (!stationId) throw new ApiError('UNAUTHENTICATED', 'the device key is unknown or was replaced');
  return { stationId, keyHash };
}

export const credentialCleanupJob: Job = {
  name: 'credentialCleanup',
  intervalMs: HOUR_MS,
  async run({ db, runTransaction, clock }) {
    await runTransaction((tx) => repository.revokeSessionsUnusedSince(tx, clock.now() - SESSION_LIFETIME_MS));
    await repository.deleteLoginAttemptsBefore(db, clock.now() - LOGIN_WINDOW_MS);
  },
};
