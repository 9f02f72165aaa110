import type { InspectionAdapters } from '@/adapters/inspection';
import { nativeFileStore } from './nativeFileStore';
import { nativeLocationProvider } from './nativeLocationProvider';
import { nativePhotoPicker } from './nativePhotoPicker';

export const inspectionAdapters: InspectionAdapters = {
  fileStore: nativeFileStore,
  locationProvider: nativeLocationProvider,
  photoPicker: nativePhotoPicker,
};
