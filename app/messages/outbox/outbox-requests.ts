import type { ApiClient } from "@/lib/api/api-client";
import { describeError } from "@/lib/api/describe-error";
import { hasErrorCode, isClientError, NetworkError } from "@/lib/api/request-errors";
import type { AppServices } from "@/lib/app-services";
import { type Message, messageResponseSchema, type SendMessageRequest } from "@/shared/api/messages";

import type { LocalMedia, OutboxEntry, SendFailure } from "./outbox-entry";

export async function uploadLocalMedia(
  { api, mediaFiles }: Pick<AppServices, "api" | "mediaFiles">,
  { fileId }: LocalMedia,
): Promise<string> {
  return api.uploadMedia(await mediaFiles.openFile(mediaFiles.getPersistedUri(fileId)));
}

/** The server deletes an upload that no message references within a day. */
export async function postMessage(
  api: ApiClient,
  { id, text, mediaKey, media }: OutboxEntry,
): Promise<Message | "upload_expired"> {
  const waveform = media?.attachment.kind === "voice" ? media.attachment.waveform : undefined;
  const body: SendMessageRequest = { id, text, mediaKey, waveform };
  try {
    return (await api.requestJson("POST", "/messages", messageResponseSchema, { body })).message;
  } catch (error) {
    if (mediaKey && hasErrorCode(error, "not_found")) {
      return "upload_expired";
    }
    throw error;
  }
}

/** Returns null if `entry` stays `sending`, to be sent when the app is online or signed in again. */
export function convertToFailure(error: unknown, entry: OutboxEntry): SendFailure | null {
  const isUpload = entry.media !== null && entry.mediaKey === null;
  if (hasErrorCode(error, "unauthorized") || (error instanceof NetworkError && !isUpload)) {
    return null;
  }
  return isClientError(error) ? { code: error.code, reason: describeError(error) } : {};
}
