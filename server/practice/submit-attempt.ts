import { transcribeSpeech } from "@/server/ai/transcribe-speech";
import { getOwnedCall } from "@/server/calls/queries";
import { practiceAttempts } from "@/server/db/schema/practice-attempts";
import type { Dependencies } from "@/server/dependencies";
import { scorePractice } from "@/server/french/score-practice";
import { ApiError } from "@/server/http/api-error";
import { getOwnedMedia } from "@/server/media/queries";
import type { PracticeRequest, PracticeResult } from "@/shared/api/practice";

export type PracticeDependencies = Dependencies<"db" | "clock" | "mediaStore" | "rateLimiter" | "transcriber">;

export async function submitPracticeAttempt(
  { db, clock, mediaStore, rateLimiter, transcriber }: PracticeDependencies,
  userId: string,
  attempt: PracticeRequest,
): Promise<PracticeResult> {
  const file = await getOwnedMedia(db, userId, attempt.audioKey);
  if (file.kind !== "audio") {
    throw new ApiError("file_unsupported", `audioKey=${file.key} has kind=${file.kind}, expected audio`);
  }
  if (attempt.callId) {
    await getOwnedCall(db, userId, attempt.callId);
  }
  await rateLimiter.consumeQuota("aiRequestsPerDay", userId);

  // The transcriber is not given the target, because it would then tend to return it.
  const audio = await mediaStore.readFile(file.key);
  const transcript = await transcribeSpeech(transcriber, { audio, contentType: file.contentType, purpose: "practice" });
  const result = scorePractice(attempt.targetPhrase, transcript);
  await db.insert(practiceAttempts).values({ ...attempt, userId, score: result.score, createdAt: clock.now() });
  return result;
}
