import fastifyCors from '@fastify/cors';
import type { OnvifSettings } from '@headgate/domain';
import fastify, { type FastifyReply, type FastifyRequest } from 'fastify';
import { HOME_POSITION, loadFootage, SEGMENT_DURATION_MS, STEERABLE_SCENE } from './footage';
import { createMotor } from './motor';
import { handleOnvifRequest, type PtzCall } from './onvifDevice';
import type { CameraPosition } from './scene';
import type { SceneName } from './structures';

const PLAYLIST_SEGMENT_COUNT = 12;
const ONVIF_PATH = '/onvif/device_service';

interface SimulatedCameraOptions {
  host?: string;
  scene?: SceneName;
  position?: CameraPosition;
  onPtzCall?: (call: PtzCall) => void;
  /** Runs before each request is handled. It simulates a fault by replying or by waiting. */
  interceptRequest?: (request: FastifyRequest, reply: FastifyReply) => unknown;
}

interface SimulatedCamera {
  streamUrl: string;
  onvif: OnvifSettings;
  close: () => Promise<void>;
}

function formatPlaylist(sequences: number[]): string {
  return [
    '#EXTM3U',
    '#EXT-X-VERSION:7',
    '#EXT-X-TARGETDURATION:1',
    // Three segments, which makes steering about as responsive as with Low-Latency HLS.
    '#EXT-X-SERVER-CONTROL:HOLD-BACK=1.5',
    '#EXT-X-INDEPENDENT-SEGMENTS',
    `#EXT-X-MEDIA-SEQUENCE:${sequences[0]}`,
    '#EXT-X-MAP:URI="init.mp4"',
    ...sequences.map((sequence) => `#EXTINF:${SEGMENT_DURATION_MS / 1000},\n${sequence}.m4s`),
    '',
  ].join('\n');
}

/** Starts a camera on a free port. It serves live HLS of a drawn scene, which ONVIF requests steer. */
export async function startSimulatedCamera({
  host = '127.0.0.1',
  scene = STEERABLE_SCENE,
  position = HOME_POSITION,
  onPtzCall,
  interceptRequest,
}: SimulatedCameraOptions = {}): Promise<SimulatedCamera> {
  const footage = await loadFootage(scene);
  const motor = createMotor(position);
  const positionsBySequence = new Map<number, CameraPosition>();
  const startMs = performance.now();
  let nextSequence = 0;

  function recordDueSegments(): void {
    const endSequence = PLAYLIST_SEGMENT_COUNT + (performance.now() - startMs) / SEGMENT_DURATION_MS;
    for (; nextSequence < endSequence; nextSequence++) {
      positionsBySequence.set(nextSequence, motor.getPosition());
      positionsBySequence.delete(nextSequence - 2 * PLAYLIST_SEGMENT_COUNT);
    }
  }

  const app = fastify({ forceCloseConnections: true });
  const getOnvifSettings = (): OnvifSettings => ({
    url: app.listeningOrigin + ONVIF_PATH,
    username: 'operator',
    password: 'simulated-camera',
  });
  await app.register(fastifyCors);
  app.addContentTypeParser('application/soap+xml', { parseAs: 'string' }, (_request, body, done) =>
    done(null, body),
  );
  app.addHook('preHandler', async (request, reply) => {
    reply.header('cache-control', 'no-store');
    await interceptRequest?.(request, reply);
    recordDueSegments();
  });
  app.get('/index.m3u8', (_request, reply) =>
    reply
      .type('application/vnd.apple.mpegurl')
      .send(formatPlaylist([...positionsBySequence.keys()].slice(-PLAYLIST_SEGMENT_COUNT))),
  );
  app.get('/init.mp4', (_request, reply) => reply.type('video/mp4').send(footage.initSegment));
  app.get<{ Params: { sequence: string } }>('/:sequence.m4s', ({ params }, reply) => {
    const sequence = Number(params.sequence);
    const recordedPosition = positionsBySequence.get(sequence);
    return recordedPosition
      ? reply.type('video/mp4').send(footage.createSegment(recordedPosition, sequence))
      : reply.code(404).send();
  });
  app.post<{ Body: string }>(ONVIF_PATH, ({ body }, reply) => {
    const { status, xml } = handleOnvifRequest(body, getOnvifSettings(), (call) => {
      motor.setVelocity(call.velocity);
      onPtzCall?.(call);
    });
    return reply.code(status).type('application/soap+xml').send(xml);
  });

  await app.listen({ host, port: 0 });
  return {
    streamUrl: `${app.listeningOrigin}/index.m3u8`,
    onvif: getOnvifSettings(),
    close: () => app.close(),
  };
}
