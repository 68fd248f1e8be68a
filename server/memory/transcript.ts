import type { Fix } from "@/shared/api/call-summary";
import { normalizeForSearch } from "@/shared/normalize-text";

/** Models seldom copy exactly: they omit fillers, respell words and numbers, and join lines. */
const MIN_MATCHING_WORD_RATIO = 0.7;

/** A line of a call or a message, as the model receives it. */
export type TranscriptLine = {
  speaker: "tutor" | "learner";
  text: string;
  fix?: Fix;
  /** The suggested answer that the learner opened after this line. */
  shownHint?: string;
};

function splitWords(text: string): string[] {
  return normalizeForSearch(text).split(/[ ']/).filter(Boolean);
}

/** Counts the words of `sentence` in the line that has the most of them. */
function countMatchingWords(sentence: string, lines: TranscriptLine[]): number {
  const sentenceWords = splitWords(sentence);
  const matchCounts = lines.map(({ text }) => {
    const lineWords = new Set(splitWords(text));
    return sentenceWords.filter((word) => lineWords.has(word)).length;
  });
  return Math.max(0, ...matchCounts);
}

/** Whether the learner said `quote`. A claim of the model that fails this check is discarded. */
export function isLearnerQuote(transcript: TranscriptLine[], quote: string): boolean {
  const learnerLines = transcript.filter(({ speaker }) => speaker === "learner");
  const sentences = quote.split(/[.?!…/]/);
  const matchCount = sentences.reduce((total, sentence) => total + countMatchingWords(sentence, learnerLines), 0);
  return matchCount > 0 && matchCount >= splitWords(quote).length * MIN_MATCHING_WORD_RATIO;
}
