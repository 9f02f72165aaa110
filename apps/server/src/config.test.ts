import { join } from 'node:path';
import { loadDevConfig } from '@headgate/dev/server';
import { expect, test } from 'vitest';

test.each([
  ['DATABASE_URL', ''],
  ['DATABASE_URL', 'postgres://headgate:se/cret@127.0.0.1/headgate'],
  ['ENCRYPTION_KEY', btoa('short')],
  ['PORT', '70000'],
  ['TRUST_PROXY', '127.0.0.1, nginx'],
  ['TILE_DIRECTORY', join(import.meta.dirname, 'missing')],
  ['PUSH_RELAY_URL', '127.0.0.1:8088'],
])('an invalid %s is named in the error (case %#)', (name, value) => {
  expect(() => loadDevConfig({ [name]: value })).toThrow(`${name} must be`);
});

test('a socket URL and a list of proxies are accepted', () => {
  const databaseUrl = 'postgres://headgate@/headgate?host=/run/postgresql';
  const trustProxy = '::1, 192.0.2.0/24';
  expect(loadDevConfig({ DATABASE_URL: databaseUrl, TRUST_PROXY: trustProxy })).toMatchObject({
    databaseUrl,
    trustProxy,
  });
});
