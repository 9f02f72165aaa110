import { test as baseTest, expect } from 'vitest';
import { createTestDatabase } from './database';
import { startTestServer } from './testServer';

export { getTestInstant } from './testServer';

/** Each test gets a new server on an empty database, with the clock at 09:00 UTC on `TEST_DATE`. */
export const test = baseTest.extend({
  database: [
    async ({}, provide) => {
      const database = await createTestDatabase();
      await provide(database);
      await database.drop();
    },
    { scope: 'file' },
  ],
  /** Configuration variables of `server`. */
  environment: ({}, provide) => provide({}),
  server: async ({ database, environment }, provide) => {
    await database.deleteAllRows();
    const server = await startTestServer(database.url, { environment });
    await provide(server);
    await server.stop();
  },
  district: async ({ server }, provide) => provide(await server.addDistrict()),
  lead: ({ district }, provide) => provide(district.lead),
  station: async ({ district }, provide) => provide(await district.addStation({ levelMax: 3, flowMax: 6 })),
  gate: async ({ district }, provide) => provide(await district.addGate()),
});

/** Returns the pattern of an error response, for `toMatchObject`. */
export function matchError(status, code, details?) {
  return { status, body: { code, ...(details && { details }) } };
}

/** Resolves when one of the server's transactions is waiting for a lock. */
export async function waitUntilBlocked(server) {
  await expect
    .poll(() =>
      server.query(
        "SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'",
      ),
    )
    .toHaveLength(1);
}
