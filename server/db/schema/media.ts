import { sql } from "drizzle-orm";
import { index, integer, pgTable, text, uuid } from "drizzle-orm/pg-core";

import { createTimestampColumn } from "./columns";
import { createUserIdColumn } from "./users";

/** `photo` and `audio` are uploads. `speech` is synthesized, and `recording` is the audio of a call. */
type MediaKind = "photo" | "audio" | "speech" | "recording";

/** One row for each file in the `MediaStore`. Account deletion finds a user's files through this table. */
export const media = pgTable(
  "media",
  {
    key: uuid().primaryKey(),
    userId: createUserIdColumn(),
    kind: text().$type<MediaKind>().notNull(),
    contentType: text().notNull(),
    sizeBytes: integer().notNull(),
    durationMs: integer(),
    widthPx: integer(),
    heightPx: integer(),
    /** For `speech`: a hash of the text, voice and speed. */
    cacheKey: text(),
    /** For an upload: when it is deleted, unless a message or a practice attempt references it by then. */
    expiresAt: createTimestampColumn(),
    createdAt: createTimestampColumn().notNull(),
  },
  (table) => [
    index("media_user_cache_key_index").on(table.userId, table.cacheKey),
    index("media_expires_at_index")
      .on(table.expiresAt)
      .where(sql`expires_at is not null`),
  ],
);
export type MediaRow = typeof media.$inferSelect;
