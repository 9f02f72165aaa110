import type { InspectionAdapters } from '@/adapters/inspection';
import { nativeFileStore } from './nativeFileStore';

export const inspectionAdapters: InspectionAdapters = { fileStore: nativeFileStore };
