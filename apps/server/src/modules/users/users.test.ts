import { randomUUID } from 'node:crypto';
import { DEMO_PASSWORD } from '@headgate/dev/accounts';
import { expect } from 'vitest';
import { matchError, test } from '../../../test/fixtures';

test('a role change applies to the next request and closes open streams', async ({
  server,
  district,
  lead,
  gate,
}) => {
  const stream = await lead.openStream(`${district.path}/stream`);
  await server.admin.patch(`/users/${lead.user.id}`, { role: 'viewer' });
  expect(await lead.request('POST', `/gates/${gate.id}/commands`, { action: 'open' })).toMatchObject(
    matchError(403, 'FORBIDDEN'),
  );
  await expect.poll(() => stream.isClosed).toBe(true);
});

test('removal from a district applies to the next request and closes open streams', async ({
  server,
  district,
  lead,
}) => {
  const stream = await lead.openStream(`${district.path}/stream`);
  await server.admin.patch(`/users/${lead.user.id}`, { districtIds: [] });
  expect((await lead.request('GET', `${district.path}/stations`)).status).toBe(404);
  await expect.poll(() => stream.isClosed).toBe(true);
});

test('a password reset revokes the user’s tokens', async ({ server, lead }) => {
  await server.admin.patch(`/users/${lead.user.id}`, { password: `${DEMO_PASSWORD}-2` });
  expect((await lead.request('GET', '/me')).status).toBe(401);
});

test('deactivation revokes tokens, closes streams and blocks sign-in', async ({ server, district, lead }) => {
  const stream = await lead.openStream(`${district.path}/stream`);
  await server.admin.patch(`/users/${lead.user.id}`, { active: false });
  expect((await lead.request('GET', '/me')).status).toBe(401);
  expect(
    (
      await server.anonymous.request('POST', '/auth/login', {
        email: lead.user.email,
        password: DEMO_PASSWORD,
      })
    ).status,
  ).toBe(401);
  await expect.poll(() => stream.isClosed).toBe(true);
});

test.for([{ role: 'lead' }, { active: false }])(
  'the last active administrator refuses %o',
  async (change, { server }) => {
    expect(await server.admin.request('PATCH', `/users/${server.admin.user.id}`, change)).toMatchObject(
      matchError(409, 'LAST_ADMINISTRATOR'),
    );
    expect(await server.admin.get('/me')).toMatchObject({ role: 'admin', active: true });
  },
);

test('two administrators cannot demote each other concurrently', async ({ server, district }) => {
  const secondAdmin = await district.addUser('admin');
  await Promise.all([
    server.admin.request('PATCH', `/users/${secondAdmin.user.id}`, { role: 'viewer' }),
    secondAdmin.request('PATCH', `/users/${server.admin.user.id}`, { role: 'viewer' }),
  ]);
  expect(await server.query(`SELECT id FROM users WHERE role = 'admin'`)).toHaveLength(1);
});

test('a duplicate address or an unknown district creates no user', async ({ server, lead }) => {
  const values = { displayName: 'New', role: 'viewer', password: DEMO_PASSWORD, districtIds: [] };
  expect(
    await server.admin.request('POST', '/users', { ...values, email: lead.user.email.toUpperCase() }),
  ).toMatchObject(matchError(409, 'EMAIL_IN_USE'));
  expect(
    await server.admin.request('POST', '/users', {
      ...values,
      email: 'new@headgate.example',
      districtIds: [randomUUID()],
    }),
  ).toMatchObject(matchError(400, 'VALIDATION_FAILED'));
  expect((await server.admin.get('/users')).items).toHaveLength(2);
});

test('the member list filters by role and omits addresses and inactive users', async ({
  server,
  district,
  lead,
}) => {
  const { user } = await district.addUser('inspector');
  await server.admin.patch(`/users/${(await district.addUser('secondInspector')).user.id}`, {
    active: false,
  });
  expect(await lead.get(`${district.path}/users?role=inspector`)).toEqual({
    items: [{ id: user.id, displayName: user.displayName, role: 'inspector' }],
  });
});

test('cursors page through all users once', async ({ server, district }) => {
  await district.addUser('viewer');
  const firstPage = await server.admin.get('/users?limit=2');
  const secondPage = await server.admin.get(`/users?limit=2&cursor=${firstPage.nextCursor}`);
  expect([...firstPage.items, ...secondPage.items].map(({ role }) => role).sort()).toEqual([
    'admin',
    'lead',
    'viewer',
  ]);
  expect(secondPage.nextCursor).toBeUndefined();
  expect(await server.admin.request('GET', '/users?cursor=invalid')).toMatchObject(
    matchError(400, 'VALIDATION_FAILED'),
  );
});
