export type PhotoSource = "camera" | "library";

/** A file as the picker returned it. It can be HEIC, very large, or not an image at all. */
export type PickedPhoto = { uri: string; mimeType?: string };

export type PickResult = { status: "picked"; photo: PickedPhoto } | { status: "cancelled" | "denied" };

export type PhotoFormat = "jpeg" | "webp";

export type LocalPhoto = { uri: string; widthPx: number; heightPx: number };

/** Files on the phone, addressed by URI. */
export type MediaFiles = {
  /** Returns the URI of a new file that the system may delete when storage is low. */
  writeTemporaryFile(bytes: Uint8Array<ArrayBuffer>, extension: string): string;
  /** Moves a temporary file to storage that survives a restart, and resolves with an id for `getPersistedUri`. */
  persistFile(uri: string): Promise<string>;
  /** Store the id, never this URI: the path of an iOS app's container changes with each update. */
  getPersistedUri(fileId: string): string;
  pickPhoto(source: PhotoSource): Promise<PickResult>;
  /** Android can kill the app while the picker is open. This resolves with that photo, once, after the restart. */
  recoverPickedPhoto(): Promise<PickResult>;
  /** Writes an upright copy whose longer edge is at most `MAX_PHOTO_EDGE_PX`. Rejects if `uri` cannot be decoded. */
  downscalePhoto(uri: string, format: PhotoFormat): Promise<LocalPhoto>;
  /** Resolves with a value that `FormData` accepts. */
  openFile(uri: string): Promise<Blob>;
  deleteFile(uri: string): void;
  /** Deletes every file and cached image of the user. */
  deleteAllFiles(): Promise<void>;
  /** Opens the system's share sheet. */
  shareJsonFile(fileName: string, json: string): Promise<void>;
};
