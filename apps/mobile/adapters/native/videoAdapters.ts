import type { VideoAdapters } from '@/adapters/video';

export const videoAdapters: VideoAdapters = {};
