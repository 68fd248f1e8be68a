import type { CaptionLineRow } from "@/server/db/schema/calls";
import type { Fix } from "@/shared/api/call-summary";
import { normalizePhrase } from "@/shared/normalize-text";

export type CallLine = Pick<CaptionLineRow, "speaker" | "fr" | "language" | "turnDurationMs" | "fix">;

export function isLearnerLine(line: CallLine): boolean {
  return line.speaker === "user";
}

export function isFrenchLearnerLine(line: CallLine): boolean {
  return isLearnerLine(line) && line.language === "fr";
}

export function sumTurnDurationMs(lines: CallLine[]): number {
  return lines.reduce((totalMs, line) => totalMs + line.turnDurationMs, 0);
}

/** Lists the fixes of `lines` in order. A repeated error is listed once. */
export function listDistinctFixes(lines: CallLine[]): Fix[] {
  const fixByError = new Map<string, Fix>();
  for (const { fix } of lines) {
    if (fix && !fixByError.has(normalizePhrase(fix.said))) {
      fixByError.set(normalizePhrase(fix.said), fix);
    }
  }
  return [...fixByError.values()];
}
