import { z } from "zod";

import type { StoredValue } from "@/hooks/use-stored-value";
import { type PartialProfile, partialProfileSchema, type QuestionId, questionIdSchema } from "@/shared/api/onboarding";

export const QUESTION_IDS = questionIdSchema.options;

const draftSchema = z.object({
  answers: partialProfileSchema,
  /** The open question. Null when every question is answered. */
  questionId: questionIdSchema.nullable(),
  /** The host's reply to the previous answer. */
  acknowledgement: z.string().nullable(),
});
export type OnboardingDraft = z.infer<typeof draftSchema>;

export type AcceptedAnswer = { value: PartialProfile; reply: string };

export const ONBOARDING_DRAFT: StoredValue<OnboardingDraft> = {
  key: "onboarding-draft",
  schema: draftSchema,
  defaultValue: { answers: {}, questionId: "displayName", acknowledgement: null },
};

/** Stores the answer and opens the first unanswered question, so changing one answer repeats no other. */
export function applyAnswer(draft: OnboardingDraft, { value, reply }: AcceptedAnswer): OnboardingDraft {
  const answers = { ...draft.answers, ...value };
  const questionId = QUESTION_IDS.find((id) => answers[id] === undefined) ?? null;
  return { answers, questionId, acknowledgement: reply };
}

export function reopenQuestion(draft: OnboardingDraft, questionId: QuestionId): OnboardingDraft {
  return { ...draft, questionId, acknowledgement: null };
}

export function listEarlierQuestions({ questionId }: OnboardingDraft): QuestionId[] {
  return questionId === null ? QUESTION_IDS : QUESTION_IDS.slice(0, QUESTION_IDS.indexOf(questionId));
}
