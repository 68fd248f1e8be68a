import type { ReactElement, ReactNode } from "react";

import { AppText } from "./app-text";
import { Button } from "./button";
import { ErrorBanner } from "./error-banner";
import { Sheet } from "./sheet";

type ConfirmSheetProps = {
  title: string;
  description: string;
  confirmLabel: string;
  cancelLabel?: string;
  onConfirm(): void;
  onClose(): void;
  isBusy?: boolean;
  error?: Error | null;
  children?: ReactNode;
};

/** Asks before an action that cannot be undone. */
export function ConfirmSheet({
  title,
  description,
  confirmLabel,
  cancelLabel = "Cancel",
  onConfirm,
  onClose,
  isBusy,
  error = null,
  children,
}: ConfirmSheetProps): ReactElement {
  const footer = (
    <>
      <Button variant="destructive" label={confirmLabel} onPress={onConfirm} isBusy={isBusy} />
      <Button variant="text" label={cancelLabel} onPress={onClose} />
    </>
  );
  return (
    <Sheet title={title} onClose={onClose} footer={footer}>
      <AppText color="textSecondary">{description}</AppText>
      {children}
      <ErrorBanner error={error} />
    </Sheet>
  );
}
