import { createInspection } from '../apps/server/test/inspectionFixtures';
import { holdRequests } from './support/apiFaults';
import { expect, test } from './support/fixtures';

test('offline, an uncached screen keeps its message while a reconnect is attempted', async ({
  page,
  phone,
  district,
}) => {
  await phone.signIn(district.lead.user);
  await expect(phone.getText('No stations yet')).toBeVisible();
  phone.setConnected(false);
  await phone.openTab('Events');
  await expect(phone.getText('Needs connection')).toBeVisible();

  const requests = await holdRequests(page, /\/events\?/);
  await page.waitForRequest(/\/events\?/);
  await expect(phone.getButton('Retry')).toBeDisabled();
  await expect(phone.getText('Needs connection')).toBeVisible();
  phone.setConnected(true);
  await requests.release();
  await expect(phone.getText('No recent events')).toBeVisible();
});

test('the plan form does not draw a gate as free while its plans are unknown', async ({
  page,
  phone,
  district,
  gate,
}) => {
  const requests = await holdRequests(page, new RegExp(`dispatch-plans\\?gateId=${gate.id}`));
  await requests.fail();
  await phone.signIn(district.lead.user);
  await expect(phone.getText('Live')).toBeVisible();
  await phone.pressButton('Dispatch');
  await phone.pressButton('New plan');
  await expect(phone.getText(/^Other plans not loaded/)).toBeVisible();
  await expect(phone.getText(/^This gate · /)).toBeHidden();

  await requests.release();
  await phone.pressButton(/^Other plans not loaded/);
  await expect(phone.getText('This gate · Today')).toBeVisible();
});

test('gates or a track that failed to load are reported, not left out', async ({
  server,
  page,
  phone,
  district,
}) => {
  await (await createInspection(server, district)).addOrder(['accept']);
  await (await holdRequests(page, /\/(gates|track)$/)).fail();
  await phone.signIn(district.lead.user);
  await phone.openTab('Map');
  await expect(phone.getText(/^Gates not loaded/)).toBeVisible();
  await phone.openTab('Inspection');
  await phone.pressButton(/^Weekly round/);
  await expect(phone.getText(/^Track not loaded/)).toBeVisible();
});
