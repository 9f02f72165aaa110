import type { FileStore } from '@/adapters/inspection';

const CACHE_NAME = 'headgate.files';

function getFilePath(fileName: string): string {
  return `/files/${fileName}`;
}

/** Keeps files in Cache Storage, which survives a reload as the phone's document directory survives a restart. */
export const browserFileStore: FileStore = {
  async saveFile(fileName, sourceUri) {
    const blob = await (await fetch(sourceUri)).blob();
    await (await caches.open(CACHE_NAME)).put(getFilePath(fileName), new Response(blob));
  },
  async findFileUri(fileName) {
    const response = await caches.match(getFilePath(fileName), { cacheName: CACHE_NAME });
    return response ? URL.createObjectURL(await response.blob()) : null;
  },
  async deleteFile(fileName) {
    await (await caches.open(CACHE_NAME)).delete(getFilePath(fileName));
  },
  createImagePart: async (uri) => (await fetch(uri)).blob(),
};
