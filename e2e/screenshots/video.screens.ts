import { demoAccounts, expect, test } from './fixtures';

test('video', async ({ page, phone, server, captureScreen }) => {
  async function captureLandscape(name) {
    for (const [width, height] of [
      [844, 390],
      [640, 360],
    ]) {
      await page.setViewportSize({ width, height });
      await page.waitForTimeout(350);
      await page.screenshot({ path: `screenshots/${name}-landscape-${width}.png` });
    }
    await page.setViewportSize({ width: 390, height: 844 });
  }

  await phone.signIn(demoAccounts.lead);
  await phone.pressButton('Video');
  await expect(phone.getText('4 cameras · 1 offline')).toBeVisible();
  await captureScreen('cameras');
  await phone.pressButton(/^Mill Check upstream/);
  await expect(phone.getText('Live')).toBeVisible();
  await captureScreen('camera');
  await phone
    .getButton(/^Snapshot, /)
    .nth(1)
    .click();
  await captureScreen('camera-snapshot');
  await phone.pressButton('Close picture');
  await phone.pressButton('Full screen');
  await captureScreen('camera-full-screen');
  await captureLandscape('camera-full-screen');

  phone.setConnected(false);
  await phone.pressButton('Snapshot');
  await expect(phone.getText('Snapshot not saved, retry')).toBeVisible();
  await captureScreen('camera-full-screen-offline');
  await captureLandscape('camera-full-screen-offline');
  await phone.pressButton('Exit full screen');
  await captureScreen('camera-unsaved-snapshot');
  phone.setConnected(true);
  await phone.pressButton('Retry snapshot');
  await expect(phone.getText('Snapshot saved')).toBeVisible();
  await expect(phone.getText('Snapshot saved')).toBeHidden();

  await phone.pressButton('Back');
  await phone.pressButton(/^Cottonwood Weir crest/);
  await expect(phone.getText('Camera offline')).toBeVisible();
  await captureScreen('camera-unreachable');
  server.activeScenarios.delete('weirCameraOffline');
  await expect(phone.getText('Live')).toBeVisible();
  await phone.pressButton('Full screen');
  await page.route('**/*.m4s', () => {});
  await expect(phone.getText('Not live')).toBeVisible();
  await captureScreen('camera-stalled');
  server.activeScenarios.add('weirCameraOffline');
  await phone.pressButton('Exit full screen');
  await phone.pressButton('Back');
  await phone.pressButton('Back');

  await phone.openTab('Map');
  await phone.map.getByRole('button', { name: /^Mill Check Gate/ }).click();
  await expect(phone.getButton('Watch video')).toBeVisible();
  await captureScreen('map-gate-camera');
});
