import { generateOutput } from "@/server/ai/generate-output";
import { synthesizeOnce } from "@/server/ai/synthesize-once";
import type { NewMessage } from "@/server/db/schema/messages";
import type { Dependencies } from "@/server/dependencies";
import { saveMedia } from "@/server/media/queries";
import { findMessage, insertMessage } from "@/server/messages/queries";
import { loadTutorContext } from "@/server/tutor-context/load-tutor-context";
import { buildTutorMessages } from "@/server/tutor-context/tutor-prompt";
import { findUser, lockUser } from "@/server/users/queries";
import { calculateDurationMs } from "@/shared/audio/pcm";
import { encodeWav, WAV_CONTENT_TYPE } from "@/shared/audio/wav";
import { calculateWaveform } from "@/shared/audio/waveform";
import { calculateSpeechSpeed } from "@/shared/level-rules";

import type { MissedCall } from "./missed-call-job";
import { MISSED_CALL_INSTRUCTIONS } from "./prompts";
import { hasUnansweredNote } from "./queries";
import { tutorTextSchema } from "./stream-reply";

const MAX_OUTPUT_TOKENS = 400;

export type NoteDependencies = Dependencies<
  "db" | "clock" | "logger" | "mediaStore" | "chatModel" | "speechSynthesizer"
>;
type NoteContent = Pick<NewMessage, "text" | "translation" | "mediaKind" | "mediaKey" | "attachment">;

const FALLBACK_NOTE: NoteContent = {
  text: "Coucou, j’ai essayé de t’appeler ! Comment ça va ?",
  translation: "Hi, I tried to call you! How are you?",
};

async function generateVoiceNote(dependencies: NoteDependencies, userId: string): Promise<NoteContent> {
  const context = await loadTutorContext(dependencies, userId);
  const { fr, en } = await generateOutput(dependencies.chatModel, {
    outputName: "missed_call_note",
    outputSchema: tutorTextSchema,
    messages: buildTutorMessages(context, {
      instructions: MISSED_CALL_INSTRUCTIONS,
      conversation: [],
      turnInstructions: "Leave the voice note.",
    }),
    maxOutputTokens: MAX_OUTPUT_TOKENS,
  });
  const audio = await synthesizeOnce(dependencies.speechSynthesizer, {
    voiceId: context.tutor.id,
    text: fr,
    language: "fr",
    speed: calculateSpeechSpeed(context.learnerData.level, false),
  });
  const durationMs = Math.round(calculateDurationMs(audio));
  const { key } = await saveMedia(dependencies, userId, {
    kind: "speech",
    contentType: WAV_CONTENT_TYPE,
    bytes: encodeWav(audio),
    durationMs,
  });
  return {
    text: fr,
    translation: en,
    mediaKind: "voice",
    mediaKey: key,
    attachment: { kind: "voice", durationMs, waveform: calculateWaveform(audio.samples) },
  };
}

/** Adds the tutor's voice note to the thread, unless the last one is unanswered. The last attempt falls back to text. */
export async function createMissedCallNote(
  dependencies: NoteDependencies,
  { userId, callId }: MissedCall,
  isLastAttempt: boolean,
): Promise<void> {
  const { db, clock, logger } = dependencies;
  // The note takes the call's id, so a repeated job stores one note.
  const identity = { id: callId, userId, sender: "tutor" } as const;
  if (!(await findUser(db, userId)) || (await findMessage(db, identity)) || (await hasUnansweredNote(db, userId))) {
    return;
  }
  const content = await generateVoiceNote(dependencies, userId).catch((error: unknown) => {
    if (!isLastAttempt) {
      throw error;
    }
    logger.error({ error, callId }, "missed-call note fell back to text");
    return FALLBACK_NOTE;
  });
  await db.transaction(async (transaction) => {
    await lockUser(transaction, userId);
    await insertMessage(transaction, { ...identity, ...content, createdAt: clock.now() });
  });
}
