import { migrateDatabase } from '@headgate/server/db/migrate';
import { describeError } from '@headgate/server/errors';
import closeWithGrace from 'close-with-grace';
import { DEMO_PASSWORD, demoAccounts } from './accounts';
import { startConsole } from './console';
import { startControlServer } from './controlServer';
import { ensureDatabase } from './database';
import { startPhoneLink } from './fakes/phoneLink';
import { prebuildPreview, startPhoneBundler, startPreviewBundler, waitForBundler } from './metro';
import { assertPortFree, getLanAddress } from './network';
import { defaultScenarioNames } from './scenarios';
import { prepareDemoData } from './seed';
import { createDevServer, loadDevConfig } from './server';
import { startSimulator } from './simulator';

async function startDevelopment(isPhoneMode: boolean): Promise<void> {
  const config = loadDevConfig(process.env);
  const bundlerPort = Number(process.env.PREVIEW_PORT ?? 8081);
  const publicHost = isPhoneMode ? getLanAddress() : '127.0.0.1';
  const serverUrl = `http://${publicHost}:${config.port}`;
  await assertPortFree(config.port, 'PORT');
  await assertPortFree(bundlerPort, 'PREVIEW_PORT');
  await ensureDatabase(config.databaseUrl).catch((cause: unknown) => {
    const example = 'postgres://USER:PASSWORD@127.0.0.1:5432/headgate_dev';
    throw new Error(
      `Cannot use PostgreSQL (${describeError(cause)}). Start it, or set DATABASE_URL=${example}`,
      { cause },
    );
  });
  await migrateDatabase(config.databaseUrl);

  const { app, context, jobRunner } = await createDevServer(config);
  const demo = await prepareDemoData(context);
  await app.listen({ host: isPhoneMode ? '0.0.0.0' : config.host, port: config.port });
  const activeScenarios = new Set(defaultScenarioNames);
  await startSimulator(demo, serverUrl, activeScenarios);
  jobRunner.start();

  const phoneLink = await startPhoneLink(config.port);
  const controlUrl = await startControlServer(demo, activeScenarios, phoneLink);
  const bundler = isPhoneMode
    ? startPhoneBundler(bundlerPort, serverUrl)
    : startPreviewBundler(bundlerPort, phoneLink.url, controlUrl);
  process.once('exit', () => bundler.kill());
  const shutdown = closeWithGrace({ delay: 3000, logger: false }, async ({ err }) => {
    if (err) console.error(err);
    await app.close();
  });
  bundler.once('exit', () => shutdown.close());

  await waitForBundler(bundlerPort);
  if (!isPhoneMode) {
    console.log('Bundling the app…');
    await prebuildPreview(bundlerPort);
  }
  const consoleUrl = await startConsole(serverUrl);
  console.log(`
Headgate is running. Ctrl-C stops it.
  ${isPhoneMode ? `Metro    http://${publicHost}` : 'App      http://localhost'}:${bundlerPort}
  Console  ${consoleUrl} (as ${demoAccounts.admin.email})
  API      ${serverUrl}
  Sign in  ${demoAccounts.lead.email} / ${DEMO_PASSWORD} (other roles: dev/README.md)
`);
}

await startDevelopment(process.argv.includes('--phone')).catch((error: unknown) => {
  console.error(describeError(error));
  process.exit(1);
});
