import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { DEMO_PASSWORD, demoAccounts } from '@headgate/dev/accounts';
import { createDevServer, loadDevConfig } from '@headgate/dev/server';
import { MINUTE_MS, toEpochMs } from '@headgate/domain';
import { createUser } from '../src/modules/users/service';
import { createApiClient } from './apiClient';
import { createTestDistrict, signIn } from './testDistrict';

export const TEST_DATE = '2027-07-13';

/** Returns the UTC instant of `time` (`HH:mm` or `HH:mm:ss`) on `TEST_DATE`. */
export function getTestInstant(time) {
  return new Date(`${TEST_DATE}T${time}Z`).toISOString();
}

/** A settable clock that stands still, or with `isRunning` advances in real time. */
export function createTestClock({ isRunning = false } = {}) {
  const getElapsedMs = () => (isRunning ? Date.now() : 0);
  let offsetMs = 0;
  const clock = {
    now: () => offsetMs + getElapsedMs(),
    setTime: (instant) => void (offsetMs = toEpochMs(instant) - getElapsedMs()),
  };
  clock.setTime(getTestInstant('09:00'));
  return clock;
}

/** Starts an in-process server on a free port with one administrator. Jobs run only on request. */
export async function startTestServer(databaseUrl, { clock = createTestClock(), environment = {} } = {}) {
  const mediaDirectory = await mkdtemp(join(tmpdir(), 'headgate-media-'));
  const config = loadDevConfig({
    DATABASE_URL: databaseUrl,
    MEDIA_DIRECTORY: mediaDirectory,
    LOG_LEVEL: 'error',
    ...environment,
  });
  const instances = [];

  async function startInstance() {
    const instance = await createDevServer(config, clock);
    instances.push(instance);
    return { ...instance, url: await instance.app.listen({ host: '127.0.0.1', port: 0 }) };
  }
  const stopInstances = () => Promise.all(instances.splice(0).map(({ app }) => app.close()));

  const server = {
    ...(await startInstance()),
    clock,
    startInstance,
    anonymous: createApiClient(() => server.url),
    query: async (text, values?) => (await server.context.db.$client.query(text, values)).rows,
    addDistrict: (values?) => createTestDistrict(server, values),
    /** Runs every job once, on all instances concurrently. */
    runJobs: () => Promise.all(instances.map(({ jobRunner }) => jobRunner.runOnce())),
    /** Advances the clock with the server up: jobs run at least every 5 minutes and at `instant`. */
    async advanceTo(instant) {
      await server.runJobs();
      while (clock.now() < toEpochMs(instant)) {
        clock.setTime(Math.min(clock.now() + 5 * MINUTE_MS, toEpochMs(instant)));
        await server.runJobs();
      }
    },
    /** Stops every instance and starts a new one at `instant`, without running its jobs. */
    async restartAt(instant) {
      await stopInstances();
      clock.setTime(instant);
      Object.assign(server, await startInstance());
    },
    async stop() {
      await stopInstances();
      await rm(mediaDirectory, { recursive: true });
    },
  };
  await createUser(server.context, { ...demoAccounts.admin, password: DEMO_PASSWORD, districtIds: [] });
  return Object.assign(server, { admin: await signIn(() => server.url, demoAccounts.admin.email) });
}
