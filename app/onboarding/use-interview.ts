import { useState } from "react";

import { type AnswerResponse, MAX_INTEREST_COUNT, type QuestionId } from "@/shared/api/onboarding";
import { deduplicateInterests } from "@/shared/onboarding-questions";

import { getEditableText, INTERESTS_REPLY } from "./answers/answer-choices";
import { type AcceptedAnswer, applyAnswer, type OnboardingDraft, reopenQuestion } from "./onboarding-draft";
import { type FreeformAnswer, useInterpretAnswer } from "./onboarding-queries";

export type Interview = {
  /** The answer that is being interpreted. */
  pendingAnswer: FreeformAnswer | undefined;
  unclearAnswer: AnswerResponse | undefined;
  error: Error | null;
  getTypedText(questionId: QuestionId): string;
  setTypedText(questionId: QuestionId, text: string): void;
  sendAnswer(answer: FreeformAnswer): void;
  acceptAnswer(answer: AcceptedAnswer): void;
  selectInterests(interests: string[]): void;
  confirmInterests(): void;
  changeAnswer(questionId: QuestionId): void;
};

function limitInterests(interests: string[]): string[] {
  return deduplicateInterests(interests).slice(0, MAX_INTEREST_COUNT);
}

/** The learner's actions on the draft. Unsent text is kept for each question, so going back loses none. */
export function useInterview(draft: OnboardingDraft, saveDraft: (draft: OnboardingDraft) => void): Interview {
  const [typedTexts, setTypedTexts] = useState<Partial<Record<QuestionId, string>>>({});
  const interpretation = useInterpretAnswer();
  const selectedInterests = draft.answers.interests ?? [];

  function getTypedText(questionId: QuestionId): string {
    return typedTexts[questionId] ?? getEditableText(questionId, draft.answers);
  }

  function setTypedText(questionId: QuestionId, text: string | undefined): void {
    setTypedTexts((texts) => ({ ...texts, [questionId]: text }));
  }

  function updateDraft(nextDraft: OnboardingDraft): void {
    // A tap overrides a pending interpretation: after `reset`, its `onSuccess` does not run.
    interpretation.reset();
    saveDraft(nextDraft);
  }

  function acceptAnswer(answer: AcceptedAnswer): void {
    updateDraft(applyAnswer(draft, answer));
  }

  function sendAnswer(answer: FreeformAnswer): void {
    interpretation.mutate(answer, {
      onSuccess: ({ value, reply }) => {
        if (value === null) {
          return;
        }
        const interests = value.interests && limitInterests([...selectedInterests, ...value.interests]);
        setTypedText(answer.questionId, undefined);
        acceptAnswer({ value: interests ? { interests } : value, reply });
      },
    });
  }

  function confirmInterests(): void {
    const text = getTypedText("interests");
    if (text.trim() === "") {
      acceptAnswer({ value: { interests: selectedInterests }, reply: INTERESTS_REPLY });
    } else {
      sendAnswer({ questionId: "interests", text });
    }
  }

  return {
    pendingAnswer: interpretation.isPending ? interpretation.variables : undefined,
    unclearAnswer: interpretation.data?.value === null ? interpretation.data : undefined,
    error: interpretation.error,
    getTypedText,
    setTypedText,
    sendAnswer,
    acceptAnswer,
    confirmInterests,
    selectInterests: (interests) =>
      updateDraft({ ...draft, answers: { ...draft.answers, interests: limitInterests(interests) } }),
    changeAnswer: (questionId) => updateDraft(reopenQuestion(draft, questionId)),
  };
}
