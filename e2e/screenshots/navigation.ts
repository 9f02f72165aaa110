import { demoAccounts } from './fixtures';

const tabNames = ['Map', 'Statistics', 'Events', 'Inspection', 'Me'];

/** Signs in to the demo district, then presses the tab or first button of each name in `path`. */
export async function openScreen(phone, { role = 'lead', path }) {
  await phone.signIn(demoAccounts[role]);
  if (role === 'admin') await phone.pressButton('Alder Valley');
  for (const name of path)
    await (tabNames.includes(name) ? phone.openTab(name) : phone.getButton(name).first().click());
}
