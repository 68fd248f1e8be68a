import type { ChatMessage } from "@/server/ai/chat-model";
import type { Database } from "@/server/db/database";
import type { MessageRow } from "@/server/db/schema/messages";
import type { Dependencies } from "@/server/dependencies";
import { getMemoryState } from "@/server/memory/queries";
import { listRecentMessages } from "@/server/messages/queries";
import { loadTutorContext } from "@/server/tutor-context/load-tutor-context";
import { formatMessageText } from "@/server/tutor-context/message-text";
import { buildTutorMessages } from "@/server/tutor-context/tutor-prompt";

import { INSTRUCTIONS_BY_MEDIA_KIND, TEXTING_INSTRUCTIONS } from "./prompts";

const HISTORY_MESSAGE_COUNT = 24;
/** The latest photo stays attached for this many messages, so that the learner can ask more about it. */
const PHOTO_CONTEXT_MESSAGE_COUNT = 5;

function convertToChatMessage(message: MessageRow): ChatMessage {
  return message.sender === "tutor"
    ? { role: "assistant", text: message.text ?? "" }
    : { role: "user", text: formatMessageText(message) };
}

/** Omits messages that await their own replies, and those that can state a memory item that was deleted since. */
async function loadHistory(db: Database, userId: string): Promise<MessageRow[]> {
  const [rows, { lastDeletedAt }] = await Promise.all([
    listRecentMessages(db, userId, HISTORY_MESSAGE_COUNT),
    getMemoryState(db, userId),
  ]);
  return rows.filter((row) => !row.isAwaitingReply && (lastDeletedAt === null || row.createdAt > lastDeletedAt));
}

async function loadConversation(
  { db, mediaStore }: Dependencies<"db" | "mediaStore">,
  message: MessageRow,
): Promise<ChatMessage[]> {
  const rows = [...(await loadHistory(db, message.userId)), message];
  const photoRow = rows.slice(-PHOTO_CONTEXT_MESSAGE_COUNT).findLast((row) => row.mediaKind === "photo");
  const jpegImage = photoRow?.mediaKey ? await mediaStore.readFile(photoRow.mediaKey) : undefined;
  return rows.map((row) =>
    row === photoRow ? { ...convertToChatMessage(row), jpegImage } : convertToChatMessage(row),
  );
}

/** Returns the chat messages that request the reply to `message`. */
export async function loadRequestMessages(
  dependencies: Dependencies<"db" | "clock" | "mediaStore">,
  message: MessageRow,
): Promise<ChatMessage[]> {
  const [{ tutor, learnerData }, conversation] = await Promise.all([
    loadTutorContext(dependencies, message.userId),
    loadConversation(dependencies, message),
  ]);
  return buildTutorMessages(
    // `conversation` already holds the recent messages.
    { tutor, learnerData: { ...learnerData, recentMessages: [] } },
    {
      instructions: TEXTING_INSTRUCTIONS,
      conversation,
      turnInstructions: INSTRUCTIONS_BY_MEDIA_KIND[message.mediaKind],
    },
  );
}
