import type { PtzVelocity } from '@headgate/domain';

/** Share of the travel in which a resting thumb moves nothing. */
const DEAD_ZONE = 0.2;

/** `x` and `y` are the thumb's offset from the centre, in screen directions, where 1 is the knob's full travel. */
export function getJoystickVelocity(x: number, y: number): Pick<PtzVelocity, 'pan' | 'tilt'> {
  const distance = Math.hypot(x, y);
  if (distance <= DEAD_ZONE) return { pan: 0, tilt: 0 };
  const speed = Math.min(1, (distance - DEAD_ZONE) / (1 - DEAD_ZONE));
  // Tenths, so that a trembling thumb causes no extra requests. Adding zero turns -0 into 0.
  const toAxisVelocity = (offset: number): number => Math.round((offset / distance) * speed * 10) / 10 + 0;
  return { pan: toAxisVelocity(x), tilt: toAxisVelocity(-y) };
}
