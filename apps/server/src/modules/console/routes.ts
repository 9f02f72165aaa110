import { existsSync } from 'node:fs';
import { join } from 'node:path';
import fastifyStatic from '@fastify/static';
import type { ServerModule } from '../../context';
import { ApiError } from '../../errors';

/** The files hold no data; the API routes that the console calls check the role. */
const routeOptions = { config: { access: 'public' }, logLevel: 'warn', schema: { hide: true } } as const;

export const consoleModule: ServerModule = {
  async registerRoutes(app, { config }) {
    // The plugin's own routes cannot declare `config.access`.
    await app.register(fastifyStatic, { serve: false });

    for (const path of ['/', '/admin'])
      app.get(path, routeOptions, (_request, reply) => reply.redirect('/admin/'));

    // Asset names contain a hash of their content.
    app.get<{ Params: { fileName: string } }>('/admin/assets/:fileName', routeOptions, ({ params }, reply) =>
      reply.sendFile(params.fileName, join(config.consoleDirectory, 'assets'), {
        immutable: true,
        maxAge: '1y',
      }),
    );

    // Every other path is a route of the single-page app.
    app.get('/admin/*', routeOptions, (_request, reply) => {
      if (!existsSync(config.consoleDirectory))
        throw new ApiError('NOT_FOUND', 'the console is not built; run `npm run build`');
      return reply
        .header('cache-control', 'no-cache')
        .sendFile('index.html', config.consoleDirectory, { cacheControl: false });
    });
  },
};
