import { hasLetterOrDigit, normalizeForSearch } from "@/shared/normalize-text";
import { sanitizeLine } from "@/shared/sanitize-text";

import type { Transcriber, TranscriptionRequest } from "./transcriber";
import { TRANSCRIPTION_PROMPTS } from "./transcription-prompts";

/** A shorter part of the prompt, such as "French" or "Do not translate", can be the learner's own words. */
const MIN_PROMPT_ECHO_LENGTH = 18;

/** Credits that models trained on subtitles return for silence. A learner's sentence about subtitles matches none. */
const SUBTITLE_CREDIT_PATTERNS = [
  /amara\.org/i,
  /^\W*sous-titrage\b/i,
  /^\W*sous-titr(es|é) (réalisés? |faits? )?par\b/i,
  /^\W*(subtitles|captions|transcribed) by\b/i,
  /^\W*merci d['’]avoir regardé( cette vidéo| la vidéo)?\W*$/i,
  /^\W*(thanks|thank you) for watching\W*$/i,
  /^\W*(abonnez-vous|n['’]oubliez pas de vous abonner)\W*$/i,
];

/** Such as "[Musique]" or "(silence)". */
const SOUND_LABEL_PATTERN = /^[[(*][^\])*]*[\])*]\W*$/;

function isPromptEcho(transcript: string, prompt: string): boolean {
  const normalizedTranscript = normalizeForSearch(transcript);
  return (
    normalizedTranscript.length >= MIN_PROMPT_ECHO_LENGTH && normalizeForSearch(prompt).includes(normalizedTranscript)
  );
}

function isSpeech(transcript: string, prompt: string): boolean {
  return (
    hasLetterOrDigit(transcript) &&
    !SOUND_LABEL_PATTERN.test(transcript) &&
    !SUBTITLE_CREDIT_PATTERNS.some((pattern) => pattern.test(transcript)) &&
    !isPromptEcho(transcript, prompt)
  );
}

/** Returns the sanitized transcript, or "" for silence and for text that the service invented. */
export async function transcribeSpeech(transcriber: Transcriber, request: TranscriptionRequest): Promise<string> {
  const transcript = sanitizeLine(await transcriber.transcribeAudio(request));
  return isSpeech(transcript, TRANSCRIPTION_PROMPTS[request.purpose]) ? transcript : "";
}
