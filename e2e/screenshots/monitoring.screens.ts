import { demoAccounts, expect, test } from './fixtures';

test('monitoring and gate control', async ({ phone, captureScreen }) => {
  await phone.signIn(demoAccounts.lead);
  await expect(phone.getText('Live')).toBeVisible();
  await captureScreen('home');
  await phone.pressButton(/^Mill Check/);
  await captureScreen('station');
  await phone.pressButton(/^Mill Check Gate/);
  await captureScreen('gate');
  await phone.pressButton('Back');
  await phone.pressButton('Back');

  await phone.openTab('Map');
  await expect(phone.map.locator('.leaflet-tile-loaded').nth(5)).toBeVisible();
  await captureScreen('map');
  await phone.map.getByRole('button', { name: /^Station Mill Check/ }).click();
  await captureScreen('map-station');
  await phone.map.getByRole('button', { name: /^East Lateral Gate/ }).click();
  await captureScreen('map-gate');
  await phone.pressButton('Set opening %');
  await phone.getInput('Opening').fill('40');
  await captureScreen('map-confirm');

  await phone.page.setViewportSize({ width: 360, height: 640 });
  await phone.page.reload();
  await phone.openTab('Map');
  await expect(phone.map.getByRole('button', { name: /Zoom in$/ }).first()).toBeVisible();
  await captureScreen('map-clusters');
});

test('account and administration', async ({ phone, captureScreen }) => {
  await phone.signIn(demoAccounts.admin, 'incorrect');
  await expect(phone.getText('Wrong e-mail or password')).toBeVisible();
  await captureScreen('sign-in');
  await phone.signIn(demoAccounts.admin);
  await expect(phone.getText('Choose a district')).toBeVisible();
  await captureScreen('district-picker');
  await phone.pressButton('Alder Valley');
  await phone.pressButton(/^Mill Check/);
  await phone.pressButton('Edit station');
  await captureScreen('station-form');
  await phone.pressButton('Close form');
  await phone.pressButton(/^Mill Check Gate/);
  await captureScreen('gate-admin');
  await phone.pressButton('Delete gate');
  await phone.pressButton('Delete gate');
  await expect(phone.getText(/^A planned or running dispatch plan/)).toBeVisible();
  await captureScreen('gate-delete-refused');
  await phone.page.reload();
  await phone.openTab('Me');
  await captureScreen('me');
  await phone.pressButton(/^District/);
  await captureScreen('district-switch');
});
