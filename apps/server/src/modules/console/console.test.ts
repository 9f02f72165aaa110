import { mkdir, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { expect } from 'vitest';
import { test as baseTest, matchError } from '../../../test/fixtures';

const INDEX_HTML = '<!doctype html><title>Headgate</title>';

const test = baseTest.extend({
  buildDirectory: [
    async ({ server }, provide) => {
      const { config } = server.context;
      // The media directory is temporary, and is deleted with the server.
      config.consoleDirectory = join(config.mediaDirectory, 'console');
      await mkdir(join(config.consoleDirectory, 'assets'), { recursive: true });
      await writeFile(join(config.consoleDirectory, 'index.html'), INDEX_HTML);
      await writeFile(join(config.consoleDirectory, 'assets/index-1a2b.js'), 'export {};');
      await provide(config.consoleDirectory);
    },
    { auto: true },
  ],
});

test('the root and deep links lead to the page, which is revalidated on every load', async ({ server }) => {
  for (const path of ['/', '/admin', '/admin/', '/admin/districts/1/stations?search=mile.3']) {
    const { status, headers, body } = await server.anonymous.request('GET', path);
    expect([status, headers.get('cache-control'), String(body)], path).toEqual([200, 'no-cache', INDEX_HTML]);
    expect(headers.get('content-security-policy')).toContain("script-src 'self';");
  }
});

test('an asset is cached for a year, and a missing one is an uncached 404', async ({ server }) => {
  const { headers } = await server.anonymous.request('GET', '/admin/assets/index-1a2b.js');
  expect(headers.get('cache-control')).toBe('public, max-age=31536000, immutable');
  expect(headers.get('content-type')).toContain('javascript');

  const response = await server.anonymous.request('GET', '/admin/assets/index-0000.js');
  expect(response).toMatchObject(matchError(404, 'NOT_FOUND'));
  expect(response.headers.get('cache-control')).toBe('no-store');
});

test('a malformed asset name is a client error', async ({ server }) => {
  for (const fileName of ['..%2Findex.html', '%00', '%2F', '%', '']) {
    const { status } = await server.anonymous.request('GET', `/admin/assets/${fileName}`);
    expect([400, 404], fileName).toContain(status);
  }
});

test('without a build the server starts, and /admin names the missing step', async ({
  server,
  buildDirectory,
}) => {
  await rm(buildDirectory, { recursive: true });
  await server.restartAt(server.clock.now());
  const response = await server.anonymous.request('GET', '/admin/');
  expect(response).toMatchObject(matchError(404, 'NOT_FOUND'));
  expect(response.body.message).toContain('npm run build');
});
