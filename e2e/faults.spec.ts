import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { DAY_MS, getCommandTargetPct, SECOND_MS, toIsoString } from '@headgate/domain';
import { test as baseTest, expect } from '@playwright/test';
import { createApiClient } from '../apps/server/test/apiClient';
import { startProductionServer } from '../apps/server/test/productionServer';

const KILL_COUNT = 10;
const ORDER_COUNT = 12;
const POINTS_PER_ORDER = 5;

const test = baseTest.extend({
  server: async ({}, provide) => {
    const server = await startProductionServer();
    await provide(server);
    await server.stop();
  },
});

/** Runs readings, commands, plans and check-ins against all `urls`, and records what was acknowledged. */
async function startLoad(district, urls) {
  const [manualGate, ...plannedGates] = await Promise.all(
    [1, 2, 3, 4].map((index) => district.addGate({ name: `Gate ${index}` })),
  );
  const points = await Promise.all(Array.from({ length: POINTS_PER_ORDER }, () => district.addStation()));
  const inspector = await district.addUser('inspector');
  const checkInTargets = [];
  for (let index = 0; index < ORDER_COUNT; index++) {
    const values = {
      title: 'Round',
      assigneeId: inspector.user.id,
      pointIds: points.map(({ id }) => id),
      dueAt: toIsoString(Date.now() + DAY_MS),
    };
    const { id: workOrderId } = await district.lead.post(`${district.path}/work-orders`, values);
    await inspector.post(`${district.path}/work-orders/${workOrderId}/accept`);
    checkInTargets.push(...points.map(({ id, lat, lng }) => ({ workOrderId, stationId: id, lat, lng })));
  }

  const acknowledged = { readings: [], gate_commands: [], dispatch_plans: [], check_ins: [] };
  const deliveries = [];
  const statuses = new Set();
  let requestCount = 0;
  let isRunning = true;

  /** Resolves to undefined if the request was refused or its instance died. */
  async function sendRequest({ token }, method, path, body?) {
    const response = await createApiClient(() => urls[requestCount++ % urls.length], token)
      .request(method, path, body)
      .catch(() => undefined);
    statuses.add(response?.status);
    return response?.status < 300 ? response.body : undefined;
  }
  async function createRow(table, client, path, body) {
    const row = await sendRequest(client, 'POST', path, { id: randomUUID(), ...body });
    if (row) acknowledged[table].push(row.id);
  }
  async function runLoop(intervalMs, runIteration) {
    while (isRunning) await Promise.all([runIteration(), sleep(intervalMs)]);
  }

  const loops = [
    runLoop(30, async () => {
      const at = toIsoString(Date.now());
      if (await sendRequest(points[0].device, 'POST', '/device/readings', { readings: [{ at, flowM3s: 1 }] }))
        acknowledged.readings.push(at);
    }),
    runLoop(150, () =>
      createRow('gate_commands', district.lead, `/gates/${manualGate.id}/commands`, { action: 'open' }),
    ),
    runLoop(
      300,
      () =>
        checkInTargets.length > 0 &&
        createRow('check_ins', inspector, `${district.path}/check-ins`, {
          ...checkInTargets.pop(),
          at: toIsoString(Date.now()),
          accuracyM: 5,
        }),
    ),
    ...plannedGates.map((gate) =>
      runLoop(1000, () =>
        createRow('dispatch_plans', district.lead, `${district.path}/dispatch-plans`, {
          gateId: gate.id,
          targetPct: 40,
          endAction: 'close',
          startAt: toIsoString(Date.now() + 300),
          endAt: toIsoString(Date.now() + 900),
        }),
      ),
    ),
  ];
  const controllerAbort = new AbortController();
  const controllers = [manualGate, ...plannedGates].map(async ({ station: { device } }) => {
    while (!controllerAbort.signal.aborted) {
      const polledAtMs = Date.now();
      for (const command of (await sendRequest(device, 'GET', '/device/commands?timeoutSeconds=1'))?.items ??
        []) {
        const ack = { ok: true, state: 'idle', openingPct: getCommandTargetPct(command) };
        deliveries.push({
          ...command,
          polledAtMs,
          isAcknowledged: Boolean(
            await sendRequest(device, 'POST', `/device/commands/${command.id}/ack`, ack),
          ),
        });
      }
      await sleep(20);
    }
  });

  return {
    acknowledged,
    deliveries,
    statuses,
    stopWriters() {
      isRunning = false;
      return Promise.all(loops);
    },
    stopControllers() {
      controllerAbort.abort();
      return Promise.all(controllers);
    },
  };
}

test('killed instances and dropped database connections lose no write and repeat no action', async ({
  server,
}) => {
  test.setTimeout(240_000);
  const district = await server.addDistrict();
  let secondInstance = await server.startInstance();
  const load = await startLoad(district, [server.url, secondInstance.url]);
  const firstStream = await district.lead.openStream(`${district.path}/stream`);

  // This command expires during the faults, and its controller first polls after them.
  const silentGate = await district.addGate({ name: 'Silent Gate' });
  await district.lead.post(`/gates/${silentGate.id}/commands`, { action: 'open' });
  await server.query(
    `UPDATE gate_commands SET sent_at = sent_at - interval '56 seconds' WHERE gate_id = $1`,
    [silentGate.id],
  );

  for (let killIndex = 0; killIndex < KILL_COUNT; killIndex++) {
    await sleep(SECOND_MS / 2 + killIndex * 37);
    await secondInstance.kill('SIGKILL');
    secondInstance = await server.startInstance(Number(new URL(secondInstance.url).port));
    if (killIndex % 3 !== 1) continue;
    await server.query(
      'SELECT pg_terminate_backend(pid) FROM pg_stat_activity WHERE datname = current_database() AND usename = current_user AND pid <> pg_backend_pid()',
    );
  }
  await load.stopWriters();
  await expect
    .poll(() => server.query('SELECT id FROM dispatch_plans WHERE next_action_at IS NOT NULL'))
    .toEqual([]);
  await load.stopControllers();

  for (const [table, keys] of Object.entries(load.acknowledged)) {
    const storedKeys = new Set(
      (await server.query(`TABLE ${table}`)).map((row) => row.id ?? toIsoString(row.at)),
    );
    expect(keys.length, table).toBeGreaterThan(5);
    expect(
      keys.filter((key) => !storedKeys.has(key)),
      table,
    ).toEqual([]);
  }
  const actionCounts = await server.query(
    'SELECT DISTINCT count(*)::int FROM gate_commands WHERE plan_id IS NOT NULL GROUP BY plan_id, action',
  );
  expect(actionCounts).toEqual([{ count: 1 }]);
  const acknowledgedIds = load.deliveries.filter(({ isAcknowledged }) => isAcknowledged).map(({ id }) => id);
  expect(acknowledgedIds).toEqual([...new Set(acknowledgedIds)]);
  expect(load.deliveries.filter(({ polledAtMs, expiresAt }) => polledAtMs >= Date.parse(expiresAt))).toEqual(
    [],
  );
  expect(await silentGate.pollCommands()).toEqual([]);
  expect(
    await server.query(`SELECT id FROM events WHERE gate_id = $1 AND type = 'gateFault'`, [silentGate.id]),
  ).toHaveLength(1);
  expect([...load.statuses]).not.toContain(500);

  expect(firstStream.isClosed).toBe(true);
  const stream = await district.lead.openStream(`${district.path}/stream`);
  await silentGate.report('idle', 12);
  await expect.poll(() => stream.listMessages('gate').map(({ openingPct }) => openingPct)).toContain(12);

  const waitingPoll = silentGate.pollCommands(30);
  await sleep(SECOND_MS / 2);
  expect(await server.kill('SIGTERM')).toEqual([0, null]);
  expect(await waitingPoll).toEqual([]);
});
