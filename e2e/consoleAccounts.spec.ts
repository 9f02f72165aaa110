import { DEMO_PASSWORD } from '@headgate/dev/accounts';
import { consoleFixtures } from './support/console';
import { test as baseTest, expect } from './support/fixtures';

const test = baseTest.extend(consoleFixtures);

test('only an administrator is admitted, at the requested page, and signing out revokes the session', async ({
  server,
  district,
  adminConsole,
}) => {
  const { page } = adminConsole;
  const listSessions = () => server.query('SELECT user_id FROM sessions ORDER BY id');
  const initialSessions = await listSessions();
  await adminConsole.signIn({ path: '/users', password: 'incorrect' });
  await adminConsole.expectFieldError('Password', /Wrong e-mail or password/);
  await adminConsole.signIn(district.lead.user);
  await expect(page.getByRole('alert')).toContainText('The console is for administrators');
  expect(await listSessions()).toEqual(initialSessions);

  await adminConsole.signIn();
  await expect(adminConsole.rows).toHaveCount(2);
  await page.reload();
  await adminConsole.runRowAction('District Admin', 'Deactivate');
  await adminConsole.pressDialogButton('Deactivate');
  await expect(page.getByRole('alert')).toHaveText('There must be at least one active administrator.');
  await page.keyboard.press('Tab');
  await expect(adminConsole.dialog.getByRole('button', { name: 'Cancel' })).toBeFocused();
  await page.keyboard.press('Escape');
  await expect(page.getByRole('button', { name: 'Actions for District Admin' })).toBeFocused();

  await adminConsole.pressButton(/^Account/);
  await adminConsole.pressMenuItem('Change password');
  await adminConsole.fillForm({ 'Current password': 'incorrect', 'New password': 'a-new-password' });
  await adminConsole.pressDialogButton('Save password');
  await adminConsole.expectFieldError('Current password', /not your current password/);
  await adminConsole.fillForm({ 'Current password': DEMO_PASSWORD });
  await adminConsole.completeDialog('Save password');
  const otherTab = await page.context().newPage();
  await otherTab.goto(page.url());
  await expect(otherTab.getByText(district.lead.user.email)).toBeVisible();
  await adminConsole.pressButton(/^Account/);
  await adminConsole.pressMenuItem('Sign out');
  await expect(page).toHaveTitle(/^Sign in/);
  await expect(otherTab.locator('nav')).toHaveCount(0);
  expect(await listSessions()).toEqual([{ user_id: district.lead.user.id }]);
});

test('a form keeps its input through an expired session, for the same administrator only', async ({
  server,
  district,
  adminConsole,
}) => {
  const { page } = adminConsole;
  const { user: deputy } = await district.addUser('admin');
  async function saveWithExpiredSession() {
    // Expires with the request, so that no poll notices it first.
    await page.route(
      /\/stations(\/[\w-]+)?$/,
      (route) => server.query('DELETE FROM sessions').then(() => route.continue()),
      { times: 1 },
    );
    await adminConsole.pressDialogButton('Save station');
    await expect(adminConsole.getText(/^Your session has ended/)).toBeVisible();
    await expect(adminConsole.dialog.or(page.getByRole('navigation'))).toHaveCount(0);
  }

  await adminConsole.signIn();
  await adminConsole.pressButton('Add station');
  await adminConsole.fillForm({ Name: 'Bypass', Latitude: '-33,87', Longitude: '151,21' });
  await saveWithExpiredSession();
  await adminConsole.signIn();
  await expect(page.getByRole('alert')).toContainText('nothing was changed');
  await adminConsole.completeDialog('Save station');
  expect(await server.query('SELECT name, lat, lng FROM stations')).toEqual([
    { name: 'Bypass', lat: -33.87, lng: 151.21 },
  ]);

  await adminConsole.pressButton('Add gate');
  await adminConsole.fillForm({ Name: 'Unsaved' });
  await page.evaluate(() => history.back());
  await adminConsole.completeDialog('Discard');
  await expect(page).toHaveTitle(/^Alder Valley/);
  await page.goForward();

  await adminConsole.pressButton('Edit station');
  await adminConsole.fillForm({ Name: 'Unsaved' });
  await saveWithExpiredSession();
  await adminConsole.signIn(deputy);
  await expect(page).toHaveTitle(/^Bypass/);
  await expect(adminConsole.getInput('Name')).toHaveCount(0);
});

test('an administrator who gives up the role is signed out', async ({ district, adminConsole }) => {
  const { user } = await district.addUser('admin', { displayName: 'Deputy' });
  await adminConsole.signIn({ path: '/users', email: user.email });
  await adminConsole.pressButton('Deputy');
  await adminConsole.selectRadio(/^Viewer /);
  await expect(adminConsole.getText(/You lose access to the console/)).toBeVisible();
  await adminConsole.completeDialog('Save user');
  await expect(adminConsole.page).toHaveTitle(/^Sign in/);
});

test('a user is created, given a role and districts, reset and deactivated', async ({
  server,
  district,
  adminConsole,
}) => {
  const email = 'rider@headgate.example';
  const getLoginStatus = async (password) =>
    (await server.anonymous.request('POST', '/auth/login', { email, password })).status;
  await server.addDistrict({ name: 'Birch Flats' });
  await adminConsole.signIn({ path: '/users?search=rider' });
  await adminConsole.pressButton('Add user');
  await expect(
    adminConsole.dialog.getByRole('radio', { name: /^Administrator.*Cannot operate gates/ }),
  ).toBeVisible();
  await adminConsole.fillForm({ Name: 'Ditch Rider', 'E-mail': district.lead.user.email, Password: 'short' });
  await adminConsole.pressDialogButton('Save user');
  await adminConsole.expectFieldError('Password', /Use at least 8 characters/);
  await adminConsole.fillForm({ Password: 'first-password' });
  await adminConsole.pressDialogButton('Save user');
  await adminConsole.expectFieldError('E-mail', /Another account uses/);
  await adminConsole.fillForm({ 'E-mail': email });
  await adminConsole.completeDialog('Save user');
  expect(await getLoginStatus('first-password')).toBe(200);

  await adminConsole.pressButton('Ditch Rider');
  await adminConsole.fillForm({ Districts: 'birch' });
  await adminConsole.page.keyboard.press('Enter');
  await adminConsole.page.keyboard.press('Escape');
  await adminConsole.selectRadio(/^Inspector /);
  await adminConsole.completeDialog('Save user');
  await expect(adminConsole.rows).toHaveText([/InspectorAlder Valley, Birch FlatsActive/]);

  await adminConsole.runRowAction('Ditch Rider', 'Reset password');
  await adminConsole.fillForm({ 'New password': 'second-password' });
  await adminConsole.completeDialog('Reset password');
  expect(await getLoginStatus('first-password')).toBe(401);
  for (const [action, statusText, loginStatus] of [
    ['Deactivate', 'Deactivated', 401],
    ['Reactivate', 'Active', 200],
  ]) {
    await adminConsole.runRowAction('Ditch Rider', action);
    await adminConsole.completeDialog(action);
    await expect(adminConsole.rows).toContainText(statusText);
    expect(await getLoginStatus('second-password')).toBe(loginStatus);
  }
});

test('a fee rate applies from its month, and editing the district leaves the rates alone', async ({
  server,
  district,
  adminConsole,
}) => {
  const loadDistrict = async () => (await server.admin.get('/districts')).items[0];
  await adminConsole.signIn();
  await adminConsole.pressButton('Change fee rate');
  await expect(adminConsole.dialog).toContainText('Applies from 1 July 2027.');
  await adminConsole.selectOption('From month', 'June');
  await expect(adminConsole.dialog).toContainText('changes the fees of months that have already ended');
  await adminConsole.fillForm({ 'New rate': '9', 'From month': 'ma' });
  await adminConsole.page.keyboard.press('Enter');
  await adminConsole.fillForm({ 'From month': 'sep', 'New rate': '1,200' });
  await expect(adminConsole.dialog).toContainText('Applies from 1 September 2027.');
  await adminConsole.pressDialogButton('Save rate');
  await adminConsole.expectFieldError('New rate', /The comma is ambiguous/);
  await adminConsole.fillForm({ 'New rate': '0,12' });
  await adminConsole.completeDialog('Save rate');

  await adminConsole.pressButton('Edit district');
  await adminConsole.fillForm({ 'Time zone': 'IST', Name: 'Alder Basin' });
  await adminConsole.pressDialogButton('Save district');
  await adminConsole.expectFieldError('Time zone', /Choose a time zone/);
  await adminConsole.fillForm({ 'Time zone': 'kolkata' });
  await adminConsole.selectOption('Time zone', 'Asia/Kolkata');
  await adminConsole.completeDialog('Save district');
  expect(await loadDistrict()).toMatchObject({
    name: 'Alder Basin',
    timeZone: 'Asia/Kolkata',
    feeRates: [...district.feeRates, { effectiveMonth: '2027-09', feeRatePerM3: '0.12' }],
  });

  await adminConsole.pressButton('Remove the rate from September 2027');
  await server.admin.patch(district.path, { feeRatePerM3: '0.11' });
  await adminConsole.completeDialog('Remove rate');
  expect((await loadDistrict()).feeRates).toEqual([
    ...district.feeRates,
    { effectiveMonth: '2027-07', feeRatePerM3: '0.11' },
  ]);
});
