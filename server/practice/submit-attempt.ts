import { getOwnedCall } from "@/server/calls/queries";
import { practiceAttempts } from "@/server/db/schema/practice-attempts";
import type { Dependencies } from "@/server/dependencies";
import { scorePractice } from "@/server/french/score-practice";
import { getUploadedAudio, transcribeUploadedAudio } from "@/server/media/uploaded-audio";
import type { PracticeRequest, PracticeResult } from "@/shared/api/practice";

export type PracticeDependencies = Dependencies<"db" | "clock" | "mediaStore" | "rateLimiter" | "transcriber">;

export async function submitPracticeAttempt(
  dependencies: PracticeDependencies,
  userId: string,
  attempt: PracticeRequest,
): Promise<PracticeResult> {
  const { db, clock, rateLimiter } = dependencies;
  const file = await getUploadedAudio(db, userId, attempt.audioKey);
  if (attempt.callId) {
    await getOwnedCall(db, userId, attempt.callId);
  }
  await rateLimiter.consumeQuota("aiRequestsPerDay", userId);

  // The transcriber is not given the target, because it would then tend to return it.
  const transcript = await transcribeUploadedAudio(dependencies, file, { purpose: "practice" });
  const result = scorePractice(attempt.targetPhrase, transcript);
  await db.insert(practiceAttempts).values({ ...attempt, userId, score: result.score, createdAt: clock.now() });
  return result;
}
