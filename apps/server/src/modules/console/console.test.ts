import { mkdir, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { beforeEach, expect, vi } from 'vitest';
import { matchError, test } from '../../../test/fixtures';
import { CONSOLE_DIRECTORY } from '../../config';

vi.mock('../../config', async (importOriginal) => {
  const { tmpdir } = await import('node:os');
  return {
    ...(await importOriginal()),
    CONSOLE_DIRECTORY: `${tmpdir()}/headgate-console-${crypto.randomUUID()}`,
  };
});

const INDEX_HTML = '<!doctype html><title>Headgate</title>';
const removeBuild = () => rm(CONSOLE_DIRECTORY, { recursive: true, force: true });

beforeEach(async () => {
  await mkdir(join(CONSOLE_DIRECTORY, 'assets'), { recursive: true });
  await writeFile(join(CONSOLE_DIRECTORY, 'index.html'), INDEX_HTML);
  await writeFile(join(CONSOLE_DIRECTORY, 'assets/index-1a2b.js'), 'export {};');
  return removeBuild;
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

test('without a build the server starts, and /admin names the missing step', async ({ server }) => {
  await removeBuild();
  await server.restartAt(server.clock.now());
  const response = await server.anonymous.request('GET', '/admin/');
  expect(response).toMatchObject(matchError(404, 'NOT_FOUND'));
  expect(response.body.message).toContain('npm run build');
});
