/** Files on the phone, addressed by URI. */
export type MediaFiles = {
  /** Returns the URI of a new file that the system may delete when storage is low. */
  writeTemporaryFile(bytes: Uint8Array<ArrayBuffer>, extension: string): string;
  /** Moves a temporary file to storage that survives a restart, and resolves with its new URI. */
  persistFile(uri: string): Promise<string>;
  /** Resolves with a value that `FormData` accepts. */
  openFile(uri: string): Promise<Blob>;
  deleteFile(uri: string): void;
  /** Deletes every file and cached image of the user. */
  deleteAllFiles(): Promise<void>;
  /** Opens the system's share sheet. */
  shareJsonFile(fileName: string, json: string): Promise<void>;
};
