import { createDeviceRequest } from '@headgate/dev/simulator/deviceClient';
import { runGateController } from '@headgate/dev/simulator/gateController';
import { test as baseTest, expect } from '@playwright/test';
import { createTestDatabase } from '../../apps/server/test/database';
import { createTestClock, startTestServer } from '../../apps/server/test/testServer';
import { createPhone } from './phone';
import { startPreviewServer } from './preview';

export { getTestInstant } from '../../apps/server/test/testServer';
export { expect };

/** Each test gets a server on an empty database. Its jobs run, and its clock runs from 09:00 UTC on `TEST_DATE`. */
export const test = baseTest.extend({
  previewUrl: [
    async ({}, provide) => {
      const preview = await startPreviewServer();
      await provide(process.env.PREVIEW_URL ?? preview.url);
      await preview.close();
    },
    { scope: 'worker' },
  ],
  database: [
    async ({}, provide) => {
      const database = await createTestDatabase();
      await provide(database);
      await database.drop();
    },
    { scope: 'worker' },
  ],
  server: async ({ database }, provide) => {
    await database.deleteAllRows();
    const server = await startTestServer(database.url, { clock: createTestClock({ isRunning: true }) });
    server.jobRunner.start();
    await provide(server);
    await server.stop();
  },
  district: async ({ server }, provide) => provide(await server.addDistrict()),
  phone: async ({ page, previewUrl, server }, provide) => {
    const phone = await createPhone(page, previewUrl, server.url);
    await provide(phone);
    phone.close();
    expect(phone.consoleProblems).toEqual([]);
  },
  /** East Lateral Gate, idle at 25% on a reporting station. No controller runs until `startController`. */
  gate: async ({ district }, provide) => {
    const gate = await district.addGate();
    await gate.station.sendReading({ flowM3s: 2.16, levelM: 1.18 });
    await gate.report('idle', 25);
    await provide(gate);
  },
  startController: async ({ server, gate }, provide) => {
    const controller = new AbortController();
    const request = createDeviceRequest(server.url, gate.station.device.token, controller.signal);
    await provide(
      () =>
        void runGateController({ gateId: gate.id, openingPct: 25, stepPct: 10, request }, controller.signal),
    );
    controller.abort();
  },
});
