import { fastifySSE } from '@fastify/sse';
import { SECOND_MS, toIsoString } from '@headgate/domain';
import type { FastifyReply } from 'fastify';
import type { Actor, ServerModule } from '../../context';
import { districtParamsSchema } from '../../plugins/authorization';
import { type StreamClient, StreamHub } from './hub';

const HEARTBEAT_INTERVAL_MS = 15 * SECOND_MS;
/** A client that is further behind is disconnected, which bounds the memory that a stalled phone holds. */
const MAX_BUFFERED_BYTES = 1024 * 1024;

function createStreamClient(
  { sse, raw }: FastifyReply,
  actor: Actor,
  districtId: string,
  shutdownSignal: AbortSignal,
): StreamClient {
  // Each send under backpressure adds a `drain` listener.
  raw.setMaxListeners(0);
  return {
    actor,
    districtId,
    sendMessage(event, json) {
      if (!sse.isConnected) return;
      if (raw.writableLength > MAX_BUFFERED_BYTES) raw.destroy();
      else sse.send({ event, data: json }).catch(() => raw.destroy());
    },
    close() {
      const { socket } = raw;
      sse.close();
      // At any other time, the client may already be reusing the connection for its next request.
      if (shutdownSignal.aborted) socket?.end();
    },
  };
}

export function createStreamModule(featureModules: readonly ServerModule[]): ServerModule {
  const loaders: ServerModule['streamLoaders'] = {
    deletion: (_context, ids) => Promise.resolve(ids.map((id) => ({ data: { id } }))),
  };
  for (const { streamLoaders } of featureModules) Object.assign(loaders, streamLoaders);

  return {
    async registerRoutes(app, context) {
      // The hub serializes each message once for all clients.
      await app.register(fastifySSE, { serializer: String });
      const hub = new StreamHub(context, loaders);

      // A named event rather than the plugin's comment line, which EventSource clients cannot observe.
      const sendHeartbeat = (client: StreamClient): void =>
        client.sendMessage('heartbeat', JSON.stringify({ at: toIsoString(context.clock.now()) }));

      app.get(
        '/districts/:districtId/stream',
        {
          config: { access: 'district:read' },
          schema: { params: districtParamsSchema },
          sse: { kind: 'manual', heartbeat: false },
          exposeHeadRoute: false,
        },
        async ({ actor, params }, reply) => {
          // The client may have left, or shutdown begun, during authorization.
          if (reply.raw.destroyed || context.shutdownSignal.aborted) return reply.code(503).send();
          const client = createStreamClient(reply, actor, params.districtId, context.shutdownSignal);
          const heartbeatTimer = setInterval(sendHeartbeat, HEARTBEAT_INTERVAL_MS, client);
          hub.clients.add(client);
          reply.hijack();
          sendHeartbeat(client);
          await new Promise<void>((resolve) => reply.sse.onClose(resolve));
          clearInterval(heartbeatTimer);
          hub.clients.delete(client);
        },
      );
    },
  };
}
