import { randomUUID } from 'node:crypto';
import sharp from 'sharp';
import { expect } from 'vitest';
import { test as baseTest, getTestInstant, matchError } from '../../../test/fixtures';
import { cameraFixtures } from '../../../test/testCamera';

const test = baseTest.extend(cameraFixtures);
const takenAt = getTestInstant('08:30');

test('a snapshot keeps its time, and only its district can see it', async ({
  server,
  district,
  lead,
  camera,
}) => {
  const viewer = await district.addUser('viewer');
  const stream = await viewer.openStream(`${district.path}/stream`);
  const { status, body } = await camera.uploadSnapshot(lead, { takenAt: '2027-07-13T10:30:00+02:00' });
  expect(status).toBe(201);
  expect(body).toMatchObject({
    cameraId: camera.id,
    takenAt,
    takenBy: lead.user.id,
    takenByName: 'Day Lead',
  });
  expect((await viewer.get(camera.snapshotsPath)).items).toEqual([body]);
  expect(await sharp(await viewer.get(`/media/${body.imageRef}`)).metadata()).toMatchObject({ width: 320 });
  await expect.poll(() => stream.listMessages('camera')).toMatchObject([{ snapshotCount: 1 }]);

  const { lead: otherLead } = await server.addDistrict();
  for (const path of [camera.snapshotsPath, `/media/${body.imageRef}`]) {
    expect((await otherLead.request('GET', path)).status).toBe(404);
    expect((await server.anonymous.request('GET', path)).status).toBe(401);
  }
  expect((await camera.uploadSnapshot(otherLead, { takenAt })).status).toBe(404);
  expect((await camera.uploadSnapshot(viewer, { takenAt })).status).toBe(403);
});

test('snapshots are listed by capture time, whatever the upload order', async ({
  lead,
  camera,
  addCamera,
}) => {
  const otherCamera = await addCamera();
  for (const time of ['08:00', '08:30', '07:00'])
    await camera.uploadSnapshot(lead, { takenAt: getTestInstant(time) });
  const firstPage = await lead.get(`${camera.snapshotsPath}?limit=2`);
  const secondPage = await lead.get(`${camera.snapshotsPath}?limit=2&cursor=${firstPage.nextCursor}`);
  expect([...firstPage.items, ...secondPage.items].map((item) => item.takenAt)).toEqual(
    ['08:30', '08:00', '07:00'].map(getTestInstant),
  );
  expect(await camera.load()).toMatchObject({
    snapshotCount: 3,
    latestSnapshot: { takenAt, imageRef: firstPage.items[0].imageRef },
  });
  expect(await otherCamera.load()).toMatchObject({ snapshotCount: 0, latestSnapshot: null });
});

test('a repeated upload is one snapshot, also when its future time was clamped', async ({
  server,
  lead,
  camera,
  addCamera,
}) => {
  const fields = { id: randomUUID(), takenAt: getTestInstant('12:00') };
  const responses = await Promise.all([1, 2, 3].map(() => camera.uploadSnapshot(lead, fields)));
  expect(responses.map(({ status }) => status).sort()).toEqual([200, 200, 201]);
  server.clock.setTime(getTestInstant('09:10'));
  expect(await camera.uploadSnapshot(lead, fields)).toMatchObject({
    status: 200,
    body: { takenAt: getTestInstant('09:00') },
  });
  expect(await camera.uploadSnapshot(lead, { ...fields, takenAt })).toMatchObject(
    matchError(409, 'ID_CONFLICT'),
  );
  expect(await (await addCamera()).uploadSnapshot(lead, fields)).toMatchObject(
    matchError(409, 'ID_CONFLICT'),
  );
  expect(await server.query('SELECT id FROM snapshots')).toEqual([{ id: fields.id }]);
});

test('an upload without a valid time or image stores nothing', async ({ server, lead, camera }) => {
  for (const fields of [{}, { takenAt: 'yesterday' }, { takenAt, file: Buffer.from('text') }]) {
    expect(await camera.uploadSnapshot(lead, fields)).toMatchObject(matchError(400, 'VALIDATION_FAILED'));
  }
  expect(await server.query('SELECT id FROM media')).toEqual([]);
});
