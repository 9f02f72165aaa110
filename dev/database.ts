import { userInfo } from 'node:os';
import pg from 'pg';

const UNDEFINED_DATABASE_CODE = '3D000';

/** The default names the user, because `pg` has none when `$USER` is unset. */
export function getDevDatabaseUrl(): string {
  return (
    process.env.DATABASE_URL ||
    `postgres://${encodeURIComponent(userInfo().username)}@127.0.0.1:5432/headgate_dev`
  );
}

export function replaceDatabaseName(databaseUrl: string, databaseName: string): string {
  return Object.assign(new URL(databaseUrl), { pathname: `/${databaseName}` }).href;
}

export async function executeSql(databaseUrl: string, statement: string): Promise<void> {
  const client = new pg.Client({ connectionString: databaseUrl, connectionTimeoutMillis: 5000 });
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

function getDatabaseIdentifier(databaseUrl: string): string {
  return pg.escapeIdentifier(decodeURIComponent(new URL(databaseUrl).pathname.slice(1)));
}

export async function ensureDatabase(databaseUrl: string): Promise<void> {
  try {
    await executeSql(databaseUrl, 'SELECT 1');
  } catch (error) {
    if (!(error instanceof pg.DatabaseError) || error.code !== UNDEFINED_DATABASE_CODE) throw error;
    await executeSql(
      replaceDatabaseName(databaseUrl, 'postgres'),
      `CREATE DATABASE ${getDatabaseIdentifier(databaseUrl)}`,
    );
  }
}

export function dropDatabase(databaseUrl: string): Promise<void> {
  return executeSql(
    replaceDatabaseName(databaseUrl, 'postgres'),
    `DROP DATABASE ${getDatabaseIdentifier(databaseUrl)} WITH (FORCE)`,
  );
}
