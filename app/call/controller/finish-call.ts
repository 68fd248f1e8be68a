import { onlineManager } from "@tanstack/react-query";

import type { Call, CallDetails } from "@/shared/api/calls";

import { type PendingCallEnd, requestCallEnd } from "../call-end-request";
import type { CallDependencies } from "./call-dependencies";
import { buildLocalDetails } from "../state/build-local-details";
import type { CallPhase, EndCause } from "../state/call-state";
import { selectHasTutorSpoken, selectLastPlayedSeq } from "../state/selectors";

function getUnansweredPhase(cause: EndCause): CallPhase {
  if (cause === "normal") {
    return { status: "cancelled" };
  }
  // A refused socket also ends as `network_loss`, so the cause does not show whether the app is offline.
  return { status: "refused", refusal: { cause: onlineManager.isOnline() ? "tutor_unavailable" : "offline" } };
}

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
    store.dispatch({ type: "phase_changed", phase: getUnansweredPhase(cause) });
    await savePendingCallEnd(callEnd);
    return;
  }
  const details = cause === "network_loss" ? finishOffline() : await requestCallEnd(api, callEnd).catch(finishOffline);
  store.dispatch({ type: "phase_changed", phase: { status: "finished", details } });
}
