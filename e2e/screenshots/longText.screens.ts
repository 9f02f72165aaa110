import { DAY_MS } from '@headgate/domain';
import { createInspection } from '../../apps/server/test/inspectionFixtures';
import { sendReadings } from '../../apps/server/test/readingFixtures';
import { startTestCamera } from '../../apps/server/test/testCamera';
import { setPosition } from '../support/fieldWork';
import { getTestInstant } from '../support/fixtures';
import { expect, newDistrictTest as test } from './fixtures';

/** Approximates the system's 130% text size, which a browser lacks. The tab bar does not scale on a phone either. */
const LARGE_TEXT_CSS = ':not([role=tab]) > [dir=auto]:not([inputmode=numeric]) { zoom: 1.3 }';

const createLongName = (noun) =>
  `${noun} of the Upper Wood River at the Old Bellevue County Bridge`.slice(0, 60).trim();

test('60-character names at 130% text size', async ({ context, page, server, phone, captureScreen }) => {
  const district = await server.addDistrict({ name: createLongName('District') });
  const lead = await district.addUser('secondLead', { displayName: createLongName('Watermaster') });
  const { inspector, stations, addOrder } = await createInspection(server, district, {
    names: ['Headworks', 'Flume'].map(createLongName),
  });
  const [station] = stations;
  const gate = await district.addGate({ name: createLongName('Gate'), station });
  const camera = await startTestCamera(district, { name: createLongName('Camera'), stationId: station.id });
  const nowMs = server.clock.now();
  await sendReadings(station, nowMs - 7 * DAY_MS, nowMs, (index) => ({
    flowM3s: 1240 + 90 * Math.sin(index / 20),
    levelM: 1523.4,
  }));
  await district.admin.patch(station.path, { levelMax: 1520 });
  await gate.report('idle', 100);
  await addOrder(['accept'], { title: createLongName('Round') });
  await lead.post(`${district.path}/dispatch-plans`, {
    gateId: gate.id,
    targetPct: 100,
    startAt: getTestInstant('10:00'),
    endAt: getTestInstant('20:00'),
    endAction: 'close',
  });

  async function captureAfterPress(buttonName, name) {
    await phone.getButton(buttonName).first().click();
    await captureScreen(`long-${name}`);
  }

  async function captureTab(tabName) {
    while (await phone.getButton(/^(Back|Close form)$/).isVisible())
      await phone.pressButton(/^(Back|Close form)$/);
    await phone.openTab(tabName);
    await captureScreen(`long-${tabName.toLowerCase()}`);
  }

  await phone.signIn(lead.user);
  await page.addStyleTag({ content: LARGE_TEXT_CSS });
  await captureTab('Home');
  await captureAfterPress('Video', 'cameras');
  await captureAfterPress(/^Camera of/, 'camera');
  await phone.pressButton('Back');
  await phone.pressButton('Back');
  await captureAfterPress(/^Headworks of/, 'station');
  await captureTab('Map');
  await phone.map.getByRole('button', { name: /^Gate of/ }).click();
  await captureScreen('long-map-gate');
  await captureAfterPress('Set opening %', 'command');
  await phone.pressButton('Cancel');
  await captureAfterPress('Dispatch', 'dispatch');
  await captureAfterPress(/^Gate of.* to 100%/, 'plan');
  await captureAfterPress('Edit plan', 'plan-form');
  await captureTab('Statistics');
  await captureAfterPress('Water use and fees', 'water-use');
  await phone.getText('Total').evaluate((element) => element.scrollIntoView());
  await captureScreen('long-water-use-table');
  await captureTab('Events');
  await captureAfterPress(/^Threshold exceeded/, 'event');
  await captureTab('Inspection');
  await captureTab('Me');

  await phone.signOut();
  await setPosition(phone, station);
  await context.grantPermissions(['geolocation']);
  await phone.signIn(inspector.user);
  await phone.openTab('Inspection');
  await phone.pressButton(/^Round of/);
  await expect(phone.getButton(/^You are at/)).toBeVisible();
  await captureScreen('long-order');
  await captureAfterPress(/^You are at/, 'check-in');
  await camera.close();
});
