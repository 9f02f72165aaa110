import { createInspection } from '../../apps/server/test/inspectionFixtures';
import { holdRequests } from '../support/apiFaults';
import { demoAccounts, expect, newDistrictTest as test } from './fixtures';

test('no district', async ({ page, phone, captureScreen }) => {
  await phone.signIn(demoAccounts.admin);
  await expect(phone.getText('No district yet')).toBeVisible();
  await captureScreen('district-picker-empty');
  const requests = await holdRequests(page, /\/me$/);
  await requests.fail();
  await phone.pressButton('Check again');
  await captureScreen('district-picker-error');
  await requests.release();
  phone.setConnected(false);
  await phone.pressButton('Check again');
  await captureScreen('district-picker-offline');
});

test('a district without stations', async ({ phone, district, captureScreen }) => {
  async function captureStackScreen(buttonName, name) {
    await phone.pressButton(buttonName);
    await captureScreen(name);
    await phone.pressButton('Back');
  }

  await phone.signIn(district.lead.user);
  await expect(phone.getText('No stations yet')).toBeVisible();
  await captureScreen('home-empty');
  await captureStackScreen('Dispatch', 'dispatch-empty');
  await captureStackScreen('Video', 'cameras-empty');
  await phone.openTab('Map');
  await captureScreen('map-empty');
  await phone.openTab('Statistics');
  await captureScreen('statistics-empty');
  await captureStackScreen('Water use and fees', 'water-use-empty');
  await phone.openTab('Events');
  await captureScreen('events-empty');
  await phone.openTab('Inspection');
  await captureScreen('orders-empty');
  await phone.signOut();

  await phone.signIn((await district.addUser('inspector')).user);
  await phone.openTab('Inspection');
  await captureScreen('my-orders-empty');
  await phone.signOut();

  await phone.signIn(demoAccounts.admin);
  await expect(phone.getButton('Add station')).toBeVisible();
  await captureScreen('home-empty-admin');
});

test('equipment that has never reported, and is then deleted', async ({
  phone,
  district,
  addCamera,
  captureScreen,
}) => {
  const gate = await district.addGate();
  const camera = await addCamera({ stationId: gate.station.id, name: 'East Lateral upstream' });
  await phone.signIn(district.lead.user);
  await phone.openTab('Statistics');
  await captureScreen('statistics-no-data');
  await phone.openTab('Map');
  await phone.selectOption(/^Alarm/);
  await captureScreen('map-no-match');
  await phone.openTab('Home');
  await phone.getInput('Search stations').fill('weir');
  await captureScreen('home-no-match');
  await phone.pressButton('Clear search');

  await phone.pressButton(/^East Lateral/);
  await captureScreen('station-empty');
  for (const [name, resource, deletedText] of [
    ['gate', gate, 'This gate was deleted'],
    ['camera', camera, 'This camera was deleted'],
  ]) {
    await phone.pressButton(new RegExp(`^${resource.name}`));
    await captureScreen(`${name}-empty`);
    await district.admin.delete(resource.path);
    await expect(phone.getText(deletedText)).toBeVisible();
    await captureScreen(`${name}-deleted`);
    await phone.pressButton('Back');
  }
  await district.admin.delete(gate.station.path);
  await expect(phone.getText('This station was deleted')).toBeVisible();
  await captureScreen('station-deleted');
});

test('an order without check-ins or a track', async ({ server, phone, district, captureScreen }) => {
  const order = await (await createInspection(server, district)).addOrder(['accept']);
  await phone.signIn(district.lead.user);
  await phone.openTab('Inspection');
  await phone.pressButton(/^Weekly round/);
  await captureScreen('order-empty');
  await phone.pressButton('Open large map');
  await captureScreen('order-map-empty');
  await phone.pressButton('Back');
  await order.sendAction('cancel');
  await expect(phone.getButton('Repeat order')).toBeVisible();
  await captureScreen('order-cancelled');
});
