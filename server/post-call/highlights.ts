import type { CallRow } from "@/server/db/schema/calls";
import { TUTORS } from "@/shared/characters";
import { SECONDS_PER_MINUTE } from "@/shared/durations";
import { formatCount } from "@/shared/format-count";
import { calculateCallPoints } from "@/shared/goal-progress";
import { normalizePhrase } from "@/shared/normalize-text";

import { type CallLine, isFrenchLearnerLine, isLearnerLine, listDistinctFixes } from "./call-statistics";

const MIN_HIGHLIGHTS = 3;
const MAX_HIGHLIGHTS = 5;
/** With fewer learner turns there is too little to praise, and a model would exaggerate. */
const MIN_TURNS_FOR_MODEL_HIGHLIGHTS = 3;

type CallFields = Pick<CallRow, "origin" | "tutorPersonaId" | "durationSec">;

function countDistinctWords(lines: CallLine[]): number {
  return new Set(lines.flatMap((line) => normalizePhrase(line.fr).split(" ")).filter(Boolean)).size;
}

function formatCallLength(durationSec: number): string {
  const minuteCount = Math.floor(durationSec / SECONDS_PER_MINUTE);
  return minuteCount === 0 ? formatCount(durationSec, "second") : formatCount(minuteCount, "minute");
}

/** Lists facts computed from the call, the most specific first. The last three apply to every call. */
function listCallFacts({ origin, tutorPersonaId, durationSec }: CallFields, lines: CallLine[]): string[] {
  const tutorName = TUTORS[tutorPersonaId].name;
  const frenchLines = lines.filter(isFrenchLearnerLine);
  const wordCount = countDistinctWords(frenchLines);
  const questionCount = frenchLines.filter((line) => line.fr.endsWith("?")).length;
  const heardCount = lines.filter((line) => line.speaker === "tutor" && line.language === "fr").length;
  const points = calculateCallPoints(listDistinctFixes(lines).length);
  return [
    wordCount > 1 && `Used ${wordCount} different words in French`,
    questionCount > 0 && `Asked ${formatCount(questionCount, "question")} in French`,
    heardCount > 0 && `Listened to ${formatCount(heardCount, "sentence")} in French`,
    origin === "scheduled" ? `Picked up when ${tutorName} called` : `Made time to call ${tutorName}`,
    `Earned ${points} points toward your goal`,
    `Stayed on the line for ${durationSec > 0 ? formatCallLength(durationSec) : "a moment"}`,
  ].filter((fact) => fact !== false);
}

/** Returns 3 to 5 highlights: the model's, unless the call was very short, followed by as many facts as needed. */
export function selectHighlights(call: CallFields, lines: CallLine[], modelHighlights: string[]): string[] {
  const hasTooFewTurns = lines.filter(isLearnerLine).length < MIN_TURNS_FOR_MODEL_HIGHLIGHTS;
  const highlights = new Set(hasTooFewTurns ? [] : modelHighlights);
  for (const fact of listCallFacts(call, lines)) {
    if (highlights.size < MIN_HIGHLIGHTS) {
      highlights.add(fact);
    }
  }
  return [...highlights].slice(0, MAX_HIGHLIGHTS);
}
