import { and, desc, eq, gt } from "drizzle-orm";

import { generateOutput } from "@/server/ai/generate-output";
import type { Database } from "@/server/db/database";
import { type MessageRow, messages } from "@/server/db/schema/messages";
import type { Dependencies } from "@/server/dependencies";
import { formatPromptDate, getLocalDate } from "@/server/local-time";
import { findUser, lockUser } from "@/server/users/queries";

import { buildMemoryInput } from "./extraction-prompt";
import { buildMessageMemoryRequest, type MessageMemoryInput } from "./message-memory-prompt";
import { getMemoryState, listMemoryItems, updateMemoryState } from "./queries";
import { saveExtraction } from "./save-extraction";
import { validateExtractedItems } from "./validate-extracted-items";

const MAX_MESSAGES_PER_EXTRACTION = 40;

/** A message that awaits its reply is left for the next job, because a voice note has no transcript until then. */
async function listMessagesAfter(db: Database, userId: string, afterSeq: number): Promise<MessageRow[]> {
  const latestMessages = await db
    .select()
    .from(messages)
    .where(and(eq(messages.userId, userId), gt(messages.seq, afterSeq), eq(messages.isAwaitingReply, false)))
    .orderBy(desc(messages.seq))
    .limit(MAX_MESSAGES_PER_EXTRACTION);
  return latestMessages.reverse();
}

function buildTranscript(newMessages: MessageRow[], timezone: string): MessageMemoryInput["transcript"] {
  return newMessages.flatMap(({ sender, text, createdAt }) =>
    text ? { speaker: sender === "user" ? "learner" : "tutor", date: formatPromptDate(createdAt, timezone), text } : [],
  );
}

/** Extracts memory from each message once. After a failure the next message's job includes the missed ones. */
export async function extractMessageMemory(
  { db, chatModel }: Dependencies<"db" | "chatModel">,
  userId: string,
): Promise<void> {
  const [user, { lastExtractedMessageSeq }] = await Promise.all([findUser(db, userId), getMemoryState(db, userId)]);
  const newMessages = await listMessagesAfter(db, userId, lastExtractedMessageSeq);
  const lastMessage = newMessages.findLast((message) => message.sender === "user" && message.text);
  if (!user || !lastMessage) {
    return;
  }

  const memoryInput = buildMemoryInput(await listMemoryItems(db, userId), lastMessage.createdAt, user.timezone);
  const transcript = buildTranscript(newMessages, user.timezone);
  const { memoryItems } = await generateOutput(chatModel, buildMessageMemoryRequest({ ...memoryInput, transcript }));
  const transcriptDate = getLocalDate(lastMessage.createdAt, user.timezone).toString();
  const items = validateExtractedItems(memoryItems, transcript, transcriptDate);

  await db.transaction(async (transaction) => {
    await lockUser(transaction, userId);
    // A concurrent job can have extracted the same messages in the meantime.
    if ((await getMemoryState(transaction, userId)).lastExtractedMessageSeq >= lastMessage.seq) {
      return;
    }
    await saveExtraction(transaction, userId, {
      items,
      knownItems: memoryInput.knownItems,
      sourceCallId: null,
      updatedAt: lastMessage.createdAt,
    });
    await updateMemoryState(transaction, userId, { lastExtractedMessageSeq: lastMessage.seq });
  });
}
