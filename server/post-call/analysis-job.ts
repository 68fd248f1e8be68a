import { and, eq, isNull, lte, sql } from "drizzle-orm";
import { z } from "zod";

import type { Clock } from "@/server/clock";
import type { Database } from "@/server/db/database";
import { type CallSummaryRow, callSummaries } from "@/server/db/schema/call-summaries";
import type { Dependencies } from "@/server/dependencies";
import { AI_JOB_MAX_ATTEMPTS, enqueueJob, type JobDefinition } from "@/server/jobs/job";
import { idSchema } from "@/shared/api/fields";
import { MINUTE_MS } from "@/shared/durations";

/** Longer than one attempt and its backoff, so that the tick does not duplicate a job that is still running. */
const RETRY_DELAY_MS = 2 * MINUTE_MS;

export const ANALYSIS_JOB: JobDefinition<{ callId: string }> = {
  name: "analyze_call",
  payloadSchema: z.object({ callId: idSchema }),
  maxAttempts: AI_JOB_MAX_ATTEMPTS,
};

export function enqueueAnalysis(db: Database, callId: string): Promise<void> {
  return enqueueJob(db, ANALYSIS_JOB, { callId }, callId);
}

export function calculateAnalysisRetryAt(clock: Clock): Date {
  return new Date(clock.now().getTime() + RETRY_DELAY_MS);
}

/** Counts an attempt before it starts, so that a killed one counts too. Returns undefined if nothing is pending. */
export async function startAnalysisAttempt(
  { db, clock }: Dependencies<"db" | "clock">,
  callId: string,
): Promise<CallSummaryRow | undefined> {
  const [summary] = await db
    .update(callSummaries)
    .set({
      analysisAttemptCount: sql`${callSummaries.analysisAttemptCount} + 1`,
      analysisRetryAt: calculateAnalysisRetryAt(clock),
    })
    .where(and(eq(callSummaries.callId, callId), isNull(callSummaries.completedAt)))
    .returning();
  return summary;
}

/** Overdue summaries get a new job, because the lock of a killed worker's job takes four hours to expire. */
export function enqueueOverdueAnalyses({ db, clock }: Dependencies<"db" | "clock">): Promise<void> {
  return db.transaction(async (transaction) => {
    const overdueSummaries = await transaction
      .update(callSummaries)
      .set({ analysisRetryAt: calculateAnalysisRetryAt(clock) })
      .where(and(isNull(callSummaries.completedAt), lte(callSummaries.analysisRetryAt, clock.now())))
      .returning({ callId: callSummaries.callId });
    for (const { callId } of overdueSummaries) {
      await enqueueAnalysis(transaction, callId);
    }
  });
}
