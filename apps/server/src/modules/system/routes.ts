import * as z from 'zod';
import type { ServerModule } from '../../context';

export const systemModule: ServerModule = {
  registerRoutes(app, { db }) {
    app.get(
      '/health',
      {
        config: { access: 'public' },
        logLevel: 'warn',
        schema: { response: { 200: z.object({ status: z.string() }) } },
      },
      async () => {
        await db.$client.query('SELECT 1');
        return { status: 'ok' };
      },
    );

    app.get('/openapi.json', { config: { access: 'public' } }, () => Promise.resolve(app.swagger()));
  },
};
