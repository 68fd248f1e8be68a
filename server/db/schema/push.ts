import { index, pgTable, text } from "drizzle-orm/pg-core";

import type { PushRegistration } from "@/shared/api/ringing";

import { authTokens } from "./auth";
import { createTimestampColumn } from "./columns";
import { createUserIdColumn } from "./users";

/** Each user's most recently used device. */
export const pushTokens = pgTable(
  "push_tokens",
  {
    pushToken: text().primaryKey(),
    userId: createUserIdColumn().unique("push_tokens_user_unique"),
    platform: text().$type<PushRegistration["platform"]>().notNull(),
    /** The session that registered the device. Signing out of it deletes this row. */
    authTokenHash: text().references(() => authTokens.tokenHash, { onDelete: "cascade" }),
  },
  (table) => [index("push_tokens_auth_token_index").on(table.authTokenHash)],
);

/** Accepted pushes whose receipt has not been read. */
export const pushTickets = pgTable(
  "push_tickets",
  {
    id: text().primaryKey(),
    pushToken: text()
      .notNull()
      .references(() => pushTokens.pushToken, { onDelete: "cascade" }),
    sentAt: createTimestampColumn().notNull(),
  },
  (table) => [index("push_tickets_token_index").on(table.pushToken), index("push_tickets_sent_index").on(table.sentAt)],
);
export type PushTicketRow = typeof pushTickets.$inferSelect;

/** One row for each push service, through which all processes share its rate limit. */
export const pushThrottles = pgTable("push_throttles", {
  service: text().primaryKey(),
  reservedUntil: createTimestampColumn().notNull(),
});
