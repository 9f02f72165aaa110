import { randomBytes } from 'node:crypto';
import fc from 'fast-check';
import { expect } from 'vitest';
import { test as baseTest, matchError } from '../../../test/fixtures';
import { cameraFixtures } from '../../../test/testCamera';
import { decryptOnvifSettings, encryptOnvifSettings } from './credentials';

const test = baseTest.extend(cameraFixtures);

test('ONVIF settings are write-only and encrypted at rest', async ({ server, district, lead, addCamera }) => {
  const stream = await lead.openStream(`${district.path}/stream`);
  const camera = await addCamera();
  await expect.poll(() => stream.listMessages('camera')).toEqual([await camera.load()]);
  const exposedText = JSON.stringify([
    await district.admin.get(`${district.path}/cameras`),
    stream.listMessages('camera'),
    await server.query('SELECT * FROM cameras'),
  ]);
  expect(camera.hasOnvif).toBe(true);
  for (const secret of Object.values(camera.onvif)) expect(exposedText).not.toContain(secret);
});

test('settings decrypt only with their own key', () => {
  const [key, otherKey] = [randomBytes(32), randomBytes(32)];
  const text = fc.string({ unit: 'binary' });
  fc.assert(
    fc.property(fc.record({ url: text, username: text, password: text }), (settings) => {
      const encrypted = encryptOnvifSettings(settings, key);
      expect(decryptOnvifSettings(encrypted, key)).toEqual(settings);
      expect(decryptOnvifSettings(encrypted, otherKey)).toBeUndefined();
    }),
    { seed: 7 },
  );
});

test('PATCH keeps omitted ONVIF settings and clears them with null', async ({ district, camera }) => {
  const { patch } = district.admin;
  expect(await patch(camera.path, {})).toMatchObject({ name: camera.name, ptz: true, hasOnvif: true });
  expect(await patch(camera.path, { name: ' Weir ' })).toMatchObject({ name: 'Weir', hasOnvif: true });
  expect(await patch(camera.path, { onvif: null })).toMatchObject({ hasOnvif: false });
});

test('an unusable address is refused with its cause', async ({ district, camera }) => {
  const { host } = new URL(camera.streamUrl);
  for (const [body, field, messagePattern] of [
    [{ streamUrl: `rtsp://${host}/main` }, 'streamUrl', /restreamer/],
    [{ streamUrl: `${host}/index.m3u8` }, 'streamUrl', /^Enter an HLS address/],
    [{ streamUrl: 'http://[' }, 'streamUrl', /^Enter an HLS address/],
    [{ streamUrl: '' }, 'streamUrl', /^Enter an HLS address/],
    [{ streamUrl: `http://user:secret@${host}/index.m3u8` }, 'streamUrl', /^Remove the user name/],
    [{ streamUrl: `http://${host}/${'a'.repeat(2000)}` }, 'streamUrl', /at most 2000/],
    [{ onvif: { ...camera.onvif, url: host } }, 'onvif.url', /^Enter the ONVIF address/],
    [{ onvif: { ...camera.onvif, username: 'R&D' } }, 'onvif.username', /without/],
  ]) {
    expect(await district.admin.request('PATCH', camera.path, body)).toMatchObject(
      matchError(400, 'VALIDATION_FAILED', { fields: { [field]: expect.stringMatching(messagePattern) } }),
    );
  }
  const streamUrl = `${camera.streamUrl}?viewer=a@b`;
  expect(await district.admin.patch(camera.path, { streamUrl: ` ${streamUrl}\n` })).toMatchObject({
    streamUrl,
  });
});

test('only administrators edit cameras, within one district', async ({ server, district, lead, camera }) => {
  const otherDistrict = await server.addDistrict();
  const { id: stationId } = await otherDistrict.addStation();
  expect((await lead.request('PATCH', camera.path, { name: 'Weir' })).status).toBe(403);
  expect((await lead.request('DELETE', camera.path)).status).toBe(403);
  expect((await otherDistrict.lead.request('GET', camera.path)).status).toBe(404);
  expect((await district.admin.request('PATCH', camera.path, { stationId })).status).toBe(404);
  expect((await otherDistrict.lead.get(`${otherDistrict.path}/cameras`)).items).toEqual([]);
});

test('deleting a camera or its station ends its probes and erases its credentials', async ({
  server,
  district,
  camera,
  addCamera,
}) => {
  const otherCamera = await addCamera();
  await district.admin.delete(camera.path);
  await district.admin.delete(`${district.path}/stations/${otherCamera.stationId}`);
  await server.runJobs();
  expect((await district.admin.get(`${district.path}/cameras`)).items).toEqual([]);
  expect([...camera.requestUrls, ...otherCamera.requestUrls]).toEqual([]);
  expect(await server.query('SELECT DISTINCT encrypted_onvif FROM cameras')).toEqual([
    { encrypted_onvif: null },
  ]);
});
