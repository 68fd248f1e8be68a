import type { LearnerLineAnalysis, TutorSentence } from "@/server/call-replies/call-reply";
import type { Hint } from "@/shared/call-protocol";
import type { Level } from "@/shared/learner";
import { LEVEL_RULES } from "@/shared/level-rules";
import { hasLetterOrDigit } from "@/shared/normalize-text";

export type CheckedReply = { sentences: TutorSentence[]; hint: Hint; learnerLine: LearnerLineAnalysis | null };
export type TeachingRule = { name: string; isSatisfied(reply: CheckedReply): boolean };

export function getSpokenText({ sentences }: CheckedReply): string {
  return sentences.map((sentence) => sentence[sentence.language]).join(" ");
}

function countWords(text: string): number {
  return text.split(/\s+/).filter((token) => hasLetterOrDigit(token)).length;
}

/** The rules that apply to every reply at `level`. */
export function listGeneralRules(level: Level): TeachingRule[] {
  const { maxSentencesPerTurn, maxWordsPerSentence } = LEVEL_RULES[level];
  return [
    {
      name: `at most ${maxSentencesPerTurn} sentences`,
      isSatisfied: ({ sentences }) => sentences.length <= maxSentencesPerTurn,
    },
    {
      name: `at most ${maxWordsPerSentence} words a French sentence`,
      isSatisfied: ({ sentences }) =>
        sentences.every(({ language, fr }) => language === "en" || countWords(fr) <= maxWordsPerSentence),
    },
    { name: "ends with one question", isSatisfied: (reply) => /^[^?]*\?[\s»”"]*$/.test(getSpokenText(reply)) },
    {
      name: "translates each sentence",
      isSatisfied: ({ sentences }) => sentences.every(({ fr, en }) => fr !== "" && en !== ""),
    },
    { name: "offers a hint", isSatisfied: ({ hint }) => hint.fr !== "" && hint.en !== "" },
  ];
}

export function requireSpoken(name: string, pattern: RegExp): TeachingRule {
  return { name, isSatisfied: (reply) => pattern.test(getSpokenText(reply)) };
}

export function forbidSpoken(name: string, pattern: RegExp): TeachingRule {
  return { name, isSatisfied: (reply) => !pattern.test(getSpokenText(reply)) };
}

export function requireBoardEntry(name: string, pattern: RegExp): TeachingRule {
  return { name, isSatisfied: ({ sentences }) => sentences.some(({ board }) => board && pattern.test(board.phrase)) };
}

export function requireFix(pattern: RegExp): TeachingRule {
  return { name: "fixes the error", isSatisfied: ({ learnerLine }) => pattern.test(learnerLine?.fix?.better ?? "") };
}

export const NO_FIX_RULE: TeachingRule = { name: "gives no fix", isSatisfied: ({ learnerLine }) => !learnerLine?.fix };

export const FRENCH_ONLY_RULE: TeachingRule = {
  name: "speaks only French",
  isSatisfied: ({ sentences }) => sentences.every(({ language }) => language === "fr"),
};

export const ENGLISH_THEN_FRENCH_RULE: TeachingRule = {
  name: "explains in English, then gives the French",
  isSatisfied: ({ sentences }) => sentences[0]?.language === "en" && sentences.at(-1)?.language === "fr",
};
