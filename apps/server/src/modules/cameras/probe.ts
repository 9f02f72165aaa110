import { SECOND_MS } from '@headgate/domain';
import pLimit from 'p-limit';
import type { ServerContext } from '../../context';
import { describeError } from '../../errors';
import type { Job } from '../../jobs/jobRunner';
import { CAMERA_TIMEOUT_MS } from './onvifSessions';
import * as repository from './repository';
import { OFFLINE_FAILURE_COUNT, updateLockedCamera } from './service';

const PROBE_INTERVAL_MS = 30 * SECOND_MS;
const MAX_PLAYLIST_BYTES = 1024 * 1024;
const MAX_REDIRECT_COUNT = 3;
/** A restreamer's outage changes all its cameras at once, which must not exhaust the connection pool. */
const WRITE_CONCURRENCY = 2;

async function fetchWithinHost(url: URL, signal: AbortSignal, redirectCount = 0): Promise<Response> {
  const response = await fetch(url, { signal, redirect: 'manual' });
  const location = response.headers.get('location');
  if (response.ok || location === null) return response;
  const target = new URL(location, url);
  if (target.host !== url.host) throw new Error(`redirect to another host, ${target.host}`);
  if (redirectCount === MAX_REDIRECT_COUNT) throw new Error(`more than ${MAX_REDIRECT_COUNT} redirects`);
  return fetchWithinHost(target, signal, redirectCount + 1);
}

async function assertPlaylist(streamUrl: string, signal: AbortSignal): Promise<void> {
  const { ok, status, body } = await fetchWithinHost(new URL(streamUrl), signal);
  if (!ok || !body) throw new Error(`HTTP status ${status}`);
  const chunks: Uint8Array[] = [];
  let byteCount = 0;
  for await (const chunk of body as AsyncIterable<Uint8Array>) {
    byteCount += chunk.length;
    if (byteCount > MAX_PLAYLIST_BYTES) throw new Error(`playlist exceeds ${MAX_PLAYLIST_BYTES} bytes`);
    chunks.push(chunk);
  }
  if (!/^\s*#EXTM3U/.test(Buffer.concat(chunks).toString()))
    throw new Error('response does not start with #EXTM3U');
}

/** Returns the cause of the failure, or undefined if `streamUrl` serves a playlist. */
async function probeStream(streamUrl: string, shutdownSignal: AbortSignal): Promise<string | undefined> {
  const controller = new AbortController();
  const timer = setTimeout(
    () => controller.abort(new Error(`no playlist within ${CAMERA_TIMEOUT_MS} ms`)),
    CAMERA_TIMEOUT_MS,
  );
  shutdownSignal.addEventListener('abort', () => controller.abort(), { signal: controller.signal });
  try {
    await assertPlaylist(streamUrl, controller.signal);
    return undefined;
  } catch (error) {
    return describeError((error as Error).cause ?? error);
  } finally {
    clearTimeout(timer);
    // Releases the connections of unread responses.
    controller.abort();
  }
}

function recordProbe(
  { runTransaction, clock }: ServerContext,
  probedCamera: repository.CameraRow,
  probeFailureCount: number,
): Promise<void> {
  return runTransaction(async (tx) => {
    const camera = await repository.lockProbedCamera(tx, probedCamera);
    if (camera) await updateLockedCamera(tx, camera, { probeFailureCount }, clock.now());
  });
}

export const cameraProbeJob: Job = {
  name: 'cameraProbe',
  intervalMs: SECOND_MS,
  async run(context) {
    const { db, clock, logger, shutdownSignal } = context;
    const limitWrites = pLimit(WRITE_CONCURRENCY);

    async function probeCamera(camera: repository.CameraRow): Promise<void> {
      const cause = await probeStream(camera.streamUrl, shutdownSignal);
      const failureCount = cause ? Math.min(camera.probeFailureCount + 1, OFFLINE_FAILURE_COUNT) : 0;
      if (failureCount === camera.probeFailureCount || shutdownSignal.aborted) return;
      if (cause) logger.warn({ cameraId: camera.id, cause }, 'camera probe failed');
      await limitWrites(recordProbe, context, camera, failureCount);
    }

    await Promise.all((await repository.claimDueProbes(db, clock.now(), PROBE_INTERVAL_MS)).map(probeCamera));
  },
};
