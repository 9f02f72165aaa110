import { startDemoServer } from '../../apps/server/test/demoServer';
import { cameraFixtures } from '../../apps/server/test/testCamera';
import { listAccessibilityViolations } from '../support/accessibility';
import { test as baseTest, expect } from '../support/fixtures';
import { BANNER_SELECTOR } from '../support/notifications';

export { demoAccounts } from '@headgate/dev/accounts';
export { expect };

const variants = [
  { colorScheme: 'dark', width: 390, height: 844 },
  { colorScheme: 'dark', width: 360, height: 640 },
  { colorScheme: 'light', width: 360, height: 640 },
  { colorScheme: 'light', width: 390, height: 844 },
];

const captureFixtures = {
  /** Saves the current screen to screenshots/ in both themes and sizes, and checks its accessibility. */
  captureScreen: ({ page }, provide) =>
    provide(async (name) => {
      const skeletons = page.getByRole('progressbar', { name: 'Loading' });
      await (name.endsWith('-loading')
        ? expect(skeletons.first()).toBeVisible()
        : expect(skeletons).toHaveCount(0));
      for (const { colorScheme, width, height } of variants) {
        await page.emulateMedia({ colorScheme });
        await page.setViewportSize({ width, height });
        // Lets layout, tiles and charts settle.
        await page.waitForTimeout(350);
        await page.screenshot({
          path: `screenshots/${name}-${colorScheme}-${width}.png`,
          style: `${BANNER_SELECTOR} { display: none }`,
        });
        if (width === 390)
          expect.soft(await listAccessibilityViolations(page), `${name}, ${colorScheme}`).toEqual([]);
      }
    }),
};

/** `server` has the demo district with its simulator, as `npm run dev` does. */
export const test = baseTest.extend({
  ...captureFixtures,
  demoServer: [
    async ({}, provide) => {
      const server = await startDemoServer();
      await provide(server);
      await server.stop();
    },
    { scope: 'worker', timeout: 200_000 },
  ],
  server: ({ demoServer }, provide) => provide(demoServer),
});

/** `server` starts with an empty database, for states that the demo district lacks. */
export const newDistrictTest = baseTest.extend({ ...captureFixtures, ...cameraFixtures });
