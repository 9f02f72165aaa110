import { getTestInstant } from '../support/fixtures';
import { expect, newDistrictTest as test } from './fixtures';

test('command outcomes', async ({ server, phone, district, gate, captureScreen }) => {
  async function sendCommand(action) {
    await phone.pressButton(action);
    await phone.pressButton(`${action} gate`);
    return (await gate.pollCommands(20))[0];
  }

  async function captureOutcome(text, name) {
    await expect(phone.getText(text)).toBeVisible();
    await captureScreen(`map-gate-${name}`);
  }

  await district.lead.post(`${district.path}/dispatch-plans`, {
    gateId: gate.id,
    targetPct: 60,
    startAt: getTestInstant('14:00'),
    endAt: getTestInstant('20:00'),
  });
  await phone.signIn(district.lead.user);
  await phone.openTab('Map');
  await phone.map.getByRole('button', { name: /^East Lateral Gate/ }).click();
  const command = await sendCommand('Open');
  await captureOutcome(/^Pending/, 'pending');
  await gate.acknowledge(command, 'moving', 55);
  await captureOutcome(/^Done/, 'moving');

  await sendCommand('Stop');
  server.clock.setTime(getTestInstant('09:06'));
  await captureOutcome(/^Timed out/, 'timeout');

  await gate.reject(await sendCommand('Close'), 'local mode');
  await gate.report('fault', 55, 'motor overload');
  await captureOutcome(/^Fault:/, 'fault');
  await phone.pressButton('Dispatch');
  await captureScreen('dispatch-paused');
});
