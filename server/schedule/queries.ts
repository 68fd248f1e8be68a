import { and, eq, notInArray, sql } from "drizzle-orm";

import type { Database } from "@/server/db/database";
import { type QueuedRingRow, queuedRings, scheduleSlots, type SlotRow } from "@/server/db/schema/schedule";
import type { Dependencies } from "@/server/dependencies";
import { lockUser } from "@/server/users/queries";
import type { Slot } from "@/shared/api/schedule";

export function listSlots(db: Database, userId: string): Promise<SlotRow[]> {
  return db
    .select()
    .from(scheduleSlots)
    .where(eq(scheduleSlots.userId, userId))
    .orderBy(scheduleSlots.weekday, scheduleSlots.localTime);
}

export function serializeSlot({ weekday, localTime, enabled }: SlotRow): Slot {
  return { weekday, localTime, enabled };
}

/** Returns the ids of the rows. A slot that already exists keeps its `lastQueuedDate`, so saving never rings it again. */
async function upsertSlots(transaction: Database, rows: (typeof scheduleSlots.$inferInsert)[]): Promise<string[]> {
  if (rows.length === 0) {
    return [];
  }
  const { userId, weekday, localTime, enabled, updatedAt } = scheduleSlots;
  const savedRows = await transaction
    .insert(scheduleSlots)
    .values(rows)
    .onConflictDoUpdate({
      target: [userId, weekday, localTime],
      set: {
        enabled: sql`excluded.enabled`,
        updatedAt: sql`CASE WHEN ${enabled} = excluded.enabled THEN ${updatedAt} ELSE excluded.updated_at END`,
      },
    })
    .returning();
  return savedRows.map((row) => row.id);
}

/** `slots` must have passed `validateSchedule`. */
export function replaceSlots(
  { db, clock }: Dependencies<"db" | "clock">,
  userId: string,
  slots: Slot[],
): Promise<void> {
  const rows = slots.map((slot) => ({ ...slot, userId, updatedAt: clock.now() }));
  return db.transaction(async (transaction) => {
    await lockUser(transaction, userId);
    const savedIds = await upsertSlots(transaction, rows);
    await transaction
      .delete(scheduleSlots)
      .where(and(eq(scheduleSlots.userId, userId), notInArray(scheduleSlots.id, savedIds)));
  });
}

export function listQueuedRings(db: Database, userId: string): Promise<QueuedRingRow[]> {
  return db.select().from(queuedRings).where(eq(queuedRings.userId, userId));
}

/** Replaces the user's queued ring of the same kind. */
export async function queueRing(db: Database, ring: QueuedRingRow): Promise<void> {
  await db
    .insert(queuedRings)
    .values(ring)
    .onConflictDoUpdate({ target: [queuedRings.userId, queuedRings.kind], set: { dueAt: ring.dueAt } });
}
