import { listAccessibilityViolations } from './support/accessibility';
import { consoleFixtures, insertLargeInventory } from './support/console';
import { test as baseTest, expect, getTestInstant } from './support/fixtures';

const test = baseTest.extend(consoleFixtures);

test('the station form keeps its input through errors, Back and a lost connection', async ({
  district,
  gate: { station },
  adminConsole,
}) => {
  const { page } = adminConsole;
  const name = '<b>Weir</b> & "Co"';
  await adminConsole.signIn();
  await adminConsole.pressLink('Stations');
  await expect(adminConsole.rows).toHaveText([/Online2\.16 m³\/s1\.18 mJust now/]);
  await adminConsole.runRowAction(station.name, 'Edit');
  await adminConsole.fillForm({ Name: name, Latitude: '91', 'Flow limit': '1,200', 'Level limit': '3,25' });
  await adminConsole.pressDialogButton('Save station');
  await adminConsole.expectFieldError('Latitude', /from -90 to 90/);
  await adminConsole.expectFieldError('Flow limit', /The comma is ambiguous/);
  expect(await listAccessibilityViolations(page)).toEqual([]);

  await adminConsole.getInput('Latitude').clear();
  await page.keyboard.type('43.41, -114.25');
  await adminConsole.selectRadio('Level');
  await expect(adminConsole.getInput('Longitude')).toHaveValue('-114.25');
  await page.getByRole('group', { name: 'Map' }).click({ position: { x: 60, y: 60 } });
  for (const leaveForm of [() => page.keyboard.press('Escape'), () => page.evaluate(() => history.back())]) {
    await leaveForm();
    await adminConsole.completeDialog('Keep editing');
  }

  await page.context().setOffline(true);
  await adminConsole.pressDialogButton('Save station');
  await expect(page.getByRole('alert')).toContainText('The server cannot be reached');
  await page.context().setOffline(false);
  await district.admin.patch(station.path, { billable: false });
  await adminConsole.completeDialog('Save station');
  await expect(adminConsole.rows).toContainText(name);
  const savedStation = await station.load();
  expect(savedStation).toMatchObject({ name, kind: 'level', levelMax: 3.25, flowMax: null, billable: false });
  expect(
    [savedStation.lat - 43.41, -114.25 - savedStation.lng].every((offset) => offset > 0 && offset < 0.05),
  ).toBe(true);

  await adminConsole.pressLink('Overview');
  await page.getByRole('group', { name: 'Map' }).locator('path').hover();
  await expect(page.getByRole('tooltip')).toHaveText(`${name} · Online`);
});

test('replacing a key and deleting a station confirm, say what is kept and name a blocker', async ({
  district,
  gate,
  adminConsole,
}) => {
  const { station } = gate;
  const plan = await district.lead.post(`${district.path}/dispatch-plans`, {
    gateId: gate.id,
    targetPct: 50,
    startAt: getTestInstant('14:00'),
    endAt: getTestInstant('15:00'),
  });
  await adminConsole.signIn({ path: station.path });
  await adminConsole.pressButton('Replace key');
  await expect(adminConsole.dialog).toContainText('Readings, gates and plans are kept.');
  expect(await gate.pollCommands()).toEqual([]);
  await adminConsole.completeDialog('Replace key');
  await expect(gate.pollCommands()).rejects.toThrow('401');
  await adminConsole.completeDialog('I have saved the key');

  await adminConsole.runRowAction(gate.name, 'Delete');
  await adminConsole.pressDialogButton('Delete gate');
  await expect(adminConsole.dialog).toContainText('A planned or running dispatch plan uses it.');
  await district.lead.post(`${district.path}/dispatch-plans/${plan.id}/cancel`);
  await adminConsole.completeDialog('Delete gate');
  await expect(adminConsole.getText(/^No gates here/)).toBeVisible();

  await adminConsole.pressButton('Delete');
  await expect(adminConsole.dialog).toContainText('Past water use, fees, events and inspections are kept.');
  await adminConsole.completeDialog('Delete station');
  await expect(adminConsole.getText('No stations yet')).toBeVisible();
  await adminConsole.pressLink('Gates');
  await expect(adminConsole.getText(/add its station first/)).toBeVisible();
  await adminConsole.openPath(station.path);
  await expect(adminConsole.getText('Nothing at this address')).toBeVisible();

  await adminConsole.page.route('**/gates?*', (route) => route.abort());
  await adminConsole.page.reload();
  await expect(adminConsole.getText('Could not load')).toBeVisible();
  await adminConsole.pressLink('Back to stations');
  await expect(adminConsole.getText('No stations yet')).toBeVisible();
});

test('a camera keeps its ONVIF settings until they are replaced', async ({
  simulatedCamera: { streamUrl, onvif },
  server,
  district,
  adminConsole,
}) => {
  const loadCiphertext = () => server.query('SELECT encrypted_onvif FROM cameras');
  const station = await district.addStation();
  await adminConsole.signIn({ path: `${district.path}/cameras` });
  await adminConsole.pressButton('Add camera');
  await adminConsole.toggleSwitch('Pan, tilt and zoom');
  await adminConsole.fillForm({
    Name: 'Weir',
    'Stream URL': streamUrl.replace('http', 'rtsp'),
    'ONVIF user name': onvif.username,
    'ONVIF password': onvif.password,
  });
  await adminConsole.pressDialogButton('Save camera');
  await adminConsole.expectFieldError('Station', /Choose one from the list/);
  await adminConsole.expectFieldError('Stream URL', /cannot play RTSP/);
  await adminConsole.expectFieldError('ONVIF URL', /Enter the ONVIF address/);
  await adminConsole.selectOption('Station', station.name);
  await adminConsole.fillForm({ 'Stream URL': streamUrl, 'ONVIF URL': onvif.url });
  await adminConsole.completeDialog('Save camera');
  const ciphertext = await loadCiphertext();

  await adminConsole.pressButton('Weir');
  await adminConsole.fillForm({ Name: 'Weir pool' });
  await adminConsole.completeDialog('Save camera');
  await expect(adminConsole.rows).toContainText('Weir poolEast LateralOnlinePan, tilt and zoom');
  const [camera] = (await district.lead.get(`${district.path}/cameras`)).items;
  const stopResponse = await district.lead.request('POST', `/cameras/${camera.id}/ptz`, {
    pan: 0,
    tilt: 0,
    zoom: 0,
  });
  expect(stopResponse.status).toBe(200);

  await adminConsole.pressButton('Weir pool');
  await adminConsole.toggleSwitch('Replace the ONVIF settings');
  await adminConsole.fillForm({ 'ONVIF URL': onvif.url });
  await adminConsole.completeDialog('Save camera');
  expect(await loadCiphertext()).not.toEqual(ciphertext);
  await adminConsole.runRowAction('Weir pool', 'Delete');
  await adminConsole.completeDialog('Delete camera');
  await expect(adminConsole.getText('No cameras yet')).toBeVisible();
});

test('tables search, sort and page through 1,000 stations and 500 users', async ({
  server,
  district,
  adminConsole,
}) => {
  const { page, rows } = adminConsole;
  await server.addDistrict({ name: 'Birch Flats' });
  await insertLargeInventory(server, district, { stationCount: 1000, userCount: 500 });
  await adminConsole.signIn({ path: `${district.path}/stations` });
  await adminConsole.pressButton('Next page');
  await expect(adminConsole.getText('26–50 of 1,000 stations')).toBeVisible();
  await expect(rows).toHaveCount(25);
  await adminConsole.pressButton('Station');
  await expect(rows.first()).toContainText('Cañada Mile 1000');
  await adminConsole.selectRadio('Alarm 100');
  await adminConsole.getInput('Search stations').pressSequentially('99 CANADA');
  await expect(rows).toHaveCount(1);
  await adminConsole.pressLink('Cañada Mile 990');
  await expect(page).toHaveTitle(/^Cañada Mile 990/);
  await page.goBack();
  await expect(adminConsole.getInput('Search stations')).toHaveValue('99 CANADA');

  const menuButton = page.getByRole('button', { name: /^Actions for/ });
  await menuButton.press('Enter');
  await expect(page.getByRole('menuitem', { name: 'Edit' })).toBeFocused();
  await page.keyboard.press('Escape');
  await expect(menuButton).toBeFocused();
  await adminConsole.pressButton('District: Alder Valley');
  await adminConsole.pressMenuItem('Birch Flats');
  await expect(adminConsole.getText('No stations yet')).toBeVisible();

  await adminConsole.pressLink('Users');
  await expect(adminConsole.getText('1–25 of 503 users')).toBeVisible();
  await adminConsole.fillForm({ 'Search users': 'rider99@' });
  await expect(rows).toHaveText([/Ditch Rider 99/]);
});
