import type { PracticeResult } from "@/shared/api/practice";

const MIN_GOOD_SCORE = 70;
const SURROUNDING_PUNCTUATION = /^[«“"(]+|[.,!?;:…»”")]+$/g;

/** `missedWord`, when present, completes the sentence that `message` begins. */
type PracticeFeedback = { message: string; missedWord?: string };

export function isGoodScore(score: number): boolean {
  return score >= MIN_GOOD_SCORE;
}

export function getPracticeFeedback({ score, wordResults, hasSpeech }: PracticeResult): PracticeFeedback {
  if (!hasSpeech) {
    return { message: "We didn’t hear anything. Try a little louder." };
  }
  if (score === 100) {
    return { message: "Perfect! Every word matched." };
  }
  const missedWord = wordResults.find(({ isMatch }) => !isMatch)?.word.replace(SURROUNDING_PUNCTUATION, "");
  if (!missedWord) {
    return { message: "Every word is there. Now try it with nothing extra." };
  }
  return { message: `${isGoodScore(score) ? "So close!" : "Keep going!"} Listen again to`, missedWord };
}
