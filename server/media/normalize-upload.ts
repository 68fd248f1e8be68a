import { parseBuffer } from "music-metadata";
import sharp from "sharp";

import { ApiError } from "@/server/http/api-error";
import { MAX_PHOTO_EDGE_PX, MAX_VOICE_NOTE_SEC } from "@/shared/api/media";
import { WAV_CONTENT_TYPE } from "@/shared/audio/wav";
import { SECOND_MS } from "@/shared/durations";

import type { MediaContent } from "./queries";

const PHOTO_FORMATS = ["jpeg", "png", "webp", "gif"];
const MAX_PHOTO_PIXELS = 50_000_000;
/** A recorder that is stopped at the limit writes a few more frames. */
const DURATION_TOLERANCE_SEC = 1;

/** Returns an upright JPEG without metadata, or undefined if `bytes` is not a photo. */
async function normalizePhoto(bytes: Buffer): Promise<MediaContent | undefined> {
  const image = sharp(bytes, { autoOrient: true, limitInputPixels: false, failOn: "truncated" });
  const metadata = await image.metadata().catch(() => undefined);
  if (!metadata || !PHOTO_FORMATS.includes(metadata.format)) {
    return undefined;
  }
  const pixelCount = metadata.width * metadata.height;
  if (pixelCount > MAX_PHOTO_PIXELS) {
    throw new ApiError("file_too_large", `pixelCount=${pixelCount} exceeds maxPixels=${MAX_PHOTO_PIXELS}`);
  }
  const { data, info } = await image
    .resize(MAX_PHOTO_EDGE_PX, MAX_PHOTO_EDGE_PX, { fit: "inside", withoutEnlargement: true })
    .flatten({ background: "white" })
    .jpeg()
    .toBuffer({ resolveWithObject: true })
    .catch((cause: unknown) => {
      throw new ApiError("file_unsupported", `The ${metadata.format} image is damaged`, { cause });
    });
  return { kind: "photo", contentType: "image/jpeg", bytes: data, widthPx: info.width, heightPx: info.height };
}

/** Returns undefined if `bytes` is neither AAC in MP4 nor PCM in WAV. */
async function validateAudio(bytes: Buffer): Promise<MediaContent | undefined> {
  const format = (await parseBuffer(bytes, undefined, { duration: true }).catch(() => undefined))?.format;
  if (!format || format.hasVideo) {
    return undefined;
  }
  const isWav = format.container === "WAVE" && format.codec === "PCM";
  if (!isWav && format.codec !== "MPEG-4/AAC") {
    return undefined;
  }
  if (!format.duration) {
    throw new ApiError("file_empty", "The audio has durationSec=0");
  }
  if (format.duration > MAX_VOICE_NOTE_SEC + DURATION_TOLERANCE_SEC) {
    throw new ApiError(
      "audio_too_long",
      `durationSec=${Math.round(format.duration)} exceeds maxSec=${MAX_VOICE_NOTE_SEC}`,
    );
  }
  const durationMs = Math.round(format.duration * SECOND_MS);
  return { kind: "audio", contentType: isWav ? WAV_CONTENT_TYPE : "audio/mp4", bytes, durationMs };
}

/** Identifies an upload by its content, not its name, and returns what to store. */
export async function normalizeUpload(bytes: Buffer): Promise<MediaContent> {
  if (bytes.length === 0) {
    throw new ApiError("file_empty", "The file has sizeBytes=0");
  }
  const content = (await normalizePhoto(bytes)) ?? (await validateAudio(bytes));
  if (!content) {
    throw new ApiError("file_unsupported", "Expected a JPEG, PNG, WebP or GIF image, or AAC or WAV audio");
  }
  return content;
}
