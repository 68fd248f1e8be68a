import { sql } from "drizzle-orm";

import type { Database } from "@/server/db/database";
import { memoryStates } from "@/server/db/schema/memory";

import { getMemoryState, listMemoryItems } from "./queries";
import { saveMemoryItems } from "./save-memory-items";

/** Copies the guest's memory to the account. Where both have a topic, the newer item is kept. */
export async function mergeMemory(transaction: Database, guestId: string, accountId: string): Promise<void> {
  const guestItems = await listMemoryItems(transaction, guestId);
  const copies = guestItems.map(({ kind, topicKey, text, eventDate, isFollowedUp, sourceCallId, updatedAt }) => ({
    kind,
    topicKey,
    text,
    eventDate,
    isFollowedUp,
    sourceCallId,
    updatedAt,
  }));
  await saveMemoryItems(transaction, accountId, copies.reverse());

  await transaction
    .insert(memoryStates)
    .values({ ...(await getMemoryState(transaction, guestId)), userId: accountId })
    .onConflictDoUpdate({
      target: memoryStates.userId,
      set: {
        lastExtractedMessageSeq: sql`greatest(${memoryStates.lastExtractedMessageSeq}, excluded.last_extracted_message_seq)`,
        lastDeletedAt: sql`greatest(${memoryStates.lastDeletedAt}, excluded.last_deleted_at)`,
      },
    });
}
