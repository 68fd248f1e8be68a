import { describeError } from "@/lib/api/describe-error";
import { hasErrorCode, NetworkError, ServerError } from "@/lib/api/request-errors";
import { callResponseSchema, type StartCallRequest } from "@/shared/api/calls";

import type { CallDependencies } from "./call-dependencies";
import type { CallPhase, CallRefusal } from "../state/call-state";

type StartDependencies = CallDependencies<"api" | "savePendingCallEnd" | "store">;

function convertToRefusal(error: unknown): CallRefusal {
  const code = error instanceof ServerError ? error.code : undefined;
  switch (code) {
    case "limit_reached":
      return { cause: code, message: describeError(error) };
    case "call_in_progress":
    case "server_busy":
      return { cause: "busy", message: describeError(error) };
    default:
      return { cause: error instanceof NetworkError ? "offline" : "tutor_unavailable" };
  }
}

async function requestCall({ api }: StartDependencies, body: StartCallRequest): Promise<CallPhase> {
  try {
    const { call } = await api.requestJson("POST", "/calls", callResponseSchema, { body });
    return { status: "connecting", call };
  } catch (error) {
    if (hasErrorCode(error, "plan_required")) {
      return { status: "plan_required" };
    }
    if (body.ringingCallId && hasErrorCode(error, "ring_expired")) {
      return { status: "missed", callId: body.ringingCallId };
    }
    return { status: "refused", refusal: convertToRefusal(error) };
  }
}

export async function startCall(dependencies: StartDependencies, request: StartCallRequest): Promise<void> {
  const { savePendingCallEnd, store } = dependencies;
  store.dispatch({ type: "phase_changed", phase: { status: "starting" } });
  const phase = await requestCall(dependencies, request);
  if (store.getState().phase.status === "starting") {
    store.dispatch({ type: "phase_changed", phase });
  } else if (phase.status === "connecting") {
    // The learner hung up during the request.
    await savePendingCallEnd({ callId: phase.call.id, reason: "user_request" });
  }
}
