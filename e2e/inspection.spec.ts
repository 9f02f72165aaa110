import { imageErrorMessages, MAX_IMAGE_BYTES } from '@headgate/domain';
import sharp from 'sharp';
import { createTestImage } from '../apps/server/test/imageFixtures';
import { createInspection, getPositionNorthOf } from '../apps/server/test/inspectionFixtures';
import { choosePhoto, setPosition } from './support/fieldWork';
import { test as baseTest, expect, getTestInstant } from './support/fixtures';

const SPACING_M = 150;

/** Mill Check, and East Lateral `SPACING_M` north of it. Positions are metres north of Mill Check. */
const test = baseTest.extend({
  inspection: async ({ server, district, phone }, provide) => {
    const inspection = await createInspection(server, district, { spacingM: SPACING_M });
    const moveTo = (northM, accuracyM?) =>
      setPosition(phone, getPositionNorthOf(inspection.stations[0], northM), accuracyM);
    async function openOrder() {
      await phone.openTab('Inspection');
      await phone.pressButton(/^Weekly round/);
    }
    /** Opens an accepted order as its inspector, standing at `northM`. */
    async function startRound(northM) {
      const order = await inspection.addOrder(['accept']);
      await phone.page.context().grantPermissions(['geolocation']);
      await moveTo(northM);
      await phone.signIn(inspection.inspector.user);
      await openOrder();
      return order;
    }
    await provide({ ...inspection, moveTo, openOrder, startRound });
  },
});

async function checkInAt(phone, stationName) {
  await phone.pressButton(`Check in at ${stationName}`);
  await phone.pressButton('Save check-in');
}

async function expectTrackDrawn(phone) {
  await expect(phone.map.locator('path.track')).toHaveAttribute('d', /^M\d+ \d+(L\d+ \d+)+$/);
}

test('acceptance 11, check-in distance: disabled at 300 m, succeeds at 80 m', async ({
  phone,
  inspection,
}) => {
  const order = await inspection.startRound(-300);
  const button = phone.getButton('Check in at Mill Check');
  await expect(phone.getText('300 m away · get within 100 m')).toBeVisible();
  await expect(button).toBeDisabled();
  await expect(phone.map.getByRole('img', { name: 'Your position' })).toBeAttached();
  await expect(phone.map.locator('.check-in-circle')).toHaveCount(2);

  await inspection.moveTo(-80, 65);
  await expect(phone.getText('80 m away · GPS ±65 m, needs ±50 m or better')).toBeVisible();
  await expect(button).toBeDisabled();

  await inspection.moveTo(-80);
  await checkInAt(phone, 'Mill Check');
  await expect(phone.getText(/^Checked in 09:0\d · 80\sm$/)).toBeVisible();
  await expect(phone.map.getByRole('img', { name: 'Point 1, Mill Check, checked in' })).toBeVisible();
  expect(await order.listCheckIns()).toMatchObject([{ stationId: order.pointIds[0], distanceM: 80 }]);
});

test('acceptance 12, submit: the order becomes submitted and the lead sees the track', async ({
  phone,
  district,
  inspection,
}) => {
  const order = await inspection.startRound(0);
  await checkInAt(phone, 'Mill Check');
  await expect(phone.getText('Check in at 1 more point to submit.')).toBeVisible();
  await expect(phone.getButton('Submit')).toBeDisabled();
  await inspection.moveTo(SPACING_M);
  await phone.pressButton(/^You are at East Lateral/);
  await phone.pressButton('Save check-in');
  await phone.pressButton('Submit');
  await expect(phone.getText(/^Submitted · today/)).toBeVisible();
  await expect(phone.getText(/^Recording track/)).toBeHidden();
  await expectTrackDrawn(phone);
  expect(await order.load()).toMatchObject({ status: 'submitted', trackLengthM: SPACING_M });

  await phone.pressButton('Back');
  await phone.signOut();
  await phone.signIn(district.lead.user);
  await inspection.openOrder();
  await expect(phone.getText('150 m')).toBeVisible();
  await expect(phone.getText(/^Checked in 09:0\d · 0\sm$/)).toHaveCount(2);
  await expectTrackDrawn(phone);
});

test('a round without signal, with a photo and a restart halfway, arrives once and in order', async ({
  page,
  phone,
  district,
  inspection,
}) => {
  const order = await inspection.startRound(0);
  await expect(phone.getText('Recording track · Weekly round')).toBeVisible();
  phone.setConnected(false);
  await phone.pressButton('Check in at Mill Check');
  await choosePhoto(phone, await createTestImage(2400, 1200).jpeg().toBuffer());
  await phone.getInput('Note (optional)').fill('<b>Seal</b> leaks');
  await phone.pressButton('Save check-in');
  await expect(phone.getText(/waiting to send$/)).toBeVisible();
  await phone.pressButton('Back');
  await phone.openTab('Me');
  const pendingText = await phone.getText(/^1 check-in.* to send$/).textContent();
  await inspection.moveTo(40);
  await expect(phone.getText(pendingText)).toBeHidden();

  // The order must open even if the query cache was not written or was discarded.
  await page.addInitScript(() => localStorage.removeItem('headgate.cache'));
  await page.reload();
  await inspection.openOrder();
  await expect(phone.getText(/^Offline, data from 09:0/)).toBeVisible();
  await expect(phone.getText('<b>Seal</b> leaks')).toBeVisible();
  await expect(page.getByAltText('Mill Check')).toHaveJSProperty('naturalWidth', 2048);
  await inspection.moveTo(SPACING_M);
  await checkInAt(phone, 'East Lateral');
  await expectTrackDrawn(phone);
  await phone.pressButton('Submit');
  await expect(phone.getText('Needs connection')).toBeVisible();
  expect(await order.listCheckIns()).toEqual([]);

  const sentItems = [];
  page.on('response', (response) => {
    const body = /check-ins|track-points/.test(response.url()) && response.request().postDataJSON();
    if (body) sentItems.push(...(body.points ?? [body]));
  });
  phone.setConnected(true);
  // The app finds the connection by itself, after a backoff of up to 15 s.
  await expect(phone.getText(/^Checked in 09:0\d · 0\sm$/)).toHaveCount(2, { timeout: 40_000 });
  await phone.pressButton('Submit');
  await expect(phone.getText(/^Submitted · today/)).toBeVisible();

  const [checkIns, points] = [await order.listCheckIns(), await order.listTrackPoints()];
  expect(checkIns).toMatchObject([{ note: '<b>Seal</b> leaks' }, { note: null, photoRef: null }]);
  expect((await sharp(await district.lead.get(`/media/${checkIns[0].photoRef}`)).metadata()).width).toBe(
    2048,
  );
  expect(new Set(points.map(({ lat }) => lat)).size).toBe(3);
  expect(new Set(sentItems.map(({ id }) => id)).size).toBe(sentItems.length);
  // The inspector only moved north.
  for (const items of [sentItems, points])
    expect(items).toEqual(items.toSorted((first, second) => first.lat - second.lat));
});

test('a photo that is not an image or is too large gets an error, and the check-in goes without it', async ({
  page,
  phone,
  inspection,
}) => {
  const order = await inspection.startRound(0);
  await phone.pressButton('Check in at Mill Check');
  await choosePhoto(phone, Buffer.from('canal notes'));
  await expect(phone.getText(imageErrorMessages.unreadable)).toBeVisible();
  await expect(phone.getButton('Save check-in')).toBeEnabled();

  phone.setConnected(false);
  await choosePhoto(phone, await createTestImage().jpeg().toBuffer());
  await phone.pressButton('Save check-in');
  await expect(phone.getText(/waiting to send$/)).toBeVisible();
  // The picker downscales every photo, so the queued copy is replaced to reach the server's limit.
  await page.evaluate(async (byteCount) => {
    const cache = await caches.open('headgate.files');
    await cache.put((await cache.keys())[0], new Response(new Uint8Array(byteCount)));
  }, MAX_IMAGE_BYTES + 1_000_000);
  phone.setConnected(true);
  await page.reload();
  await phone.openTab('Me');
  await expect(phone.getText(imageErrorMessages.tooManyBytes)).toBeVisible();
  await inspection.openOrder();
  await phone.pressButton('Discard');
  await phone.pressButton('Keep it');
  await phone.pressButton('Send without photo');
  await expect.poll(order.listCheckIns).toMatchObject([{ photoRef: null }]);
});

test('a new order appears live, and without the location permission its check-ins are blocked', async ({
  page,
  context,
  phone,
  inspection,
}) => {
  await context.grantPermissions([]);
  await phone.signIn(inspection.inspector.user);
  await phone.openTab('Inspection');
  await expect(phone.getText('No orders yet')).toBeVisible();
  const order = await inspection.addOrder();
  await expect(page.getByRole('tab', { name: 'Inspection, 1 new order' })).toBeVisible();

  await phone.pressButton(/^Weekly round/);
  await phone.pressButton('Accept');
  await expect(phone.getText(/^Location is not allowed/)).toBeVisible();
  await expect(phone.getButton('Open settings')).toBeVisible();
  await expect(phone.getButton('Check in at Mill Check')).toBeDisabled();
  await expect(phone.getText('Track paused · needs your location')).toBeVisible();

  await order.sendAction('cancel');
  await expect(phone.getText(/^Day Lead cancelled this order/)).toBeVisible();
  await expect(phone.getText(/^Track paused/)).toBeHidden();
});

test('a check-in draft survives the app being killed while the photo picker is open', async ({
  page,
  phone,
  inspection,
}) => {
  const order = await inspection.startRound(20);
  await phone.pressButton('Check in at Mill Check');
  await phone.getInput('Note (optional)').fill('Rack is blocked');
  await Promise.all([page.waitForEvent('filechooser'), phone.pressButton('Take photo')]);
  await page.reload();
  await phone.pressButton('Save check-in');
  await expect.poll(order.listCheckIns).toMatchObject([{ note: 'Rack is blocked', distanceM: 20 }]);
});

test('a lead creates an order, sees overdue ones and cancels', async ({
  page,
  phone,
  district,
  inspection,
}) => {
  await inspection.addOrder([], { dueAt: getTestInstant('08:00') });
  await phone.signIn(district.lead.user);
  await phone.openTab('Inspection');
  await expect(phone.getButton(/^Weekly round/)).toContainText('overdue since today 08:00');

  await phone.pressButton('New order');
  await phone.pressButton('Assign order');
  await expect(phone.getText('Enter a title')).toBeVisible();
  await expect(phone.getText('Choose at least one point')).toBeVisible();
  await phone.getInput('Title').fill('Clear the racks');
  await phone.pressButton(/^Assignee:/);
  await phone.selectOption('East Inspector');
  await phone.pressButton(/^Points:/);
  for (const name of ['Mill Check', 'East Lateral']) await page.getByRole('checkbox', { name }).click();
  await phone.pressButton('Done');
  await phone.pressButton('Move East Lateral up');
  await phone.pressButton('Assign order');
  await expect(phone.getButton(/^Clear the racks/)).toHaveText(
    /AssignedEast Inspector · due tomorrow 17:000 of 2 points$/,
  );

  await phone.pressButton(/^Clear the racks/);
  await expect(phone.map.getByRole('img', { name: 'Point 1, East Lateral' })).toBeVisible();
  await phone.pressButton('Cancel order');
  await phone.dialog.getByRole('button', { name: 'Cancel order' }).click();
  await expect(phone.getButton('Repeat order')).toBeVisible();
  await phone.pressButton('Back');
  await phone.selectOption('Cancelled 1');
  await expect(phone.getButton(/points$/)).toHaveText([/^Clear the racksCancelled/]);
});
