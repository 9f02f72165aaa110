import { DEMO_PASSWORD } from '@headgate/dev/accounts';
import { expect, test } from './support/fixtures';

test('a user of two districts signs in, picks one and switches to the other', async ({
  server,
  phone,
  district,
}) => {
  await district.addStation();
  const otherDistrict = await server.addDistrict({ name: 'Birch Flats' });
  const { user } = await district.addUser('viewer', { districtIds: [district.id, otherDistrict.id] });
  await phone.signIn(user, 'incorrect');
  await expect(phone.getText('Wrong e-mail or password')).toBeVisible();
  await phone.signIn({ email: ` ${user.email.toUpperCase()}` });
  await phone.pressButton('Alder Valley');
  await expect(phone.getText('East Lateral')).toBeVisible();

  await phone.openTab('Me');
  await phone.pressButton(/^District/);
  await phone.selectOption('Birch Flats');
  await expect(phone.getText('No stations yet')).toBeVisible();
  await expect(phone.getButton('Add station')).toBeHidden();
});

test('a changed password works for the next sign-in, and signing out leaves no cached data', async ({
  page,
  phone,
  district,
  gate,
}) => {
  const newPassword = `${DEMO_PASSWORD}-2`;
  const readCache = () => page.evaluate(() => localStorage.getItem('headgate.cache') ?? '');
  await phone.signIn(district.lead.user);
  await expect.poll(readCache).toContain(gate.name);
  await phone.openTab('Me');
  await phone.pressButton('Change password');
  await phone.getInput('Current password').fill('incorrect');
  await phone.getInput('New password').fill(newPassword);
  await phone.pressButton('Save password');
  await expect(phone.getText('This is not your current password')).toBeVisible();
  await phone.getInput('Current password').fill(DEMO_PASSWORD);
  await phone.pressButton('Save password');
  await phone.signOut();
  await expect.poll(readCache).not.toContain(gate.name);
  await phone.signIn(district.lead.user, newPassword);
  await expect(phone.getText('Live')).toBeVisible();
});

test('a deactivated user is signed out without touching the app', async ({ phone, district, gate }) => {
  await phone.signIn(district.lead.user);
  await expect(phone.getText(gate.station.name)).toBeVisible();
  await expect(phone.getText('Live')).toBeVisible();
  await district.admin.patch(`/users/${district.lead.user.id}`, { active: false });
  await expect(phone.getInput('E-mail')).toBeVisible();
});
