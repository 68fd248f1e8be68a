import type { TranscriptLine } from "@/server/memory/transcript";
import type { AnalysisInput, AnalysisOutput } from "@/server/post-call/analysis-prompt";
import { findPhrase } from "@/shared/find-phrase";
import { normalizeForSearch } from "@/shared/normalize-text";

import { findMemoryItems } from "./memory-rules";

type DuePhrase = AnalysisInput["duePhrases"][number];
type OutputReview = AnalysisOutput["phraseReviews"][number];

/** Patterns over `normalizeForSearch` of a learner line that needed no fix. */
const HIGHLIGHT_RULES = [
  { pattern: /\b(mon|ma) .*s'appelle\b/, text: "Introduced someone in your life" },
  { pattern: /\b(je suis allee?|j'ai (mange|fait|vu|visite|achete|fini))\b/, text: "Used the past tense correctly" },
  { pattern: /\bje voudrais\b/, text: "Asked politely with “je voudrais”" },
  { pattern: /\b(demain|(lun|mar|mercre|jeu|vendre|same)di|dimanche)\b/, text: "Said which day something happens" },
  { pattern: /\b(j'aime|j'adore|je prefere)\b/, text: "Talked about what you like" },
  { pattern: /\b(how do (i|you) say|comment (dit on|on dit))\b/, text: "Asked for a phrase you needed" },
  { pattern: /\b(ca va|je vais) (tres )?bien\b/, text: "Said how you’re doing in French" },
];

function findHighlights({ transcript }: AnalysisInput): AnalysisOutput["highlights"] {
  const correctLines = transcript.filter(({ speaker, fix }) => speaker === "learner" && !fix);
  return HIGHLIGHT_RULES.flatMap(({ pattern, text }) => {
    const matchingLine = correctLines.find((line) => pattern.test(normalizeForSearch(line.text)));
    return matchingLine ? { quote: matchingLine.text, text } : [];
  });
}

function reviewPhrase({ id, phrase }: DuePhrase, transcript: TranscriptLine[]): OutputReview {
  let wasHelped = false;
  for (const { speaker, text, fix, shownHint = "" } of transcript) {
    if (speaker === "tutor") {
      wasHelped ||= Boolean(findPhrase(text, phrase) ?? findPhrase(shownHint, phrase));
    } else if (findPhrase(text, phrase)) {
      return { id, quote: text, outcome: wasHelped ? "after_help" : "unaided" };
    } else if (fix && findPhrase(fix.better, phrase)) {
      return { id, quote: text, outcome: "incorrect" };
    }
  }
  return { id, quote: "", outcome: "not_tried" };
}

export function computeCallAnalysis(input: AnalysisInput): AnalysisOutput {
  const learnerLines = input.transcript.filter(({ speaker }) => speaker === "learner");
  return {
    highlights: findHighlights(input),
    phraseReviews: input.duePhrases.map((duePhrase) => reviewPhrase(duePhrase, input.transcript)),
    memoryItems: learnerLines.flatMap(({ text }) => findMemoryItems(text, input.date)),
  };
}
