import { renderFrame } from '@headgate/dev/simulator/camera/scene';
import { getPositionNorthOf } from '../../apps/server/test/inspectionFixtures';
import { choosePhoto, setPosition } from '../support/fieldWork';
import { demoAccounts, expect, test } from './fixtures';

test('inspection, lead', async ({ page, phone, captureScreen }) => {
  await phone.signIn(demoAccounts.lead);
  await phone.openTab('Inspection');
  await captureScreen('orders');
  await phone.pressButton(/^Main canal bank patrol/);
  await captureScreen('order-submitted');
  await phone.pressButton('Photo of River Intake');
  await captureScreen('order-photo');
  await phone.pressButton('Close picture');
  await phone.pressButton('Open large map');
  await captureScreen('order-map');
  await phone.pressButton('Back');
  await phone.pressButton('Repeat order');
  await captureScreen('order-form');
  await page.reload();
  await phone.signOut();
  await phone.signIn(demoAccounts.viewer);
  await phone.openTab('Inspection');
  await captureScreen('orders-viewer');
});

test('inspection, inspector', async ({ context, phone, server, captureScreen }) => {
  await phone.signIn(demoAccounts.inspector);
  await phone.openTab('Inspection');
  await phone.pressButton(/^Clear the trash racks/);
  await captureScreen('order-assigned');
  await phone.pressButton('Back');
  await phone.pressButton(/^Weekly east lateral round/);
  await captureScreen('order-permission');

  await setPosition(phone, getPositionNorthOf(server.demo.stations.get('Orchard Turnout'), 78));
  await context.grantPermissions(['geolocation']);
  await phone.pressButton('Show my position');
  await captureScreen('order-accepted');
  await phone.pressButton(/^You are at Orchard Turnout/);
  await captureScreen('check-in-empty');
  await choosePhoto(phone, Buffer.from('not an image'));
  await captureScreen('check-in-error');
  const frame = renderFrame({ scene: 'headworks', position: { pan: 0, tilt: 0, zoom: 0.3 }, width: 1280 });
  await choosePhoto(phone, await frame.jpeg().toBuffer());
  await phone.getInput('Note (optional)').fill('Gate seal leaks on the left side.');
  await captureScreen('check-in');
  phone.setConnected(false);
  await phone.pressButton('Save check-in');
  await expect(phone.getText(/waiting to send/)).toBeVisible();
  await expect(phone.getText(/^Checked in at/)).toBeHidden();
  await captureScreen('order-queued');
  await phone.pressButton('Back');
  await captureScreen('my-orders');

  const { id } = server.demo.stations.get('Orchard Turnout');
  const moveStation = (degrees) =>
    server.context.db.$client.query('UPDATE stations SET lat = lat + $2 WHERE id = $1', [id, degrees]);
  await moveStation(-0.01);
  phone.setConnected(true);
  await phone.openTab('Me');
  await expect(phone.getButton('Discard')).toBeVisible();
  await moveStation(0.01);
  await captureScreen('upload-refused');
});
