import { execFileSync } from 'node:child_process';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import {
  FRAME_WIDTH,
  getFootagePath,
  listGridPositions,
  SEGMENT_DURATION_MS,
  TICKS_PER_SECOND,
} from './footage';
import { renderFrame } from './scene';
import { sceneNames } from './structures';

// Rewrites footage/ after a change to the scenes. Needs ffmpeg with libx264:
// npx tsx dev/simulator/camera/encodeFootage.ts

const FRAMES_PER_SEGMENT = 6;
const FRAME_RATE = (FRAMES_PER_SEGMENT * 1000) / SEGMENT_DURATION_MS;
const OUTPUT_OPTIONS =
  `-vf scale=out_color_matrix=bt709 -colorspace bt709 -color_primaries bt709 -color_trc iec61966-2-1
  -c:v libx264 -preset veryslow -tune animation -crf 28 -pix_fmt yuv420p -bf 0 -refs 2 -sc_threshold 0 -g ${FRAMES_PER_SEGMENT}
  -video_track_timescale ${TICKS_PER_SECOND} -movflags frag_keyframe+empty_moov+default_base_moof+skip_trailer`.split(
    /\s+/,
  );

for (const scene of sceneNames) {
  const frameDirectory = await mkdtemp(join(tmpdir(), 'headgate-frames-'));
  const frames = listGridPositions(scene).flatMap((position) =>
    Array.from({ length: FRAMES_PER_SEGMENT }, (_item, index) =>
      renderFrame({ scene, position, width: FRAME_WIDTH, phase: index / FRAMES_PER_SEGMENT }),
    ),
  );
  await Promise.all(frames.map((frame, index) => frame.toFile(join(frameDirectory, `${index}.png`))));
  const inputOptions = ['-framerate', String(FRAME_RATE), '-i', join(frameDirectory, '%d.png')];
  execFileSync('ffmpeg', [
    '-y',
    '-loglevel',
    'error',
    ...inputOptions,
    ...OUTPUT_OPTIONS,
    getFootagePath(scene),
  ]);
  await rm(frameDirectory, { recursive: true });
}
