import { randomUUID } from 'node:crypto';
import { DEMO_PASSWORD } from '@headgate/dev/accounts';
import { createTestImage, createUploadForm } from './imageFixtures';
import { getTestInstant, TEST_DATE } from './testServer';

const ALL_USERS = 'lead inspector viewer admin';
const ANY_ACCOUNT = `${ALL_USERS} foreignLead foreignInspector`;
const PUBLIC = `${ANY_ACCOUNT} device anonymous`;

/**
 * Creates one resource of each kind and returns a valid request for every route, with the callers that may make it.
 * Requests that delete a resource or end a session come last.
 */
export async function createRouteExamples(server, district) {
  const { admin, lead, path } = district;
  const foreignDistrict = await server.addDistrict({ name: 'Birch Flats' });
  const gate = await district.addGate();
  const { id: stationId, lat, lng, device } = gate.station;
  const inspector = await district.addUser('inspector');
  const clients = {
    anonymous: server.anonymous,
    device,
    foreignLead: foreignDistrict.lead,
    foreignInspector: await foreignDistrict.addUser('inspector'),
    viewer: await district.addUser('viewer'),
    inspector,
    lead,
    admin,
  };

  const [at, startAt, endAt] = ['09:00', '10:00', '11:00'].map(getTestInstant);
  const file = await createTestImage().png().toBuffer();
  const planBody = { gateId: gate.id, targetPct: 40, startAt, endAt };
  const stationBody = { name: 'Weir', lat, lng, kind: 'flow' };
  const cameraBody = {
    stationId,
    name: 'Camera',
    streamUrl: `${server.url}/health`,
    ptz: false,
    onvif: { url: `${server.url}/health`, username: 'operator', password: DEMO_PASSWORD },
  };
  const orderBody = { title: 'Round', assigneeId: inspector.user.id, pointIds: [stationId], dueAt: endAt };
  const districtBody = { name: 'Cedar', feeRatePerM3: '0.10', currency: 'USD', timeZone: 'UTC' };
  const fix = { id: randomUUID(), at, lat, lng, accuracyM: 5 };

  const command = await lead.post(`/gates/${gate.id}/commands`, { action: 'open' });
  await gate.acknowledge(command, 'idle', 100);
  const plan = await lead.post(`${path}/dispatch-plans`, planBody);
  const camera = await admin.post(`${path}/cameras`, cameraBody);
  const snapshot = await lead.post(
    `/cameras/${camera.id}/snapshots`,
    createUploadForm(file, { takenAt: at }),
  );
  const { id: workOrderId } = await lead.post(`${path}/work-orders`, orderBody);
  const [event] = await district.listEvents();

  // `~` stands for `/districts/{districtId}`.
  const rows = [
    ['GET /health', PUBLIC],
    ['GET /openapi.json', PUBLIC],
    ['GET /tiles/metadata', PUBLIC],
    ['GET /tiles/{z}/{x}/{y}.png', PUBLIC, { params: { z: 3, x: 1, y: 1 } }],
    ['POST /auth/login', PUBLIC, { body: { email: lead.user.email, password: DEMO_PASSWORD } }],
    ['GET /me', ANY_ACCOUNT],
    [
      'PUT /me/password',
      ANY_ACCOUNT,
      { body: { currentPassword: DEMO_PASSWORD, newPassword: DEMO_PASSWORD } },
    ],
    ['GET /me/notifications', ANY_ACCOUNT],
    ['POST /me/notifications/receipts', ANY_ACCOUNT, { body: { eventIds: [event.id] } }],
    ['GET /me/notification-settings', ANY_ACCOUNT],
    ['PUT /me/notification-settings', ANY_ACCOUNT, { body: { offline: false } }],
    ['PUT /me/push-token', ANY_ACCOUNT, { body: { token: 'device-token', platform: 'ios' } }],
    ['GET /me/accepted-work-orders', 'inspector foreignInspector'],
    ['GET /districts', ANY_ACCOUNT],
    ['POST /districts', 'admin', { body: districtBody }],
    ['PATCH ~', 'admin', { body: districtBody }],
    ['GET /users', 'admin'],
    [
      'POST /users',
      'admin',
      {
        body: {
          email: 'new@headgate.example',
          displayName: 'New',
          role: 'viewer',
          districtIds: [district.id],
          password: DEMO_PASSWORD,
        },
      },
    ],
    [
      'PATCH /users/{id}',
      'admin',
      { id: (await district.addUser('secondLead')).user.id, body: { displayName: 'Renamed' } },
    ],
    ['GET ~/users', ALL_USERS],
    ['GET ~/stream', ALL_USERS],
    ['GET ~/stations', ALL_USERS],
    ['POST ~/stations', 'admin', { body: stationBody }],
    ['GET ~/stations/{id}', ALL_USERS, { id: stationId }],
    ['PATCH ~/stations/{id}', 'admin', { id: stationId, body: stationBody }],
    ['POST /device/readings', 'device', { body: { readings: [{ at, flowM3s: 1, levelM: 1 }] } }],
    ['GET ~/stations/{id}/sparkline', ALL_USERS, { id: stationId }],
    ['GET ~/readings', ALL_USERS, { query: { stationId } }],
    [
      'GET ~/statistics',
      ALL_USERS,
      { query: { stationIds: stationId, metric: 'flow', from: TEST_DATE, to: TEST_DATE } },
    ],
    ['GET ~/usage', ALL_USERS, { query: { period: '2027-07' } }],
    ['POST ~/rollups/rebuild', 'admin'],
    ['GET ~/gates', ALL_USERS],
    ['POST ~/gates', 'admin', { body: { stationId, name: 'Sluice' } }],
    ['GET ~/gates/{id}', ALL_USERS, { id: gate.id }],
    ['PATCH ~/gates/{id}', 'admin', { id: gate.id, body: { name: 'Sluice' } }],
    ['POST /gates/{id}/commands', 'lead', { id: gate.id, body: { action: 'set', targetPct: 40 } }],
    ['PUT /gates/{id}/schedule', 'lead', { id: gate.id, body: { paused: true } }],
    ['GET /gate-commands/{id}', ALL_USERS, { id: command.id }],
    ['GET ~/gate-commands', ALL_USERS],
    ['GET /device/commands', 'device', { query: { timeoutSeconds: 0 } }],
    [
      'POST /device/commands/{id}/ack',
      'device',
      { id: command.id, body: { ok: true, state: 'idle', openingPct: 1, error: 'none' } },
    ],
    ['PUT /device/gates/{id}', 'device', { id: gate.id, body: { state: 'fault', openingPct: 1 } }],
    ['GET ~/dispatch-plans', ALL_USERS],
    ['GET ~/dispatch-summary', ALL_USERS],
    ['GET ~/dispatch-plans/{id}', ALL_USERS, { id: plan.id }],
    ['PATCH ~/dispatch-plans/{id}', 'lead', { id: plan.id, body: { ...planBody, version: 1 } }],
    ['POST ~/dispatch-plans/{id}/cancel', 'lead', { id: plan.id }],
    ['POST ~/dispatch-plans', 'lead', { body: planBody }],
    ['GET ~/events', ALL_USERS],
    ['GET ~/event-summary', ALL_USERS],
    ['GET ~/events/{id}', ALL_USERS, { id: event.id }],
    ['POST ~/events/{id}/acknowledge', 'lead inspector admin', { id: event.id }],
    ['POST ~/events/acknowledge', 'lead inspector admin', { body: { eventIds: [event.id] } }],
    ['GET ~/cameras', ALL_USERS],
    ['POST ~/cameras', 'admin', { body: cameraBody }],
    ['GET ~/cameras/{id}', ALL_USERS, { id: camera.id }],
    ['POST /cameras/{id}/ptz', 'lead inspector', { id: camera.id, body: { pan: 1, tilt: 0, zoom: 0 } }],
    ['PATCH ~/cameras/{id}', 'admin', { id: camera.id, body: cameraBody }],
    ['GET /cameras/{id}/snapshots', ALL_USERS, { id: camera.id }],
    ['POST /cameras/{id}/snapshots', 'lead inspector', { id: camera.id, body: { takenAt: at, file } }],
    ['POST /media', 'lead inspector foreignLead foreignInspector', { body: { file } }],
    ['GET /media/{id}', ALL_USERS, { id: snapshot.imageRef }],
    ['GET ~/work-orders', 'lead inspector'],
    ['GET ~/work-order-counts', 'lead inspector'],
    ['POST ~/work-orders', 'lead', { body: orderBody }],
    ['GET ~/work-orders/{id}', 'lead inspector', { id: workOrderId }],
    ['POST ~/work-orders/{id}/accept', 'inspector', { id: workOrderId }],
    ['POST ~/check-ins', 'inspector', { body: { ...fix, workOrderId, stationId } }],
    ['GET ~/check-ins', 'lead inspector', { query: { workOrderId } }],
    ['POST ~/track-points', 'inspector', { body: { workOrderId, points: [fix] } }],
    ['GET ~/track-points', 'lead inspector', { query: { workOrderId } }],
    ['GET ~/work-orders/{id}/track', 'lead inspector', { id: workOrderId }],
    ['POST ~/work-orders/{id}/submit', 'inspector', { id: workOrderId }],
    ['POST ~/work-orders/{id}/cancel', 'lead', { id: workOrderId }],
    ['POST ~/stations/{id}/device-key', 'admin', { id: (await district.addStation()).id }],
    ['DELETE ~/cameras/{id}', 'admin', { id: camera.id }],
    ['DELETE ~/gates/{id}', 'admin', { id: gate.id }],
    ['DELETE ~/stations/{id}', 'admin', { id: stationId }],
    ['POST /auth/logout', ANY_ACCOUNT],
  ];

  const examples = rows.map(([route, callers, { id, params, query = {}, body } = {}]) => {
    const [method, template] = route.replace('~', '/districts/{districtId}').split(' ');
    return {
      method,
      template,
      permittedCallers: callers.split(' '),
      params: { districtId: district.id, id, ...params },
      query,
      body,
    };
  });
  return { clients, examples, foreignDistrict };
}

/** A body with a `file` key is sent as multipart form data. */
function encodeBody(body) {
  if (!Object.hasOwn(Object(body), 'file')) return body;
  const { file, ...fields } = body;
  return createUploadForm(file, fields);
}

export async function sendExample(client, { method, template, params, query, body }, headers?) {
  const path = `${template.replace(/\{(\w+)\}/g, (_, name) => encodeURIComponent(String(params[name]).toWellFormed()))}?${new URLSearchParams(query)}`;
  if (!template.endsWith('/stream') || headers)
    return client.request(method, path, encodeBody(body), headers);
  const stream = await client.openStream(path);
  stream.close();
  return stream;
}
