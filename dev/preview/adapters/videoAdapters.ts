import type { VideoAdapters } from '@/adapters/video';

export const videoAdapters: VideoAdapters = {
  // A window has no orientation lock: the layout follows its proportions.
  setRotationAllowed: () => Promise.resolve(),
  createTemporaryFile: (_fileName, dataUrl) => dataUrl,
};
