import { type ReactElement, useState } from "react";

import { Button } from "@/components/button";
import { ErrorBanner } from "@/components/error-banner";
import { Sheet } from "@/components/sheet";
import { TextField } from "@/components/text-field";
import { useUpdateAccount } from "@/hooks/account-queries";
import { useLearner } from "@/hooks/use-learner";
import { displayNameSchema } from "@/shared/api/fields";

type NameSheetProps = { name: string; onChangeName(name: string): void; onSaved(): void; onClose(): void };

export function NameSheet({ name, onChangeName, onSaved, onClose }: NameSheetProps): ReactElement {
  const { tutor } = useLearner();
  const accountUpdate = useUpdateAccount();
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const parsedName = displayNameSchema.safeParse(name);

  function saveName(): void {
    setHasSubmitted(true);
    if (parsedName.success) {
      accountUpdate.mutate({ displayName: parsedName.data }, { onSuccess: onSaved });
    }
  }

  const footer = <Button label="Save" onPress={saveName} isBusy={accountUpdate.isPending} />;
  return (
    <Sheet title="Your name" onClose={onClose} footer={footer}>
      <TextField
        label={`What should ${tutor.name} call you?`}
        value={name}
        onChangeText={onChangeName}
        onSubmitEditing={saveName}
        errorMessage={hasSubmitted ? parsedName.error?.issues[0]?.message : undefined}
        autoComplete="given-name"
        autoCapitalize="words"
        autoCorrect={false}
        enterKeyHint="done"
        autoFocus
      />
      <ErrorBanner error={accountUpdate.error} />
    </Sheet>
  );
}
