import type { ReactElement } from "react";

import { AppText } from "@/components/app-text";
import { Card } from "@/components/card";
import { ConfirmSheet } from "@/components/confirm-sheet";
import { useLearner } from "@/hooks/use-learner";
import type { MemoryItem } from "@/shared/api/memory";

import { useDeleteMemoryItem } from "./memory-queries";

export function DeleteMemorySheet({ item, onClose }: { item: MemoryItem; onClose(): void }): ReactElement {
  const { tutor } = useLearner();
  const deletion = useDeleteMemoryItem();
  return (
    <ConfirmSheet
      title="Delete this note?"
      description={`${tutor.name} will forget it, unless you bring it up again.`}
      confirmLabel="Delete"
      cancelLabel="Keep it"
      isBusy={deletion.isPending}
      error={deletion.error}
      onConfirm={() => deletion.mutate(item.id, { onSuccess: onClose })}
      onClose={onClose}
    >
      <Card>
        <AppText variant="rowLabel">{item.text}</AppText>
      </Card>
    </ConfirmSheet>
  );
}
