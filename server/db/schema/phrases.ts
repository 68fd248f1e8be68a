import { sql } from "drizzle-orm";
import { bigint, doublePrecision, index, pgTable, text, uniqueIndex, uuid } from "drizzle-orm/pg-core";

import type { Phrase } from "@/shared/api/phrases";

import { createTimestampColumn } from "./columns";
import { createUserIdColumn } from "./users";

export const phrases = pgTable(
  "phrases",
  {
    id: uuid().primaryKey().defaultRandom(),
    /** The order of the phrasebook, and the paging cursor. */
    seq: bigint({ mode: "number" }).generatedAlwaysAsIdentity(),
    userId: createUserIdColumn(),
    phrase: text().notNull(),
    /** `normalizePhrase(phrase)` */
    normalizedPhrase: text().notNull(),
    /** The phrase and its gloss, normalized for search. */
    searchText: text().notNull(),
    gloss: text(),
    note: text(),
    source: text().$type<Phrase["source"]>().notNull(),
    said: text(),
    /** The FSRS memory state. Both values are 0 until the first review. */
    stabilityDays: doublePrecision().notNull().default(0),
    difficulty: doublePrecision().notNull().default(0),
    lastReviewedAt: createTimestampColumn(),
    dueAt: createTimestampColumn().notNull(),
    /** The end of the last call whose instructions listed the phrase. */
    lastOfferedAt: createTimestampColumn(),
    createdAt: createTimestampColumn().notNull(),
  },
  (table) => [
    uniqueIndex("phrases_user_phrase_unique").on(table.userId, table.normalizedPhrase),
    index("phrases_user_seq_index").on(table.userId, table.seq),
    // These two have the order of the two review queues, so that neither query sorts the user's phrasebook.
    index("phrases_reviewed_queue_index")
      .on(table.userId, sql`greatest(due_at, last_offered_at)`, table.seq)
      .where(sql`last_reviewed_at IS NOT NULL`),
    index("phrases_new_queue_index")
      .on(table.userId, sql`last_offered_at NULLS FIRST`, sql`created_at DESC`, sql`(source = 'fix') DESC`, table.seq)
      .where(sql`last_reviewed_at IS NULL`),
  ],
);
export type PhraseRow = typeof phrases.$inferSelect;
