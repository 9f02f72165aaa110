import { expect, getTestInstant, test } from './support/fixtures';

test('acceptance 1, station edit: a station added to an empty district appears on Home and the map', async ({
  phone,
  district,
}) => {
  const name = '<b>Weir</b> & "Co"';
  await phone.signIn(district.admin.user);
  await expect(phone.getText('No stations yet')).toBeVisible();
  await phone.pressButton('Add station');
  await phone.getInput('Name').fill(name);
  await phone.getInput('Latitude').fill('-33,87');
  await phone.getInput('Longitude').fill('151.2');
  await phone.getInput('Level limit').fill('1,200');
  await phone.pressButton('Save station');
  await expect(phone.getText('The comma is ambiguous: write 1200 or 1.200')).toBeVisible();
  await phone.getInput('Level limit').fill('3,25');
  await phone.pressButton('Save station');

  await expect(phone.getText('No readings yet')).toBeVisible();
  await expect(phone.getText(name)).toBeVisible();
  expect((await district.admin.get(`${district.path}/stations`)).items).toMatchObject([
    { name, lat: -33.87, lng: 151.2, levelMax: 3.25, flowMax: null },
  ]);
  await phone.openTab('Map');
  await phone.map.getByRole('button', { name, exact: true }).click();
  await expect(phone.getText('Limit 3.25')).toBeVisible();
});

test('an administrator moves a station on the map, adds a gate and deletes both', async ({
  phone,
  district,
}) => {
  const station = await district.addStation();
  await phone.signIn(district.admin.user);
  await phone.pressButton(/^East Lateral/);
  await phone.pressButton('Edit station');
  await expect(phone.map.getByText('East Lateral')).toBeVisible();
  await phone.map.locator('#root').click({ position: { x: 20, y: 20 } });
  await expect(phone.getInput('Latitude')).not.toHaveValue('43.38');
  await district.admin.patch(station.path, { levelMax: 3 });
  await phone.pressButton('Save station');
  await expect.poll(async () => (await station.load()).lat).toBeGreaterThan(43.38);
  expect(await station.load()).toMatchObject({ levelMax: 3 });

  await phone.pressButton('Add gate');
  await phone.getInput('Gate name').fill('Sluice');
  await phone.pressButton('Save gate');
  await phone.pressButton(/^Sluice/);
  await phone.pressButton('Delete gate');
  await phone.dialog.getByRole('button', { name: 'Delete gate' }).click();
  await phone.pressButton('Edit station');
  expect((await district.admin.get(`${district.path}/gates`)).items).toEqual([]);
  await phone.pressButton('Delete station');
  await phone.dialog.getByRole('button', { name: 'Delete station' }).click();
  await expect(phone.getText('No stations yet')).toBeVisible();
});

test('an alarm arrives live, moves its station to the top and is listed once', async ({
  server,
  phone,
  district,
}) => {
  await (await district.addStation({ name: 'Cañón Weir' })).sendReading({ flowM3s: 1.5, levelM: 1 });
  const station = await district.addStation({ name: 'Mill Check', levelMax: 3, billable: false });
  await station.sendReading({ at: getTestInstant('08:59'), flowM3s: 4, levelM: 2 });
  await phone.signIn(district.lead.user);
  await expect(phone.getText('Live')).toBeVisible();
  const rows = phone.getButton(/m³\/s/);
  await expect(rows).toHaveText([/^Cañón Weir/, /^Mill CheckOnline/]);

  await station.sendReading({ levelM: 3.2 });
  await expect(phone.getButton(/^Mill Check/)).toHaveText(/Alarm4\.00.*3\.20/);
  const getRowTop = async (name) => (await phone.getButton(name).boundingBox()).y;
  await expect.poll(async () => (await getRowTop(/^Mill Check/)) < (await getRowTop(/^Cañón/))).toBe(true);
  await phone.getInput('Search stations').fill('canon');
  await expect(rows).toHaveText([/^Cañón Weir/]);
  await phone.pressButton('Clear search');
  await phone.pressButton(/^Mill Check/);
  await expect(phone.getText('0.20 above the limit')).toBeVisible();
  await expect(phone.getText('Level 3.20 m is above the 3.00 m limit').first()).toBeVisible();
  await server.runJobs();
  expect(await district.listEvents()).toHaveLength(1);
});

test('acceptance 3, offline: a station whose last reading is 31 minutes old is offline, with an event', async ({
  phone,
  district,
}) => {
  await (await district.addStation()).sendReading({ at: getTestInstant('08:29'), flowM3s: 1, levelM: 1 });
  await phone.signIn(district.lead.user);
  await expect(phone.getButton(/^East Lateral/)).toHaveText(/Offline.*31 min ago/);
  await phone.pressButton(/^East Lateral/);
  await expect(phone.getText('No readings since 08:29').first()).toBeVisible();
  expect(await district.listEvents()).toMatchObject([{ type: 'offline' }]);
});

test('the app restarts offline with cached lists, then catches up', async ({
  page,
  phone,
  district,
  gate,
}) => {
  await phone.signIn(district.lead.user);
  await expect
    .poll(() => page.evaluate(() => localStorage.getItem('headgate.cache') ?? ''))
    .toContain('2.16');
  phone.setConnected(false);
  await page.reload();
  await expect(phone.getText('Offline, data from 09:00')).toBeVisible();
  await expect(phone.getButton(/^East Lateral/)).toContainText('2.16');

  await gate.station.sendReading({ flowM3s: 3.33 });
  phone.setConnected(true);
  await expect(phone.getButton(/^East Lateral/)).toContainText('3.33');
  await expect(phone.getText(/^Offline, data from/)).toBeHidden();
});

test('nearby stations form a cluster with the worst status, and each stays reachable', async ({
  phone,
  district,
}) => {
  await (await district.addStation({ name: 'Upstream', levelMax: 1 })).sendReading({ levelM: 2 });
  await (await district.addStation({ name: 'Downstream' })).sendReading({ levelM: 1 });
  await phone.signIn(district.lead.user);
  await phone.openTab('Map');
  const cluster = phone.map.getByRole('button', { name: /^2 stations, some need attention/ });
  await expect(cluster).toHaveAttribute('data-tone', 'danger');
  await cluster.click();
  await phone.map.getByRole('button', { name: /^Station Downstream/ }).click();
  await phone.map.getByRole('button', { name: /^Station Upstream/ }).click();
  await phone.pressButton(/^Upstream/);
  await expect(phone.getText('Last 24 hours')).toBeVisible();
});

test('a sensor that falls silent shows a dash, and zero stays a value', async ({ phone, district }) => {
  const station = await district.addStation({ levelMax: 3 });
  await station.sendReading({ at: getTestInstant('08:20'), flowM3s: 1, levelM: 3.5 });
  await station.sendReading({ flowM3s: 0 });
  await phone.signIn(district.lead.user);
  await phone.pressButton(/^East Lateral Online 0\.00\sm³\/s –\sm/);
  await expect(phone.getText('Sensor is silent')).toBeVisible();
});
