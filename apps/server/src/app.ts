import './timeZoneRules';
import { setMaxListeners } from 'node:events';
import fastify from 'fastify';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';
import type { HttpServer, ServerContext, ServerDependencies } from './context';
import { ChangeBus } from './db/changeBus';
import { createDatabasePool } from './db/client';
import { createJobRunner, type JobRunner } from './jobs/jobRunner';
import { serverModules } from './modules';
import { registerAuthorization } from './plugins/authorization';
import { registerErrorHandling, sendError, serializeError } from './plugins/errorHandling';
import { MAX_JSON_BODY_BYTES, registerHttpPlugins } from './plugins/http';

const REQUEST_DRAIN_TIMEOUT_MS = 3000;

export interface Server {
  app: HttpServer;
  context: ServerContext;
  /** Stopped until the entry point calls `start`. */
  jobRunner: JobRunner;
}

/** Builds the server on a migrated database. `app.close()` releases everything. */
export async function createServer(dependencies: ServerDependencies): Promise<Server> {
  const { config } = dependencies;
  const app: HttpServer = fastify({
    logger: { level: config.logLevel, serializers: { err: serializeError } },
    bodyLimit: MAX_JSON_BODY_BYTES,
    trustProxy: config.trustProxy,
    frameworkErrors: sendError,
  }).withTypeProvider<ZodTypeProvider>();

  const pool = createDatabasePool(config.databaseUrl, (error) =>
    app.log.warn({ err: error }, 'database connection lost'),
  );
  const changeBus = new ChangeBus(config.databaseUrl, pool.db, app.log);
  const shutdownController = new AbortController();
  setMaxListeners(0, shutdownController.signal);
  const context: ServerContext = {
    ...dependencies,
    db: pool.db,
    runTransaction: pool.runTransaction,
    changeBus,
    logger: app.log,
    shutdownSignal: shutdownController.signal,
  };
  const jobRunner = createJobRunner(
    context,
    serverModules.flatMap(({ jobs }) => jobs ?? []),
  );

  app.addHook('preClose', async () => {
    shutdownController.abort();
    // Node does not treat a connection that has sent no request as idle, and would wait for it.
    setTimeout(() => app.server.closeAllConnections(), REQUEST_DRAIN_TIMEOUT_MS).unref();
    await jobRunner.stop();
  });
  app.addHook('onClose', async () => {
    await changeBus.close();
    await pool.close();
  });

  await registerHttpPlugins(app, context);
  registerErrorHandling(app);
  registerAuthorization(app, context);
  for (const { registerRoutes } of serverModules) {
    await app.register(async (scope: HttpServer) => registerRoutes(scope, context));
  }
  await app.ready();
  await changeBus.connect();
  return { app, context, jobRunner };
}
