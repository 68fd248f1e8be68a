import type { TranscriptionRequest } from "./transcriber";

/** Transcription models correct grammar unless told not to, which would hide the learner's errors from the tutor. */
export const TRANSCRIPTION_PROMPTS: Record<TranscriptionRequest["purpose"], string> = {
  conversation:
    "A learner speaks French, English or both. Transcribe verbatim, keeping errors, fillers and unfinished sentences. Do not translate.",
  practice: "A learner says one French phrase. Transcribe verbatim, keeping mispronounced words as they sound.",
};
