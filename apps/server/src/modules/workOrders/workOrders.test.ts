import { randomUUID } from 'node:crypto';
import { expect } from 'vitest';
import { test as baseTest, getTestInstant, matchError } from '../../../test/fixtures';
import { createInspection } from '../../../test/inspectionFixtures';

const test = baseTest.extend({
  inspection: async ({ server, district }, provide) => provide(await createInspection(server, district)),
});

test('an order moves from assigned to accepted to submitted, and in no other way', async ({
  server,
  inspection,
}) => {
  const invalidTransition = matchError(409, 'INVALID_TRANSITION');
  const order = await inspection.addOrder();
  expect(order).toMatchObject({ status: 'assigned', assigneeName: 'East Inspector', checkInCount: 0 });
  expect(await order.sendAction('submit')).toMatchObject(invalidTransition);

  server.clock.setTime(getTestInstant('09:10'));
  expect((await order.sendAction('accept')).body.acceptedAt).toBe(getTestInstant('09:10'));
  expect(await order.sendAction('accept')).toMatchObject(invalidTransition);
  await order.sendCheckIn(0);
  expect(await order.sendAction('submit')).toMatchObject(
    matchError(409, 'CHECK_INS_MISSING', { missingPointIds: [order.pointIds[1]] }),
  );

  await order.sendCheckIn(1);
  server.clock.setTime(getTestInstant('10:00'));
  expect(await order.sendAction('submit')).toMatchObject({
    status: 200,
    body: { status: 'submitted', submittedAt: getTestInstant('10:00'), checkInCount: 2 },
  });
  const cancelledOrder = await inspection.addOrder(['cancel']);
  expect(await cancelledOrder.load()).toMatchObject({ status: 'cancelled', cancelledByName: 'Day Lead' });
  for (const action of ['accept', 'submit', 'cancel']) {
    expect(await order.sendAction(action)).toMatchObject(invalidTransition);
    expect(await cancelledOrder.sendAction(action)).toMatchObject(invalidTransition);
  }
});

test('of a concurrent submit and cancel, exactly one succeeds', async ({ inspection }) => {
  const order = await inspection.addOrder(['accept']);
  await Promise.all([order.sendCheckIn(0), order.sendCheckIn(1)]);
  const responses = await Promise.all([order.sendAction('submit'), order.sendAction('cancel')]);
  expect(responses.map(({ status }) => status).sort()).toEqual([200, 409]);
  expect((await order.load()).status).toBe(responses.find(({ status }) => status === 200).body.status);
});

test('creation validates each field and recognizes a replay', async ({
  server,
  district,
  lead,
  inspection,
}) => {
  const otherDistrict = await server.addDistrict();
  const inactiveInspector = await district.addUser('secondInspector');
  await server.admin.patch(`/users/${inactiveInspector.user.id}`, { active: false });
  const [first, second] = inspection.stations;
  const sendOrder = (values) =>
    lead.request('POST', `${district.path}/work-orders`, inspection.createOrderBody(values));
  const cases = [
    ['assigneeId', lead.user.id],
    ['assigneeId', randomUUID()],
    ['assigneeId', inactiveInspector.user.id],
    ['assigneeId', (await otherDistrict.addUser('inspector')).user.id],
    ['pointIds', []],
    ['pointIds', [first.id, first.id.toUpperCase()]],
    ['pointIds', [(await otherDistrict.addStation()).id]],
    ['pointIds', Array.from({ length: 201 }, () => randomUUID())],
    ['title', '  '],
    ['note', 'n'.repeat(2001)],
    ['dueAt', 'tomorrow'],
  ];
  for (const [field, value] of cases) {
    expect(await sendOrder({ [field]: value })).toMatchObject(
      matchError(400, 'VALIDATION_FAILED', { fields: { [field]: expect.any(String) } }),
    );
  }

  const values = { id: randomUUID(), pointIds: [second.id, first.id] };
  const responses = await Promise.all([sendOrder(values), sendOrder(values)]);
  expect(responses.map(({ status }) => status).sort()).toEqual([200, 201]);
  expect(responses[0].body).toMatchObject({
    ...values,
    points: [{ name: second.name }, { name: first.name }],
  });
  expect(await sendOrder({ ...values, title: 'Other' })).toMatchObject(matchError(409, 'ID_CONFLICT'));
});

test('only leads and the assignee reach an order, also on the stream', async ({
  server,
  district,
  lead,
  inspection,
}) => {
  const { inspector } = inspection;
  const otherInspector = await district.addUser('secondInspector');
  const outsiders = [otherInspector, await district.addUser('viewer'), server.admin];
  const streams = await Promise.all(
    [lead, inspector, ...outsiders].map((client) => client.openStream(`${district.path}/stream`)),
  );
  const order = await inspection.addOrder();
  await expect.poll(() => streams[1].listMessages('workOrder')).toMatchObject([{ id: order.id }]);
  // A later message on every stream shows that the order's message is not merely late.
  const { id: stationId } = await district.addStation();
  await expect
    .poll(() => streams.every((stream) => stream.listMessages('station').some(({ id }) => id === stationId)))
    .toBe(true);
  expect(streams.map((stream) => stream.listMessages('workOrder').length)).toEqual([1, 1, 0, 0, 0]);

  await order.sendAction('accept');
  const readPaths = [
    order.path,
    `${order.path}/track`,
    `${district.path}/check-ins?workOrderId=${order.id}`,
    `${district.path}/track-points?workOrderId=${order.id}`,
  ];
  const otherDistrict = await server.addDistrict();
  for (const path of readPaths) {
    expect((await inspector.request('GET', path)).status).toBe(200);
    expect(
      (await otherDistrict.lead.request('GET', path.replace(district.id, otherDistrict.id))).status,
    ).toBe(404);
    for (const client of outsiders) expect((await client.request('GET', path)).status).toBe(403);
  }
  for (const client of [lead, ...outsiders]) {
    expect((await order.sendAction('submit', client)).status).toBe(403);
    expect((await order.sendCheckIn(0, {}, client)).status).toBe(403);
    expect((await order.sendTrackPoints([inspection.createTrackPoint(0)], client)).status).toBe(403);
  }
  expect((await order.sendAction('cancel', inspector)).status).toBe(403);
  for (const path of [`${district.path}/work-orders`, '/me/accepted-work-orders']) {
    expect((await inspector.get(path)).items).toMatchObject([{ id: order.id }]);
    expect((await otherInspector.get(path)).items).toEqual([]);
  }
});

test('orders are filtered, counted and paged', async ({ district, lead, inspection }) => {
  for (const [title, actions] of Object.entries({ A: [], B: ['accept'], C: ['cancel'], D: [] })) {
    await inspection.addOrder(actions, { title });
  }
  const loadPage = (query) => lead.get(`${district.path}/work-orders?${query}`);
  const listTitles = async (query) => (await loadPage(query)).items.map(({ title }) => title).join('');

  expect(
    await Promise.all(['status=open', 'status=closed', 'status=assigned', 'limit=3'].map(listTitles)),
  ).toEqual(['DBA', 'C', 'DA', 'DCB']);
  expect(await listTitles(`cursor=${(await loadPage('limit=3')).nextCursor}`)).toBe('A');
  expect(await lead.get(`${district.path}/work-order-counts`)).toEqual({
    assigned: 2,
    accepted: 1,
    submitted: 0,
    cancelled: 1,
  });
});

test('an open order blocks the deletion of its stations, and a closed one keeps them', async ({
  server,
  inspection,
}) => {
  const order = await inspection.addOrder(['accept']);
  const deleteStation = () => server.admin.request('DELETE', inspection.stations[0].path);
  await order.sendCheckIn(0);
  expect(await deleteStation()).toMatchObject(matchError(409, 'RESOURCE_IN_USE', { cause: 'openWorkOrder' }));

  await order.sendAction('cancel');
  expect((await deleteStation()).status).toBe(204);
  expect((await order.load()).points[0]).toMatchObject({ name: 'Mill Check', checkIn: { distanceM: 0 } });
});
