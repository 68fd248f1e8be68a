import type { Readable } from "node:stream";

export class MediaStoreError extends Error {}

/** Inclusive byte offsets, as in an HTTP `Range` header. */
type ByteRange = { start: number; end: number };

/** Stores files by key. Every method rejects with `MediaStoreError`. */
export type MediaStore = {
  writeFile(key: string, bytes: Uint8Array): Promise<void>;
  readFile(key: string): Promise<Buffer>;
  openReadStream(key: string, range?: ByteRange): Promise<Readable>;
  /** Succeeds if the file does not exist. */
  deleteFile(key: string): Promise<void>;
};
