import { listAccessibilityViolations } from '../support/accessibility';
import { consoleFixtures, DESKTOP_VIEWPORT } from '../support/console';
import { test as emptyDatabaseTest } from '../support/fixtures';
import { demoAccounts, test as demoTest, expect } from './fixtures';

const LONG_NAME = 'Upper Wood River Diversion Headworks at Bellevue Bridge No 2';
const viewports = [{ width: 360, height: 640 }, DESKTOP_VIEWPORT];

const fixtures = {
  ...consoleFixtures,
  /** Saves the current page in both themes at both widths, and checks its accessibility and overflow. */
  capturePage: ({ adminConsole: { page } }, provide) =>
    provide(async (name) => {
      await expect(page.getByRole('progressbar', { name: 'Loading' })).toHaveCount(
        name === 'loading' ? 1 : 0,
      );
      await page.mouse.move(0, 0);
      for (const viewport of viewports) {
        await page.setViewportSize(viewport);
        for (const colorScheme of ['dark', 'light']) {
          const fileName = `console-${name}-${colorScheme}-${viewport.width}`;
          await page.emulateMedia({ colorScheme });
          // Lets the layout and the tiles settle.
          await page.waitForTimeout(250);
          await page.screenshot({ path: `screenshots/${fileName}.png` });
          expect.soft(await listAccessibilityViolations(page), fileName).toEqual([]);
          expect
            .soft(await page.evaluate(() => document.documentElement.scrollWidth), fileName)
            .toBe(viewport.width);
        }
      }
    }),
  captureDialog: ({ adminConsole, capturePage }, provide) =>
    provide(async (name) => {
      await capturePage(name);
      await adminConsole.completeDialog(/^(Cancel|Done)$/);
    }),
};

demoTest.extend(fixtures)(
  'console with the demo district',
  async ({ adminConsole, capturePage, captureDialog }) => {
    await adminConsole.signIn(demoAccounts.lead);
    await expect(adminConsole.page.getByRole('alert')).toBeVisible();
    await capturePage('sign-in');
    await adminConsole.signIn();
    await expect(adminConsole.getText('Fee rates')).toBeVisible();
    await capturePage('overview');
    await adminConsole.pressButton('Change fee rate');
    await captureDialog('fee-rate');

    await adminConsole.pressLink('Stations');
    await capturePage('stations');
    await adminConsole.pressLink('Mill Check');
    await capturePage('station');
    await adminConsole.pressButton('Edit station');
    await captureDialog('station-form');
    await adminConsole.pressButton('Delete');
    await captureDialog('delete-station');

    for (const name of ['Gates', 'Cameras', 'Districts', 'Users']) {
      await adminConsole.pressLink(name);
      await capturePage(name.toLowerCase());
    }
    await adminConsole.pressButton('Add user');
    await captureDialog('user-form');
    await adminConsole.runRowAction('Day Lead', 'Reset password');
    await captureDialog('reset-password');
    await adminConsole.pressButton(/^Account/);
    await capturePage('account-menu');
  },
);

emptyDatabaseTest.extend(fixtures)(
  'console from an empty database',
  async ({ simulatedCamera: { streamUrl, onvif }, adminConsole, capturePage, captureDialog }) => {
    const { page } = adminConsole;
    await adminConsole.signIn();
    await expect(adminConsole.getText('Welcome to Headgate')).toBeVisible();
    await capturePage('welcome');
    await adminConsole.pressButton('Add district');
    await adminConsole.fillForm({ Name: LONG_NAME, 'Fee rate': '0,03', Currency: 'dollar' });
    await capturePage('district-form');
    await adminConsole.selectOption('Currency', /^USD/);
    await adminConsole.completeDialog('Save district');
    await capturePage('setup');

    await adminConsole.pressLink('Stations');
    await capturePage('stations-empty');
    await adminConsole.pressButton('Add station');
    await adminConsole.fillForm({ 'Flow limit': '1,200' });
    await adminConsole.pressDialogButton('Save station');
    await capturePage('station-errors');
    await adminConsole.fillForm({ Name: LONG_NAME, Latitude: '43.41, -114.25', 'Flow limit': '6' });
    await adminConsole.completeDialog('Save station');
    await capturePage('station-new');
    await adminConsole.pressButton('Create key');
    await adminConsole.completeDialog('Create key');
    await capturePage('device-key');
    await adminConsole.completeDialog('I have saved the key');

    await adminConsole.pressButton('Add gate');
    await adminConsole.fillForm({ Name: LONG_NAME });
    await adminConsole.completeDialog('Save gate');
    await captureDialog('controller');
    await adminConsole.pressButton('Add camera');
    await adminConsole.toggleSwitch('Pan, tilt and zoom');
    await adminConsole.fillForm({ Name: LONG_NAME, 'Stream URL': streamUrl, 'ONVIF URL': onvif.url });
    await capturePage('camera-form');
    await adminConsole.completeDialog('Save camera');
    await adminConsole.pressLink('Cameras');

    await page.route('**/cameras?*', (route) => route.abort());
    await expect(adminConsole.getText(/^Offline, data from/)).toBeVisible();
    await capturePage('offline');
    await page.reload();
    await expect(adminConsole.getText('Could not load')).toBeVisible();
    await capturePage('error');
    await page.route('**/cameras?*', () => {});
    await page.reload();
    await expect(page.getByRole('heading', { name: 'Cameras' })).toBeVisible();
    await capturePage('loading');
  },
);
