import { readdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';

export interface TileCoordinates {
  z: number;
  x: number;
  y: number;
}

export interface TileSource {
  /** Highest zoom level that has tiles; null if there are none. Clients scale it up beyond that. */
  maxZoom: number | null;
  /** Returns a PNG, or undefined outside the covered area. */
  getTile(coordinates: TileCoordinates): Promise<Buffer | undefined>;
}

/** Reads `{z}/{x}/{y}.png` files under `directory`; without a directory the source is empty. */
export async function createDirectoryTileSource(directory: string | undefined): Promise<TileSource> {
  if (directory === undefined) return { maxZoom: null, getTile: () => Promise.resolve(undefined) };
  const zoomLevels = (await readdir(directory)).map(Number).filter(Number.isInteger);
  return {
    maxZoom: zoomLevels.length > 0 ? Math.max(...zoomLevels) : null,
    async getTile({ z, x, y }) {
      try {
        return await readFile(join(directory, `${z}/${x}/${y}.png`));
      } catch (error) {
        if ((error as NodeJS.ErrnoException).code === 'ENOENT') return undefined;
        throw error;
      }
    },
  };
}
