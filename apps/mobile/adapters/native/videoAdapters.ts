import { File, Paths } from 'expo-file-system';
import { lockAsync, OrientationLock } from 'expo-screen-orientation';
import type { VideoAdapters } from '@/adapters/video';

export const videoAdapters: VideoAdapters = {
  setRotationAllowed: (isAllowed) =>
    lockAsync(isAllowed ? OrientationLock.DEFAULT : OrientationLock.PORTRAIT_UP),
  createTemporaryFile(fileName, dataUrl) {
    const file = new File(Paths.cache, fileName);
    file.create({ overwrite: true });
    file.write(dataUrl.slice(dataUrl.indexOf(',') + 1), { encoding: 'base64' });
    return file.uri;
  },
};
