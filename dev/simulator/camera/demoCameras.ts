import { cameras } from '@headgate/server/db/schema/cameras';
import { encryptOnvifSettings } from '@headgate/server/modules/cameras/credentials';
import { OFFLINE_FAILURE_COUNT } from '@headgate/server/modules/cameras/service';
import type { DemoDistrict } from '../../seed/demoDistrict';
import { seedSnapshots } from './demoSnapshots';
import { HOME_POSITION, STEERABLE_SCENE } from './footage';
import type { CameraPosition } from './scene';
import { startSimulatedCamera } from './server';
import type { SceneName } from './structures';

export interface DemoCamera {
  name: string;
  stationName: string;
  scene: SceneName;
  position: CameraPosition;
  snapshotCount: number;
}

const demoCameras: DemoCamera[] = [
  {
    name: 'Mill Check upstream',
    stationName: 'Mill Check',
    scene: 'gate',
    position: HOME_POSITION,
    snapshotCount: 10,
  },
  {
    name: 'East Lateral staff gauge',
    stationName: 'East Lateral',
    scene: 'gate',
    position: { pan: 0.2, tilt: -1, zoom: 1 },
    snapshotCount: 3,
  },
  {
    name: 'Intake headworks',
    stationName: 'River Intake',
    scene: 'headworks',
    position: HOME_POSITION,
    snapshotCount: 4,
  },
  {
    name: 'Cottonwood Weir crest',
    stationName: 'Cottonwood Weir',
    scene: 'overflowWeir',
    position: HOME_POSITION,
    snapshotCount: 2,
  },
];

/** Runs the demo's cameras until the server shuts down, and stores the addresses that they have in this run. */
export async function startDemoCameras(
  demo: DemoDistrict,
  host: string,
  isOffline: (stationName: string) => boolean,
): Promise<void> {
  const { db, config, shutdownSignal } = demo.context;
  const storedCameras = await db.select().from(cameras);

  async function startCamera(camera: DemoCamera, index: number): Promise<void> {
    const { name, stationName, scene, position } = camera;
    const id = `00000000-0000-4000-8000-00000000070${index}`;
    const storedCamera = storedCameras.find((row) => row.id === id);
    const stationId = storedCamera?.stationId ?? demo.stations.get(stationName)?.id;
    if (!stationId || storedCamera?.archivedAt) return;
    const { streamUrl, onvif, close } = await startSimulatedCamera({
      host,
      scene,
      position,
      interceptRequest: (_request, reply) => isOffline(stationName) && reply.code(404).send(),
    });
    shutdownSignal.addEventListener('abort', () => void close());

    const ptz = scene === STEERABLE_SCENE;
    const connection = {
      streamUrl,
      encryptedOnvif: ptz ? encryptOnvifSettings(onvif, config.encryptionKey) : null,
      probedAt: null,
    };
    // The first probe then decides, so that the offline camera shows at once.
    const probeFailureCount = OFFLINE_FAILURE_COUNT - 1;
    await db
      .insert(cameras)
      .values({ id, districtId: demo.id, stationId, name, ptz, probeFailureCount, ...connection })
      .onConflictDoUpdate({ target: cameras.id, set: connection });
    if (!storedCamera) await seedSnapshots(demo, id, camera);
  }

  await Promise.all(demoCameras.map(startCamera));
}
