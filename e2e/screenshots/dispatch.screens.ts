import { demoAccounts, expect, test } from './fixtures';

test('dispatch', async ({ phone, captureScreen }) => {
  await phone.signIn(demoAccounts.lead);
  await phone.pressButton('Dispatch');
  await captureScreen('dispatch');
  await phone.pressButton(/^East Lateral Gate to 25%/);
  await captureScreen('plan');
  await phone.pressButton('Back');

  await phone.pressButton('New plan');
  await phone.pressButton(/^Gate:/);
  await phone.selectOption('East Lateral Gate');
  await expect(phone.getText(/^Overlaps the plan/)).toBeVisible();
  await captureScreen('plan-form-overlap');
  await phone.pressButton(/^Move to/);
  await captureScreen('plan-form');
  await phone.pressButton(/^Start:/);
  await captureScreen('plan-form-start');
  await phone.pressButton('Cancel');
  await phone.pressButton('Close form');
  await phone.pressButton('Discard');

  await phone.pressButton('Previous day');
  await phone.selectOption('Week');
  await captureScreen('dispatch-week');
  await phone
    .getButton(/Start missed/)
    .first()
    .press('Enter');
  await captureScreen('plan-missed');
  await phone.pressButton('Back');
  await phone.pressButton(/^River Headgate to 75%/);
  await captureScreen('plan-planned');
  await phone.pressButton('Back');
  await phone.pressButton('Previous week');
  await phone.pressButton('Previous week');
  await captureScreen('dispatch-no-plans');
  phone.setConnected(false);
  await phone.pressButton('Previous week');
  await captureScreen('dispatch-not-cached');
});
