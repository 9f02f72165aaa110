import { formatTime, HOUR_MS, toIsoString } from '@headgate/domain';
import { createSnapshot } from '@headgate/server/modules/cameras/snapshots';
import { DEMO_TIME_ZONE } from '../../demo/district';
import { hashToUnit } from '../../demo/noise';
import type { DemoDistrict } from '../../seed/demoDistrict';
import type { DemoCamera } from './demoCameras';
import { FRAME_WIDTH, listGridPositions } from './footage';
import { type Lighting, renderFrame } from './scene';

/** The local hours in which someone takes a snapshot. */
const lightingsByHour: Partial<Record<string, Lighting>> = {
  '07': 'morning',
  '10': 'day',
  '14': 'day',
  '18': 'evening',
};

export async function seedSnapshots(demo: DemoDistrict, cameraId: string, camera: DemoCamera): Promise<void> {
  const { scene, snapshotCount } = camera;
  const positions = listGridPositions(scene).filter(({ pan, tilt }) => Math.abs(pan) < 0.5 && tilt <= 0);
  let hourIndex = Math.floor(Date.now() / HOUR_MS) - 1;
  for (let index = 0; index < snapshotCount; hourIndex--) {
    const randomUnit = hashToUnit(hourIndex, snapshotCount);
    const takenAt = toIsoString((hourIndex + randomUnit) * HOUR_MS);
    const lighting = lightingsByHour[formatTime(takenAt, DEMO_TIME_ZONE).slice(0, 2)];
    if (!lighting) continue;
    const position = (index > 0 && positions[Math.floor(randomUnit * positions.length)]) || camera.position;
    const file = await renderFrame({ scene, position, lighting, width: FRAME_WIDTH }).png().toBuffer();
    const actor = await demo.getActor(lighting === 'evening' ? 'secondLead' : 'lead');
    await createSnapshot(demo.context, actor, cameraId, { takenAt, file });
    index++;
  }
}
