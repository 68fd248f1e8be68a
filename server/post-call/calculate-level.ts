import { MINUTE_MS } from "@/shared/durations";
import { type Level, levelSchema } from "@/shared/learner";

import { type CallLine, isFrenchLearnerLine, listDistinctFixes, sumTurnDurationMs } from "./call-statistics";

const MIN_FRENCH_SPEECH_MS = MINUTE_MS;
const MIN_FIXES_PER_MINUTE = 0.3;
const MAX_FIXES_PER_MINUTE = 1.5;

function shiftLevel(level: Level, stepCount: number): Level {
  return levelSchema.options[levelSchema.options.indexOf(level) + stepCount] ?? level;
}

/** Returns the level after the calls that `lines` are from. Only spoken French counts, for both time and fixes. */
export function calculateLevel(level: Level, lines: CallLine[]): Level {
  const spokenFrenchLines = lines.filter((line) => isFrenchLearnerLine(line) && line.turnDurationMs > 0);
  const speechMs = sumTurnDurationMs(spokenFrenchLines);
  if (speechMs < MIN_FRENCH_SPEECH_MS) {
    return level;
  }
  const fixesPerMinute = (listDistinctFixes(spokenFrenchLines).length * MINUTE_MS) / speechMs;
  if (fixesPerMinute > MAX_FIXES_PER_MINUTE) {
    return shiftLevel(level, -1);
  }
  return fixesPerMinute < MIN_FIXES_PER_MINUTE ? shiftLevel(level, 1) : level;
}
