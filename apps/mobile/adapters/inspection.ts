import type { LocationFix } from '@headgate/domain';

/** Files are addressed by name, because the app's directory moves when iOS updates the app. */
export interface FileStore {
  /** Copies `sourceUri` to storage that the system does not purge. */
  saveFile: (fileName: string, sourceUri: string) => Promise<void>;
  /** Returns null if no file has this name. */
  findFileUri: (fileName: string) => Promise<string | null>;
  /** Does nothing if no file has this name. */
  deleteFile: (fileName: string) => Promise<void>;
  /** Returns a `FormData` value for a JPEG at a file URI or in a `data:image/jpeg;base64,` URL. */
  createImagePart: (uri: string) => Promise<Blob>;
}

/** `approximate` is a permission without precise location; `disabled` is the system-wide switch. */
export type LocationAccess = 'granted' | 'undetermined' | 'denied' | 'approximate' | 'disabled';

export interface LocationProvider {
  getAccess: () => Promise<LocationAccess>;
  requestPermission: () => Promise<unknown>;
  /** Opens the system settings in which the user can change `access`. */
  openSettings: (access: LocationAccess) => Promise<void>;
  /** Reports about one fix per second, timed by the phone's clock. After `onError`, no more fixes arrive. */
  watchPosition: (onFix: (fix: LocationFix) => void, onError: () => void) => Promise<{ remove: () => void }>;
}

export type PhotoSource = 'camera' | 'library';

/** Its methods return the URI of a temporary JPEG of upload size, and reject with a user-facing message. */
export interface PhotoPicker {
  /** Returns null if the user cancels. */
  pickPhoto: (source: PhotoSource) => Promise<string | null>;
  /** Returns the photo that was being picked when Android killed the app, or null. */
  recoverPhoto: () => Promise<string | null>;
}

export interface InspectionAdapters {
  fileStore: FileStore;
  locationProvider: LocationProvider;
  photoPicker: PhotoPicker;
}
