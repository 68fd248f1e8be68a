import { boolean, pgTable, text } from "drizzle-orm/pg-core";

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
