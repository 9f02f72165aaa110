import { DEMO_PASSWORD } from '@headgate/dev/accounts';
import { startPhoneLink } from '@headgate/dev/fakes/phoneLink';

/** Drives the app in `page` as a user would. Its connection to `serverUrl` can be cut. */
export async function createPhone(page, previewUrl, serverUrl) {
  const link = await startPhoneLink(Number(new URL(serverUrl).port));
  const consoleProblems = [];
  page.on('pageerror', (error) => consoleProblems.push(String(error.stack)));
  page.on('request', (request) => {
    // The server, the preview and the simulated cameras are all on the loopback interface.
    if (/^https?:\/\/(?!127\.0\.0\.1|localhost)/.test(request.url()))
      consoleProblems.push(`request to ${request.url()}`);
  });
  page.on('console', (message) => {
    // Chromium logs every refused or failed request, including the ones that tests provoke.
    const isProblem =
      ['error', 'warning'].includes(message.type()) && !message.text().startsWith('Failed to load resource');
    if (isProblem) consoleProblems.push(message.text());
  });

  const phone = {
    page,
    consoleProblems,
    setConnected: link.setConnected,
    close: link.close,
    dialog: page.getByRole('dialog').last(),
    map: page.getByTitle('Map', { exact: true }).filter({ visible: true }).contentFrame(),
    /** Screens lower in the stack stay in the DOM, so text is matched only where it is visible. */
    getText: (text) => page.getByText(text, { exact: typeof text === 'string' }).filter({ visible: true }),
    getButton: (name) => page.getByRole('button', { name, exact: typeof name === 'string' }),
    getInput: (name) =>
      page.getByLabel(name, { exact: true }).and(page.locator('input:visible, textarea:visible')),
    pressButton: (name) => phone.getButton(name).last().click(),
    selectOption: (name) =>
      page
        .getByRole('radio', { name, exact: typeof name === 'string' })
        .last()
        .click(),
    openTab: (name) => page.getByRole('tab', { name: new RegExp(`^${name}`) }).click(),
    launch: () => page.goto(`${previewUrl}/?server=${link.url}`),
    /** `user` is any object with `email`. */
    async enterCredentials(user, password = DEMO_PASSWORD) {
      await phone.getInput('E-mail').fill(user.email);
      await phone.getInput('Password').fill(password);
    },
    async signIn(user, password?) {
      if (page.url() === 'about:blank') await phone.launch();
      await phone.enterCredentials(user, password);
      await phone.pressButton('Sign in');
    },
    async signOut() {
      await phone.openTab('Me');
      await phone.pressButton('Sign out');
      await phone.dialog.getByRole('button', { name: 'Sign out' }).click();
    },
  };
  return phone;
}
