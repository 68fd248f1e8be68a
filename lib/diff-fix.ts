import { type ArrayChange, diffArrays } from "diff";

import type { Fix } from "@/shared/api/call-summary";
import { normalizePhrase } from "@/shared/normalize-text";

export type FixSegment = { kind: "unchanged" | "removed" | "added"; text: string };

function getSegmentKind({ added, removed }: ArrayChange<string>): FixSegment["kind"] {
  if (added) {
    return "added";
  }
  return removed ? "removed" : "unchanged";
}

/** Splits a fix into runs of words, so that only the words that change are marked. */
export function diffFix({ said, better }: Fix): FixSegment[] {
  const changes = diffArrays(said.split(" "), better.split(" "), {
    comparator: (first, second) => normalizePhrase(first) === normalizePhrase(second),
  });
  return changes.map((change) => ({ kind: getSegmentKind(change), text: change.value.join(" ") }));
}

/** A fix can be written as a whole sentence. This removes the capital and final punctuation that `matchedText` lacks. */
export function adaptFixToText({ said, better }: Fix, matchedText: string): Fix {
  const isCapitalAdded =
    said.charAt(0) !== matchedText.charAt(0) && said.charAt(0).toLowerCase() === matchedText.charAt(0);
  const initial = isCapitalAdded ? better.charAt(0).toLowerCase() : better.charAt(0);
  return { said: matchedText, better: initial + better.slice(1).replace(/[\s.,!?…]+$/, "") };
}
