import { and, eq } from "drizzle-orm";
import { createHash } from "node:crypto";

import { synthesizeOnce, type VoicedSynthesisRequest } from "@/server/ai/synthesize-once";
import { media } from "@/server/db/schema/media";
import type { UserRow } from "@/server/db/schema/users";
import type { Dependencies } from "@/server/dependencies";
import { saveMedia } from "@/server/media/queries";
import { getUser, requireLearner } from "@/server/users/queries";
import type { SpeechRequest } from "@/shared/api/speech";
import { encodeWav, WAV_CONTENT_TYPE } from "@/shared/audio/wav";
import { HOST } from "@/shared/characters";
import { calculateSpeechSpeed } from "@/shared/level-rules";

export type SpeechDependencies = Dependencies<
  "db" | "mediaStore" | "clock" | "logger" | "rateLimiter" | "speechSynthesizer"
>;

function buildSynthesisRequest(
  user: UserRow,
  { text, speaker, isSlower = false }: SpeechRequest,
): VoicedSynthesisRequest {
  if (speaker === "host") {
    return { voiceId: HOST.id, text, language: "en", speed: 1 };
  }
  const voiceId = requireLearner(user).tutorPersonaId;
  return { voiceId, text, language: "fr", speed: calculateSpeechSpeed(user.level, isSlower) };
}

/** Returns the WAV for `request`. It is synthesized once for each user, text, voice and speed. */
export async function loadSpeech(
  dependencies: SpeechDependencies,
  userId: string,
  request: SpeechRequest,
): Promise<Uint8Array> {
  const { db, mediaStore, logger, rateLimiter, speechSynthesizer } = dependencies;
  const synthesisRequest = buildSynthesisRequest(await getUser(db, userId), request);
  const cacheKey = createHash("sha256").update(JSON.stringify(synthesisRequest)).digest("hex");

  const [cachedFile] = await db
    .select()
    .from(media)
    .where(and(eq(media.userId, userId), eq(media.cacheKey, cacheKey)));
  if (cachedFile) {
    return mediaStore.readFile(cachedFile.key);
  }

  await rateLimiter.consumeQuota("aiRequestsPerDay", userId);
  const bytes = encodeWav(await synthesizeOnce(speechSynthesizer, synthesisRequest));
  try {
    await saveMedia(dependencies, userId, { kind: "speech", contentType: WAV_CONTENT_TYPE, bytes, cacheKey });
  } catch (error) {
    logger.error({ error, userId }, "speech not cached");
  }
  return bytes;
}
