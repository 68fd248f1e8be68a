import { eq } from "drizzle-orm";
import { createMp3Encoder } from "wasm-media-encoders";

import { synthesizeWithEspeak } from "@/dev/server/ai/espeak-voice";
import { endCall } from "@/server/call-session/end-call";
import { encodeMp3, type Mp3Audio } from "@/server/call-session/storage/mp3-encoder";
import { insertCaptionLine } from "@/server/calls/caption-lines";
import { RECORDING_ATTRIBUTES } from "@/server/calls/recording-parts";
import { type Database, getFirstRow } from "@/server/db/database";
import { callSummaries } from "@/server/db/schema/call-summaries";
import { type CallRow, calls } from "@/server/db/schema/calls";
import type { Dependencies } from "@/server/dependencies";
import { saveMedia } from "@/server/media/queries";
import { saveMemoryItems } from "@/server/memory/save-memory-items";
import { listDuePhrases } from "@/server/phrasebook/queries";
import { saveReviews } from "@/server/phrasebook/save-reviews";
import { SECOND_MS } from "@/shared/durations";

import { SEED_PROFILE } from "./profile-data";
import type { SeedCall, SeedLine } from "./seed-types";

async function synthesizeRecording(lines: SeedLine[]): Promise<Mp3Audio & { offsetsMs: number[] }> {
  const encoder = await createMp3Encoder();
  const chunks: Uint8Array[] = [];
  const offsetsMs: number[] = [];
  let durationMs = 0;
  for (const line of lines) {
    const part = await encodeMp3(encoder, await synthesizeWithEspeak(line.fr));
    chunks.push(part.bytes);
    offsetsMs.push(durationMs);
    durationMs += part.durationMs;
  }
  return { bytes: Buffer.concat(chunks), durationMs, offsetsMs };
}

/** Spreads the lines evenly over the call. */
async function insertLines(db: Database, callId: string, seed: SeedCall, offsetsMs: number[]): Promise<void> {
  const lineDurationMs = Math.round((seed.durationSec * SECOND_MS) / seed.lines.length);
  for (const [index, line] of seed.lines.entries()) {
    await insertCaptionLine(db, callId, {
      ...line,
      language: "fr",
      tMs: index * lineDurationMs,
      turnDurationMs: line.speaker === "user" ? lineDurationMs : 0,
      recordingOffsetMs: offsetsMs[index],
    });
  }
}

/** Stores what the post-call job would get from the chat model. */
async function saveAnalysis({ db, clock }: Dependencies<"db" | "clock">, call: CallRow, seed: SeedCall): Promise<void> {
  await db
    .update(callSummaries)
    .set({ highlights: seed.highlights, isMemoryExtracted: true, completedAt: clock.now() })
    .where(eq(callSummaries.callId, call.id));
  const memoryItems = seed.memoryItems.map((item) => ({ ...item, sourceCallId: call.id, updatedAt: clock.now() }));
  await saveMemoryItems(db, call.userId, memoryItems);
  const duePhrases = await listDuePhrases(db, call.userId, call.startedAt);
  const reviews = duePhrases.map(({ id, phrase }) => ({ phraseId: id, phrase, outcome: "unaided" as const }));
  await saveReviews(db, reviews, call.startedAt);
}

/** Stores a call that ends at `clock.now()`. Its points and phrases come from the production code. */
export async function seedCall(
  dependencies: Dependencies<"db" | "clock" | "mediaStore">,
  userId: string,
  seed: SeedCall,
): Promise<void> {
  const { db, clock } = dependencies;
  const { offsetsMs, ...audio } = await synthesizeRecording(seed.lines);
  const recording = await saveMedia(dependencies, userId, { ...RECORDING_ATTRIBUTES, ...audio });
  const startedAt = new Date(clock.now().getTime() - seed.durationSec * SECOND_MS);
  const values: typeof calls.$inferInsert = {
    userId,
    origin: "user",
    state: "active",
    tutorPersonaId: SEED_PROFILE.tutorPersonaId,
    isFreeCall: seed.isFreeCall ?? false,
    startedAt,
    connectedAt: startedAt,
    recordingKey: recording.key,
  };
  const call = getFirstRow(await db.insert(calls).values(values).returning());
  await insertLines(db, call.id, seed, offsetsMs);
  await endCall(dependencies, { userId, callId: call.id, state: "ended" });
  await saveAnalysis(dependencies, call, seed);
}
