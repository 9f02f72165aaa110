import type { PushAdapters } from '@/adapters/push';

export const pushAdapters: PushAdapters = {};
