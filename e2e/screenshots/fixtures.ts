import { defaultScenarioNames } from '@headgate/dev/scenarios';
import { prepareDemoData } from '@headgate/dev/seed/index';
import { createDevServer, loadDevConfig } from '@headgate/dev/server';
import { startSimulator } from '@headgate/dev/simulator/index';
import { createTestDatabase } from '../../apps/server/test/database';
import { listAccessibilityViolations } from '../support/accessibility';
import { test as baseTest, expect } from '../support/fixtures';

export { demoAccounts } from '@headgate/dev/accounts';
export { expect };

const variants = [
  { colorScheme: 'dark', width: 390, height: 844 },
  { colorScheme: 'dark', width: 360, height: 640 },
  { colorScheme: 'light', width: 360, height: 640 },
  { colorScheme: 'light', width: 390, height: 844 },
];

/** `server` has the demo district with its simulator, as `npm run dev` does. */
export const test = baseTest.extend({
  demoServer: [
    async ({}, provide, { project }) => {
      const database = await createTestDatabase();
      const server = await createDevServer(
        loadDevConfig({ DATABASE_URL: database.url, MEDIA_DIRECTORY: `${project.outputDir}/media` }),
      );
      const demo = await prepareDemoData(server.context);
      const url = await server.app.listen({ host: '127.0.0.1', port: 0 });
      const activeScenarios = new Set(defaultScenarioNames);
      await startSimulator(demo, url, activeScenarios);
      server.jobRunner.start();
      await provide({ ...server, url, demo, activeScenarios });
      await server.app.close();
      await database.drop();
    },
    { scope: 'worker', timeout: 200_000 },
  ],
  server: ({ demoServer }, provide) => provide(demoServer),
  /** Saves the current screen to screenshots/ in both themes and sizes, and checks its accessibility. */
  captureScreen: ({ page }, provide) =>
    provide(async (name) => {
      await expect(page.getByRole('progressbar', { name: 'Loading' })).toHaveCount(0);
      for (const { colorScheme, width, height } of variants) {
        await page.emulateMedia({ colorScheme });
        await page.setViewportSize({ width, height });
        // Lets layout, tiles and charts settle.
        await page.waitForTimeout(350);
        if (width === 390)
          expect.soft(await listAccessibilityViolations(page), `${name}, ${colorScheme}`).toEqual([]);
        await page.screenshot({ path: `screenshots/${name}-${colorScheme}-${width}.png` });
      }
    }),
});
