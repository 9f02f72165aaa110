import { test as baseTest, expect, getTestInstant } from './support/fixtures';

const test = baseTest.extend({
  plans: async ({ district, gate }, provide) => {
    const path = `${district.path}/dispatch-plans`;
    const otherLead = await district.addUser('secondLead');
    await provide({
      /** Acts as another lead than the one on the phone. */
      create: (startTime, endTime, values = {}) =>
        otherLead.post(path, {
          gateId: gate.id,
          targetPct: 60,
          startAt: getTestInstant(startTime),
          endAt: getTestInstant(endTime),
          ...values,
        }),
      update: (plan, values) => otherLead.patch(`${path}/${plan.id}`, { version: plan.version, ...values }),
      list: async () => (await otherLead.get(path)).items,
    });
  },
});

async function openDispatch(phone, user) {
  await phone.signIn(user);
  await phone.pressButton('Dispatch');
}

async function setTime(phone, fieldName, time, date?) {
  await phone.pressButton(new RegExp(`^${fieldName}:`));
  if (date) await phone.getInput('Date').fill(date);
  await phone.getInput('Time').fill(time);
  await phone.pressButton('Done');
}

test('acceptance 8, dispatch overlap: the form names the conflict and offers the next free interval', async ({
  phone,
  district,
  plans,
}) => {
  await plans.create('14:00', '20:00');
  await openDispatch(phone, district.lead.user);
  await phone.pressButton('New plan');
  await setTime(phone, 'Start', '18:00');
  await expect(
    phone.getText('Overlaps the plan for 60% from 14:00 to 20:00, issued by Night Lead.'),
  ).toBeVisible();
  await expect(phone.getButton('Save plan')).toBeDisabled();

  await phone.pressButton('Move to 20:00 – 00:00');
  await phone.pressButton('Save plan');
  await expect(phone.getText('20:00 – 00:00')).toBeVisible();
  expect(await plans.list()).toMatchObject([
    {},
    { startAt: getTestInstant('20:00'), endAt: '2027-07-14T00:00:00.000Z' },
  ]);
});

test('a plan goes from planned through running to finished, and the gate moves and closes', async ({
  server,
  phone,
  district,
  startController,
}) => {
  startController();
  await openDispatch(phone, district.lead.user);
  await phone.pressButton('New plan');
  await phone.getInput('Target opening').fill('45');
  await setTime(phone, 'Start', '09:04');
  await setTime(phone, 'End', '09:08');
  await phone.selectOption('Close the gate');
  await expect(
    phone.getText('The gate moves to 45% by itself at 09:04 today and closes at 09:08 today.'),
  ).toBeVisible();
  await phone.pressButton('Save plan');
  await phone.pressButton(/09:04 – 09:08/);
  await expect(phone.getText('Gate will move to 45%')).toBeVisible();
  await expect(phone.getText('Planned')).toBeVisible();

  server.clock.setTime(getTestInstant('09:04'));
  await expect(phone.getText('Running')).toBeVisible();
  await expect(phone.getText('Gate is at 45%')).toBeVisible();
  await expect(phone.getText('A running plan can’t be edited or cancelled.')).toBeVisible();
  server.clock.setTime(getTestInstant('09:08'));
  await expect(phone.getText('Finished')).toBeVisible();
  await expect(phone.getText('Gate is at 0%')).toBeVisible();
  await expect(phone.getText('Gate confirmed the command')).toHaveCount(2);
});

test('a viewer sees another lead’s plan live, read-only, and its status changes at the boundary even offline', async ({
  server,
  phone,
  district,
  plans,
}) => {
  await openDispatch(phone, (await district.addUser('viewer')).user);
  await expect(phone.getText('No plans on this day')).toBeVisible();
  await plans.create('09:00', '10:00', { endAt: new Date(server.clock.now() + 8000).toISOString() });
  await expect(phone.getButton(/Night Lead.*Running$/)).toBeVisible();
  phone.setConnected(false);
  await expect(phone.getButton(/Night Lead.*Finished$/)).toBeVisible();
  await expect(phone.getButton(/^(New plan|Pause plans|Plan free time)/)).toHaveCount(0);
});

test('a conflict that only the server sees appears the same way and keeps the draft', async ({
  page,
  phone,
  district,
  plans,
}) => {
  await page.route('**/stream', () => {});
  await openDispatch(phone, district.lead.user);
  const gatePlansResponse = page.waitForResponse(/dispatch-plans\?gateId/);
  await phone.pressButton('New plan');
  await gatePlansResponse;
  await phone.getInput('Note (optional)').fill('Alfalfa');
  await plans.create('10:00', '11:00');
  await phone.pressButton('Save plan');
  await expect(phone.getText(/^Overlaps the plan for 60% from 10:00 to 11:00/)).toBeVisible();
  await expect(phone.getInput('Note (optional)')).toHaveValue('Alfalfa');
});

test('saving needs a connection, and a save repeated after a lost response creates one plan', async ({
  page,
  phone,
  district,
  plans,
}) => {
  await openDispatch(phone, district.lead.user);
  await phone.pressButton('New plan');
  await page.route('**/dispatch-plans', (route) => route.fetch().then(() => route.abort()), { times: 1 });
  await phone.pressButton('Save plan');
  await expect(phone.getText('Needs connection')).toBeVisible();
  await expect(phone.getText(/^The plan may still have been saved/)).toBeVisible();
  await phone.pressButton('Save plan');
  await expect(phone.getText('09:30 – 13:30')).toBeVisible();
  expect(await plans.list()).toHaveLength(1);
});

test('a plan that starts now needs a confirmation', async ({ phone, district, gate, plans }) => {
  await openDispatch(phone, district.lead.user);
  await phone.pressButton('New plan');
  await phone.pressButton(/^Start:/);
  await phone.pressButton('Now');
  await phone.pressButton('Save plan');
  await expect(phone.dialog).toContainText(
    'East Lateral Gate moves to 50% now. Once it has started, the plan cannot be changed',
  );
  expect(await plans.list()).toEqual([]);
  await phone.pressButton('Start now');
  expect(await gate.pollCommands(20)).toMatchObject([{ action: 'set', targetPct: 50 }]);
});

test('an edit shows another lead’s change before replacing it; a copy moves a day on; a cancel is confirmed', async ({
  phone,
  district,
  plans,
}) => {
  const plan = await plans.create('14:00', '20:00');
  await openDispatch(phone, district.lead.user);
  await phone.pressButton(/^East Lateral Gate to 60%/);
  await phone.pressButton('Edit plan');
  await phone.getInput('Target opening').fill('30');
  await plans.update(plan, { targetPct: 70 });
  await phone.pressButton('Save plan');
  await expect(phone.getText(/^Someone else changed this plan.*70%/)).toBeVisible();
  await phone.pressButton('Save plan');
  await expect(phone.getText('Target changed from 70% to 30%')).toBeVisible();

  await phone.pressButton('Copy plan');
  await phone.pressButton('Save plan');
  await phone.pressButton('Cancel plan');
  await phone.dialog.getByRole('button', { name: 'Cancel plan' }).click();
  await expect(phone.getText('A cancelled plan can’t be edited.')).toBeVisible();
  expect(await plans.list()).toMatchObject([
    { status: 'planned', targetPct: 30 },
    { status: 'cancelled', targetPct: 30, startAt: '2027-07-14T14:00:00.000Z' },
  ]);
});

test('tapping free time proposes a plan that fits before the next one', async ({
  phone,
  district,
  plans,
}) => {
  await plans.create('14:00', '20:00');
  await openDispatch(phone, district.lead.user);
  const lane = phone.getButton('Plan free time on East Lateral Gate');
  await lane.click({ position: { x: (await lane.boundingBox()).width * (12.25 / 24), y: 22 } });
  await expect(phone.getButton('Start: Today 12:00')).toBeVisible();
  await expect(phone.getButton('End: Today 14:00')).toBeVisible();
});

test('times are the district’s across a daylight saving change', async ({ server, phone }) => {
  server.clock.setTime('2027-03-13T20:00:00Z');
  const district = await server.addDistrict({ timeZone: 'America/Los_Angeles' });
  await district.addGate();
  await openDispatch(phone, district.lead.user);
  await phone.pressButton('New plan');
  await setTime(phone, 'Start', '01:00', '2027-03-14');
  await phone.pressButton(/^End:/);
  await phone.getInput('Time').fill('02:30');
  await expect(phone.getText(/^02:30 does not exist on this day/)).toBeVisible();
  await expect(phone.getButton('Done')).toBeDisabled();
  await phone.getInput('Time').fill('04:00');
  await phone.pressButton('Done');
  await expect(phone.getText('End, after 2 h')).toBeVisible();
  await phone.pressButton('Save plan');
  await expect(phone.getText('Tomorrow 01:00 – 04:00')).toBeVisible();
  expect((await district.lead.get(`${district.path}/dispatch-plans`)).items).toMatchObject([
    { startAt: '2027-03-14T09:00:00.000Z', endAt: '2027-03-14T11:00:00.000Z' },
  ]);
});

test('Close pauses the next movement by default, and the skipped start can be sent by hand', async ({
  page,
  server,
  phone,
  district,
  gate,
  plans,
  startController,
}) => {
  await plans.create('09:04', '11:00');
  startController();
  await phone.signIn(district.lead.user);
  await phone.openTab('Map');
  await phone.map.getByRole('button', { name: /^East Lateral Gate/ }).click();
  await phone.pressButton('Close');
  await expect(phone.getText('A plan will set the gate to 60% at 09:04.')).toBeVisible();
  await expect(page.getByRole('switch', { name: 'Pause plans on this gate' })).toBeChecked();
  await phone.pressButton('Close gate');
  await expect(phone.getText('Plans on East Lateral Gate are paused')).toBeVisible();
  await expect(phone.getText('0 %')).toBeVisible();

  server.clock.setTime(getTestInstant('09:04'));
  await phone.openTab('Home');
  await phone.pressButton(/Plans are paused on East Lateral Gate/);
  await phone.pressButton(/09:04 – 11:00.*Start skipped/);
  await phone.pressButton(/are paused.*Resume/);
  await phone.pressButton('Resume plans');
  await expect(phone.dialog).toBeHidden();
  expect(await gate.listCommands()).toMatchObject([{ action: 'close' }]);
  await phone.pressButton('Set to 60% now');
  await phone.pressButton('Set to 60%');
  await expect(phone.getText('Gate is at 60%')).toBeVisible();
});

test('a gate that stops short shows on its plan and its card, and a manual command overrides the plan', async ({
  phone,
  district,
  gate,
  plans,
}) => {
  await plans.create('09:00', '11:00', { endAction: 'close' });
  await gate.acknowledge((await gate.pollCommands(20))[0], 'idle', 40);
  await openDispatch(phone, district.lead.user);
  await phone.pressButton(/09:00 – 11:00.*Target not reached/);
  await phone.pressButton('Control gate');
  await expect(phone.getText('Off target')).toBeVisible();
  await expect(phone.getText('40 %')).toBeVisible();

  await phone.pressButton('Open');
  await expect(
    phone.getText('This overrides the running plan, which will still close the gate at 11:00.'),
  ).toBeVisible();
  await phone.pressButton('Open gate');
  await phone.pressButton('Plan overridden: 60% until 11:00, then closes');
  await expect(phone.getText(/^Overridden by hand: open \(.*Day Lead\)$/)).toBeVisible();
  await expect(phone.getText('Running')).toBeVisible();
  await expect(phone.getText('Gate will close')).toBeVisible();
});
