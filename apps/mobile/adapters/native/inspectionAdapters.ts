import type { InspectionAdapters } from '@/adapters/inspection';

export const inspectionAdapters: InspectionAdapters = {};
