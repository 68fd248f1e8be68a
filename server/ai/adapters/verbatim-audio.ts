import { diffArrays } from "diff";

import { AiError } from "@/server/ai/ai-error";
import type { SynthesisRequest } from "@/server/ai/speech-synthesizer";
import { spellNumbers } from "@/server/french/spell-numbers";
import type { Language } from "@/shared/api/calls";
import type { PcmAudio } from "@/shared/audio/pcm";
import { normalizeForSearch } from "@/shared/normalize-text";

import type { RealtimeSpeech } from "./realtime-response";

/** A correct reading can still be transcribed differently, such as a name. An answer shares fewer words. */
const MIN_WORD_OVERLAP_AFTER_RETRY = 0.5;

function splitWords(text: string, language: Language): string[] {
  return normalizeForSearch(language === "fr" ? spellNumbers(text.toLowerCase()) : text).split(" ");
}

/** Returns the share of words that `text` and `transcript` have in common and in order, from 0 to 1. */
function calculateWordOverlap({ text, language }: SynthesisRequest, { transcript }: RealtimeSpeech): number {
  const textWords = splitWords(text, language);
  const transcriptWords = splitWords(transcript, language);
  const commonWordCount = diffArrays(textWords, transcriptWords)
    .filter(({ added, removed }) => !added && !removed)
    .reduce((wordCount, { count }) => wordCount + count, 0);
  return (2 * commonWordCount) / (textWords.length + transcriptWords.length);
}

/** The model does not always read verbatim. A reading that differs is requested once more, and the closer one is used. */
export async function requestVerbatimAudio(
  request: SynthesisRequest,
  requestSpeech: () => Promise<RealtimeSpeech>,
): Promise<PcmAudio> {
  const firstReading = await requestSpeech();
  const firstOverlap = calculateWordOverlap(request, firstReading);
  if (firstOverlap === 1) {
    return firstReading.audio;
  }
  const secondReading = await requestSpeech();
  const maxOverlap = Math.max(firstOverlap, calculateWordOverlap(request, secondReading));
  if (maxOverlap < MIN_WORD_OVERLAP_AFTER_RETRY) {
    const message = `The model did not read the text: wordOverlap=${maxOverlap.toFixed(2)}`;
    throw new AiError("speech", message, { isRetryable: false });
  }
  return maxOverlap === firstOverlap ? firstReading.audio : secondReading.audio;
}
