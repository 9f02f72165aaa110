import { DEMO_PASSWORD, demoAccounts } from '@headgate/dev/accounts';
import { startSimulatedCamera } from '@headgate/dev/simulator/camera/server';
import { expect } from '@playwright/test';

export const DESKTOP_VIEWPORT = { width: 1366, height: 820 };

/** Drives the admin console that `serverUrl` serves, as a user would. */
export function createAdminConsole(page, serverUrl) {
  const dialog = page.getByRole('dialog').last();
  const getByName = (scope, role, name) => scope.getByRole(role, { name, exact: typeof name === 'string' });
  const adminConsole = {
    page,
    dialog,
    rows: page.locator('tbody tr'),
    getText: (text) => page.getByText(text, { exact: typeof text === 'string' }),
    getInput: (name) => page.getByLabel(name, { exact: true }).and(page.locator('input')),
    readCode: (name) => getByName(dialog, 'group', name).locator('pre').textContent(),
    pressButton: (name) => getByName(page, 'button', name).click(),
    pressDialogButton: (name) => getByName(dialog, 'button', name).click(),
    pressLink: (name) => getByName(page, 'link', name).click(),
    pressMenuItem: (name) => getByName(page, 'menuitem', name).click(),
    selectRadio: (name) => getByName(page, 'radio', name).click(),
    toggleSwitch: (name) => page.getByRole('switch', { name }).click(),
    async selectOption(label, name) {
      await adminConsole.getInput(label).click();
      await getByName(page, 'option', name).click();
    },
    async fillForm(textByLabel) {
      for (const [label, text] of Object.entries(textByLabel)) await adminConsole.getInput(label).fill(text);
    },
    /** Presses the dialog's button, and waits until the action has succeeded. */
    async completeDialog(buttonName) {
      await adminConsole.pressDialogButton(buttonName);
      await getByName(dialog, 'button', buttonName).waitFor({ state: 'detached' });
    },
    async expectFieldError(label, pattern) {
      await expect(adminConsole.getInput(label)).toHaveAccessibleDescription(pattern);
    },
    async runRowAction(rowName, actionName) {
      await adminConsole.pressButton(`Actions for ${rowName}`);
      await adminConsole.pressMenuItem(actionName);
    },
    openPath: (path) => page.goto(`${serverUrl}/admin${path}`),
    async signIn({ path = '', email = demoAccounts.admin.email, password = DEMO_PASSWORD } = {}) {
      if (page.url() === 'about:blank') await adminConsole.openPath(path);
      await adminConsole.fillForm({ 'E-mail': email, Password: password });
      await adminConsole.pressButton('Sign in');
    },
  };
  return adminConsole;
}

/** Every station is reporting, and every tenth is in alarm. The users cannot sign in. */
export async function insertLargeInventory(server, district, { stationCount, userCount }) {
  await server.query(
    `INSERT INTO stations (district_id, name, lat, lng, kind, level_max, flow_m3s, level_m, flow_at, level_at)
     SELECT $1, 'Cañada Mile ' || number, 43 + number % 37 * 0.01, -114 - number / 37 * 0.01, 'combined',
       3, number % 61 * 0.1, 3.1 - number % 10 * 0.2, $3, $3
     FROM generate_series(1, $2) number`,
    [district.id, stationCount, new Date(server.clock.now())],
  );
  await server.query(
    `WITH inserted AS (
       INSERT INTO users (email, display_name, role, password_hash)
       SELECT 'rider' || number || '@headgate.example', 'Ditch Rider ' || number, 'inspector', ''
       FROM generate_series(1, $2) number RETURNING id
     ) INSERT INTO memberships (user_id, district_id) SELECT id, $1 FROM inserted`,
    [district.id, userCount],
  );
}

/** Adds `adminConsole` in a tab of its own. A script error, warning or CSP violation fails the test. */
export const consoleFixtures = {
  adminConsole: async ({ context, server }, provide) => {
    await context.grantPermissions(['clipboard-read', 'clipboard-write']);
    const page = await context.newPage();
    await page.setViewportSize(DESKTOP_VIEWPORT);
    await page.addInitScript(
      `addEventListener('securitypolicyviolation', (event) => console.error('CSP: ' + event.blockedURI))`,
    );
    const problems = [];
    page.on('pageerror', ({ stack }) => problems.push(stack));
    page.on('console', (message) => /error|warning/.test(message.type()) && problems.push(message.text()));
    await provide(createAdminConsole(page, server.url));
    expect(problems.filter((text) => !text.startsWith('Failed to load resource'))).toEqual([]);
  },
  simulatedCamera: async ({}, provide) => {
    const camera = await startSimulatedCamera({});
    await provide(camera);
    await camera.close();
  },
};
