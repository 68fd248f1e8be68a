import { type ReactElement, type ReactNode, useEffect, useState } from "react";
import { useStore } from "zustand";

import { ACCOUNT_QUERY_KEY } from "@/hooks/account-queries";
import { useLearner } from "@/hooks/use-learner";
import { useServices } from "@/hooks/use-services";
import { useToast } from "@/hooks/use-toast";

import { cacheMessages } from "./message-queries";
import { createOutbox, type Outbox } from "./outbox/outbox";
import { isRefusedForPlan } from "./outbox/outbox-entry";
import { OutboxContext } from "./outbox/use-outbox";
import { usePendingReply } from "./use-pending-reply";

/** Reloads the account when a message is refused for lack of a plan, and sends it again once there is one. */
function usePlanRetry(outbox: Outbox): void {
  const { queryClient } = useServices();
  const hasPlan = useLearner().entitlement.active;
  const hasRefusal = useStore(outbox.store, (entries) => entries.some(isRefusedForPlan));
  useEffect(() => {
    if (hasRefusal) {
      void queryClient.invalidateQueries({ queryKey: ACCOUNT_QUERY_KEY });
    }
  }, [hasRefusal, queryClient]);
  useEffect(() => {
    if (hasPlan) {
      void outbox.retryMessages(isRefusedForPlan);
    }
  }, [hasPlan, outbox]);
}

/** Sends the outbox and receives replies behind every screen. */
export function MessagesProvider({ children }: { children: ReactNode }): ReactElement {
  const services = useServices();
  const showToast = useToast();
  const [outbox] = useState(() =>
    createOutbox(services, {
      onSent: (message) => cacheMessages(services.queryClient, [message]),
      onStorageError: () => showToast("We couldn’t save your unsent messages on this phone."),
    }),
  );
  useEffect(() => outbox.startSending(), [outbox]);
  usePlanRetry(outbox);
  usePendingReply();
  return <OutboxContext value={outbox}>{children}</OutboxContext>;
}
