import type { LocalPhoto, MediaFiles, PhotoFormat, PickedPhoto } from "@/lib/services/media-files";
import { MAX_UPLOAD_BYTES } from "@/shared/api/media";

import type { LocalMedia } from "../outbox/outbox-entry";

const OPAQUE_MIME_TYPES = ["image/jpeg", "image/heic", "image/heif"];

export type InvalidPhotoCode = "too_large" | "empty" | "unreadable";

/** Android's JPEG encoder turns transparent pixels black. Lossy WebP keeps them, for the server to flatten on white. */
function selectUploadFormat({ mimeType = "" }: PickedPhoto): PhotoFormat {
  return OPAQUE_MIME_TYPES.includes(mimeType) ? "jpeg" : "webp";
}

async function getSizeBytes(mediaFiles: MediaFiles, uri: string): Promise<number> {
  return (await mediaFiles.openFile(uri)).size;
}

function classifyUndecodableFile(sizeBytes: number): InvalidPhotoCode {
  if (sizeBytes === 0) {
    return "empty";
  }
  return sizeBytes > MAX_UPLOAD_BYTES ? "too_large" : "unreadable";
}

/** Downscales `pickedPhoto` and stores the result, ready for the outbox. */
export async function preparePhoto(
  mediaFiles: MediaFiles,
  pickedPhoto: PickedPhoto,
): Promise<LocalMedia | InvalidPhotoCode> {
  let photo: LocalPhoto;
  try {
    photo = await mediaFiles.downscalePhoto(pickedPhoto.uri, selectUploadFormat(pickedPhoto));
  } catch {
    return classifyUndecodableFile(await getSizeBytes(mediaFiles, pickedPhoto.uri));
  } finally {
    // The picker returns a copy in the app's cache, which still has the photo's GPS metadata.
    mediaFiles.deleteFile(pickedPhoto.uri);
  }
  const { uri, widthPx, heightPx } = photo;
  if ((await getSizeBytes(mediaFiles, uri)) > MAX_UPLOAD_BYTES) {
    mediaFiles.deleteFile(uri);
    return "too_large";
  }
  return { fileId: await mediaFiles.persistFile(uri), attachment: { kind: "photo", widthPx, heightPx } };
}
