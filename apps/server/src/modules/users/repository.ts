import {
  createTextSchema,
  type DistrictMember,
  idSchema,
  type Page,
  type PageQuery,
  type Role,
  type User,
} from '@headgate/domain';
import { and, eq, sql } from 'drizzle-orm';
import * as z from 'zod';
import { type Database, getSingleRow, type Transaction } from '../../db/client';
import { createKeyset } from '../../db/pagination';
import { memberships, users } from '../../db/schema/accounts';
import { requireFound } from '../../errors';

export type UserWithPasswordHash = User & { passwordHash: string };
type UserValues = typeof users.$inferInsert;

const userColumns = {
  id: users.id,
  email: users.email,
  displayName: users.displayName,
  role: users.role,
  active: users.active,
  districtIds: sql<string[]>`ARRAY(SELECT district_id FROM memberships WHERE user_id = users.id ORDER BY 1)`,
};

const userKeyset = createKeyset<Pick<User, 'email'>>({
  columns: [users.email],
  direction: 'ascending',
  keySchema: z.tuple([createTextSchema(500)]),
  getKey: ({ email }) => [email],
});

/** Ordered by id: a cursor by e-mail address would disclose that address to other members. */
const memberKeyset = createKeyset<DistrictMember>({
  columns: [users.id],
  direction: 'ascending',
  keySchema: z.tuple([idSchema]),
  getKey: ({ id }) => [id],
});

export async function getUser(db: Database, id: string): Promise<User> {
  const [user] = await db.select(userColumns).from(users).where(eq(users.id, id));
  return requireFound(user, 'user', id);
}

export async function findActiveUserByEmail(
  db: Database,
  email: string,
): Promise<UserWithPasswordHash | undefined> {
  const [user] = await db
    .select({ ...userColumns, passwordHash: users.passwordHash })
    .from(users)
    .where(and(eq(users.email, email), users.active));
  return user;
}

export async function listUsers(db: Database, { limit, cursor }: PageQuery): Promise<Page<User>> {
  const rows = await db
    .select(userColumns)
    .from(users)
    .where(userKeyset.getCursorCondition(cursor))
    .orderBy(...userKeyset.orderBy)
    .limit(limit + 1);
  return userKeyset.toPage(rows, limit);
}

export async function listActiveMembers(
  db: Database,
  districtId: string,
  { role, limit, cursor }: PageQuery & { role?: Role | undefined },
): Promise<Page<DistrictMember>> {
  const rows = await db
    .select({ id: users.id, displayName: users.displayName, role: users.role })
    .from(users)
    .innerJoin(memberships, eq(memberships.userId, users.id))
    .where(
      and(
        eq(memberships.districtId, districtId),
        users.active,
        role && eq(users.role, role),
        memberKeyset.getCursorCondition(cursor),
      ),
    )
    .orderBy(...memberKeyset.orderBy)
    .limit(limit + 1);
  return memberKeyset.toPage(rows, limit);
}

export async function insertUser(tx: Transaction, values: UserValues): Promise<string> {
  return getSingleRow(await tx.insert(users).values(values).returning({ id: users.id })).id;
}

export async function updateUserRow(tx: Transaction, id: string, values: Partial<UserValues>): Promise<void> {
  await tx
    .update(users)
    .set({ id, ...values })
    .where(eq(users.id, id));
}

export async function replaceMemberships(
  tx: Transaction,
  userId: string,
  districtIds: string[],
): Promise<void> {
  await tx.delete(memberships).where(eq(memberships.userId, userId));
  if (districtIds.length > 0)
    await tx.insert(memberships).values(districtIds.map((districtId) => ({ userId, districtId })));
}

/** Serializes user updates, so that two administrators cannot demote each other concurrently. */
export async function lockUsers(tx: Transaction): Promise<void> {
  await tx.execute(sql`SELECT pg_advisory_xact_lock(hashtext('headgate_users'))`);
}

export async function countActiveAdministrators(db: Database): Promise<number> {
  return await db.$count(users, and(eq(users.role, 'admin'), users.active));
}
