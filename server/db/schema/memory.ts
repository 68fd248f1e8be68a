import { bigint, boolean, date, index, pgTable, text, uniqueIndex, uuid } from "drizzle-orm/pg-core";

import type { MemoryKind } from "@/shared/api/memory";

import { calls } from "./calls";
import { createTimestampColumn } from "./columns";
import { createUserIdColumn } from "./users";

export const memoryItems = pgTable(
  "memory_items",
  {
    id: uuid().primaryKey().defaultRandom(),
    /** Orders items that have the same `updatedAt`. */
    seq: bigint({ mode: "number" }).generatedAlwaysAsIdentity(),
    userId: createUserIdColumn(),
    kind: text().$type<MemoryKind>().notNull(),
    /** Identifies the item's subject, such as `sister-lea`. A newer item of the same kind and topic replaces it. */
    topicKey: text().notNull(),
    text: text().notNull(),
    /** For a dated plan: its day in the learner's time zone, as YYYY-MM-DD. */
    eventDate: date(),
    /** Whether a call after `eventDate` has asked about the plan. */
    isFollowedUp: boolean().notNull().default(false),
    sourceCallId: uuid().references(() => calls.id, { onDelete: "set null" }),
    /** When the learner stated it. */
    updatedAt: createTimestampColumn().notNull(),
  },
  (table) => [
    uniqueIndex("memory_items_topic_unique").on(table.userId, table.kind, table.topicKey),
    index("memory_items_source_call_index").on(table.sourceCallId),
  ],
);
export type MemoryItemRow = typeof memoryItems.$inferSelect;

/** At most one row for each user, created by the first write. */
export const memoryStates = pgTable("memory_states", {
  userId: createUserIdColumn().primaryKey(),
  /** Messages up to this `seq` are never extracted again, so they cannot restore a deleted item. */
  lastExtractedMessageSeq: bigint({ mode: "number" }).notNull().default(0),
  /** When the learner last deleted a memory item. */
  lastDeletedAt: createTimestampColumn(),
});
export type MemoryStateRow = typeof memoryStates.$inferSelect;
