import type { PracticeResult } from "@/shared/api/practice";

import { findSoundDifferences } from "./compare-sounds";
import { pronouncePhrase, splitTokens } from "./pronounce-phrase";

const PERFECT_SCORE = 100;
const MAX_SCORE_WITH_ERROR = 85;

/** Scores how much of `targetPhrase` sounds the same in `transcript`, word by word. It does not grade the accent. */
export function scorePractice(targetPhrase: string, transcript: string): PracticeResult {
  const tokens = splitTokens(targetPhrase);
  const targetWords = pronouncePhrase(targetPhrase);
  const spokenWords = pronouncePhrase(transcript);
  if (spokenWords.length === 0) {
    return { score: 0, wordResults: tokens.map((word) => ({ word, isMatch: false })), hasSpeech: false };
  }

  const differences = findSoundDifferences(targetWords, spokenWords);
  const missedWords = differences.flatMap((difference) => difference.expectedWords);
  const missedTokenIndexes = new Set(missedWords.flatMap((word) => word.tokenIndexes));
  const matchRatio = (targetWords.length - missedWords.length) / Math.max(targetWords.length, spokenWords.length);
  return {
    score:
      differences.length === 0 ? PERFECT_SCORE : Math.min(MAX_SCORE_WITH_ERROR, Math.round(PERFECT_SCORE * matchRatio)),
    wordResults: tokens.map((word, index) => ({ word, isMatch: !missedTokenIndexes.has(index) })),
    hasSpeech: true,
  };
}
