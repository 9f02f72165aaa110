import { addEvents } from '../apps/server/test/eventFixtures';
import { test as baseTest, expect, getTestInstant } from './support/fixtures';
import { getPushSystem } from './support/notifications';

const ALARM_MESSAGE = 'Level 3.20 m is above the 3.00 m limit';
const ROW_NAME_PATTERN = /^[A-Za-z ]+ · \d\d:\d\d/;

const test = baseTest.extend({
  push: ({ page }, provide) => provide(getPushSystem(page)),
  station: async ({ district }, provide) =>
    provide(await district.addStation({ name: 'Mill Check', levelMax: 3 })),
});

async function signInAndConnect(phone, user) {
  await phone.signIn(user);
  await expect(phone.getText('Live')).toBeVisible();
}

test('acceptance 2, alarm: a reading above the limit turns the status, is listed once and is pushed', async ({
  page,
  phone,
  push,
  district,
  station,
}) => {
  await signInAndConnect(phone, district.lead.user);
  await station.sendReading({ levelM: 3.2 });
  await push.banner.filter({ hasText: `Threshold exceeded · Mill Check${ALARM_MESSAGE}` }).click();
  await expect(page.getByRole('heading', { name: 'Threshold exceeded' })).toBeVisible();
  await expect(phone.getText(ALARM_MESSAGE)).toBeVisible();

  await phone.pressButton('Back');
  await expect(phone.getButton(/^Mill Check/)).toHaveText(/Alarm/);
  await page.getByRole('tab', { name: 'Events, 1 new' }).click();
  await expect(phone.getButton(ROW_NAME_PATTERN)).toHaveText([
    /^Threshold exceeded · 09:0\dNewMill CheckLevel 3\.20/,
  ]);

  await phone.pressButton(ROW_NAME_PATTERN);
  await phone.pressButton('Acknowledge');
  await expect(phone.getText(/^Acknowledged by Day Lead · Today 09:0\d$/)).toBeVisible();
  await phone.pressButton(/^Mill Check/);
  await expect(phone.getButton(/^Level 3\.20/)).toHaveText(/· acknowledged$/);
  await phone.pressButton('Back');
  await phone.pressButton('Back');
  await expect(phone.getButton(ROW_NAME_PATTERN)).toHaveText([/Acknowledged/]);
  await expect(page.getByRole('tab', { name: 'Events', exact: true })).toBeVisible();
  expect(await push.listTitles()).toEqual([]);
});

test('acceptance 9, event filter: gate faults of the last week are the only rows', async ({
  server,
  phone,
  district,
  station,
}) => {
  await addEvents(server, station, [
    { type: 'gateFault', at: '2027-07-06T23:59:00Z', message: 'Before the week' },
    { type: 'gateFault', at: '2027-07-07T00:00:00Z', message: 'First day' },
    { type: 'offline', at: '2027-07-12T08:00:00Z', message: 'Another type' },
    { type: 'gateFault', at: getTestInstant('08:00'), message: 'Last day' },
  ]);
  const rows = phone.getButton(ROW_NAME_PATTERN);
  await phone.signIn(district.lead.user);
  await phone.openTab('Events');
  await expect(rows).toHaveText([/Last day/, /Another type/, /First day/]);
  await expect(phone.getText(/^(Today|Yesterday|Wed 7 Jul)$/)).toHaveCount(3);

  await phone.pressButton('All types');
  await phone.selectOption('Gate fault');
  await expect(rows).toHaveText([/Last day/, /First day/]);
  await phone.pressButton('Last 7 days · 7 – 13 July');
  await phone.selectOption('Last 30 days');
  await expect(rows).toHaveText([/Last day/, /First day/, /Before the week/]);

  await phone.pressButton(/^Last 30 days/);
  await phone.getInput('End date').fill('2027-06-01');
  await expect(phone.getText('The end date is before the start date')).toBeVisible();
  await expect(phone.getButton('Done')).toBeDisabled();
  await phone.getInput('End date').fill('2027-07-06');
  await phone.pressButton('Done');
  await expect(rows).toHaveText([/Before the week/]);
});

test('each event is notified once across the stream, a reconnect and a restart; old and muted ones never', async ({
  server,
  page,
  phone,
  push,
  district,
  station,
}) => {
  await addEvents(server, station, [{ type: 'gateFault', at: getTestInstant('08:55') }]);
  await signInAndConnect(phone, district.lead.user);
  await phone.openTab('Me');
  await expect(phone.getText(/15 minutes or more apart/)).toBeVisible();
  await page.getByRole('switch', { name: 'Video offline' }).click();
  await expect
    .poll(() => district.lead.get('/me/notification-settings'))
    .toMatchObject({ videoOffline: false });
  await addEvents(server, station, [{ type: 'videoOffline' }, { type: 'threshold' }]);
  await expect.poll(push.listTitles).toEqual(['Threshold exceeded · Mill Check']);

  phone.setConnected(false);
  await page.getByRole('switch', { name: 'Gate fault' }).click();
  await expect(phone.getText('Not saved. Needs connection')).toBeVisible();
  await expect(page.getByRole('switch', { name: 'Gate fault' })).toBeChecked();
  await addEvents(server, station, [{ type: 'offline' }, { type: 'videoOffline' }, { type: 'gateFault' }]);
  await district.admin.post(`${district.path}/events/${(await district.listEvents()).at(-1).id}/acknowledge`);
  phone.setConnected(true);
  await expect
    .poll(push.listTitles)
    .toEqual(['Station offline · Mill Check', 'Threshold exceeded · Mill Check']);

  await page.reload();
  await expect(phone.getText('Live')).toBeVisible();
  // A colleague's acknowledgement withdraws the notification.
  await district.admin.post(
    `${district.path}/events/${(await district.listEvents('offline'))[0].id}/acknowledge`,
  );
  await addEvents(server, station, [{ type: 'gateOperated' }]);
  await expect
    .poll(push.listTitles)
    .toEqual(['Gate operated · Mill Check', 'Threshold exceeded · Mill Check']);
});

test('a notification from another district asks about unsaved input, then opens there', async ({
  server,
  phone,
  push,
  district,
}) => {
  const otherDistrict = await server.addDistrict({ name: 'Birch Flats' });
  const otherStation = await otherDistrict.addStation({ name: '<b>Weir</b> & "Co"', levelMax: 3 });
  const { user } = await district.addUser('admin');
  await phone.signIn(user);
  await phone.pressButton('Alder Valley');
  await phone.pressButton('Add station');
  await phone.getInput('Name').fill('Unsaved');

  await otherStation.sendReading({ levelM: 3.2 });
  await push.banner.filter({ hasText: otherStation.name }).click();
  await phone.pressButton('Discard');
  await expect(phone.getText(ALARM_MESSAGE)).toBeVisible();
  await expect(phone.getText('Birch Flats')).toBeVisible();
});

test('a tap opens its event once at cold start, and after sign-in if the session was revoked', async ({
  server,
  page,
  phone,
  push,
  district,
  station,
}) => {
  await station.sendReading({ levelM: 3.2 });
  const openedTarget = { districtId: district.id, eventId: (await district.listEvents())[0].id };
  const otherDistrict = await server.addDistrict({ name: 'Birch Flats' });
  const { user } = await district.addUser('viewer', { districtIds: [district.id, otherDistrict.id] });
  await phone.signIn(user);
  await phone.pressButton('Birch Flats');
  await expect(phone.getText('No stations yet')).toBeVisible();

  await push.restartWith({ openedTarget });
  await expect(phone.getText(/^Not acknowledged yet/)).toBeVisible();
  await expect(phone.getButton('Acknowledge')).toBeHidden();
  await page.reload();
  await expect(phone.getText('Live')).toBeVisible();

  // Chromium logs an error for the sign-out message's haptic, which precedes any touch on the page.
  await page.addInitScript(() => void (navigator.vibrate = () => true));
  await server.query('DELETE FROM sessions WHERE user_id = $1', [user.id]);
  await push.restartWith({ openedTarget });
  await phone.signIn(user);
  await expect(phone.getText(ALARM_MESSAGE)).toBeVisible();
  await phone.pressButton('Back');
  await expect(phone.getText('Live')).toBeVisible();
});

test('an event links to its plan, gate and camera', async ({ server, phone, district, gate }) => {
  await district.admin.post(`${district.path}/cameras`, {
    stationId: gate.stationId,
    name: 'Weir camera',
    streamUrl: `${server.url}/missing.m3u8`,
    ptz: false,
  });
  await district.lead.post(`${district.path}/dispatch-plans`, {
    gateId: gate.id,
    targetPct: 40,
    startAt: getTestInstant('09:00'),
    endAt: getTestInstant('11:00'),
  });
  await expect.poll(() => district.listEvents('gateOperated')).toHaveLength(1);
  await phone.signIn(district.lead.user);
  await phone.openTab('Events');
  await phone.pressButton(/^Gate operated.*Not acknowledged/);
  await phone.pressButton('Open the dispatch plan');
  await expect(phone.getText('Running')).toBeVisible();
  await phone.pressButton('Back');
  await phone.pressButton(/^East Lateral Gate/);
  await expect(phone.getButton('Set opening %')).toBeVisible();
  await phone.pressButton('Back');
  await phone.pressButton(/^Weir camera/);
  await expect(phone.getText('Camera offline')).toBeVisible();
});

test('without permission nothing is shown, until the banner turns notifications on', async ({
  server,
  phone,
  push,
  district,
  station,
}) => {
  await signInAndConnect(phone, district.lead.user);
  await push.restartWith({ permission: 'requestable' });
  await phone.pressButton('Not now');
  await phone.openTab('Events');
  await expect(phone.getText('No recent events')).toBeVisible();
  await station.sendReading({ levelM: 3.2 });
  await expect(phone.getText(ALARM_MESSAGE)).toBeVisible();

  await phone.getText('Notifications are off').click();
  await expect(phone.getText('Notifications are off')).toBeHidden();
  await addEvents(server, station, [{ type: 'offline' }]);
  await expect.poll(push.listTitles).toEqual(['Station offline · Mill Check']);
});

test('a long list pages, opens offline, and its new events are acknowledged together', async ({
  server,
  page,
  phone,
  district,
  station,
}) => {
  await addEvents(server, station, [
    { at: '2027-01-05T12:00:00Z', message: 'Oldest' },
    ...Array(54).fill({ at: getTestInstant('08:00') }),
  ]);
  await signInAndConnect(phone, district.lead.user);
  await phone.openTab('Events');
  await phone.selectOption('New 55');
  await phone.getButton(ROW_NAME_PATTERN).first().hover();
  await expect(async () => {
    await page.mouse.wheel(0, 10_000);
    await expect(phone.getText('Oldest')).toBeInViewport({ timeout: 300 });
  }).toPass();

  phone.setConnected(false);
  await phone.pressButton(/Oldest$/);
  await phone.pressButton('Acknowledge');
  await expect(page.getByRole('alert')).toHaveText('Needs connection');
  phone.setConnected(true);
  await phone.pressButton('Back');

  await phone.pressButton('Acknowledge 55');
  await addEvents(server, station, [{ message: 'Arrived behind the sheet' }]);
  await phone.pressButton('Acknowledge');
  await expect(phone.getButton(ROW_NAME_PATTERN)).toHaveText([/Arrived behind the sheet/]);
});
