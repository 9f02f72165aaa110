import type { InspectionAdapters } from '@/adapters/inspection';
import { browserFileStore } from './browserFileStore';

export const inspectionAdapters: InspectionAdapters = { fileStore: browserFileStore };
