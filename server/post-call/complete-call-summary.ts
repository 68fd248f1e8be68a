import { and, eq, isNull } from "drizzle-orm";

import { findCall, listCaptions } from "@/server/calls/queries";
import { callSummaries } from "@/server/db/schema/call-summaries";
import type { Dependencies } from "@/server/dependencies";
import { AI_JOB_MAX_ATTEMPTS } from "@/server/jobs/job";
import { saveExtraction } from "@/server/memory/save-extraction";
import { saveReviews } from "@/server/phrasebook/save-reviews";
import { findUser, lockUser } from "@/server/users/queries";

import { startAnalysisAttempt } from "./analysis-job";
import { analyzeCall, type CallAnalysis, type FinishedCall } from "./analyze-call";
import { isLearnerLine } from "./call-statistics";
import { selectHighlights } from "./highlights";

export type PostCallDependencies = Dependencies<"db" | "clock" | "chatModel" | "logger">;

/** Returns null if the learner said nothing or no attempts remain. An earlier failure throws, for a retry. */
async function attemptAnalysis(
  dependencies: PostCallDependencies,
  finishedCall: FinishedCall,
  attemptCount: number,
): Promise<CallAnalysis | null> {
  if (attemptCount > AI_JOB_MAX_ATTEMPTS || !finishedCall.lines.some(isLearnerLine)) {
    return null;
  }
  try {
    return await analyzeCall(dependencies, finishedCall);
  } catch (error) {
    if (attemptCount < AI_JOB_MAX_ATTEMPTS) {
      throw error;
    }
    dependencies.logger.error({ error, callId: finishedCall.call.id }, "last call analysis attempt failed");
    return null;
  }
}

function saveAnalysis(
  { db, clock }: Dependencies<"db" | "clock">,
  { user, call, lines }: FinishedCall,
  analysis: CallAnalysis | null,
): Promise<void> {
  const unaidedReviews = analysis?.phraseReviews.filter((review) => review.outcome === "unaided") ?? [];
  return db.transaction(async (transaction) => {
    await lockUser(transaction, user.id);
    const { rowCount } = await transaction
      .update(callSummaries)
      .set({
        highlights: selectHighlights(call, lines, analysis?.highlights ?? []),
        recalledPhrases: unaidedReviews.map((review) => review.phrase),
        isMemoryExtracted: analysis !== null,
        completedAt: clock.now(),
      })
      .where(and(eq(callSummaries.callId, call.id), isNull(callSummaries.completedAt)));
    // No row is updated if the call was deleted or a concurrent job completed the summary.
    if (analysis && rowCount === 1) {
      const updatedAt = call.endedAt ?? call.startedAt;
      await saveExtraction(transaction, user.id, { ...analysis.memory, sourceCallId: call.id, updatedAt });
      await saveReviews(transaction, analysis.phraseReviews, call.startedAt);
    }
  });
}

/** Adds the model's analysis to a pending summary: highlights, phrase reviews and memory. */
export async function completeCallSummary(dependencies: PostCallDependencies, callId: string): Promise<void> {
  const { db } = dependencies;
  const call = await findCall(db, callId);
  const user = call && (await findUser(db, call.userId));
  if (!call || !user) {
    return;
  }
  const summary = await startAnalysisAttempt(dependencies, callId);
  if (!summary) {
    return;
  }
  const finishedCall = { user, call, lines: await listCaptions(db, callId), duePhraseIds: summary.duePhraseIds };
  const analysis = await attemptAnalysis(dependencies, finishedCall, summary.analysisAttemptCount);
  await saveAnalysis(dependencies, finishedCall, analysis);
}
