import { jsonb, pgTable, text, uniqueIndex, uuid } from "drizzle-orm/pg-core";

import type { ReportReason, ReportTarget } from "@/shared/api/reports";

import { createTimestampColumn } from "./columns";
import { createUserIdColumn } from "./users";

export const reports = pgTable(
  "reports",
  {
    id: uuid().primaryKey().defaultRandom(),
    userId: createUserIdColumn(),
    target: jsonb().$type<ReportTarget>().notNull(),
    reason: text().$type<ReportReason>().notNull(),
    /** A copy of the tutor's words, because the learner can delete the call before the operator reads the report. */
    reportedText: text().notNull(),
    createdAt: createTimestampColumn().notNull(),
  },
  (table) => [uniqueIndex("reports_user_target_unique").on(table.userId, table.target)],
);
