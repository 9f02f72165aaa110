import { MINUTE_MS, SECOND_MS } from '@headgate/domain';
import pLimit, { type LimitFunction } from 'p-limit';
import type { ServerContext } from '../../context';
import { ApiError } from '../../errors';
import { decryptOnvifSettings } from './credentials';
import { OnvifClient } from './onvifClient';
import type { CameraRow } from './repository';

export const CAMERA_TIMEOUT_MS = 4 * SECOND_MS;
/** A session holds the camera's clock offset and profile, which change when the camera restarts. */
const MAX_IDLE_MS = 5 * MINUTE_MS;

interface Session {
  enqueue: LimitFunction;
  lastUsedMs: number;
  connection?: { client: OnvifClient; encryptedOnvif: string };
}

const sessionsByInstance = new WeakMap<ServerContext, Map<string, Session>>();

function getSession(context: ServerContext, cameraId: string): Session {
  const sessions = sessionsByInstance.get(context) ?? new Map<string, Session>();
  const session = sessions.get(cameraId) ?? { enqueue: pLimit(1), lastUsedMs: 0 };
  sessionsByInstance.set(context, sessions.set(cameraId, session));
  return session;
}

/**
 * Runs `operation` with a connected client, after this instance's earlier operations on `camera`.
 * Waiting, connecting and the operation share one `CAMERA_TIMEOUT_MS`.
 */
export async function runOnvifOperation(
  context: ServerContext,
  { id, encryptedOnvif }: CameraRow,
  operation: (client: OnvifClient, signal: AbortSignal) => Promise<void>,
): Promise<void> {
  if (!encryptedOnvif) throw new ApiError('PTZ_UNSUPPORTED', `camera ${id} has no ONVIF settings`);
  const settings = decryptOnvifSettings(encryptedOnvif, context.config.encryptionKey);
  if (!settings) {
    throw new ApiError(
      'PTZ_UNSUPPORTED',
      `the ONVIF settings of camera ${id} were saved with another ENCRYPTION_KEY`,
    );
  }
  const session = getSession(context, id);
  const signal = AbortSignal.timeout(CAMERA_TIMEOUT_MS);

  await session.enqueue(async () => {
    const idleMs = context.clock.now() - session.lastUsedMs;
    session.lastUsedMs = context.clock.now();
    if (
      session.connection?.encryptedOnvif !== encryptedOnvif ||
      session.connection.client.isClosed ||
      idleMs > MAX_IDLE_MS
    ) {
      session.connection = { client: new OnvifClient(settings), encryptedOnvif };
      await session.connection.client.connect(signal);
    }
    await operation(session.connection.client, signal);
  });
}
