import closeWithGrace from 'close-with-grace';
import { systemClock } from './adapters/clock';
import { createRelayPushSender } from './adapters/pushSender';
import { createDirectoryTileSource } from './adapters/tileSource';
import { createServer } from './app';
import { loadConfig } from './config';
import { migrateDatabase } from './db/migrate';
import { describeError } from './errors';

const SHUTDOWN_TIMEOUT_MS = 10_000;

try {
  const config = loadConfig(process.env);
  await migrateDatabase(config.databaseUrl);
  const { app, jobRunner } = await createServer({
    config,
    clock: systemClock,
    tileSource: await createDirectoryTileSource(config.tileDirectory),
    pushSender: createRelayPushSender(config.pushRelayUrl),
  });
  closeWithGrace({ delay: SHUTDOWN_TIMEOUT_MS }, async ({ err, signal }) => {
    if (err) app.log.error({ err }, 'shutting down after an uncaught error');
    else app.log.info({ signal }, 'shutting down');
    await app.close();
  });
  await app.listen({ host: config.host, port: config.port });
  jobRunner.start();
} catch (error) {
  console.error(`Headgate did not start: ${describeError(error)}`);
  process.exit(1);
}
