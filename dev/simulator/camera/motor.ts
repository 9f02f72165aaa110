import { type PtzVelocity, SECOND_MS, ZERO_VELOCITY } from '@headgate/domain';
import type { CameraPosition } from './scene';

interface Motor {
  getPosition: () => CameraPosition;
  setVelocity: (velocity: PtzVelocity) => void;
}

/** Like some real cameras, it ignores the timeout of a move and runs until Stop or the end of its range. */
export function createMotor(initialPosition: CameraPosition): Motor {
  let move = { origin: initialPosition, velocity: ZERO_VELOCITY, startMs: 0 };

  function getPosition(): CameraPosition {
    const elapsedSeconds = (performance.now() - move.startMs) / SECOND_MS;
    const advanceAxis = (axis: keyof CameraPosition, unitsPerSecond: number, min: number): number =>
      Math.max(min, Math.min(1, move.origin[axis] + move.velocity[axis] * unitsPerSecond * elapsedSeconds));
    return {
      pan: advanceAxis('pan', 0.55, -1),
      tilt: advanceAxis('tilt', 1.5, -1),
      zoom: advanceAxis('zoom', 1.4, 0),
    };
  }

  return {
    getPosition,
    setVelocity: (velocity) => void (move = { origin: getPosition(), velocity, startMs: performance.now() }),
  };
}
