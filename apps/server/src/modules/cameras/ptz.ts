import { isZeroVelocity, MINUTE_MS, type PtzVelocity, SECOND_MS, toEpochMs } from '@headgate/domain';
import type { ServerContext } from '../../context';
import { ApiError } from '../../errors';
import type { Job } from '../../jobs/jobRunner';
import { CAMERA_TIMEOUT_MS, runOnvifOperation } from './onvifSessions';
import { cancelScheduledStop, claimDueStops, scheduleStop } from './ptzRepository';
import type { CameraRow } from './repository';

const STOP_RETRY_INTERVAL_MS = CAMERA_TIMEOUT_MS + SECOND_MS;
const STOP_RETRY_PERIOD_MS = 10 * MINUTE_MS;

async function stopCamera(context: ServerContext, camera: CameraRow): Promise<void> {
  await runOnvifOperation(context, camera, (client, signal) => client.sendStop(signal));
  await cancelScheduledStop(context.db, camera);
}

/** Resolves when the camera has accepted `velocity`. */
export async function steerCamera(
  context: ServerContext,
  camera: CameraRow,
  velocity: PtzVelocity,
): Promise<void> {
  if (!camera.ptz) throw new ApiError('PTZ_UNSUPPORTED', `camera ${camera.id} has ptz set to false`);
  if (isZeroVelocity(velocity)) return stopCamera(context, camera);

  const requestedAtMs = context.clock.now();
  await runOnvifOperation(context, camera, async (client, signal) => {
    // Before the move, so that another instance stops the camera if this one crashes.
    await scheduleStop(context.db, camera.id, requestedAtMs);
    try {
      await client.sendMove(velocity, signal);
    } finally {
      // And after it, because another instance's Stop may have overtaken the move.
      await scheduleStop(context.db, camera.id, requestedAtMs);
    }
  });
}

/** Stops cameras whose client fell silent: some cameras ignore the timeout of ContinuousMove. */
export const ptzWatchdogJob: Job = {
  name: 'ptzWatchdog',
  intervalMs: 100,
  async run(context) {
    const { db, clock, logger } = context;
    const nowMs = clock.now();
    for (const camera of await claimDueStops(db, nowMs, nowMs + STOP_RETRY_INTERVAL_MS)) {
      // Not awaited, so that a camera that hangs delays no other camera's Stop.
      stopCamera(context, camera).catch((error: unknown) =>
        logger.warn({ err: error, cameraId: camera.id }, 'the camera did not confirm Stop'),
      );
      const isLastAttempt = nowMs - toEpochMs(camera.ptzRequestedAt ?? 0) > STOP_RETRY_PERIOD_MS;
      if (isLastAttempt) await cancelScheduledStop(db, camera);
    }
  },
};
