import { defineConfig } from '@playwright/test';
import which from 'which';

export const executablePath =
  process.env.CHROMIUM_PATH ??
  ['chromium', 'chromium-browser', 'google-chrome']
    .map((name) => which.sync(name, { nothrow: true }))
    .find(Boolean);
if (!executablePath) throw new Error('Chromium is not on PATH. Set CHROMIUM_PATH to its executable.');

export default defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: 2,
  timeout: 90_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    viewport: { width: 390, height: 844 },
    // Differs from every test district's zone, which alone must decide the displayed times.
    timezoneId: 'Asia/Tokyo',
    locale: 'en-GB',
    actionTimeout: 20_000,
    launchOptions: { executablePath },
    screenshot: 'only-on-failure',
  },
});
