import { getPushSystem } from '../support/notifications';
import { demoAccounts, expect, test } from './fixtures';

test('events', async ({ page, phone, captureScreen }) => {
  await phone.signIn(demoAccounts.lead);
  await phone.openTab('Events');
  await captureScreen('events');
  await phone
    .getButton(/^Threshold exceeded.*Mill Check/)
    .first()
    .click();
  await captureScreen('event');
  await phone.pressButton('Back');
  await phone
    .getButton(/^Gate operated.*A plan by/)
    .first()
    .click();
  await captureScreen('event-gate');
  await phone.pressButton('Back');
  await phone.selectOption(/^New/);
  await captureScreen('events-new');
  await phone.selectOption('All');

  await phone.pressButton(/^Last 7 days/);
  await captureScreen('events-dates');
  await phone.getInput('Start date').fill('2020-06-28');
  await phone.getInput('End date').fill('2020-07-04');
  await phone.pressButton('Done');
  await phone.pressButton('All types');
  await phone.selectOption('Threshold exceeded');
  await captureScreen('events-no-match');

  await getPushSystem(page).restartWith({ permission: 'requestable' });
  await expect(phone.getButton('Not now')).toBeVisible();
  await captureScreen('notification-prompt');
  await phone.pressButton('Not now');
  await phone.openTab('Me');
  await phone.getText(/15 minutes or more apart/).evaluate((element) => element.scrollIntoView());
  await captureScreen('notification-settings');
  await phone.openTab('Events');
  await captureScreen('events-notifications-off');
});
