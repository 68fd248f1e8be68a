import { sql } from "drizzle-orm";
import { bigint, boolean, index, integer, jsonb, pgTable, text, uuid } from "drizzle-orm/pg-core";

import type { Fix } from "@/shared/api/call-summary";
import type { Attachment, Message } from "@/shared/api/messages";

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
    sender: text().$type<Message["sender"]>().notNull(),
    /** The typed text, a photo's caption or a voice note's transcript. */
    text: text(),
    translation: text(),
    fix: jsonb().$type<Fix>(),
    mediaKind: text().$type<Message["mediaKind"]>().notNull().default("none"),
    mediaKey: uuid().references(() => media.key, { onDelete: "set null" }),
    attachment: jsonb().$type<Attachment>(),
    /** For a tutor's reply: the learner's message. The constraint allows one reply for each. */
    replyToId: uuid().unique("messages_reply_to_unique"),
    isAwaitingReply: boolean().notNull().default(false),
    replyAttemptCount: integer().notNull().default(0),
    /** Until this time, one process is generating the reply and no other may start. */
    replyLeaseExpiresAt: createTimestampColumn(),
    createdAt: createTimestampColumn().notNull(),
  },
  (table) => [
    index("messages_user_seq_index").on(table.userId, table.seq),
    index("messages_media_index").on(table.mediaKey),
    index("messages_awaiting_reply_index")
      .on(table.userId, table.seq)
      .where(sql`is_awaiting_reply`),
  ],
);
export type MessageRow = typeof messages.$inferSelect;
export type NewMessage = typeof messages.$inferInsert;
