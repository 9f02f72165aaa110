import { expect, getTestInstant, test } from './support/fixtures';

async function openGateCard(phone, user) {
  await phone.signIn(user);
  await phone.openTab('Map');
  await phone.map.getByRole('button', { name: /^East Lateral Gate/ }).click();
  await expect(phone.getText('Opening')).toBeVisible();
}

const getControlButtons = (phone) => phone.getButton(/^(Open|Close|Stop|Set opening %)$/);

for (const isStreamBlocked of [false, true]) {
  const title = isStreamBlocked
    ? 'with the event stream down, polling shows the same'
    : 'acceptance 4, gate command: 40% shows pending, then done, and the gate shows 40%';
  test(title, async ({ page, phone, district, startController }) => {
    if (isStreamBlocked) await page.route('**/stream', () => {});
    await openGateCard(phone, district.lead.user);
    await phone.pressButton('Set opening %');
    await phone.getInput('Opening').fill('4.5');
    await expect(phone.getText('Enter a whole number')).toBeVisible();
    await expect(phone.getButton('Set gate')).toBeDisabled();
    await phone.getInput('Opening').fill('40');
    await phone.pressButton('Set to 40%');

    await expect(phone.getText(/^Pending: set to 40%/)).toBeVisible();
    await expect(getControlButtons(phone).and(page.locator('[aria-disabled=true]'))).toHaveCount(4);
    await expect(phone.getText('25 %')).toBeVisible();
    startController();
    await expect(phone.getText(/^Done: set to 40%/)).toBeVisible();
    await expect(phone.getText('40 %')).toBeVisible();
    await expect(phone.map.getByRole('button', { name: 'East Lateral Gate, 40% open · idle' })).toBeVisible();
  });
}

test('acceptance 5, role guard: a viewer’s gate card has no control buttons', async ({
  phone,
  district,
  gate,
}) => {
  await openGateCard(phone, (await district.addUser('viewer')).user);
  await expect(phone.getText(gate.name)).toBeVisible();
  await expect(getControlButtons(phone)).toHaveCount(0);
});

test('a lead who is demoted loses the controls at once', async ({ phone, district, gate }) => {
  await openGateCard(phone, district.lead.user);
  await expect(getControlButtons(phone)).toHaveCount(4);
  await district.admin.patch(`/users/${district.lead.user.id}`, { role: 'inspector' });
  await expect(getControlButtons(phone)).toHaveCount(0);
  await expect(phone.getText(gate.name)).toBeVisible();
});

test('offline, a command needs a connection and is not sent after reconnecting', async ({
  phone,
  district,
  gate,
}) => {
  await openGateCard(phone, district.lead.user);
  phone.setConnected(false);
  await phone.pressButton('Open');
  await phone.pressButton('Open gate');
  await expect(phone.getText('Needs connection')).toBeVisible();
  await gate.report('idle', 26);
  phone.setConnected(true);
  await expect(phone.getText('26 %')).toBeVisible();
  expect(await gate.listCommands()).toEqual([]);
});

test('after a lost response the app shows the command that the server has', async ({
  page,
  phone,
  district,
  gate,
}) => {
  await page.route('**/commands', async (route) => {
    await route.fetch();
    await route.abort();
  });
  await openGateCard(phone, district.lead.user);
  await phone.pressButton('Close');
  await phone.pressButton('Close gate');
  await expect(phone.dialog).toBeHidden();
  await expect(phone.getText(/^Pending: close/)).toBeVisible();
  expect(await gate.listCommands()).toHaveLength(1);
});

test('a silent controller is announced, a timeout is an unknown outcome, and a failure has its reason', async ({
  server,
  phone,
  district,
  gate,
}) => {
  server.clock.setTime(getTestInstant('09:03:30'));
  await openGateCard(phone, district.lead.user);
  await phone.pressButton('Open');
  await expect(phone.getText(/controller was last heard from 3 min ago/)).toBeVisible();
  await phone.pressButton('Open gate');
  await expect(phone.getText(/^Pending: open/)).toBeVisible();
  server.clock.setTime(getTestInstant('09:06'));
  await expect(phone.getText(/^Timed out: open.*it may have moved/)).toBeVisible();

  await phone.pressButton('Close');
  await phone.pressButton('Close gate');
  await gate.reject((await gate.pollCommands(20))[0], 'local mode');
  await expect(phone.getText('Failed: close. The gate replied: local mode')).toBeVisible();
});

test('a command from a lead whose app has not learned of the demotion is not allowed', async ({
  page,
  phone,
  district,
  gate,
}) => {
  await page.route(/\/(stream|me)$/, () => {});
  await openGateCard(phone, district.lead.user);
  await district.admin.patch(`/users/${district.lead.user.id}`, { role: 'viewer' });
  await phone.pressButton('Open');
  await phone.pressButton('Open gate');
  await expect(phone.getText('Not allowed')).toBeVisible();
  expect(await gate.listCommands()).toEqual([]);
});
