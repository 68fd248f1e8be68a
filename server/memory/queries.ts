import { and, desc, eq } from "drizzle-orm";

import type { Database } from "@/server/db/database";
import { type MemoryItemRow, memoryItems, type MemoryStateRow, memoryStates } from "@/server/db/schema/memory";
import type { Dependencies } from "@/server/dependencies";
import { ApiError } from "@/server/http/api-error";
import { lockUser } from "@/server/users/queries";

/** Lists the user's items, newest first. */
export function listMemoryItems(db: Database, userId: string): Promise<MemoryItemRow[]> {
  return db
    .select()
    .from(memoryItems)
    .where(eq(memoryItems.userId, userId))
    .orderBy(desc(memoryItems.updatedAt), desc(memoryItems.seq));
}

export async function getMemoryState(db: Database, userId: string): Promise<MemoryStateRow> {
  const [state] = await db.select().from(memoryStates).where(eq(memoryStates.userId, userId));
  return state ?? { userId, lastExtractedMessageSeq: 0, lastDeletedAt: null };
}

export async function updateMemoryState(db: Database, userId: string, changes: Partial<MemoryStateRow>): Promise<void> {
  await db
    .insert(memoryStates)
    .values({ userId, ...changes })
    .onConflictDoUpdate({ target: memoryStates.userId, set: changes });
}

export function deleteMemoryItem(
  { db, clock }: Dependencies<"db" | "clock">,
  userId: string,
  itemId: string,
): Promise<void> {
  return db.transaction(async (transaction) => {
    await lockUser(transaction, userId);
    const { rowCount } = await transaction
      .delete(memoryItems)
      .where(and(eq(memoryItems.id, itemId), eq(memoryItems.userId, userId)));
    if (rowCount === 0) {
      throw new ApiError("not_found", `No memory item with id=${itemId}`);
    }
    await updateMemoryState(transaction, userId, { lastDeletedAt: clock.now() });
  });
}
