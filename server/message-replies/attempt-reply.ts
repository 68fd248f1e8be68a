import { randomUUID } from "node:crypto";

import type { MessageRow } from "@/server/db/schema/messages";
import type { Dependencies } from "@/server/dependencies";
import { isValidFix } from "@/server/french/validate-fix";
import { getUploadedAudio, transcribeUploadedAudio } from "@/server/media/uploaded-audio";
import { enqueueMessageMemory } from "@/server/memory/message-memory-job";
import { insertMessage, updateMessage } from "@/server/messages/queries";
import { serializeMessage } from "@/server/messages/serialize-message";
import { lockUser } from "@/server/users/queries";
import type { ReplyEvent } from "@/shared/api/messages";
import { SECOND_MS } from "@/shared/durations";

import { releaseReplyLease, REPLY_LEASE_MS } from "./reply-lease";
import { loadRequestMessages } from "./request-messages";
import { type ReplyOutput, streamReply } from "./stream-reply";

/** With the daily message limit, this bounds what retries can spend on AI services. */
const MAX_REPLY_ATTEMPTS = 6;
const ATTEMPT_TIMEOUT_MS = REPLY_LEASE_MS - 10 * SECOND_MS;

const SILENCE_REPLY: ReplyOutput = {
  fr: "Je n’ai rien entendu. Tu peux réessayer ?",
  en: "I couldn’t hear anything. Can you try again?",
  fix: null,
};
const FALLBACK_REPLY: ReplyOutput = {
  fr: "Pardon, j’ai eu un problème. Tu peux répéter ?",
  en: "Sorry, something went wrong on my side. Can you send that again?",
  fix: null,
};

export type ReplyDependencies = Dependencies<"db" | "clock" | "logger" | "mediaStore" | "transcriber" | "chatModel">;
export type ReplyListener = (event: ReplyEvent) => void;

/** The transcript is stored at once, so that a later attempt does not request it again. */
async function saveTranscript(
  dependencies: ReplyDependencies,
  message: MessageRow,
  signal: AbortSignal,
): Promise<MessageRow> {
  if (message.text !== null || message.mediaKey === null) {
    return message;
  }
  const file = await getUploadedAudio(dependencies.db, message.userId, message.mediaKey);
  const text = await transcribeUploadedAudio(dependencies, file, { purpose: "conversation", signal });
  return updateMessage(dependencies.db, message.id, { text });
}

async function generateReply(
  dependencies: ReplyDependencies,
  leasedMessage: MessageRow,
  onEvent: ReplyListener | undefined,
): Promise<ReplyOutput> {
  const signal = AbortSignal.timeout(ATTEMPT_TIMEOUT_MS);
  const isSpoken = leasedMessage.mediaKind === "voice";
  const message = isSpoken ? await saveTranscript(dependencies, leasedMessage, signal) : leasedMessage;
  if (isSpoken) {
    onEvent?.({ type: "transcript", message: serializeMessage(message) });
  }
  if (isSpoken && !message.text) {
    return SILENCE_REPLY;
  }
  const request = { messages: await loadRequestMessages(dependencies, message), signal };
  const { fr, en, fix } = await streamReply(dependencies.chatModel, request, (text) =>
    onEvent?.({ type: "text", ...text }),
  );
  return { fr, en, fix: fix && isValidFix(fix, message.text ?? "", isSpoken) ? fix : null };
}

function saveReply(
  { db, clock }: ReplyDependencies,
  { id, userId }: MessageRow,
  { fr, en, fix }: ReplyOutput,
): Promise<void> {
  return db.transaction(async (transaction) => {
    await lockUser(transaction, userId);
    const reply = await insertMessage(transaction, {
      id: randomUUID(),
      userId,
      sender: "tutor",
      text: fr,
      translation: en,
      replyToId: id,
      createdAt: clock.now(),
    });
    // An attempt that outlived its lease finds the reply of a later attempt.
    if (reply) {
      await updateMessage(transaction, id, { fix, isAwaitingReply: false, replyLeaseExpiresAt: null });
      await enqueueMessageMemory(transaction, userId);
    }
  });
}

/** Stores the reply to a leased `message`, or releases the lease and rejects. The last attempt stores a fallback. */
export async function attemptReply(
  dependencies: ReplyDependencies,
  message: MessageRow,
  onEvent: ReplyListener | undefined,
): Promise<void> {
  // Only a process that was killed during the last attempt leaves a higher count.
  if (message.replyAttemptCount > MAX_REPLY_ATTEMPTS) {
    return saveReply(dependencies, message, FALLBACK_REPLY);
  }
  try {
    await saveReply(dependencies, message, await generateReply(dependencies, message, onEvent));
  } catch (error) {
    if (message.replyAttemptCount < MAX_REPLY_ATTEMPTS) {
      await releaseReplyLease(dependencies.db, message);
      throw error;
    }
    dependencies.logger.error({ error, messageId: message.id }, "last reply attempt failed");
    await saveReply(dependencies, message, FALLBACK_REPLY);
  }
}
