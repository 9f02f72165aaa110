import { isDeepStrictEqual } from 'node:util';
import type { User, UserCreate, UserUpdate } from '@headgate/domain';
import type { Actor, ServerContext } from '../../context';
import type { Transaction } from '../../db/client';
import { ApiError, createFieldError, unwrapQueryError } from '../../errors';
import { revokeUserSessions } from '../auth/repository';
import { hashPassword } from '../auth/secrets';
import { listDistrictRows } from '../districts/repository';
import * as repository from './repository';

function rethrowEmailConflict(error: unknown): never {
  if (unwrapQueryError(error).constraint !== 'users_email_unique') throw error;
  throw new ApiError('EMAIL_IN_USE', 'email belongs to another user');
}

async function assignDistricts(tx: Transaction, userId: string, districtIds: string[]): Promise<void> {
  const uniqueIds = [...new Set(districtIds)];
  if ((await listDistrictRows(tx, uniqueIds)).length < uniqueIds.length) {
    throw createFieldError('districtIds', 'One of these districts does not exist');
  }
  await repository.replaceMemberships(tx, userId, uniqueIds);
}

export async function createUser(
  { runTransaction }: Pick<ServerContext, 'runTransaction'>,
  { password, districtIds, ...values }: UserCreate,
): Promise<User> {
  const passwordHash = await hashPassword(password);
  return runTransaction(async (tx) => {
    const id = await repository.insertUser(tx, { ...values, passwordHash }).catch(rethrowEmailConflict);
    await assignDistricts(tx, id, districtIds);
    return repository.getUser(tx, id);
  });
}

export async function updateUser(
  { runTransaction }: ServerContext,
  actor: Actor,
  id: string,
  { password, districtIds, ...values }: UserUpdate,
): Promise<User> {
  const passwordHash = password === undefined ? undefined : await hashPassword(password);
  return runTransaction(async (tx) => {
    await repository.lockUsers(tx);
    const previous = await repository.getUser(tx, id);
    await repository.updateUserRow(tx, id, { ...values, passwordHash }).catch(rethrowEmailConflict);
    if (districtIds) await assignDistricts(tx, id, districtIds);
    if ((await repository.countActiveAdministrators(tx)) === 0) {
      throw new ApiError('LAST_ADMINISTRATOR', `user ${id} is the last active administrator`);
    }

    const user = await repository.getUser(tx, id);
    if (!user.active) await revokeUserSessions(tx, id);
    else if (passwordHash) await revokeUserSessions(tx, id, actor.sessionId);
    if (user.role !== previous.role || !isDeepStrictEqual(user.districtIds, previous.districtIds)) {
      tx.publishChange({ topic: 'revocation', ids: [id] });
    }
    return user;
  });
}
