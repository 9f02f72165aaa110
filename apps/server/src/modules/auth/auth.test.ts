import { DEMO_PASSWORD } from '@headgate/dev/accounts';
import { DAY_MS, MINUTE_MS } from '@headgate/domain';
import { expect } from 'vitest';
import { test as baseTest, matchError } from '../../../test/fixtures';
import { signIn } from '../../../test/testDistrict';

const test = baseTest.extend({ environment: ({}, provide) => provide({ TRUST_PROXY: '127.0.0.1' }) });

const requestLogin = (server, email, password = DEMO_PASSWORD, headers?) =>
  server.anonymous.request('POST', '/auth/login', { email, password }, headers);

test('login ignores case and surrounding spaces and returns only the user’s districts', async ({
  server,
  district,
  lead,
}) => {
  await server.addDistrict({ name: 'Birch Flats' });
  const { status, body } = await requestLogin(server, `  ${lead.user.email.toUpperCase()} `);
  expect(status).toBe(200);
  expect(body.user).toEqual({
    id: lead.user.id,
    email: lead.user.email,
    displayName: 'Day Lead',
    role: 'lead',
    districtIds: [district.id],
    active: true,
  });
  expect(body.districts).toMatchObject([{ id: district.id, feeRatePerM3: '0.10', timeZone: 'UTC' }]);
});

test('a wrong password and an unknown address get the same 401', async ({ server, lead }) => {
  const wrongPassword = await requestLogin(server, lead.user.email, 'incorrect');
  expect(wrongPassword).toMatchObject(matchError(401, 'UNAUTHENTICATED'));
  expect((await requestLogin(server, 'unknown@headgate.example')).body).toEqual(wrongPassword.body);
});

test('passwords, tokens and device keys are stored only as hashes', async ({ server, lead, station }) => {
  const dump = JSON.stringify(
    await Promise.all(['users', 'sessions', 'device_keys'].map((table) => server.query(`TABLE ${table}`))),
  );
  expect(dump).toContain('$argon2id$');
  for (const secret of [DEMO_PASSWORD, lead.token, station.device.token]) expect(dump).not.toContain(secret);
});

test('10 failed sign-ins block the account and address for 15 minutes, also when concurrent', async ({
  server,
  lead,
}) => {
  const responses = await Promise.all(
    Array.from({ length: 14 }, () => requestLogin(server, lead.user.email, 'incorrect')),
  );
  expect(responses.filter(({ status }) => status === 401)).toHaveLength(10);
  expect(await requestLogin(server, lead.user.email)).toMatchObject(matchError(429, 'RATE_LIMITED'));
  expect((await requestLogin(server, server.admin.user.email)).status).toBe(200);
  const otherAddressHeaders = { 'x-forwarded-for': '192.0.2.7' };
  expect((await requestLogin(server, lead.user.email, DEMO_PASSWORD, otherAddressHeaders)).status).toBe(200);
  server.clock.setTime(server.clock.now() + 15 * MINUTE_MS);
  expect((await requestLogin(server, lead.user.email)).status).toBe(200);
});

test('a token lasts 30 days from its last use, and its stream ends with it', async ({
  server,
  district,
  lead,
}) => {
  const stream = await lead.openStream(`${district.path}/stream`);
  for (const [dayCount, expectedStatus] of [
    [29, 200],
    [29, 200],
    [30, 401],
  ]) {
    server.clock.setTime(server.clock.now() + dayCount * DAY_MS);
    expect((await lead.request('GET', '/me')).status).toBe(expectedStatus);
  }
  await server.runJobs();
  await expect.poll(() => stream.isClosed).toBe(true);
});

test('logout revokes that token only and closes its stream', async ({ server, district, lead }) => {
  const otherSession = await signIn(() => server.url, lead.user.email);
  const stream = await lead.openStream(`${district.path}/stream`);
  await lead.post('/auth/logout');
  expect((await lead.request('GET', '/me')).status).toBe(401);
  expect((await otherSession.request('GET', '/me')).status).toBe(200);
  await expect.poll(() => stream.isClosed).toBe(true);
});

test('a password change needs the current password and revokes other sessions', async ({ server, lead }) => {
  const otherSession = await signIn(() => server.url, lead.user.email);
  const newPassword = `${DEMO_PASSWORD}-2`;
  expect(
    await lead.request('PUT', '/me/password', { currentPassword: 'incorrect', newPassword }),
  ).toMatchObject(matchError(400, 'VALIDATION_FAILED'));
  await lead.put('/me/password', { currentPassword: DEMO_PASSWORD, newPassword });
  expect((await lead.request('GET', '/me')).status).toBe(200);
  expect((await otherSession.request('GET', '/me')).status).toBe(401);
  expect((await requestLogin(server, lead.user.email, newPassword)).status).toBe(200);
});
