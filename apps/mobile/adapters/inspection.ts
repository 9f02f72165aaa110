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

export interface InspectionAdapters {
  fileStore: FileStore;
}
