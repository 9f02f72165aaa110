import { isZeroVelocity, PTZ_REPEAT_INTERVAL_MS, type PtzVelocity, ZERO_VELOCITY } from '@headgate/domain';

/** Limits the request rate of a drag, and makes a tap move the camera by a visible step. */
const MIN_MOVE_DURATION_MS = 200;

/**
 * Returns a function that sets some axes of a camera's velocity. One request is in flight at a time, so that a
 * move never overtakes its stop, and each carries the current velocity: nothing is queued or sent again later.
 * `sendVelocity` handles its own errors.
 */
export function createPtzSender(
  sendVelocity: (velocity: PtzVelocity) => Promise<void>,
): (axes: Partial<PtzVelocity>) => void {
  let velocity = ZERO_VELOCITY;
  let isBusy = false;
  let repeatTimer: ReturnType<typeof setTimeout> | undefined;

  const isCurrent = ({ pan, tilt, zoom }: PtzVelocity): boolean =>
    pan === velocity.pan && tilt === velocity.tilt && zoom === velocity.zoom;

  async function sendCurrentVelocity(): Promise<void> {
    const sentVelocity = velocity;
    const isMoving = !isZeroVelocity(velocity);
    const repeatAtMs = performance.now() + PTZ_REPEAT_INTERVAL_MS;
    clearTimeout(repeatTimer);
    isBusy = true;
    await Promise.all([
      sendVelocity(sentVelocity),
      isMoving && new Promise((resolve) => setTimeout(resolve, MIN_MOVE_DURATION_MS)),
    ]);
    isBusy = false;
    if (!isCurrent(sentVelocity)) void sendCurrentVelocity();
    else if (isMoving)
      repeatTimer = setTimeout(() => void sendCurrentVelocity(), repeatAtMs - performance.now());
  }

  return (axes) => {
    const newVelocity = { ...velocity, ...axes };
    if (isCurrent(newVelocity)) return;
    velocity = newVelocity;
    if (!isBusy) void sendCurrentVelocity();
  };
}
