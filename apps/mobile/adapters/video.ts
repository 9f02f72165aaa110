export interface VideoAdapters {
  /** While false, the screen is locked to portrait. */
  setRotationAllowed: (isAllowed: boolean) => Promise<void>;
  /** Returns a URI of the content of the base64 `dataUrl` that `FileStore.saveFile` can copy. */
  createTemporaryFile: (fileName: string, dataUrl: string) => string;
}
