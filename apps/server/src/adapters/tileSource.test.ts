import { mkdir, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { createDirectoryTileSource } from './tileSource';

test('an XYZ directory yields its tiles and its highest zoom level', async () => {
  const directory = await mkdtemp(join(tmpdir(), 'headgate-tiles-'));
  onTestFinished(() => rm(directory, { recursive: true }));
  for (const path of ['9/5', '10/1']) await mkdir(join(directory, path), { recursive: true });
  for (const path of ['9/5/7.png', 'leaflet.html']) await writeFile(join(directory, path), path);

  const source = await createDirectoryTileSource(directory);
  expect(source.maxZoom).toBe(10);
  expect(String(await source.getTile({ z: 9, x: 5, y: 7 }))).toBe('9/5/7.png');
  expect(await source.getTile({ z: 9, x: 7, y: 5 })).toBeUndefined();
});
