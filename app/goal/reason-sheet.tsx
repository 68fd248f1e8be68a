import type { ReactElement } from "react";

import { TextFieldSheet } from "@/components/text-field-sheet";
import { useUpdateAccount } from "@/hooks/account-queries";
import { reasonSchema } from "@/shared/api/fields";

import { useStartNewGoal } from "./use-start-new-goal";

const EDIT_GOAL_TEXT = {
  title: "Edit your goal",
  label: "Why do you want to speak French?",
  hint: "You keep your stars. The milestones ahead are rewritten to match.",
  submitLabel: "Save",
};

const NEW_GOAL_TEXT = {
  title: "Your next goal",
  label: "What do you want French for next?",
  hint: "You get ten new milestones and five new stars to earn. Your level and phrasebook carry over.",
  submitLabel: "Start this goal",
};

type ReasonSheetProps = {
  /** Replaces a five-star goal instead of editing the current one. */
  isNewGoal: boolean;
  reason: string;
  onChangeReason(reason: string): void;
  onSaved(): void;
  onClose(): void;
};

export function ReasonSheet({ isNewGoal, reason, onChangeReason, onSaved, onClose }: ReasonSheetProps): ReactElement {
  const accountUpdate = useUpdateAccount();
  const goalCreation = useStartNewGoal();
  const mutation = isNewGoal ? goalCreation : accountUpdate;
  return (
    <TextFieldSheet
      {...(isNewGoal ? NEW_GOAL_TEXT : EDIT_GOAL_TEXT)}
      schema={reasonSchema}
      value={reason}
      onChangeText={onChangeReason}
      placeholder="Spend a summer in Marseille"
      submitBehavior="submit"
      multiline
      isSaving={mutation.isPending}
      saveError={mutation.error}
      onSubmit={(parsedReason) => mutation.mutate({ reason: parsedReason }, { onSuccess: onSaved })}
      onClose={onClose}
    />
  );
}
