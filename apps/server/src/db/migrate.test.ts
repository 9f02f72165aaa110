import { cp, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import pg from 'pg';
import { expect, onTestFinished, test } from 'vitest';
import journal from '../../migrations/meta/_journal.json';
import { createTestDatabase } from '../../test/database';
import { MIGRATION_DIRECTORY } from '../config';
import { migrateDatabase } from './migrate';

/** Returns a new database that has the migrations before `tag`, and a client for it. */
async function createDatabaseBefore(tag) {
  const { url, drop } = await createTestDatabase({ isMigrated: false });
  const directory = await mkdtemp(join(tmpdir(), 'headgate-migrations-'));
  const client = new pg.Client(url);
  onTestFinished(async () => {
    await client.end();
    await Promise.all([drop(), rm(directory, { recursive: true })]);
  });
  await client.connect();
  await cp(MIGRATION_DIRECTORY, directory, { recursive: true });
  const entries = journal.entries.filter((entry) => entry.tag < tag);
  await writeFile(join(directory, 'meta/_journal.json'), JSON.stringify({ entries }));
  await migrate(drizzle({ client }), { migrationsFolder: directory });
  return { url, client };
}

test('two instances that apply 0007_metering_end together keep the stored stations', async () => {
  const { url, client } = await createDatabaseBefore('0007_metering_end');
  const { rows } = await client.query(`WITH district AS (
      INSERT INTO districts (name, currency, time_zone, fee_rates) VALUES ('Alder', 'USD', 'UTC', '[]') RETURNING id
    )
    INSERT INTO stations (district_id, name, lat, lng, kind) SELECT id, 'Gauge', 1, 2, 'level' FROM district
    RETURNING *`);
  expect(rows[0]).not.toHaveProperty('metering_ended_at');
  await Promise.all([migrateDatabase(url), migrateDatabase(url)]);
  expect((await client.query('TABLE stations')).rows).toEqual([{ ...rows[0], metering_ended_at: null }]);
});
