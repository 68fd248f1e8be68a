import type { Level, Pace } from "./learner";

type LevelRules = {
  endOfTurnTimeoutMs: number;
  speechSpeed: number;
  maxWordsPerSentence: number;
  maxSentencesPerTurn: number;
};

export const LEVEL_RULES: Record<Level, LevelRules> = {
  A0: { endOfTurnTimeoutMs: 2_000, speechSpeed: 0.8, maxWordsPerSentence: 5, maxSentencesPerTurn: 2 },
  A1: { endOfTurnTimeoutMs: 1_800, speechSpeed: 0.85, maxWordsPerSentence: 8, maxSentencesPerTurn: 2 },
  A2: { endOfTurnTimeoutMs: 1_500, speechSpeed: 0.9, maxWordsPerSentence: 12, maxSentencesPerTurn: 2 },
  B1: { endOfTurnTimeoutMs: 1_200, speechSpeed: 1, maxWordsPerSentence: 16, maxSentencesPerTurn: 3 },
  B2: { endOfTurnTimeoutMs: 1_200, speechSpeed: 1.05, maxWordsPerSentence: 22, maxSentencesPerTurn: 3 },
};

const TIMEOUT_FACTOR_BY_PACE: Record<Pace, number> = { slow: 1.25, normal: 1, fast: 0.85 };
const SLOWER_SPEED_FACTOR = 0.8;

export function calculateEndOfTurnTimeoutMs(level: Level, pace: Pace): number {
  return Math.round(LEVEL_RULES[level].endOfTurnTimeoutMs * TIMEOUT_FACTOR_BY_PACE[pace]);
}

export function calculateSpeechSpeed(level: Level, isSlower: boolean): number {
  const speed = LEVEL_RULES[level].speechSpeed * (isSlower ? SLOWER_SPEED_FACTOR : 1);
  return Math.round(speed * 100) / 100;
}
