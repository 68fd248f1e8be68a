import { bigint, index, jsonb, pgTable, text, uuid } from "drizzle-orm/pg-core";

import type { Fix } from "@/shared/api/call-summary";

import { createTimestampColumn } from "./columns";
import { media } from "./media";
import { createUserIdColumn } from "./users";

export const messages = pgTable(
  "messages",
  {
    id: uuid().primaryKey(),
    /** The order of the thread, and the paging cursor. */
    seq: bigint({ mode: "number" }).generatedAlwaysAsIdentity(),
    userId: createUserIdColumn(),
    sender: text().$type<"user" | "tutor">().notNull(),
    text: text(),
    translation: text(),
    fix: jsonb().$type<Fix>(),
    mediaKind: text().$type<"none" | "voice" | "photo">().notNull().default("none"),
    mediaKey: uuid().references(() => media.key, { onDelete: "set null" }),
    createdAt: createTimestampColumn().notNull(),
  },
  (table) => [
    index("messages_user_seq_index").on(table.userId, table.seq),
    index("messages_media_index").on(table.mediaKey),
  ],
);
export type MessageRow = typeof messages.$inferSelect;
