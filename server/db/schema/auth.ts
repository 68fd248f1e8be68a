import { index, integer, pgTable, primaryKey, text } from "drizzle-orm/pg-core";

import { createTimestampColumn } from "./columns";
import { createUserIdColumn } from "./users";

export const authTokens = pgTable(
  "auth_tokens",
  {
    tokenHash: text().primaryKey(),
    userId: createUserIdColumn(),
    lastUsedAt: createTimestampColumn().notNull(),
  },
  (table) => [
    index("auth_tokens_user_index").on(table.userId),
    index("auth_tokens_last_used_index").on(table.lastUsedAt),
  ],
);

export type CodePurpose = "sign_in" | "account_deletion";

/** The latest code that was sent to an address for a purpose. The address need not belong to a user. */
export const emailCodes = pgTable(
  "email_codes",
  {
    email: text().notNull(),
    purpose: text().$type<CodePurpose>().notNull(),
    codeHmac: text().notNull(),
    attemptCount: integer().notNull(),
    sentAt: createTimestampColumn().notNull(),
  },
  (table) => [primaryKey({ columns: [table.email, table.purpose] })],
);
