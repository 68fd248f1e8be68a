import { index, pgTable, text } from "drizzle-orm/pg-core";

import { createTimestampColumn } from "./columns";
import { createUserIdColumn } from "./users";

export const authTokens = pgTable(
  "auth_tokens",
  {
    tokenHash: text().primaryKey(),
    userId: createUserIdColumn(),
    lastUsedAt: createTimestampColumn().notNull(),
  },
  (table) => [index("auth_tokens_user_index").on(table.userId)],
);
