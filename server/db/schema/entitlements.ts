import { boolean, index, pgTable, text } from "drizzle-orm/pg-core";

import type { Plan } from "@/shared/api/entitlement";

import { createTimestampColumn } from "./columns";
import { createUserIdColumn } from "./users";

/** One row for each user, created with the user. */
export const entitlements = pgTable("entitlements", {
  userId: createUserIdColumn().primaryKey(),
  plan: text().$type<Plan>().notNull().default("none"),
  inTrial: boolean().notNull().default(false),
  expiresAt: createTimestampColumn(),
  freeCallUsed: boolean().notNull().default(false),
});
export type EntitlementRow = typeof entitlements.$inferSelect;

/** Binds a store's subscription to the first account that presented its receipt. */
export const storeSubscriptions = pgTable(
  "store_subscriptions",
  { subscriptionId: text().primaryKey(), userId: createUserIdColumn() },
  (table) => [index("store_subscriptions_user_index").on(table.userId)],
);
