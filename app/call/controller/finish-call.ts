import type { Call, CallDetails } from "@/shared/api/calls";

import { type PendingCallEnd, requestCallEnd } from "../call-end-request";
import type { CallDependencies } from "./call-dependencies";
import { buildLocalDetails } from "../state/build-local-details";
import type { CallPhase, EndCause } from "../state/call-state";
import { selectHasTutorSpoken, selectLastPlayedSeq } from "../state/selectors";

const UNANSWERED_PHASE_BY_CAUSE: Record<EndCause, CallPhase> = {
  normal: { status: "cancelled" },
  network_loss: { status: "refused", refusal: { cause: "offline" } },
  cut_short: { status: "refused", refusal: { cause: "tutor_unavailable" } },
  failed: { status: "refused", refusal: { cause: "tutor_unavailable" } },
};

/** Reports the end to the server, or saves it to be sent later, and moves the call to its last phase. */
export async function finishCall(
  {
    api,
    goalPoints,
    savePendingCallEnd,
    store,
  }: CallDependencies<"api" | "goalPoints" | "savePendingCallEnd" | "store">,
  { call, cause }: { call: Call; cause: EndCause },
): Promise<void> {
  const callEnd: PendingCallEnd = {
    callId: call.id,
    reason: cause === "normal" ? "user_request" : "network_loss",
    lastPlayedSeq: selectLastPlayedSeq(store.getState()),
  };
  const endedAtMs = Date.now();

  function finishOffline(): CallDetails {
    void savePendingCallEnd(callEnd);
    return buildLocalDetails(store.getState(), { call, cause, goalPoints, endedAtMs });
  }

  if (!selectHasTutorSpoken(store.getState())) {
    store.dispatch({ type: "phase_changed", phase: UNANSWERED_PHASE_BY_CAUSE[cause] });
    await savePendingCallEnd(callEnd);
    return;
  }
  const details = cause === "network_loss" ? finishOffline() : await requestCallEnd(api, callEnd).catch(finishOffline);
  store.dispatch({ type: "phase_changed", phase: { status: "finished", details } });
}
