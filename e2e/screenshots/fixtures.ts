import { startDemoServer } from '../../apps/server/test/demoServer';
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
    async ({}, provide) => {
      const server = await startDemoServer();
      await provide(server);
      await server.stop();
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
