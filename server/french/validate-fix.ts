import type { Fix } from "@/shared/api/call-summary";
import { findPhrase } from "@/shared/find-phrase";
import { normalizePhrase } from "@/shared/normalize-text";

import { areHomophones } from "./compare-sounds";

/**
 * Whether the model's fix corrects something that the learner really said or typed. In speech, a fix that sounds
 * the same as the original corrects only the transcriber's spelling.
 */
export function isValidFix({ said, better }: Fix, learnerText: string, isSpoken: boolean): boolean {
  const normalizedBetter = normalizePhrase(better);
  if (!findPhrase(learnerText, said) || normalizedBetter === "" || normalizedBetter === normalizePhrase(said)) {
    return false;
  }
  return !isSpoken || !areHomophones(said, better);
}
