import type { MessageRow } from "@/server/db/schema/messages";
import type { Message } from "@/shared/api/messages";

/** Starts the text of a photo or voice note in a request. */
export const LABEL_BY_MEDIA_KIND: Record<Message["mediaKind"], string> = {
  none: "",
  photo: "[Photo]",
  voice: "[Voice note]",
};

export function formatMessageText({ mediaKind, text }: MessageRow): string {
  return `${LABEL_BY_MEDIA_KIND[mediaKind]} ${text ?? ""}`.trim();
}
