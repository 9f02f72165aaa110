import fastifyCompress from '@fastify/compress';
import fastifyCors from '@fastify/cors';
import fastifyHelmet from '@fastify/helmet';
import fastifySwagger from '@fastify/swagger';
import { SERVER_TIME_HEADER } from '@headgate/domain';
import { jsonSchemaTransform, serializerCompiler, validatorCompiler } from 'fastify-type-provider-zod';
import manifest from '../../package.json' with { type: 'json' };
import type { HttpServer, ServerContext } from '../context';

export const MAX_JSON_BODY_BYTES = 1024 * 1024;

export async function registerHttpPlugins(
  app: HttpServer,
  { clock, shutdownSignal }: ServerContext,
): Promise<void> {
  app.setValidatorCompiler(validatorCompiler);
  app.setSerializerCompiler(serializerCompiler);

  await app.register(fastifyHelmet, {
    // WebView pages have no origin of their own and load tiles and media from here.
    crossOriginResourcePolicy: { policy: 'cross-origin' },
    // TLS ends at the reverse proxy; upgrading requests would break the console on plain HTTP.
    contentSecurityPolicy: { directives: { upgradeInsecureRequests: null } },
  });
  // Credentials are bearer tokens, never cookies, so a foreign origin gains nothing.
  await app.register(fastifyCors, {
    methods: ['GET', 'HEAD', 'POST', 'PUT', 'PATCH', 'DELETE'],
    exposedHeaders: [SERVER_TIME_HEADER],
    maxAge: 7200,
  });
  await app.register(fastifyCompress, { encodings: ['br', 'gzip'], globalDecompression: false });
  await app.register(fastifySwagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Headgate API', version: manifest.version },
      components: { securitySchemes: { bearer: { type: 'http', scheme: 'bearer' } } },
    },
    transform(route) {
      const { schema, url } = jsonSchemaTransform(route);
      const access = route.route.config?.access;
      return {
        url,
        schema: { ...schema, security: access === 'public' ? [] : [{ bearer: [] }], 'x-access': access },
      };
    },
  });

  app.addHook('onRequest', ({ headers }, _reply, done) => {
    // HTTP clients send a default Content-Type on bodiless POST requests, which Fastify would reject.
    if (!headers['transfer-encoding'] && !Number(headers['content-length'])) delete headers['content-type'];
    done();
  });
  app.addHook('onSend', (_request, reply, _payload, done) => {
    reply.header(SERVER_TIME_HEADER, clock.now());
    // A cached gate position would look current.
    if (!reply.hasHeader('cache-control')) reply.header('cache-control', 'no-store');
    // A keep-alive connection would hold the shutdown until it times out.
    if (shutdownSignal.aborted) reply.header('connection', 'close');
    done();
  });
}
