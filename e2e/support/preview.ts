import { fileURLToPath } from 'node:url';
import fastifyStatic from '@fastify/static';
import fastify from 'fastify';

/** Serves the output of `npm run build:preview` on a free port. */
export async function startPreviewServer() {
  const app = fastify({ forceCloseConnections: true });
  await app.register(fastifyStatic, {
    root: fileURLToPath(new URL('../../dev/preview/dist', import.meta.url)),
  });
  return { url: await app.listen({ host: '127.0.0.1', port: 0 }), close: () => app.close() };
}
