import type { Database } from "@/server/db/database";
import type { MessageRow, NewMessage } from "@/server/db/schema/messages";
import type { Dependencies } from "@/server/dependencies";
import { requireTutorAccess } from "@/server/entitlements/queries";
import { ApiError } from "@/server/http/api-error";
import { getOwnedMedia } from "@/server/media/queries";
import { getUser, lockUser, requireLearner } from "@/server/users/queries";
import type { SendMessageRequest } from "@/shared/api/messages";

import { findMessage, insertMessage } from "./queries";

type MessageContent = Pick<NewMessage, "text" | "mediaKind" | "mediaKey" | "attachment">;

async function loadContent(db: Database, userId: string, request: SendMessageRequest): Promise<MessageContent> {
  const { mediaKey, waveform = [] } = request;
  const text = request.text || null;
  if (!mediaKey) {
    return { text };
  }
  const { kind, widthPx, heightPx, durationMs } = await getOwnedMedia(db, userId, mediaKey);
  if (kind === "photo" && widthPx !== null && heightPx !== null) {
    return { text, mediaKey, mediaKind: "photo", attachment: { kind: "photo", widthPx, heightPx } };
  }
  if (kind !== "audio" || durationMs === null) {
    throw new ApiError("file_unsupported", `mediaKey=${mediaKey} has kind=${kind}, expected an upload`);
  }
  if (text !== null) {
    throw new ApiError("invalid_request", "text: A voice note takes no text, because its text is its transcript");
  }
  return { mediaKey, mediaKind: "voice", attachment: { kind: "voice", durationMs, waveform } };
}

/** Stores the learner's message. A repeated id returns the stored message, even if the plan has lapsed since. */
export async function sendMessage(
  dependencies: Dependencies<"db" | "clock" | "rateLimiter">,
  userId: string,
  request: SendMessageRequest,
): Promise<MessageRow> {
  const { db, clock, rateLimiter } = dependencies;
  const identity = { id: request.id, userId, sender: "user" } as const;
  const storedMessage = await findMessage(db, identity);
  if (storedMessage) {
    return storedMessage;
  }

  requireLearner(await getUser(db, userId));
  const { active } = await requireTutorAccess(dependencies, userId);
  const content = await loadContent(db, userId, request);
  const limitName = active ? "messagesPerDay" : "freeMessagesPerDay";
  await rateLimiter.consumeQuota(limitName, userId);
  const insertedMessage = await db.transaction(async (transaction) => {
    // The lock makes a user's messages commit in the order of their `seq`.
    await lockUser(transaction, userId);
    return insertMessage(transaction, { ...identity, ...content, isAwaitingReply: true, createdAt: clock.now() });
  });
  if (insertedMessage) {
    return insertedMessage;
  }

  await rateLimiter.refundQuota(limitName, userId);
  const concurrentMessage = await findMessage(db, identity);
  if (!concurrentMessage) {
    throw new ApiError("invalid_request", `id=${request.id} is already in use`);
  }
  return concurrentMessage;
}
