import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import { fileURLToPath } from 'node:url';
import { DEMO_PASSWORD, demoAccounts } from '@headgate/dev/accounts';
import { DEV_ENCRYPTION_KEY } from '@headgate/dev/server';
import pg from 'pg';
import { createTestDatabase } from './database';
import { createTestDistrict, signIn } from './testDistrict';

const ROOT_DIRECTORY = fileURLToPath(new URL('../../..', import.meta.url));

/** Runs `create-admin` and the output of `npm run build` as separate processes on a new, empty database. */
export async function startProductionServer(environment = {}) {
  const database = await createTestDatabase({ isMigrated: false, isDurable: true });
  const mediaDirectory = await mkdtemp(join(tmpdir(), 'headgate-media-'));
  const env = {
    ...process.env,
    DATABASE_URL: database.url,
    ENCRYPTION_KEY: DEV_ENCRYPTION_KEY,
    MEDIA_DIRECTORY: mediaDirectory,
    PORT: '0',
    ...environment,
  };
  const { email, displayName } = demoAccounts.admin;
  execFileSync('npm', ['run', 'create-admin', '--', '--email', email, '--name', displayName], {
    cwd: ROOT_DIRECTORY,
    env,
    input: `${DEMO_PASSWORD}\n`,
  });
  const instances = [];

  async function startInstance(port = 0) {
    const child = spawn(process.execPath, ['apps/server/dist/main.js'], {
      cwd: ROOT_DIRECTORY,
      env: { ...env, PORT: String(port) },
      stdio: ['ignore', 'pipe', 'inherit'],
    });
    const exit = once(child, 'exit');
    const instance = {
      pid: child.pid,
      /** Resolves to `[exitCode, signal]`. */
      kill(signal = 'SIGTERM') {
        child.kill(signal);
        return exit;
      },
    };
    instances.push(instance);
    for await (const line of createInterface(child.stdout)) {
      instance.url = /Server listening at ([^"]+)/.exec(line)?.[1];
      if (instance.url) break;
    }
    if (!instance.url) throw new Error('the server exited before listening; run `npm run build` first');
    child.stdout.removeAllListeners('data').resume();
    return instance;
  }

  const pool = new pg.Pool({ connectionString: database.url }).on('error', () => {});
  const server = {
    ...(await startInstance()),
    clock: Date,
    databaseUrl: database.url,
    mediaDirectory,
    pool,
    startInstance,
    query: async (text, values?) => (await pool.query(text, values)).rows,
    addDistrict: (values?) => createTestDistrict(server, values),
    async stop() {
      await Promise.all([pool.end(), ...instances.map((instance) => instance.kill())]);
      await Promise.all([database.drop(), rm(mediaDirectory, { recursive: true })]);
    },
  };
  return Object.assign(server, { admin: await signIn(() => server.url, email) });
}
