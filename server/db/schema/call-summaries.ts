import { sql } from "drizzle-orm";
import { boolean, index, integer, jsonb, pgTable, text, uuid } from "drizzle-orm/pg-core";

import type { CallSummary, Fix } from "@/shared/api/call-summary";

import { createCallIdColumn } from "./calls";
import { createTimestampColumn } from "./columns";
import { createUserIdColumn } from "./users";

export const callSummaries = pgTable(
  "call_summaries",
  {
    callId: createCallIdColumn().primaryKey(),
    /** Repeats the call's, so that a user's statistics need no join. */
    userId: createUserIdColumn(),
    highlights: text().array().notNull().default([]),
    fixes: jsonb().$type<Fix[]>().notNull(),
    pointsEarned: integer().notNull(),
    goalPoints: integer().notNull(),
    learnerSpeechSec: integer().notNull(),
    levelChange: jsonb().$type<CallSummary["levelChange"]>(),
    /** The phrases that the call's instructions listed for review. */
    duePhraseIds: uuid().array().notNull().default([]),
    recalledPhrases: text().array().notNull().default([]),
    /** Counted here and not by the job queue, so that re-enqueueing the job cannot reset it. */
    analysisAttemptCount: integer().notNull().default(0),
    /** The time from which the minute tick re-enqueues an unfinished analysis. */
    analysisRetryAt: createTimestampColumn(),
    /** Stays false if every analysis attempt failed. */
    isMemoryExtracted: boolean().notNull().default(false),
    /** Null until the highlights are stored. */
    completedAt: createTimestampColumn(),
  },
  (table) => [
    index("call_summaries_user_speech_index").on(table.userId, table.learnerSpeechSec),
    index("call_summaries_pending_index")
      .on(table.analysisRetryAt)
      .where(sql`completed_at IS NULL`),
  ],
);
export type CallSummaryRow = typeof callSummaries.$inferSelect;
