import type { TranscriptionRequest } from "./transcriber";

/**
 * Transcription models correct grammar unless told not to, which would hide the learner's errors from the tutor.
 * A prompt must be in the languages of the audio, because the model takes it as a hint of the output's language.
 */
export const TRANSCRIPTION_PROMPTS: Record<TranscriptionRequest["purpose"], string> = {
  conversation:
    "Transcribe verbatim. Do not translate. Transcription mot à mot d’un élève anglophone : fautes, hésitations et phrases inachevées comprises.",
  practice: "Transcription mot à mot d’un élève anglophone : mots déformés notés tels quels, sans correction.",
};
