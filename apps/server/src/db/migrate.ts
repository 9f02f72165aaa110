import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import pg from 'pg';
import { MIGRATION_DIRECTORY } from '../config';

export async function migrateDatabase(connectionString: string): Promise<void> {
  const client = new pg.Client({ connectionString, connectionTimeoutMillis: 10_000 });
  await client.connect();
  try {
    // The migrator is not safe to run from two instances at once. Disconnecting releases the lock.
    await client.query(`SELECT pg_advisory_lock(hashtext('headgate_migrations'))`);
    await migrate(drizzle({ client }), { migrationsFolder: MIGRATION_DIRECTORY });
  } finally {
    await client.end();
  }
}
