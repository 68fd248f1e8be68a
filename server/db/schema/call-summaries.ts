import { integer, jsonb, pgTable, text } from "drizzle-orm/pg-core";

import type { CallSummary, Fix } from "@/shared/api/call-summary";

import { createCallIdColumn } from "./calls";
import { createTimestampColumn } from "./columns";

export const callSummaries = pgTable("call_summaries", {
  callId: createCallIdColumn().primaryKey(),
  highlights: text().array().notNull().default([]),
  fixes: jsonb().$type<Fix[]>().notNull(),
  pointsEarned: integer().notNull(),
  goalPoints: integer().notNull(),
  learnerSpeechSec: integer().notNull(),
  levelChange: jsonb().$type<CallSummary["levelChange"]>(),
  recalledPhrases: text().array().notNull().default([]),
  /** Null until the post-call job has stored the highlights and the memory. */
  completedAt: createTimestampColumn(),
});
export type CallSummaryRow = typeof callSummaries.$inferSelect;
