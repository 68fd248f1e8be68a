import { useMutation } from "@tanstack/react-query";
import { useEffect } from "react";

import { cacheFinishedCall } from "@/hooks/call-queries";
import { useServices } from "@/hooks/use-services";
import { useStoredValue } from "@/hooks/use-stored-value";
import { hasErrorCode, NetworkError, ServerError } from "@/lib/api/request-errors";

import { PENDING_CALL_END, type PendingCallEnd, requestCallEnd } from "./call-end-request";

function isRetryable(error: Error): boolean {
  return error instanceof NetworkError || (error instanceof ServerError && error.status >= 500);
}

/** Sends the end of a call that the server has not been told about, until it arrives. It resumes after a restart. */
export function usePendingCallEnd(): void {
  const { api, queryClient } = useServices();
  const [pendingEnd, setPendingEnd] = useStoredValue(PENDING_CALL_END);
  const { mutate: sendCallEnd } = useMutation({
    mutationFn: (callEnd: PendingCallEnd) => requestCallEnd(api, callEnd),
    networkMode: "online",
    retry: (_failureCount, error) => isRetryable(error),
  });

  useEffect(() => {
    if (!pendingEnd) {
      return;
    }
    sendCallEnd(pendingEnd, {
      onSettled(details, error) {
        // After a 401 the request is sent again when the learner has signed in.
        if (!hasErrorCode(error, "unauthorized")) {
          void setPendingEnd(null);
        }
        if (details?.summary) {
          cacheFinishedCall(queryClient, details);
        }
      },
    });
  }, [pendingEnd, queryClient, sendCallEnd, setPendingEnd]);
}
