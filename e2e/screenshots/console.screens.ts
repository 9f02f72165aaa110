import { listAccessibilityViolations } from '../support/accessibility';
import { respondWithServerError } from '../support/apiFaults';
import { consoleFixtures, DESKTOP_VIEWPORT } from '../support/console';
import { test as emptyDatabaseTest } from '../support/fixtures';
import { demoAccounts, test as demoDatabaseTest, expect } from './fixtures';

const LONG_NAME = 'Upper Wood River Diversion Headworks at Bellevue Bridge No 2';
const viewports = [{ width: 360, height: 640 }, { width: 390, height: 844 }, DESKTOP_VIEWPORT];

/** `linkNames` lead to the page, which cannot be shown without the API resource `resourceName`. */
const pages = [
  { name: 'overview', linkNames: ['Overview'], resourceName: 'gates', isLong: true },
  { name: 'stations', linkNames: ['Stations'], resourceName: 'stations' },
  { name: 'station', linkNames: ['Stations', 'Mill Check'], resourceName: 'gates', isLong: true },
  { name: 'gates', linkNames: ['Gates'], resourceName: 'gates' },
  { name: 'cameras', linkNames: ['Cameras'], resourceName: 'cameras' },
  { name: 'users', linkNames: ['Users'], resourceName: 'users' },
  { name: 'districts', linkNames: ['Districts'], resourceName: 'me' },
];

/** Dialogs and menus. `buttonName`, and then `menuItemName` if given, opens each. */
const overlays = [
  { name: 'account-menu', linkNames: [], buttonName: /^Account/ },
  { name: 'change-password', linkNames: [], buttonName: /^Account/, menuItemName: 'Change password' },
  { name: 'district-menu', linkNames: [], buttonName: /^District:/ },
  { name: 'fee-rate-form', linkNames: [], buttonName: 'Change fee rate' },
  { name: 'station-form', linkNames: ['Stations', 'Mill Check'], buttonName: 'Edit station' },
  { name: 'delete-station', linkNames: ['Stations', 'Mill Check'], buttonName: 'Delete' },
  { name: 'replace-key', linkNames: ['Stations', 'Mill Check'], buttonName: 'Replace key' },
  { name: 'gate-form', linkNames: ['Gates'], buttonName: 'Mill Check Gate' },
  { name: 'user-form', linkNames: ['Users'], buttonName: 'Add user' },
  {
    name: 'reset-password',
    linkNames: ['Users'],
    buttonName: /for Day Lead/,
    menuItemName: 'Reset password',
  },
];

const fixtures = {
  ...consoleFixtures,
  /** Saves the current page in both themes at every size, and checks its accessibility and overflow. */
  capturePage: ({ adminConsole: { page } }, provide) =>
    provide(async (name, { isLoading = false, isScrolledToEnd = false } = {}) => {
      await expect(page.getByRole('progressbar', { name: 'Loading' })).toHaveCount(Number(isLoading));
      await page.mouse.move(0, 0);
      for (const viewport of viewports) {
        await page.setViewportSize(viewport);
        for (const colorScheme of ['dark', 'light']) {
          const fileName = `console-${name}-${colorScheme}-${viewport.width}`;
          await page.emulateMedia({ colorScheme });
          // Lets the layout and the tiles settle.
          await page.waitForTimeout(250);
          await page.evaluate(
            (isEnd) => scrollTo(0, isEnd ? document.body.scrollHeight : 0),
            isScrolledToEnd,
          );
          await page.screenshot({ path: `screenshots/${fileName}.png` });
          // Both phone sizes have the same elements and colours.
          if (viewport.width !== 390)
            expect.soft(await listAccessibilityViolations(page), fileName).toEqual([]);
          expect
            .soft(await page.evaluate(() => document.documentElement.scrollWidth), fileName)
            .toBe(viewport.width);
        }
      }
    }),
};
const demoTest = demoDatabaseTest.extend(fixtures);
const emptyTest = emptyDatabaseTest.extend(fixtures);

for (const { name, linkNames, resourceName, isLong } of pages) {
  demoTest(`console page: ${name}`, async ({ adminConsole, capturePage }) => {
    const { page } = adminConsole;
    const isResourceUrl = ({ pathname }) =>
      !pathname.startsWith('/admin') && pathname.endsWith(`/${resourceName}`);
    await adminConsole.signIn();
    for (const linkName of linkNames) await adminConsole.pressLink(linkName);
    await capturePage(name);
    if (isLong) await capturePage(`${name}-end`, { isScrolledToEnd: true });

    await page.route(isResourceUrl, (route) => route.abort());
    await expect(adminConsole.getText(/^Offline, data from/)).toBeVisible();
    await capturePage(`${name}-offline`);

    await page.route(isResourceUrl, respondWithServerError);
    await page.reload();
    await expect(adminConsole.getText('Could not load')).toBeVisible();
    await capturePage(`${name}-error`);

    // An unanswered request would time out during the capture, so it is never sent.
    await page.addInitScript((pattern) => {
      const { open } = XMLHttpRequest.prototype;
      XMLHttpRequest.prototype.open = function (method, url) {
        if (new RegExp(pattern).test(url)) this.send = () => {};
        open.call(this, method, url);
      };
    }, `/${resourceName}(\\?|$)`);
    await page.reload();
    await capturePage(`${name}-loading`, { isLoading: true });
  });
}

for (const { name, linkNames, buttonName, menuItemName } of overlays) {
  demoTest(`console overlay: ${name}`, async ({ adminConsole, capturePage }) => {
    await adminConsole.signIn();
    for (const linkName of linkNames) await adminConsole.pressLink(linkName);
    await adminConsole.pressButton(buttonName);
    if (menuItemName) await adminConsole.pressMenuItem(menuItemName);
    await capturePage(name);
  });
}

demoTest('console sign-in, unknown address and crash', async ({ adminConsole, capturePage }) => {
  const { page } = adminConsole;
  await adminConsole.openPath('/unknown');
  await capturePage('sign-in');
  await adminConsole.signIn({ password: 'incorrect' });
  await adminConsole.expectFieldError('Password', /Wrong e-mail or password/);
  await capturePage('sign-in-error');
  await adminConsole.signIn(demoAccounts.lead);
  await expect(adminConsole.getText(/^The console is for administrators/)).toBeVisible();
  await capturePage('sign-in-refused');
  await page.route('**/auth/login', (route) => route.abort(), { times: 1 });
  await adminConsole.signIn();
  await expect(adminConsole.getText(/^The server cannot be reached/)).toBeVisible();
  await capturePage('sign-in-offline');

  await adminConsole.signIn();
  await expect(page).toHaveTitle(/^Not found/);
  await capturePage('not-found');
  await page.route('**/me', (route) => route.fulfill({ status: 401 }));
  await expect(page).toHaveTitle(/^Sign in/);
  await capturePage('sign-in-expired');

  // A profile without `districts` throws while rendering, which React and the router log.
  await page.route('**/me', (route) => route.fulfill({ json: { role: 'admin' } }));
  await page.evaluate(() => (console.error = () => {}));
  await adminConsole.signIn();
  await expect(adminConsole.getText('Something went wrong')).toBeVisible();
  await capturePage('crash');
});

emptyTest('console without districts and stations', async ({ adminConsole, capturePage }) => {
  await adminConsole.signIn();
  await expect(adminConsole.getText('Welcome to Headgate')).toBeVisible();
  await capturePage('welcome');
  await adminConsole.page.route('**/me', (route) => route.abort());
  await expect(adminConsole.getText(/^Offline, data from/)).toBeVisible();
  await capturePage('welcome-offline');
  await adminConsole.page.unrouteAll();
  await adminConsole.page.reload();
  await adminConsole.pressLink('Users');
  await adminConsole.fillForm({ 'Search users': 'rider' });
  await capturePage('users-empty');
  await adminConsole.pressLink('Districts');
  await capturePage('districts-empty');

  await adminConsole.pressButton('Add district');
  await adminConsole.fillForm({ Name: LONG_NAME, 'Fee rate': '0,03', Currency: 'dollar' });
  await capturePage('district-form');
  await adminConsole.selectOption('Currency', /^USD/);
  await adminConsole.pressDialogButton('Cancel');
  await capturePage('discard');
  await adminConsole.completeDialog('Keep editing');
  await adminConsole.completeDialog('Save district');
  await expect(adminConsole.getText('District saved')).toBeHidden();
  for (const linkName of ['Overview', 'Stations', 'Gates', 'Cameras']) {
    await adminConsole.pressLink(linkName);
    await capturePage(`${linkName.toLowerCase()}-empty`);
  }
});

emptyTest(
  'console with a new station and long names',
  async ({ simulatedCamera: { streamUrl, onvif }, server, adminConsole, capturePage }) => {
    const { page } = adminConsole;
    await server.addDistrict({ name: LONG_NAME });
    await adminConsole.signIn();
    await adminConsole.pressButton('Add station');
    await adminConsole.fillForm({ 'Flow limit': '1,200' });
    await adminConsole.pressDialogButton('Save station');
    await capturePage('station-form-error');
    await adminConsole.fillForm({ Name: LONG_NAME, Latitude: '43.41, -114.25', 'Flow limit': '6' });
    await page.route('**/stations', (route) => route.abort(), { times: 1 });
    await adminConsole.pressDialogButton('Save station');
    await expect(adminConsole.getText(/^The server cannot be reached/)).toBeVisible();
    await capturePage('station-form-offline');
    await adminConsole.completeDialog('Save station');
    await capturePage('station-empty');
    await adminConsole.pressButton('Create key');
    await adminConsole.completeDialog('Create key');
    await capturePage('device-key');
    await adminConsole.completeDialog('I have saved the key');

    await adminConsole.pressButton('Add gate');
    await adminConsole.fillForm({ Name: LONG_NAME });
    await adminConsole.completeDialog('Save gate');
    await capturePage('controller');
    await adminConsole.completeDialog('Done');
    await adminConsole.pressButton('Add camera');
    await adminConsole.toggleSwitch('Pan, tilt and zoom');
    await adminConsole.fillForm({ Name: LONG_NAME, 'Stream URL': streamUrl, 'ONVIF URL': onvif.url });
    await capturePage('camera-form');
    await adminConsole.completeDialog('Save camera');
    for (const linkName of ['Stations', 'Gates', 'Cameras', 'Districts', 'Overview']) {
      await adminConsole.pressLink(linkName);
      await capturePage(`${linkName.toLowerCase()}-long-names`);
    }
  },
);
