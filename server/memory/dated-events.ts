import { and, between, desc, eq, inArray, lt } from "drizzle-orm";

import type { Database } from "@/server/db/database";
import { type MemoryItemRow, memoryItems } from "@/server/db/schema/memory";
import type { UserRow } from "@/server/db/schema/users";
import { getLocalDate } from "@/server/local-time";

const MAX_EVENTS_PER_LIST = 3;
const REHEARSAL_WINDOW_DAYS = 7;

type EventOwner = Pick<UserRow, "id" | "timezone">;

/** Lists the plans to rehearse: those of the user's current day and the week after it, soonest first. */
export function listUpcomingEvents(db: Database, user: EventOwner, now: Date): Promise<MemoryItemRow[]> {
  const today = getLocalDate(now, user.timezone);
  const lastDay = today.add({ days: REHEARSAL_WINDOW_DAYS });
  return db
    .select()
    .from(memoryItems)
    .where(and(eq(memoryItems.userId, user.id), between(memoryItems.eventDate, today.toString(), lastDay.toString())))
    .orderBy(memoryItems.eventDate, memoryItems.seq)
    .limit(MAX_EVENTS_PER_LIST);
}

/** Lists the plans to ask about: those before the user's current day that no call has followed up, latest first. */
export function listEventsToFollowUp(db: Database, user: EventOwner, now: Date): Promise<MemoryItemRow[]> {
  const today = getLocalDate(now, user.timezone).toString();
  return db
    .select()
    .from(memoryItems)
    .where(and(eq(memoryItems.userId, user.id), lt(memoryItems.eventDate, today), eq(memoryItems.isFollowedUp, false)))
    .orderBy(desc(memoryItems.eventDate), memoryItems.seq)
    .limit(MAX_EVENTS_PER_LIST);
}

/** Marks the plans that the instructions of the call at `callStartedAt` asked about. */
export async function markEventsFollowedUp(db: Database, user: EventOwner, callStartedAt: Date): Promise<void> {
  const eventIds = (await listEventsToFollowUp(db, user, callStartedAt)).map((event) => event.id);
  await db.update(memoryItems).set({ isFollowedUp: true }).where(inArray(memoryItems.id, eventIds));
}
