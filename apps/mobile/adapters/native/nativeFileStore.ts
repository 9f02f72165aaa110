import { Directory, File, Paths } from 'expo-file-system';
import type { FileStore } from '@/adapters/inspection';

const DIRECTORY_NAME = 'queued-photos';

function getFile(fileName: string): File {
  return new File(Paths.document, DIRECTORY_NAME, fileName);
}

export const nativeFileStore: FileStore = {
  async saveFile(fileName, sourceUri) {
    new Directory(Paths.document, DIRECTORY_NAME).create({ idempotent: true });
    await new File(sourceUri).copy(getFile(fileName));
  },
  async findFileUri(fileName) {
    const file = getFile(fileName);
    return file.exists ? file.uri : null;
  },
  async deleteFile(fileName) {
    const file = getFile(fileName);
    if (file.exists) file.delete();
  },
  // React Native's XMLHttpRequest takes this descriptor in place of a Blob, and reads `file:` and `data:` URIs.
  createImagePart: async (uri) => ({ uri, name: 'image.jpg', type: 'image/jpeg' }) as unknown as Blob,
};
