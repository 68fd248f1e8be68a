import { type ReactElement, useState } from "react";

import { Button } from "@/components/button";
import { ErrorBanner } from "@/components/error-banner";
import { Sheet } from "@/components/sheet";
import { TextField } from "@/components/text-field";
import { useUpdateAccount } from "@/hooks/account-queries";
import { reasonSchema } from "@/shared/api/fields";

import { useStartNewGoal } from "./use-start-new-goal";

const REWORDING_TEXT = {
  title: "Edit your goal",
  label: "Why do you want to speak French?",
  hint: "You keep your stars. The milestones ahead are rewritten to match.",
  action: "Save",
};

const NEW_GOAL_TEXT = {
  title: "Your next goal",
  label: "What do you want French for next?",
  hint: "You get ten new milestones and five new stars to earn. Your level and phrasebook carry over.",
  action: "Start this goal",
};

type ReasonSheetProps = {
  /** Replaces a five-star goal instead of rewording the current one. */
  isNewGoal: boolean;
  reason: string;
  onChangeReason(reason: string): void;
  onSaved(): void;
  onClose(): void;
};

export function ReasonSheet({ isNewGoal, reason, onChangeReason, onSaved, onClose }: ReasonSheetProps): ReactElement {
  const accountUpdate = useUpdateAccount();
  const newGoal = useStartNewGoal();
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const mutation = isNewGoal ? newGoal : accountUpdate;
  const text = isNewGoal ? NEW_GOAL_TEXT : REWORDING_TEXT;
  const parsedReason = reasonSchema.safeParse(reason);

  function saveReason(): void {
    setHasSubmitted(true);
    if (parsedReason.success && !mutation.isPending) {
      mutation.mutate({ reason: parsedReason.data }, { onSuccess: onSaved });
    }
  }

  const footer = <Button label={text.action} onPress={saveReason} isBusy={mutation.isPending} />;
  return (
    <Sheet title={text.title} onClose={onClose} footer={footer}>
      <TextField
        label={text.label}
        hint={text.hint}
        value={reason}
        onChangeText={onChangeReason}
        onSubmitEditing={saveReason}
        errorMessage={hasSubmitted ? parsedReason.error?.issues[0]?.message : undefined}
        placeholder="Spend a summer in Marseille"
        enterKeyHint="done"
        submitBehavior="submit"
        multiline
        autoFocus
      />
      <ErrorBanner error={mutation.error} />
    </Sheet>
  );
}
