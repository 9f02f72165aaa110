import { randomUUID } from 'node:crypto';
import { expect } from 'vitest';
import { test as baseTest, getTestInstant, matchError } from '../../../test/fixtures';
import { createTestImage, createUploadForm } from '../../../test/imageFixtures';
import { createInspection, getPositionNorthOf } from '../../../test/inspectionFixtures';

const test = baseTest.extend({
  inspection: async ({ server, district }, provide) => provide(await createInspection(server, district)),
  order: async ({ inspection }, provide) => provide(await inspection.addOrder(['accept'])),
});

test('the server computes the distance and accepts 100 m with 50 m accuracy', async ({
  district,
  inspection,
  order,
}) => {
  const sendFrom = (distanceM, accuracyM) =>
    order.sendCheckIn(0, {
      ...getPositionNorthOf(inspection.stations[0], distanceM),
      accuracyM,
      distanceM: 1,
    });
  expect(await sendFrom(101, 5)).toMatchObject(matchError(409, 'DISTANCE_EXCEEDED', { distanceM: 101 }));
  expect(await sendFrom(10, 50.5)).toMatchObject(matchError(409, 'ACCURACY_INSUFFICIENT'));
  expect((await order.sendCheckIn(0, { stationId: (await district.addStation()).id })).status).toBe(400);
  expect(await sendFrom(100, 50)).toMatchObject({ status: 201, body: { distanceM: 100 } });
});

test('concurrent check-ins at one point store one', async ({ order }) => {
  const responses = await Promise.all(Array.from({ length: 12 }, () => order.sendCheckIn(0)));
  expect(responses.filter(({ body }) => body.code === 'DUPLICATE_CHECK_IN')).toHaveLength(11);
  expect(await order.listCheckIns()).toHaveLength(1);
});

test('a resend succeeds and stores one row, also after submission', async ({ server, inspection, order }) => {
  const checkIn = { id: randomUUID(), at: '2027-07-13T12:00:00+02:00', note: 'Rack is clear' };
  const point = inspection.createTrackPoint(0);
  const { body } = await order.sendCheckIn(0, checkIn);
  expect((await order.sendTrackPoints([point])).status).toBe(201);
  await order.sendCheckIn(1);
  await order.sendAction('submit');

  server.clock.setTime(getTestInstant('11:00'));
  expect(await order.sendCheckIn(0, checkIn)).toMatchObject({ status: 200, body });
  expect(await order.sendTrackPoints([point])).toMatchObject({ status: 200, body: { duplicateCount: 1 } });
  expect(await order.sendCheckIn(0, { ...checkIn, note: 'Other' })).toMatchObject(
    matchError(409, 'ID_CONFLICT'),
  );
  expect(await order.sendTrackPoints([{ ...point, lng: 3 }])).toMatchObject(matchError(409, 'ID_CONFLICT'));
  expect(await order.sendCheckIn(0)).toMatchObject(matchError(409, 'ORDER_NOT_ACCEPTED'));
  expect(await order.sendTrackPoints([inspection.createTrackPoint(9)])).toMatchObject({
    status: 200,
    body: { ignoredCount: 1 },
  });
  expect(await order.listCheckIns()).toHaveLength(2);
  expect(await order.listTrackPoints()).toHaveLength(1);
});

test('recorded times are kept, and future times are clamped to the time of receipt', async ({
  server,
  inspection,
  order,
}) => {
  server.clock.setTime(getTestInstant('17:00'));
  await order.sendCheckIn(1, { at: getTestInstant('23:00') });
  await order.sendCheckIn(0, { at: getTestInstant('09:30') });
  expect((await order.listCheckIns()).map(({ at }) => at)).toEqual(['09:30', '17:00'].map(getTestInstant));

  const points = ['09:20', '18:00', '19:00'].map((time) =>
    inspection.createTrackPoint(0, getTestInstant(time)),
  );
  await order.sendTrackPoints(points.toReversed());
  expect(await order.listTrackPoints()).toMatchObject(
    ['09:20', '17:00', '17:00'].map((time, index) => ({ id: points[index].id, at: getTestInstant(time) })),
  );
});

test('a cancelled order stores queued field work only if it had been accepted', async ({
  inspection,
  order,
}) => {
  const points = [
    inspection.createTrackPoint(0, getTestInstant('08:58')),
    inspection.createTrackPoint(80, getTestInstant('08:59')),
  ];
  await order.sendAction('cancel');
  expect((await order.sendCheckIn(0)).status).toBe(201);
  expect((await order.sendTrackPoints(points)).status).toBe(201);
  expect(await order.load()).toMatchObject({ status: 'cancelled', checkInCount: 1, trackLengthM: 80 });

  for (const actions of [[], ['cancel']]) {
    const unacceptedOrder = await inspection.addOrder(actions);
    expect(await unacceptedOrder.sendCheckIn(0)).toMatchObject(matchError(409, 'ORDER_NOT_ACCEPTED'));
    expect(await unacceptedOrder.sendTrackPoints(points)).toMatchObject(
      matchError(409, 'ORDER_NOT_ACCEPTED'),
    );
  }
});

test('a point 10 km away after 15 s is stored and not drawn', async ({ server, lead, inspection, order }) => {
  const points = [0, 10_000, 50].map((northM, index) =>
    inspection.createTrackPoint(northM, server.clock.now() + index * 15_000),
  );
  server.clock.setTime(getTestInstant('09:05'));
  await order.sendTrackPoints(points);
  expect(await order.listTrackPoints()).toMatchObject(points);
  expect(await lead.get(`${order.path}/track`)).toMatchObject({
    lengthM: 50,
    segments: [[points[0], points[2]].map(({ lat, lng }) => [lat, lng])],
  });
});

test('a request takes up to 500 track points', async ({ inspection, order }) => {
  const points = Array.from({ length: 501 }, (_, index) => inspection.createTrackPoint(index));
  expect(await order.sendTrackPoints(points)).toMatchObject({
    status: 400,
    body: { message: expect.stringContaining('500') },
  });
  expect((await order.sendTrackPoints([])).status).toBe(200);
  expect((await order.sendTrackPoints(points.slice(1))).body.acceptedCount).toBe(500);
});

test('a check-in photo is served only to those who may see the order', async ({
  server,
  district,
  lead,
  inspection,
  order,
}) => {
  const form = createUploadForm(await createTestImage().jpeg().toBuffer());
  const otherInspector = await district.addUser('secondInspector');
  for (const photoRef of [randomUUID(), (await otherInspector.post('/media', form)).id]) {
    expect(await order.sendCheckIn(0, { photoRef })).toMatchObject(matchError(400, 'VALIDATION_FAILED'));
  }

  const { id } = await inspection.inspector.post('/media', form);
  expect((await order.sendCheckIn(0, { photoRef: id })).body.photoRef).toBe(id);
  const outsiders = [
    otherInspector,
    await district.addUser('viewer'),
    server.admin,
    (await server.addDistrict()).lead,
  ];
  const responses = await Promise.all(
    [inspection.inspector, lead, ...outsiders].map((client) => client.request('GET', `/media/${id}`)),
  );
  expect(responses.map(({ status }) => status)).toEqual([200, 200, 404, 404, 404, 404]);
});
