import { index, integer, pgTable, text, uuid } from "drizzle-orm/pg-core";

import { calls } from "./calls";
import { createTimestampColumn } from "./columns";
import { media } from "./media";
import { createUserIdColumn } from "./users";

export const practiceAttempts = pgTable(
  "practice_attempts",
  {
    id: uuid().primaryKey().defaultRandom(),
    userId: createUserIdColumn(),
    /** Null for practice from the phrasebook. */
    callId: uuid().references(() => calls.id, { onDelete: "cascade" }),
    targetPhrase: text().notNull(),
    audioKey: uuid()
      .notNull()
      .references(() => media.key, { onDelete: "cascade" }),
    score: integer().notNull(),
    createdAt: createTimestampColumn().notNull(),
  },
  (table) => [
    index("practice_attempts_user_index").on(table.userId),
    index("practice_attempts_call_index").on(table.callId),
    index("practice_attempts_audio_index").on(table.audioKey),
  ],
);
