import { expect } from 'vitest';
import { test as baseTest, getTestInstant, waitUntilBlocked } from '../../../test/fixtures';
import { cameraFixtures, respondUnavailable, withholdResponse } from '../../../test/testCamera';
import { lockCamera } from './repository';
import { updateLockedCamera } from './service';

const test = baseTest.extend(cameraFixtures);

async function runJobsAt(server, ...times) {
  for (const time of times) {
    server.clock.setTime(getTestInstant(time));
    await server.runJobs();
  }
}

test('two instances probe a camera once every 30 s', async ({ server, camera }) => {
  await server.startInstance();
  await runJobsAt(server, '09:00:00', '09:00:29');
  expect(camera.requestUrls).toEqual(['/index.m3u8']);
  await runJobsAt(server, '09:00:30');
  expect(camera.requestUrls).toHaveLength(2);
});

test('two failures in a row are one videoOffline event; recovery is none', async ({
  server,
  district,
  lead,
  camera,
}) => {
  const stream = await lead.openStream(`${district.path}/stream`);
  for (const [time, intercept, isOnline] of [
    ['09:00:00', respondUnavailable, true],
    ['09:00:30', undefined, true],
    ['09:01:00', respondUnavailable, true],
    ['09:01:30', respondUnavailable, false],
    ['09:20:00', respondUnavailable, false],
    ['09:20:30', undefined, true],
  ]) {
    camera.intercept = intercept;
    await runJobsAt(server, time);
    expect((await camera.load()).online, time).toBe(isOnline);
    await expect.poll(() => stream.listMessages('camera').at(-1)?.online).toBe(isOnline);
  }
  expect(await district.listEvents()).toMatchObject([
    {
      type: 'videoOffline',
      at: getTestInstant('09:01:30'),
      cameraId: camera.id,
      stationId: camera.stationId,
      message: 'No video from Mill Check upstream',
    },
  ]);
});

test('a corrected address is probed at once', async ({ server, district, camera }) => {
  await district.admin.patch(camera.path, { streamUrl: camera.streamUrl.replace('index', 'typo') });
  await runJobsAt(server, '09:00:00', '09:00:30');
  expect(await district.admin.patch(camera.path, { streamUrl: camera.streamUrl })).toMatchObject({
    online: false,
  });
  await server.runJobs();
  expect((await camera.load()).online).toBe(true);
});

test('only a playlist of limited size from the same host counts', async ({ server, district, addCamera }) => {
  const otherHost = await addCamera();
  await district.admin.delete(otherHost.path);
  const cases = {
    'byte order mark': [true, (_request, reply) => reply.send('\uFEFF#EXTM3U\n')],
    'redirect within the host': [true, ({ query }, reply) => query.session ?? reply.redirect('?session=1')],
    'redirect to another host': [false, (_request, reply) => reply.redirect(otherHost.streamUrl)],
    'redirect loop': [false, ({ url }, reply) => reply.redirect(url)],
    'login page': [false, (_request, reply) => reply.send('<html>Sign in</html>')],
    'empty response': [false, (_request, reply) => reply.code(204).send()],
    oversized: [false, (_request, reply) => reply.send('#EXTM3U\n'.repeat(200_000))],
    'connection reset': [false, ({ socket }) => void socket.destroy()],
  };
  for (const [name, [, intercept]] of Object.entries(cases))
    (await addCamera({ name })).intercept = intercept;
  await runJobsAt(server, '09:00:00', '09:00:30');
  const { items } = await district.admin.get(`${district.path}/cameras`);
  expect(items).toHaveLength(Object.keys(cases).length);
  for (const { name, online } of items) expect(online, name).toBe(cases[name][0]);
  expect(otherHost.requestUrls).toEqual([]);
});

test('a stream that hangs times out and does not delay other probes', async ({
  server,
  camera,
  addCamera,
}) => {
  const otherCamera = await addCamera();
  camera.intercept = otherCamera.intercept = respondUnavailable;
  await server.runJobs();
  camera.intercept = withholdResponse;
  const jobRun = runJobsAt(server, '09:00:30');
  await expect.poll(otherCamera.load).toMatchObject({ online: false });
  expect((await camera.load()).online).toBe(true);
  await jobRun;
  expect((await camera.load()).online).toBe(false);
});

test('recording a probe does not deadlock with the deletion of its station', async ({
  server,
  district,
  gate,
  addCamera,
}) => {
  const camera = await addCamera({ stationId: gate.stationId });
  let deletion;
  await server.context.runTransaction(async (tx) => {
    const row = await lockCamera(tx, camera);
    deletion = district.admin.request('DELETE', gate.station.path);
    await waitUntilBlocked(server);
    await updateLockedCamera(tx, row, { probeFailureCount: 1 }, server.clock.now());
  });
  expect((await deletion).status).toBe(204);
});
