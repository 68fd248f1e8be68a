import type { ReactElement } from "react";

import type { PartialProfile, QuestionId } from "@/shared/api/onboarding";

import type { Interview } from "../use-interview";
import { ChoiceList } from "./choice-list";
import { InterestPicker } from "./interest-picker";

type AnswerControlsProps = { questionId: QuestionId; answers: PartialProfile; interview: Interview };

/** What can be tapped to answer the open question. */
export function AnswerControls({ questionId, answers, interview }: AnswerControlsProps): ReactElement | null {
  switch (questionId) {
    case "displayName":
      return null;
    case "interests":
      return (
        <InterestPicker
          selectedInterests={answers.interests ?? []}
          onChange={interview.selectInterests}
          onConfirm={interview.confirmInterests}
        />
      );
    default:
      return <ChoiceList questionId={questionId} answers={answers} onChoose={interview.acceptAnswer} />;
  }
}
