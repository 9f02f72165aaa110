import { and, eq, getTableColumns, inArray, isNull, type SQL, sql } from 'drizzle-orm';
import { type Database, getSingleRow, type Transaction } from '../../db/client';
import { users } from '../../db/schema/accounts';
import { gateCommands, gates } from '../../db/schema/gates';
import { deviceKeys } from '../../db/schema/stations';
import { requireFound } from '../../errors';
import type { DistrictResourceKey } from '../../plugins/authorization';
import type { CommandRow } from '../commands/repository';
import type { ConditionSource } from '../events/conditions';

export type GateRow = typeof gates.$inferSelect;

export interface GateView extends GateRow {
  controllerSeenAt: string | null;
  lastCommand: CommandRow | null;
  lastCommandUserName: string | null;
}

/** A gate's id with the scope that the caller is allowed to reach. */
interface GateKey {
  id: string;
  districtId?: string;
  stationId?: string;
}

function matchGate({ id, districtId, stationId }: GateKey): SQL | undefined {
  return and(
    eq(gates.id, id),
    districtId ? eq(gates.districtId, districtId) : undefined,
    stationId ? eq(gates.stationId, stationId) : undefined,
    isNull(gates.archivedAt),
  );
}

function selectGates(db: Database, condition: SQL | undefined): Promise<GateView[]> {
  return db
    .select({
      ...getTableColumns(gates),
      controllerSeenAt: sql`greatest(${gates.reportedAt}, ${deviceKeys.polledAt})`.mapWith(gates.reportedAt),
      lastCommand: gateCommands,
      lastCommandUserName: users.displayName,
    })
    .from(gates)
    .leftJoin(deviceKeys, eq(deviceKeys.stationId, gates.stationId))
    .leftJoin(gateCommands, eq(gateCommands.id, gates.lastCommandId))
    .leftJoin(users, eq(users.id, gateCommands.userId))
    .where(and(condition, isNull(gates.archivedAt)))
    .orderBy(gates.name, gates.id);
}

/** Returns the columns that link an event or a condition to `gate`. */
export function getGateSource({ districtId, stationId, id }: GateRow): ConditionSource {
  return { districtId, stationId, gateId: id };
}

export function listDistrictGates(db: Database, districtId: string): Promise<GateView[]> {
  return selectGates(db, eq(gates.districtId, districtId));
}

export function listGatesByIds(db: Database, ids: string[]): Promise<GateView[]> {
  return selectGates(db, inArray(gates.id, ids));
}

export async function getGateView(db: Database, { id, districtId }: DistrictResourceKey): Promise<GateView> {
  const [row] = await selectGates(db, matchGate({ id, districtId }));
  return requireFound(row, 'gate', id);
}

/**
 * Every change to a gate, its commands or its plans takes this lock first, and reads the clock after it.
 * It also prevents the deadlocks that concurrent inserts cause under an exclusion constraint.
 */
export async function lockGate(tx: Transaction, key: GateKey): Promise<GateRow> {
  const [row] = await tx.select().from(gates).where(matchGate(key)).for('no key update');
  return requireFound(row, 'gate', key.id);
}

/** Locks the gate for a job; returns undefined if another transaction holds it. */
export async function claimGate(tx: Transaction, id: string): Promise<GateRow | undefined> {
  const [row] = await tx
    .select()
    .from(gates)
    .where(matchGate({ id }))
    .for('no key update', { skipLocked: true });
  return row;
}

export function lockStationGates(tx: Transaction, stationId: string): Promise<GateRow[]> {
  return tx
    .select()
    .from(gates)
    .where(and(eq(gates.stationId, stationId), isNull(gates.archivedAt)))
    .orderBy(gates.id)
    .for('no key update');
}

export async function insertGate(tx: Transaction, values: typeof gates.$inferInsert): Promise<GateRow> {
  const gate = getSingleRow(await tx.insert(gates).values(values).returning());
  tx.publishChange({ topic: 'gate', districtId: gate.districtId, ids: [gate.id] });
  return gate;
}

export async function updateGateRow(
  tx: Transaction,
  { id, districtId }: GateRow,
  values: Partial<GateRow>,
): Promise<void> {
  await tx.update(gates).set(values).where(eq(gates.id, id));
  tx.publishChange({ topic: 'gate', districtId, ids: [id] });
}
