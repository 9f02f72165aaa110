import { ZERO_VELOCITY } from '@headgate/domain';
import { expect } from 'vitest';
import { createApiClient } from '../../../test/apiClient';
import { test as baseTest, getTestInstant, matchError } from '../../../test/fixtures';
import { cameraFixtures, respondUnavailable, withholdResponse } from '../../../test/testCamera';
import { encryptOnvifSettings } from './credentials';

const test = baseTest.extend(cameraFixtures);
const VELOCITY = { pan: 0.5, tilt: -1, zoom: 0.25 };

const sendPtz = (client, camera, velocity = VELOCITY) =>
  client.request('POST', `/cameras/${camera.id}/ptz`, velocity);
const listStopTimes = async (server) =>
  (await server.query('SELECT ptz_stop_at FROM cameras WHERE ptz_stop_at IS NOT NULL')).map((row) =>
    row.ptz_stop_at.toISOString(),
  );
const waitUntilStopped = (server) => expect.poll(() => listStopTimes(server)).toEqual([]);
const replaceResponse =
  (operation, xml) =>
  ({ body }, reply) =>
    body?.includes(`<${operation}`) && reply.send(xml);

test('a velocity is a ContinuousMove with a timeout, and all zero is a Stop', async ({
  server,
  lead,
  camera,
}) => {
  expect(await sendPtz(lead, camera)).toMatchObject({ status: 200, body: VELOCITY });
  await sendPtz(lead, camera, ZERO_VELOCITY);
  expect(camera.ptzCalls).toMatchObject([
    { operation: 'ContinuousMove', velocity: VELOCITY, timeout: 'PT1S' },
    { operation: 'Stop' },
  ]);
  expect(await listStopTimes(server)).toEqual([]);
});

test('pan, then lose the phone: two instances send one Stop, 1.5 s after the last request', async ({
  server,
  lead,
  camera,
}) => {
  const { url } = await server.startInstance();
  await sendPtz(lead, camera);
  await server.advanceTo(getTestInstant('09:00:01'));
  await sendPtz(
    createApiClient(() => url, lead.token),
    camera,
  );
  await server.advanceTo(getTestInstant('09:00:02.499'));
  expect(await listStopTimes(server)).toEqual([getTestInstant('09:00:02.500')]);
  await server.advanceTo(getTestInstant('09:00:02.500'));
  await waitUntilStopped(server);
  expect(camera.listOperations()).toEqual(['ContinuousMove', 'ContinuousMove', 'Stop']);
});

test('the Stop survives a restart', async ({ server, lead, camera }) => {
  await sendPtz(lead, camera);
  await server.restartAt(getTestInstant('09:30'));
  await server.runJobs();
  await expect.poll(camera.listOperations).toEqual(['ContinuousMove', 'Stop']);
});

test('a move that another instance’s Stop overtakes is stopped as well', async ({ server, lead, camera }) => {
  const { url } = await server.startInstance();
  const otherClient = createApiClient(() => url, lead.token);
  camera.intercept = ({ body }) =>
    body?.includes('<ContinuousMove') && sendPtz(otherClient, camera, ZERO_VELOCITY);
  await sendPtz(lead, camera);
  await server.advanceTo(getTestInstant('09:00:01.500'));
  await expect.poll(camera.listOperations).toEqual(['Stop', 'ContinuousMove', 'Stop']);
});

test('a Stop that fails is repeated', async ({ server, lead, camera }) => {
  await sendPtz(lead, camera);
  let stopCount = 0;
  camera.intercept = (request, reply) =>
    request.body?.includes('<Stop') && ++stopCount === 1 && respondUnavailable(request, reply);
  await server.advanceTo(getTestInstant('09:00:02'));
  await server.advanceTo(getTestInstant('09:00:07'));
  await waitUntilStopped(server);
  expect([stopCount, camera.listOperations()]).toEqual([2, ['ContinuousMove', 'Stop']]);
});

test('cameras that hang time out, with their waiting requests, and delay no other camera', async ({
  server,
  lead,
  camera,
  addCamera,
}) => {
  const [silentCamera, inconsistentCamera] = [await addCamera(), await addCamera()];
  await server.runJobs();
  await sendPtz(lead, silentCamera);
  silentCamera.intercept = withholdResponse;
  // With a source that no profile uses, the library's `connect` never calls back.
  inconsistentCamera.intercept = replaceResponse(
    'GetVideoSources',
    '<Envelope><Body><GetVideoSourcesResponse><VideoSources token="unused"/></GetVideoSourcesResponse></Body></Envelope>',
  );
  const responses = [];
  const requests = [silentCamera, silentCamera, silentCamera, inconsistentCamera].map(async (target) =>
    responses.push(await sendPtz(lead, target)),
  );
  await server.advanceTo(getTestInstant('09:00:02'));
  await sendPtz(lead, camera);
  await server.advanceTo(getTestInstant('09:00:04'));
  await expect.poll(camera.listOperations).toEqual(['ContinuousMove', 'Stop']);
  expect(responses).toEqual([]);

  await Promise.all(requests);
  const timeoutError = {
    status: 409,
    body: { code: 'CAMERA_UNREACHABLE', message: expect.stringContaining('timeout') },
  };
  expect(responses).toMatchObject(requests.map(() => timeoutError));
});

test('an invalid response to any operation is an error, and the next request reconnects', async ({
  lead,
  camera,
}) => {
  const operations = [
    'GetSystemDateAndTime',
    'GetServices',
    'GetProfiles',
    'GetVideoSources',
    'ContinuousMove',
  ];
  const bodies = [
    '',
    '<html>Sign in</html>',
    '<Envelope><Body>',
    '<Envelope><Body><Fault>?</Fault></Body></Envelope>',
    Buffer.alloc(99, 255),
    ' '.repeat(2_000_000),
  ];
  for (const operation of operations) {
    for (const body of bodies) {
      camera.intercept = replaceResponse(operation, body);
      expect(await sendPtz(lead, camera), `${operation}: ${body.slice(0, 30)}`).toMatchObject(
        matchError(409, 'CAMERA_UNREACHABLE'),
      );
    }
  }
  camera.intercept = undefined;
  expect((await sendPtz(lead, camera)).status).toBe(200);
});

test('changed settings apply to the next request, and errors name the cause', async ({
  server,
  district,
  lead,
  camera,
}) => {
  await sendPtz(lead, camera);
  for (const [changes, code, cause] of [
    [{ onvif: { ...camera.onvif, password: 'incorrect' } }, 'CAMERA_UNREACHABLE', 'not authorized'],
    [{ onvif: camera.onvif, ptz: false }, 'PTZ_UNSUPPORTED', 'ptz set to false'],
    [{ onvif: null, ptz: true }, 'PTZ_UNSUPPORTED', 'no ONVIF settings'],
  ]) {
    await district.admin.patch(camera.path, changes);
    expect((await sendPtz(lead, camera)).body).toEqual({ code, message: expect.stringContaining(cause) });
  }
  await server.query('UPDATE cameras SET encrypted_onvif = $1', [
    encryptOnvifSettings(camera.onvif, Buffer.alloc(32)),
  ]);
  expect((await sendPtz(lead, camera)).body.message).toContain('ENCRYPTION_KEY');
  expect(camera.ptzCalls).toHaveLength(1);
});

test('only the district’s leads and inspectors steer, with values from -1 to 1', async ({
  server,
  district,
  lead,
  camera,
}) => {
  for (const [client, velocity, status] of [
    [await district.addUser('viewer'), VELOCITY, 403],
    [district.admin, VELOCITY, 403],
    [(await server.addDistrict()).lead, VELOCITY, 404],
    [lead, { ...VELOCITY, pan: 1.01 }, 400],
    [lead, { ...VELOCITY, zoom: '1' }, 400],
    [await district.addUser('inspector'), VELOCITY, 200],
  ]) {
    expect((await sendPtz(client, camera, velocity)).status).toBe(status);
  }
  expect(camera.ptzCalls).toHaveLength(1);
});
