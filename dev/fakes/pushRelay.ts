import { EventEmitter, once } from 'node:events';
import fastify from 'fastify';
import * as z from 'zod';

const notificationSchema = z.looseObject({
  notif_id: z.string(),
  tokens: z.array(z.string()).min(1),
  platform: z.literal([1, 2]),
});
const requestSchema = z.object({ notifications: z.array(notificationSchema).min(1).max(100) });

/**
 * `down` drops the connection, `slow` withholds the response until the mode changes, `error` responds with 500,
 * `failing` responds with 200 and logs every push as failed, and `iosDisabled` drops iOS pushes without a log entry.
 */
type RelayMode = 'up' | 'down' | 'slow' | 'error' | 'failing' | 'iosDisabled';

interface FakePushRelay {
  /** The value for `PUSH_RELAY_URL`. */
  url: string;
  requestCount: number;
  lastAuthorization?: string | undefined;
  deliveredNotifications: z.infer<typeof notificationSchema>[];
  unregisteredTokens: Set<string>;
  setMode: (mode: RelayMode) => void;
  close: () => Promise<void>;
}

/** A stand-in for gorush's `POST /api/push` in sync mode, on a free loopback port. */
export async function startFakePushRelay(): Promise<FakePushRelay> {
  const app = fastify({ forceCloseConnections: true });
  const modeEmitter = new EventEmitter();
  let mode: RelayMode = 'up';

  app.post('/api/push', async (request, reply) => {
    relay.requestCount++;
    relay.lastAuthorization = request.headers.authorization;
    if (mode === 'slow') await once(modeEmitter, 'change');
    if (mode === 'down' || request.socket.destroyed) return reply.hijack().raw.destroy();
    if (mode === 'error') return reply.code(500).send();
    const { data, error } = requestSchema.safeParse(request.body);
    if (!data) return reply.code(400).send({ code: 400, message: error.message });

    const notifications = data.notifications.filter(
      ({ platform }) => mode !== 'iosDisabled' || platform !== 1,
    );
    const logs = [];
    for (const notification of notifications) {
      const isUnregistered = notification.tokens.some((token) => relay.unregisteredTokens.has(token));
      if (isUnregistered || mode === 'failing') {
        const reason = isUnregistered ? 'Unregistered' : 'ServiceUnavailable';
        logs.push({
          notif_id: notification.notif_id,
          type: 'failed-push',
          token: '**********',
          error: reason,
        });
      } else {
        relay.deliveredNotifications.push(notification);
      }
    }
    return { success: 'ok', counts: notifications.length, logs };
  });

  const relay: FakePushRelay = {
    url: `${await app.listen({ host: '127.0.0.1', port: 0 })}/api/push`,
    requestCount: 0,
    deliveredNotifications: [],
    unregisteredTokens: new Set(),
    setMode(newMode) {
      mode = newMode;
      modeEmitter.emit('change');
    },
    close: () => app.close(),
  };
  return relay;
}
