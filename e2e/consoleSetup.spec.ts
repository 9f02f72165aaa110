import { execFileSync } from 'node:child_process';
import { createApiClient } from '../apps/server/test/apiClient';
import { startProductionServer } from '../apps/server/test/productionServer';
import { listAccessibilityViolations } from './support/accessibility';
import { consoleFixtures } from './support/console';
import { test as baseTest, expect } from './support/fixtures';

const test = baseTest.extend(consoleFixtures).extend({
  server: async ({}, provide) => {
    const server = await startProductionServer();
    await provide(server);
    await server.stop();
  },
});

/** Lets a shell parse `command`, and sends the request that its arguments describe. */
async function sendCurlRequest(command) {
  const output = execFileSync('sh', ['-c', `curl() { printf '%s\\n' "$@"; }; ${command}`], {
    encoding: 'utf8',
  });
  const [method, url, ...values] = output
    .trim()
    .split('\n')
    .filter((argument) => !argument.startsWith('-'));
  const body = values.pop();
  return (await fetch(url, { method, body, headers: values.map((header) => header.split(': ')) })).json();
}

test('the production build goes from an empty database to a lead operating a gate', async ({
  simulatedCamera: { streamUrl },
  server,
  adminConsole,
  phone,
}) => {
  const { page } = adminConsole;
  async function copyCode(label) {
    await adminConsole.pressDialogButton(`Copy ${label}`);
    await expect(adminConsole.getText(`${label} copied`)).toBeVisible();
    return page.evaluate(() => navigator.clipboard.readText());
  }

  // Chromium limits a background tab to one frame per second.
  await page.bringToFront();
  await page.goto(server.url);
  await adminConsole.signIn();
  await adminConsole.pressButton('Add district');
  await adminConsole.fillForm({
    Name: 'Wood River',
    'Fee rate': '0,03',
    Currency: 'usd',
    'Time zone': 'boise',
  });
  await adminConsole.selectOption('Time zone', 'America/Boise');
  await adminConsole.completeDialog('Save district');
  await expect(adminConsole.getText('0.03 USD per m³')).toBeVisible();

  await adminConsole.pressButton('Add station');
  await expect(adminConsole.getText('This server has no map tiles')).toBeVisible();
  await adminConsole.fillForm({ Name: 'Bypass', 'Level limit': '3', Latitude: '1' });
  await page.evaluate(() => navigator.clipboard.writeText('43.41, -114.25'));
  await page.keyboard.press('ControlOrMeta+V');
  await expect(adminConsole.getInput('Latitude')).toHaveValue('43.41');
  await expect(adminConsole.getInput('Longitude')).toHaveValue('-114.25');
  await adminConsole.completeDialog('Save station');

  await expect(page.getByRole('heading', { name: 'Bypass' })).toBeVisible();
  await adminConsole.pressButton('Create key');
  await adminConsole.completeDialog('Create key');
  await expect(adminConsole.getText(/at least every 15 minutes/)).toBeVisible();
  await page.keyboard.press('Escape');
  await page.evaluate(() => history.back());
  const device = createApiClient(() => server.url, await copyCode('Device key'));
  const example = await copyCode('Example request');
  expect(await sendCurlRequest(example.replace('"flowM3s":0', '"flowM3s":2.16'))).toMatchObject({
    acceptedCount: 1,
  });
  await expect(adminConsole.getText('A new reading has arrived.')).toBeVisible();
  await adminConsole.completeDialog('I have saved the key');
  await adminConsole.pressButton('Connect a logger');
  expect(await adminConsole.readCode('Example request')).toContain('Bearer DEVICE_KEY');
  await adminConsole.completeDialog('Done');

  await adminConsole.pressButton('Add gate');
  await adminConsole.fillForm({ Name: 'Bypass Gate' });
  await adminConsole.completeDialog('Save gate');
  const gateId = await copyCode('Gate ID');
  const reportExample = await adminConsole.readCode('Position report');
  await sendCurlRequest(reportExample.replace('DEVICE_KEY', device.token));
  await adminConsole.completeDialog('Done');

  await adminConsole.pressButton('Add camera');
  await adminConsole.fillForm({ Name: 'Bypass upstream', 'Stream URL': streamUrl });
  await adminConsole.completeDialog('Save camera');
  await expect(adminConsole.getText('Online · Fixed view')).toBeVisible();
  await expect(adminConsole.getText('Idle · 0% open')).toBeVisible();
  expect(await listAccessibilityViolations(page)).toEqual([]);

  await adminConsole.pressLink('Overview');
  await adminConsole.pressButton('Add lead');
  await adminConsole.fillForm({ Name: 'First Lead', 'E-mail': ' First.Lead@headgate.example' });
  await adminConsole.pressDialogButton('Generate');
  const password = await adminConsole.getInput('Password').inputValue();
  await adminConsole.completeDialog('Save user');
  await expect(adminConsole.getText('Everything is connected')).toBeVisible();

  await phone.page.bringToFront();
  await phone.signIn({ email: 'first.lead@headgate.example' }, password);
  await expect(phone.getButton(/^Bypass/)).toContainText('2.16');
  await phone.openTab('Map');
  await phone.map.getByRole('button', { name: /^Bypass Gate/ }).click();
  await phone.pressButton('Set opening %');
  await phone.getInput('Opening').fill('40');
  await phone.pressButton('Set to 40%');
  const [command] = (await device.get('/device/commands?timeoutSeconds=25')).items;
  expect(command).toMatchObject({ gateId, action: 'set', targetPct: 40 });
  await device.post(`/device/commands/${command.id}/ack`, { ok: true, state: 'idle', openingPct: 40 });
  await expect(phone.getText(/^Done: set to 40%/)).toBeVisible();
  await expect(phone.getText('40 %')).toBeVisible();
});
