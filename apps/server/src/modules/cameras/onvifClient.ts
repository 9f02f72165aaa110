import http from 'node:http';
import https from 'node:https';
import { addAbortSignal } from 'node:stream';
import { type OnvifSettings, type PtzVelocity, SECOND_MS } from '@headgate/domain';
import { Cam } from 'onvif';
import { ApiError, describeError } from '../../errors';

/** Longer than the client's repeat interval, so that a held joystick moves the camera without pauses. */
const MOVE_TIMEOUT_MS = SECOND_MS;
const MAX_RESPONSE_BYTES = 512 * 1024;
const MAX_CAUSE_LENGTH = 200;

/** Returns an agent whose sockets close when `controller` aborts, and which aborts it on an oversized response. */
function createBoundedAgent(isSecure: boolean, controller: AbortController): http.Agent {
  const agent: http.Agent = isSecure ? new https.Agent() : new http.Agent();
  const createConnection = agent.createConnection.bind(agent);
  agent.createConnection = (...parameters) => {
    const socket = createConnection(...parameters);
    let byteCount = 0;
    socket?.on('data', (chunk: Buffer) => {
      byteCount += chunk.length;
      if (byteCount > MAX_RESPONSE_BYTES)
        controller.abort(new Error(`response exceeds ${MAX_RESPONSE_BYTES} bytes`));
    });
    // The library's fallback requests continue after an abort, and their sockets fail before a request listens.
    socket?.on('error', () => socket.destroy());
    return socket && addAbortSignal(controller.signal, socket);
  };
  return agent;
}

/**
 * A session with one camera. A call rejects with `CAMERA_UNREACHABLE` when it fails or its `signal` aborts,
 * which also closes the session: the library's own timeout does not cover every way in which a call can hang.
 */
export class OnvifClient {
  private readonly controller = new AbortController();
  private readonly device: Cam;

  constructor({ url, username, password }: OnvifSettings) {
    const { protocol, hostname, port, pathname } = new URL(url);
    const useSecure = protocol === 'https:';
    this.device = new Cam({
      hostname: hostname.replace(/^\[|\]$/g, ''),
      port: Number(port) || undefined,
      path: pathname === '/' ? undefined : pathname,
      username,
      password,
      useSecure,
      agent: createBoundedAgent(useSecure, this.controller),
      // A camera behind NAT announces its private address.
      preserveAddress: true,
      autoconnect: false,
    });
  }

  get isClosed(): boolean {
    return this.controller.signal.aborted;
  }

  connect(signal: AbortSignal): Promise<void> {
    // The library reports a refused GetProfiles, the usual result of a wrong password, only as a warning.
    let warning = 'the camera has no media profile';
    this.device.on('warning', (message: string) => (warning = message));
    return this.runOperation('connect', signal, (callback) =>
      this.device.connect((error) =>
        callback(error || (this.device.activeSource ? null : new Error(warning))),
      ),
    );
  }

  sendMove({ pan, tilt, zoom }: PtzVelocity, signal: AbortSignal): Promise<void> {
    return this.runOperation('ContinuousMove', signal, (callback) =>
      this.device.continuousMove({ x: pan, y: tilt, zoom, timeout: MOVE_TIMEOUT_MS }, callback),
    );
  }

  sendStop(signal: AbortSignal): Promise<void> {
    return this.runOperation('Stop', signal, (callback) =>
      this.device.stop({ panTilt: true, zoom: true }, callback),
    );
  }

  private async runOperation(
    name: string,
    signal: AbortSignal,
    startOperation: (callback: (error: unknown) => void) => void,
  ): Promise<void> {
    const listenerController = new AbortController();
    try {
      await new Promise<void>((resolve, reject) => {
        for (const source of [signal, this.controller.signal]) {
          source.throwIfAborted();
          source.addEventListener('abort', () => reject(source.reason), {
            signal: listenerController.signal,
          });
        }
        startOperation((error) => (error ? reject(error) : resolve()));
      });
    } catch (error) {
      this.controller.abort();
      // A socket error's message contains the camera's address, which is write-only.
      const { syscall, code } = error as NodeJS.ErrnoException;
      const cause = syscall ? code : describeError(error).slice(0, MAX_CAUSE_LENGTH);
      throw new ApiError('CAMERA_UNREACHABLE', `ONVIF ${name} failed: ${cause}`);
    } finally {
      listenerController.abort();
    }
  }
}
