import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { defaultScenarioNames } from '@headgate/dev/scenarios';
import { prepareDemoData } from '@headgate/dev/seed/index';
import { createDevServer, loadDevConfig } from '@headgate/dev/server';
import { startSimulator } from '@headgate/dev/simulator/index';
import { createTestDatabase } from './database';

/** Starts the demo district with its simulator, as `npm run dev` does, on a new database. */
export async function startDemoServer() {
  const database = await createTestDatabase();
  const mediaDirectory = await mkdtemp(join(tmpdir(), 'headgate-media-'));
  const server = await createDevServer(
    loadDevConfig({ DATABASE_URL: database.url, MEDIA_DIRECTORY: mediaDirectory, LOG_LEVEL: 'error' }),
  );
  const demo = await prepareDemoData(server.context);
  const url = await server.app.listen({ host: '127.0.0.1', port: 0 });
  const activeScenarios = new Set(defaultScenarioNames);
  await startSimulator(demo, url, activeScenarios);
  server.jobRunner.start();
  return {
    ...server,
    url,
    demo,
    activeScenarios,
    async stop() {
      await server.app.close();
      await Promise.all([database.drop(), rm(mediaDirectory, { recursive: true })]);
    },
  };
}
