import { COMMAND_TIMEOUT_MS, type CommandQuery, type Page, toIsoString } from '@headgate/domain';
import { and, eq, getTableColumns, inArray, lte, ne, type SQL, sql } from 'drizzle-orm';
import * as z from 'zod';
import type { Device } from '../../context';
import type { Database, Transaction } from '../../db/client';
import { createKeyset } from '../../db/pagination';
import { users } from '../../db/schema/accounts';
import { gateCommands, gates } from '../../db/schema/gates';
import { deviceKeys } from '../../db/schema/stations';
import { ApiError } from '../../errors';

export type CommandRow = typeof gateCommands.$inferSelect;
export type CommandView = CommandRow & { userName: string };

/** A literal, because a parameter would not match the partial index. */
const isPending = sql`${gateCommands.status} = 'pending'`;

const commandKeyset = createKeyset<CommandRow>({
  columns: [gateCommands.sequence],
  direction: 'descending',
  keySchema: z.tuple([z.int()]),
  getKey: ({ sequence }) => [sequence],
});

function selectCommands(db: Database, condition: SQL | undefined, limit: number): Promise<CommandView[]> {
  return db
    .select({ ...getTableColumns(gateCommands), userName: users.displayName })
    .from(gateCommands)
    .innerJoin(users, eq(users.id, gateCommands.userId))
    .where(condition)
    .orderBy(...commandKeyset.orderBy)
    .limit(limit);
}

/** A gate resource embeds its last command, so both change together. */
function publishCommand(tx: Transaction, { id, districtId, gateId }: CommandRow): void {
  tx.publishChange({ topic: 'gateCommand', districtId, ids: [id] });
  tx.publishChange({ topic: 'gate', districtId, ids: [gateId] });
}

export async function findCommand(db: Database, id: string | undefined): Promise<CommandView | undefined> {
  return id ? (await selectCommands(db, eq(gateCommands.id, id), 1))[0] : undefined;
}

/** Returns the gate's newest command that its controller has not refused. */
export async function findEffectiveCommand(db: Database, gateId: string): Promise<CommandView | undefined> {
  const condition = and(eq(gateCommands.gateId, gateId), ne(gateCommands.status, 'failed'));
  return (await selectCommands(db, condition, 1))[0];
}

/** Returns the commands oldest first. */
export async function listCommandsByIds(db: Database, ids: string[]): Promise<CommandView[]> {
  return (await selectCommands(db, inArray(gateCommands.id, ids), ids.length)).reverse();
}

export async function listCommandPage(
  db: Database,
  districtId: string,
  { gateId, limit, cursor }: CommandQuery,
): Promise<Page<CommandView>> {
  const condition = and(
    eq(gateCommands.districtId, districtId),
    gateId ? eq(gateCommands.gateId, gateId) : undefined,
    commandKeyset.getCursorCondition(cursor),
  );
  return commandKeyset.toPage(await selectCommands(db, condition, limit + 1), limit);
}

export async function findStoredPendingCommand(
  db: Database,
  gateId: string,
): Promise<CommandRow | undefined> {
  const [row] = await db
    .select()
    .from(gateCommands)
    .where(and(eq(gateCommands.gateId, gateId), isPending));
  return row;
}

/** Joins on the key, so that a long poll whose key was replaced receives nothing. */
export function listStoredPendingCommands(db: Database, { keyHash }: Device): Promise<CommandRow[]> {
  return db
    .select(getTableColumns(gateCommands))
    .from(gateCommands)
    .innerJoin(gates, eq(gates.id, gateCommands.gateId))
    .innerJoin(deviceKeys, eq(deviceKeys.stationId, gates.stationId))
    .where(and(eq(deviceKeys.keyHash, keyHash), isPending))
    .orderBy(gateCommands.sequence);
}

export async function recordDevicePoll(db: Database, { keyHash }: Device, nowMs: number): Promise<void> {
  await db
    .update(deviceKeys)
    .set({ polledAt: toIsoString(nowMs) })
    .where(eq(deviceKeys.keyHash, keyHash));
}

export async function insertCommand(
  tx: Transaction,
  values: typeof gateCommands.$inferInsert,
): Promise<CommandRow> {
  const [command] = await tx
    .insert(gateCommands)
    .values(values)
    .onConflictDoNothing({ target: gateCommands.id })
    .returning();
  if (!command) throw new ApiError('ID_CONFLICT', `command ${values.id} exists for another gate`);
  publishCommand(tx, command);
  return command;
}

export async function updateCommandRow(
  tx: Transaction,
  command: CommandRow,
  values: Partial<Pick<CommandRow, 'status' | 'ackAt' | 'error'>>,
): Promise<void> {
  await tx.update(gateCommands).set(values).where(eq(gateCommands.id, command.id));
  publishCommand(tx, command);
}

/** Returns the gates whose acknowledgement deadline or travel deadline has passed. */
export async function listOverdueGateIds(db: Database, nowMs: number): Promise<string[]> {
  const rows = await db
    .select({ id: gateCommands.gateId })
    .from(gateCommands)
    .where(and(isPending, lte(gateCommands.sentAt, toIsoString(nowMs - COMMAND_TIMEOUT_MS))))
    .union(
      db
        .select({ id: gates.id })
        .from(gates)
        .where(lte(gates.travelDeadlineAt, toIsoString(nowMs))),
    );
  return rows.map(({ id }) => id);
}
