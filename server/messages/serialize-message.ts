import type { MessageRow } from "@/server/db/schema/messages";
import type { Message } from "@/shared/api/messages";

export function serializeMessage(row: MessageRow): Message {
  return {
    id: row.id,
    seq: row.seq,
    sender: row.sender,
    text: row.text,
    translation: row.translation,
    fix: row.fix,
    mediaKind: row.mediaKind,
    mediaKey: row.mediaKey,
    attachment: row.attachment,
    status: "sent",
    isAwaitingReply: row.isAwaitingReply,
    createdAt: row.createdAt.toISOString(),
  };
}
