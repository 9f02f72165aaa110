import type { InspectionAdapters } from '@/adapters/inspection';
import { nativePhotoPicker } from '@/adapters/native/nativePhotoPicker';
import { browserFileStore } from './browserFileStore';
import { browserLocationProvider } from './browserLocationProvider';

export const inspectionAdapters: InspectionAdapters = {
  fileStore: browserFileStore,
  locationProvider: browserLocationProvider,
  // Expo's image picker and manipulator also run in a browser.
  photoPicker: nativePhotoPicker,
};
