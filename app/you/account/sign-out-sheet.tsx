import type { ReactElement } from "react";

import type { OutboxEntry } from "@/app/messages/outbox/outbox-entry";
import { useUnsentMessages } from "@/app/messages/outbox/use-outbox";
import { Banner } from "@/components/banner";
import { ConfirmSheet } from "@/components/confirm-sheet";
import { useLearner } from "@/hooks/use-learner";
import { formatCount } from "@/shared/format-count";

import { useSignOut } from "./account-lifecycle-queries";

const ATTACHMENT_LABELS = { photo: "Photo", voice: "Voice note" };

/** "On part samedi !", "Voice note" or "Photo: Mon chat" */
function describeUnsentMessage({ text, media }: OutboxEntry): string {
  return [media && ATTACHMENT_LABELS[media.attachment.kind], text].filter(Boolean).join(": ");
}

export function SignOutSheet({ onClose }: { onClose(): void }): ReactElement {
  const { tutor } = useLearner();
  const unsentMessages = useUnsentMessages();
  const signOut = useSignOut();
  return (
    <ConfirmSheet
      title="Sign out?"
      description={`${tutor.name} will stop ringing this phone. Your calls and progress stay in your account.`}
      confirmLabel="Sign out"
      onConfirm={() => signOut.mutate()}
      onClose={onClose}
      isBusy={signOut.isPending}
      error={signOut.error}
    >
      {unsentMessages.length > 0 && (
        <Banner
          tone="warning"
          title={`${formatCount(unsentMessages.length, "unsent message")} will be lost`}
          description={unsentMessages.map((message) => `• ${describeUnsentMessage(message)}`).join("\n")}
        />
      )}
    </ConfirmSheet>
  );
}
