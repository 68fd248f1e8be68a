import type { ReactElement } from "react";

import { TextFieldSheet } from "@/components/text-field-sheet";
import { useUpdateAccount } from "@/hooks/account-queries";
import { useLearner } from "@/hooks/use-learner";
import { displayNameSchema } from "@/shared/api/fields";

type NameSheetProps = { name: string; onChangeName(name: string): void; onSaved(): void; onClose(): void };

export function NameSheet({ name, onChangeName, onSaved, onClose }: NameSheetProps): ReactElement {
  const { tutor } = useLearner();
  const accountUpdate = useUpdateAccount();
  return (
    <TextFieldSheet
      title="Your name"
      label={`What should ${tutor.name} call you?`}
      schema={displayNameSchema}
      value={name}
      onChangeText={onChangeName}
      autoComplete="given-name"
      autoCapitalize="words"
      autoCorrect={false}
      isSaving={accountUpdate.isPending}
      saveError={accountUpdate.error}
      onSubmit={(displayName) => accountUpdate.mutate({ displayName }, { onSuccess: onSaved })}
      onClose={onClose}
    />
  );
}
