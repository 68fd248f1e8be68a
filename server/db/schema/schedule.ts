import { boolean, date, index, integer, pgTable, primaryKey, text, uniqueIndex, uuid } from "drizzle-orm/pg-core";

import type { RingKind } from "@/shared/api/ringing";

import { createCallIdColumn } from "./calls";
import { createTimestampColumn } from "./columns";
import { createUserIdColumn } from "./users";

export const scheduleSlots = pgTable(
  "schedule_slots",
  {
    id: uuid().primaryKey().defaultRandom(),
    userId: createUserIdColumn(),
    /** 0 is Sunday. */
    weekday: integer().notNull(),
    /** "HH:mm" in the time zone that the user has when the slot is due. */
    localTime: text().notNull(),
    enabled: boolean().notNull(),
    /** When the slot was created or last toggled. Only later occurrences ring. */
    updatedAt: createTimestampColumn().notNull(),
    /** The local date of the last occurrence that was queued. A slot rings once for each local date. */
    lastQueuedDate: date(),
  },
  (table) => [
    uniqueIndex("schedule_slots_user_time_unique").on(table.userId, table.weekday, table.localTime),
    index("schedule_slots_time_index").on(table.weekday, table.localTime),
  ],
);
export type SlotRow = typeof scheduleSlots.$inferSelect;

/** Rings that have not started. A row is deleted in the transaction that creates its call. */
export const queuedRings = pgTable(
  "queued_rings",
  {
    userId: createUserIdColumn(),
    kind: text().$type<RingKind>().notNull(),
    dueAt: createTimestampColumn().notNull(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.kind] }), index("queued_rings_due_index").on(table.dueAt)],
);
export type QueuedRingRow = typeof queuedRings.$inferSelect;

/** One row for each call that began by ringing. */
export const rings = pgTable("rings", {
  callId: createCallIdColumn().primaryKey(),
  kind: text().$type<RingKind>().notNull(),
  /** True until just before the push request. It stays true if the process is killed before then. */
  isPushPending: boolean().notNull().default(true),
});
