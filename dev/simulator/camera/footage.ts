import { readFile } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';
import type { CameraPosition } from './scene';
import type { SceneName } from './structures';

// A scene's footage is a fragmented MP4 file with one independent fragment per grid position.

export const FRAME_WIDTH = 800;
export const SEGMENT_DURATION_MS = 500;
export const TICKS_PER_SECOND = 12_000;
export const HOME_POSITION: CameraPosition = { pan: 0, tilt: 0, zoom: 0 };
/** The other scenes have only `HOME_POSITION`. */
export const STEERABLE_SCENE: SceneName = 'gate';

interface Footage {
  initSegment: Buffer;
  /** Returns the clip nearest to `position`, timed as the stream's segment number `sequence`. */
  createSegment: (position: CameraPosition, sequence: number) => Buffer;
}

export function getFootagePath(scene: SceneName): string {
  return fileURLToPath(new URL(`footage/${scene}.mp4`, import.meta.url));
}

export function listGridPositions(scene: SceneName): CameraPosition[] {
  if (scene !== STEERABLE_SCENE) return [HOME_POSITION];
  const pans = Array.from({ length: 11 }, (_item, index) => (index - 5) / 5);
  return pans.flatMap((pan) =>
    [-1, 0, 1].flatMap((tilt) => [0, 0.5, 1].map((zoom) => ({ pan, tilt, zoom }))),
  );
}

function listFragmentOffsets(file: Buffer): number[] {
  const offsets: number[] = [];
  for (let offset = 0; offset < file.length; offset += file.readUInt32BE(offset)) {
    if (file.toString('latin1', offset + 4, offset + 8) === 'moof') offsets.push(offset);
  }
  return offsets;
}

export async function loadFootage(scene: SceneName): Promise<Footage> {
  const file = await readFile(getFootagePath(scene));
  const offsets = listFragmentOffsets(file);
  const gridPositions = listGridPositions(scene);
  return {
    initSegment: file.subarray(0, offsets[0]),
    createSegment(position, sequence) {
      const distances = gridPositions.map(({ pan, tilt, zoom }) =>
        Math.hypot(pan - position.pan, tilt - position.tilt, zoom - position.zoom),
      );
      const index = distances.indexOf(Math.min(...distances));
      const segment = Buffer.from(file.subarray(offsets[index], offsets[index + 1]));
      // Each value follows its box's type, version and flags.
      segment.writeUInt32BE(sequence + 1, segment.indexOf('mfhd') + 8);
      segment.writeBigUInt64BE(
        BigInt((sequence * SEGMENT_DURATION_MS * TICKS_PER_SECOND) / 1000),
        segment.indexOf('tfdt') + 8,
      );
      return segment;
    },
  };
}
