import { HOST } from "@/shared/characters";
import { QUESTION_TEXTS } from "@/shared/onboarding-questions";

import type { OnboardingDraft } from "../onboarding-draft";
import type { Interview } from "../use-interview";

/** `remark` precedes the question: the host's introduction, or her reply to the previous answer. */
export type HostLines = { remark: string | null; question: string };

const INTRODUCTION = `Bonjour, I’m ${HOST.name}! Six quick questions, and I’ll find the right tutor for you.`;
const CONCLUSION = "I know exactly who you should meet.";

export function getHostLines({ questionId, acknowledgement }: OnboardingDraft): HostLines {
  return {
    remark: questionId === "displayName" ? INTRODUCTION : acknowledgement,
    question: questionId === null ? CONCLUSION : QUESTION_TEXTS[questionId],
  };
}

/** Returns what the host says aloud, or undefined while she is silent. */
export function getSpokenText(
  draft: OnboardingDraft,
  { pendingAnswer, unclearAnswer, error }: Interview,
): string | undefined {
  if (pendingAnswer || error) {
    return undefined;
  }
  if (unclearAnswer) {
    return unclearAnswer.reply;
  }
  const { remark, question } = getHostLines(draft);
  return remark === null ? question : `${remark} ${question}`;
}
