import type { LocalPhoto, MediaFiles, PickedPhoto } from "@/lib/services/media-files";
import { MAX_UPLOAD_BYTES } from "@/shared/api/media";

import type { LocalMedia } from "../outbox/outbox-entry";

const TRANSPARENT_MIME_TYPES = ["image/png", "image/webp", "image/gif"];

export type PhotoRefusal = "too_large" | "empty" | "unreadable";

async function getSizeBytes(mediaFiles: MediaFiles, uri: string): Promise<number> {
  return (await mediaFiles.openFile(uri)).size;
}

/** Returns undefined if no format fits in an upload. */
async function downscaleToFit(
  mediaFiles: MediaFiles,
  { uri, mimeType = "" }: PickedPhoto,
): Promise<LocalPhoto | undefined> {
  // Android's JPEG encoder turns transparent pixels black. The server converts a PNG to JPEG on white.
  const formats = TRANSPARENT_MIME_TYPES.includes(mimeType) ? (["png", "jpeg"] as const) : (["jpeg"] as const);
  for (const format of formats) {
    const photo = await mediaFiles.downscalePhoto(uri, format);
    if ((await getSizeBytes(mediaFiles, photo.uri)) <= MAX_UPLOAD_BYTES) {
      return photo;
    }
    mediaFiles.deleteFile(photo.uri);
  }
  return undefined;
}

function classifyUndecodableFile(sizeBytes: number): PhotoRefusal {
  if (sizeBytes === 0) {
    return "empty";
  }
  return sizeBytes > MAX_UPLOAD_BYTES ? "too_large" : "unreadable";
}

/** Downscales `pickedPhoto` and stores the result, ready for the outbox. */
export async function preparePhoto(
  mediaFiles: MediaFiles,
  pickedPhoto: PickedPhoto,
): Promise<LocalMedia | PhotoRefusal> {
  let photo: LocalPhoto | undefined;
  try {
    photo = await downscaleToFit(mediaFiles, pickedPhoto);
  } catch {
    return classifyUndecodableFile(await getSizeBytes(mediaFiles, pickedPhoto.uri));
  } finally {
    // The picker returns a copy in the app's cache, which still has the photo's location.
    mediaFiles.deleteFile(pickedPhoto.uri);
  }
  if (!photo) {
    return "too_large";
  }
  const { uri, widthPx, heightPx } = photo;
  return { fileId: await mediaFiles.persistFile(uri), attachment: { kind: "photo", widthPx, heightPx } };
}
