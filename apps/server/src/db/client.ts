import { drizzle, type NodePgDatabase } from 'drizzle-orm/node-postgres';
import pg from 'pg';
import { type Change, sendChanges } from './changeBus';

const POOL_SIZE = 10;
const CONNECTION_TIMEOUT_MS = 10_000;
/** Releases the row locks of an instance that stalls or loses its network inside a transaction. */
const IDLE_TRANSACTION_TIMEOUT_MS = 30_000;

/** `$client` runs named prepared statements on hot paths. */
export type Database = NodePgDatabase & { $client: Pick<pg.Pool, 'query'> };

export type Transaction = Database & {
  /** Notifies every server instance if, and when, the transaction commits. */
  publishChange: (change: Change) => void;
};

export interface DatabasePool {
  db: Database;
  runTransaction: <Result>(callback: (tx: Transaction) => Promise<Result>) => Promise<Result>;
  close: () => Promise<void>;
}

export function createDatabasePool(
  connectionString: string,
  onConnectionError: (error: Error) => void,
): DatabasePool {
  const pool = new pg.Pool({
    connectionString,
    max: POOL_SIZE,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    idle_in_transaction_session_timeout: IDLE_TRANSACTION_TIMEOUT_MS,
    // Timestamps are parsed from ISO text, and JIT compilation costs more than any query here saves.
    options: '-c TimeZone=UTC -c DateStyle=ISO -c jit=off',
  });
  // A dropped connection emits `error` on the pool while idle and on the client while checked out.
  pool.on('error', onConnectionError);
  pool.on('connect', (client) => client.on('error', onConnectionError));
  const databasesByClient = new WeakMap<pg.PoolClient, Database>();

  async function runTransaction<Result>(callback: (tx: Transaction) => Promise<Result>): Promise<Result> {
    const client = await pool.connect();
    const database = databasesByClient.get(client) ?? drizzle({ client, casing: 'snake_case' });
    databasesByClient.set(client, database);
    const changes: Change[] = [];
    try {
      await client.query('BEGIN');
      const result = await callback(
        Object.assign(database, { publishChange: (change: Change) => void changes.push(change) }),
      );
      await sendChanges(database, changes);
      await client.query('COMMIT');
      client.release();
      return result;
    } catch (error) {
      await client.query('ROLLBACK').then(
        () => client.release(),
        () => client.release(true),
      );
      throw error;
    }
  }

  return { db: drizzle({ client: pool, casing: 'snake_case' }), runTransaction, close: () => pool.end() };
}

/** Returns the row of a statement that always yields exactly one. */
export function getSingleRow<Row>(rows: readonly Row[]): Row {
  const [row] = rows;
  if (row === undefined || rows.length > 1) throw new Error(`expected 1 row, received ${rows.length}`);
  return row;
}
