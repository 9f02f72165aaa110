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

  phone.setConnected(false);
  await phone.pressButton('Set to 40%');
  await expect(phone.getText('Needs connection')).toBeVisible();
  await captureScreen('map-confirm-offline');
  await phone.pressButton('Cancel');
  await phone.openTab('Home');
  await captureScreen('home-offline');
  await phone.pressButton(/^South Drain/);
  await captureScreen('station-offline');
});

test('account and administration', async ({ phone, captureScreen }) => {
  await phone.signIn(demoAccounts.admin, 'incorrect');
  await expect(phone.getText('Wrong e-mail or password')).toBeVisible();
  await captureScreen('sign-in');
  await phone.signIn(demoAccounts.admin);
  await expect(phone.getText('Choose a district')).toBeVisible();
  await captureScreen('district-picker');
  await phone.pressButton('Birch Flats');
  await captureScreen('home-empty');
  await phone.openTab('Map');
  await captureScreen('map-empty');
  await phone.openTab('Me');
  await captureScreen('me');
  await phone.pressButton('Change password');
  await captureScreen('change-password');
  await phone.pressButton('Close form');
  await phone.pressButton(/^District/);
  await captureScreen('district-switch');
  await phone.selectOption('Alder Valley');
  await phone.pressButton('Add station');
  await phone.pressButton('Save station');
  await captureScreen('station-form');
});
