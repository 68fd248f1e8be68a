import { eq } from "drizzle-orm";

import { listCaptions } from "@/server/calls/queries";
import { callSummaries } from "@/server/db/schema/call-summaries";
import type { CallRow } from "@/server/db/schema/calls";
import type { Dependencies } from "@/server/dependencies";
import { retryMilestones } from "@/server/goals/milestones-job";
import { addGoalPoints } from "@/server/goals/queries";
import { markEventsFollowedUp } from "@/server/memory/dated-events";
import { listDuePhrases, updatePhrases } from "@/server/phrasebook/queries";
import { savePhrases } from "@/server/phrasebook/save-phrases";
import { findUser } from "@/server/users/queries";
import { SECOND_MS } from "@/shared/durations";
import { calculateCallPoints } from "@/shared/goal-progress";

import { adjustLevel } from "./adjust-level";
import { calculateAnalysisRetryAt, enqueueAnalysis } from "./analysis-job";
import { isLearnerLine, listDistinctFixes, sumTurnDurationMs } from "./call-statistics";
import { collectPhrases } from "./collect-phrases";

/**
 * Stores the summary, points, phrases and level change of a finished call once, and enqueues its analysis.
 * `db` must be the transaction that ended `call`, holding the user's lock.
 */
export async function createCallSummary(dependencies: Dependencies<"db" | "clock">, call: CallRow): Promise<void> {
  const { db, clock } = dependencies;
  const user = await findUser(db, call.userId);
  const hasSummary = (await db.$count(callSummaries, eq(callSummaries.callId, call.id))) > 0;
  if (!user || hasSummary) {
    return;
  }
  const lines = await listCaptions(db, call.id);

  // Read before this call's phrases are saved, so that it is the list that the call's instructions had.
  const duePhraseIds = (await listDuePhrases(db, user.id, call.startedAt)).map((phrase) => phrase.id);
  if (lines.some(isLearnerLine)) {
    await updatePhrases(db, duePhraseIds, { lastOfferedAt: clock.now() });
    await markEventsFollowedUp(db, user, call.startedAt);
  }
  await savePhrases(dependencies, user.id, await collectPhrases(db, call.id, lines));

  const fixes = listDistinctFixes(lines);
  const pointsEarned = calculateCallPoints(fixes.length);
  const goal = await addGoalPoints(dependencies, user.id, pointsEarned);
  if (goal.milestoneStatus === "failed") {
    await retryMilestones(db, user.id);
  }

  await db.insert(callSummaries).values({
    callId: call.id,
    userId: user.id,
    fixes,
    pointsEarned,
    goalPoints: goal.points,
    learnerSpeechSec: Math.round(sumTurnDurationMs(lines) / SECOND_MS),
    levelChange: await adjustLevel(db, user, call),
    duePhraseIds,
    analysisRetryAt: calculateAnalysisRetryAt(clock),
  });
  await enqueueAnalysis(db, call.id);
}
