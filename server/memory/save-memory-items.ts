import { and, eq, inArray, lte } from "drizzle-orm";

import type { Database } from "@/server/db/database";
import { memoryItems } from "@/server/db/schema/memory";

import { listMemoryItems } from "./queries";
import { selectEvictedItems } from "./retention";

type NewMemoryItem = Omit<typeof memoryItems.$inferInsert, "id" | "userId">;

/** A delayed job can deliver an item that is older than the stored one of its topic. The stored one then stays. */
async function replaceOlderItem(transaction: Database, userId: string, item: NewMemoryItem): Promise<void> {
  await transaction
    .delete(memoryItems)
    .where(
      and(
        eq(memoryItems.userId, userId),
        eq(memoryItems.kind, item.kind),
        eq(memoryItems.topicKey, item.topicKey),
        lte(memoryItems.updatedAt, item.updatedAt),
      ),
    );
  await transaction
    .insert(memoryItems)
    .values({ ...item, userId })
    .onConflictDoNothing();
}

/** Stores `items` by kind and topic, and evicts the items over the limits. The caller must hold the user's lock. */
export async function saveMemoryItems(transaction: Database, userId: string, items: NewMemoryItem[]): Promise<void> {
  for (const item of items) {
    await replaceOlderItem(transaction, userId, item);
  }
  const evictedIds = selectEvictedItems(await listMemoryItems(transaction, userId)).map((item) => item.id);
  await transaction.delete(memoryItems).where(inArray(memoryItems.id, evictedIds));
}
