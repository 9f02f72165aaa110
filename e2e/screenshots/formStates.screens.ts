import { DEMO_PASSWORD } from '@headgate/dev/accounts';
import { respondWithServerError } from '../support/apiFaults';
import { demoAccounts, expect, test } from './fixtures';
import { openScreen } from './navigation';

/** `submit` names the button that saves. With `hasRequiredFields`, the form is first submitted empty. */
const forms = {
  'sign-in': {
    submit: 'Sign in',
    hasRequiredFields: true,
    fillForm: (phone) => phone.enterCredentials(demoAccounts.lead),
  },
  'change-password': {
    path: ['Me', 'Change password'],
    submit: 'Save password',
    hasRequiredFields: true,
    async fillForm(phone) {
      for (const label of ['Current password', 'New password'])
        await phone.getInput(label).fill(DEMO_PASSWORD);
    },
  },
  'station-form': {
    role: 'admin',
    path: ['Add station'],
    submit: 'Save station',
    hasRequiredFields: true,
    async fillForm(phone) {
      await phone.getInput('Name').fill('Willow Turnout');
      await phone.getInput('Latitude').fill('43.41, -114.25');
    },
  },
  'gate-form': {
    role: 'admin',
    path: [/^Mill Check/, 'Add gate'],
    submit: 'Save gate',
    hasRequiredFields: true,
    fillForm: (phone) => phone.getInput('Gate name').fill('Mill Wasteway'),
  },
  'plan-form': {
    path: ['Dispatch', 'New plan'],
    submit: 'Save plan',
    async fillForm(phone) {
      await phone.pressButton(/^Gate:/);
      await phone.selectOption('West Lateral Gate');
    },
  },
  'order-form': {
    path: ['Inspection', 'New order'],
    submit: 'Assign order',
    hasRequiredFields: true,
    async fillForm(phone) {
      await phone.getInput('Title').fill('Check the Mill Check seals');
      await phone.pressButton(/^Assignee:/);
      await phone.selectOption(demoAccounts.inspector.displayName);
      await phone.pressButton(/^Points:/);
      await phone.page.getByRole('checkbox', { name: 'Mill Check' }).click();
      await phone.pressButton('Done');
    },
  },
  command: { path: [/^Mill Check/, /^Mill Check Gate/, 'Close'], submit: 'Close gate' },
  pause: { path: [/^Mill Check/, /^Mill Check Gate/, 'Pause plans'], submit: 'Pause plans' },
  acknowledge: { path: ['Events', /^Threshold exceeded.*Mill Check/], submit: 'Acknowledge' },
  accept: { role: 'inspector', path: ['Inspection', /^Clear the trash racks/], submit: 'Accept' },
};

for (const [name, { submit, hasRequiredFields, fillForm, ...screen }] of Object.entries(forms)) {
  test(`${name}: empty, error and offline`, async ({ page, phone, captureScreen }) => {
    await (screen.path ? openScreen(phone, screen) : phone.launch());
    if (hasRequiredFields) await phone.pressButton(submit);
    if (fillForm) {
      await captureScreen(`${name}-empty`);
      await fillForm(phone);
    }

    await page.route('**', (route) =>
      route.request().method() === 'GET' ? route.fallback() : respondWithServerError(route),
    );
    await phone.pressButton(submit);
    await expect(phone.getText('The server had a problem. Try again.')).toBeVisible();
    await captureScreen(`${name}-error`);

    phone.setConnected(false);
    await page.unroute('**');
    await phone.pressButton(submit);
    await expect(phone.getText('Needs connection')).toBeVisible();
    await captureScreen(`${name}-offline`);
  });
}
