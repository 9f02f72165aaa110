import { fileURLToPath } from 'node:url';
import { systemClock } from '@headgate/server/adapters/clock';
import { createRelayPushSender } from '@headgate/server/adapters/pushSender';
import { createServer, type Server } from '@headgate/server/app';
import { loadConfig, type ServerConfig } from '@headgate/server/config';
import { getDevDatabaseUrl } from './database';
import { generatedTileSource } from './fakes/basemap';

export const DEV_ENCRYPTION_KEY = Buffer.alloc(32, 'headgate-dev').toString('base64');

export function loadDevConfig(environment: NodeJS.ProcessEnv): ServerConfig {
  return loadConfig({
    DATABASE_URL: getDevDatabaseUrl(),
    ENCRYPTION_KEY: DEV_ENCRYPTION_KEY,
    LOG_LEVEL: 'warn',
    MEDIA_DIRECTORY: fileURLToPath(new URL('.data/media', import.meta.url)),
    ...environment,
  });
}

/** The production server with the development stand-ins handed in. */
export function createDevServer(config: ServerConfig, clock = systemClock): Promise<Server> {
  return createServer({
    config,
    clock,
    tileSource: generatedTileSource,
    pushSender: createRelayPushSender(config.pushRelayUrl),
  });
}
