import { type ReactElement, useState } from "react";
import type { z } from "zod";

import { Button } from "./button";
import { ErrorBanner } from "./error-banner";
import { Sheet } from "./sheet";
import { TextField, type TextFieldProps } from "./text-field";

type TextFieldSheetProps = TextFieldProps & {
  title: string;
  /** Its first issue is shown beside the field after a submission. */
  schema: z.ZodType<string>;
  submitLabel?: string;
  isSaving: boolean;
  saveError: Error | null;
  onSubmit(parsedValue: string): void;
  onClose(): void;
};

/** A form with one field. The caller holds `value`, so that closing the sheet does not lose it. */
export function TextFieldSheet({
  title,
  schema,
  submitLabel = "Save",
  isSaving,
  saveError,
  onSubmit,
  onClose,
  ...fieldProps
}: TextFieldSheetProps): ReactElement {
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const parsedValue = schema.safeParse(fieldProps.value);

  function submitValue(): void {
    setHasSubmitted(true);
    if (parsedValue.success && !isSaving) {
      onSubmit(parsedValue.data);
    }
  }

  const footer = <Button label={submitLabel} onPress={submitValue} isBusy={isSaving} />;
  return (
    <Sheet title={title} onClose={onClose} footer={footer}>
      <TextField
        {...fieldProps}
        enterKeyHint="done"
        autoFocus
        onSubmitEditing={submitValue}
        errorMessage={hasSubmitted ? parsedValue.error?.issues[0]?.message : undefined}
      />
      <ErrorBanner error={saveError} />
    </Sheet>
  );
}
