import type { Call, CallDetails } from "@/shared/api/calls";

import { type PendingCallEnd, requestCallEnd } from "../call-end-request";
import type { CallDependencies } from "./call-dependencies";
import { buildLocalDetails } from "../state/build-local-details";
import type { CallPhase, EndCause } from "../state/call-state";
import { selectHasTutorSpoken } from "../state/selectors";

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
  const hasTutorSpoken = selectHasTutorSpoken(store.getState());
  // Audio can be in transit at an early hang-up, and `user_request` would then use up a free call that was never heard.
  const reason = cause === "normal" && hasTutorSpoken ? "user_request" : "network_loss";
  const callEnd: PendingCallEnd = { callId: call.id, reason };

  function finishOffline(): CallDetails {
    void savePendingCallEnd(callEnd);
    return buildLocalDetails(store.getState(), { call, cause, goalPoints, nowMs: Date.now() });
  }

  if (!hasTutorSpoken) {
    store.dispatch({ type: "phase_changed", phase: UNANSWERED_PHASE_BY_CAUSE[cause] });
    await savePendingCallEnd(callEnd);
    return;
  }
  const details = cause === "network_loss" ? finishOffline() : await requestCallEnd(api, callEnd).catch(finishOffline);
  store.dispatch({ type: "phase_changed", phase: { status: "finished", details } });
}
