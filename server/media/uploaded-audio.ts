import { transcribeSpeech } from "@/server/ai/transcribe-speech";
import type { TranscriptionRequest } from "@/server/ai/transcriber";
import type { Database } from "@/server/db/database";
import type { MediaRow } from "@/server/db/schema/media";
import type { Dependencies } from "@/server/dependencies";
import { ApiError } from "@/server/http/api-error";

import { getOwnedMedia } from "./queries";

/** Throws `not_found`, or `file_unsupported` for a file that is not uploaded audio. */
export async function getUploadedAudio(db: Database, userId: string, key: string): Promise<MediaRow> {
  const file = await getOwnedMedia(db, userId, key);
  if (file.kind !== "audio") {
    throw new ApiError("file_unsupported", `Expected kind=audio for key=${key}, but kind=${file.kind}`);
  }
  return file;
}

export async function transcribeUploadedAudio(
  { mediaStore, transcriber }: Dependencies<"mediaStore" | "transcriber">,
  { key, contentType }: MediaRow,
  options: Pick<TranscriptionRequest, "purpose" | "signal">,
): Promise<string> {
  return transcribeSpeech(transcriber, { ...options, audio: await mediaStore.readFile(key), contentType });
}
