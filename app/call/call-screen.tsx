import { type ReactElement, useState } from "react";
import { useStore } from "zustand";

import type { ScreenProps } from "@/lib/routes";

import { CallContext } from "./call-context";
import { LiveCall } from "./live-call";
import { RefusedCall } from "./refused-call";
import { useCallExit } from "./use-call-exit";
import { useNewCall } from "./use-new-call";

function CallAttempt({ ringingCallId, onRetry }: { ringingCallId?: string; onRetry(): void }): ReactElement {
  const controller = useNewCall(ringingCallId);
  const phase = useStore(controller.store, (state) => state.phase);
  useCallExit(phase);

  if (phase.status === "refused") {
    return <RefusedCall refusal={phase.refusal} onRetry={onRetry} />;
  }
  return (
    <CallContext value={controller}>
      <LiveCall />
    </CallContext>
  );
}

/** Open it only after the microphone permission has been granted, as `useStartCall` does. */
export function CallScreen({ route }: ScreenProps<"Call">): ReactElement {
  const [retryCount, setRetryCount] = useState(0);
  // A ring can be accepted only once, so a retry places a new call.
  return (
    <CallAttempt
      key={retryCount}
      ringingCallId={retryCount === 0 ? route.params.ringingCallId : undefined}
      onRetry={() => setRetryCount(retryCount + 1)}
    />
  );
}
