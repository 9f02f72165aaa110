import { randomBytes } from 'node:crypto';
import {
  dropDatabase,
  ensureDatabase,
  executeSql,
  getDevDatabaseUrl,
  replaceDatabaseName,
} from '@headgate/dev/database';
import { migrateDatabase } from '../src/db/migrate';

/** Creates a database with a random name on the server of `DATABASE_URL`. Benchmarks need `isDurable`. */
export async function createTestDatabase({ isMigrated = true, isDurable = false } = {}) {
  const name = `headgate_test_${randomBytes(6).toString('hex')}`;
  const url = replaceDatabaseName(getDevDatabaseUrl(), name);
  await ensureDatabase(url);
  if (!isDurable) await executeSql(url, `ALTER DATABASE ${name} SET synchronous_commit = off`);
  if (isMigrated) await migrateDatabase(url);
  return {
    url,
    drop: () => dropDatabase(url),
    // A single statement defers the foreign key checks to its end, and is faster than TRUNCATE on small tables.
    deleteAllRows: () =>
      executeSql(
        url,
        `DO $$ BEGIN EXECUTE (
          SELECT 'WITH ' || string_agg(format('%I AS (DELETE FROM %I)', 'delete_' || tablename, tablename), ', ') || ' SELECT 1'
          FROM pg_tables WHERE schemaname = 'public'
        ); END $$`,
      ),
  };
}
