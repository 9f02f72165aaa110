import { HOME_POSITION } from '@headgate/dev/simulator/camera/footage';
import { renderFrame } from '@headgate/dev/simulator/camera/scene';
import { startSimulatedCamera } from '@headgate/dev/simulator/camera/server';
import { createUploadForm } from './imageFixtures';

export function createFrameFile(width) {
  return renderFrame({ scene: 'gate', position: HOME_POSITION, width }).jpeg().toBuffer();
}

/** Starts a simulated camera and registers it in `district`. Assigning `intercept` simulates a fault. */
export async function startTestCamera(district, values = {}) {
  const camera = { ptzCalls: [], requestUrls: [], intercept: undefined };
  const simulator = await startSimulatedCamera({
    onPtzCall: (call) => camera.ptzCalls.push({ ...call, receivedMs: performance.now() }),
    interceptRequest(request, reply) {
      camera.requestUrls.push(request.url);
      return camera.intercept?.(request, reply);
    },
  });
  const resource = await district.admin.post(`${district.path}/cameras`, {
    stationId: values.stationId ?? (await district.addStation({ name: 'Mill Check' })).id,
    name: 'Mill Check upstream',
    streamUrl: simulator.streamUrl,
    ptz: true,
    onvif: simulator.onvif,
    ...values,
  });
  const path = `${district.path}/cameras/${resource.id}`;
  const snapshotsPath = `/cameras/${resource.id}/snapshots`;
  return Object.assign(camera, simulator, resource, {
    path,
    snapshotsPath,
    async uploadSnapshot(client, { file = undefined, ...fields }) {
      const form = createUploadForm(file ?? (await createFrameFile(320)), fields);
      return client.request('POST', snapshotsPath, form);
    },
    load: () => district.admin.get(path),
    listOperations: () => camera.ptzCalls.map(({ operation }) => operation),
  });
}

/** For `test.extend` of both Vitest and Playwright. */
export const cameraFixtures = {
  addCamera: async ({ district }, provide) => {
    const cameras = [];
    await provide(async (values?) => {
      const camera = await startTestCamera(district, values);
      cameras.push(camera);
      return camera;
    });
    await Promise.all(cameras.map((camera) => camera.close()));
  },
  camera: async ({ addCamera }, provide) => provide(await addCamera()),
};

export const respondUnavailable = (_request, reply) => reply.code(503).send();
export const withholdResponse = () => new Promise(() => {});
