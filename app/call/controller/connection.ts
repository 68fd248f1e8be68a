import { runOnAbort } from "@/lib/abort-signals";
import type { CallConnection } from "@/lib/services/call-connection";
import { callDetailsSchema } from "@/shared/api/calls";
import { HEARTBEAT_INTERVAL_MS, RECONNECTION_TIMEOUT_MS } from "@/shared/call-protocol";

import type { CallDependencies } from "./call-dependencies";
import { startInterval, startTimeout } from "./timers";
import type { CallAction } from "../state/reduce-call";
import { selectLastPlayedSeq, selectOpenCall } from "../state/selectors";

/** The server answers every heartbeat, so a socket without a message for this long is disconnected. */
const INACTIVITY_TIMEOUT_MS = 5_000;
const CHECK_INTERVAL_MS = 1_000;

/** Sends on whichever socket is current. */
export type CallSender = Pick<CallConnection, "sendEvent" | "sendAudio">;

function reloadHistory({ api, store }: CallDependencies<"api" | "store">, callId: string): void {
  api.requestJson("GET", `/calls/${callId}`, callDetailsSchema).then(
    (details) => store.dispatch({ type: "history_loaded", details }),
    // The call continues with the captions that it has. The summary loads all of them.
    () => {},
  );
}

/** Keeps a socket open for as long as the call is. Its timers run only in the foreground. */
export function maintainConnection(
  dependencies: CallDependencies<"api" | "openCallConnection" | "session" | "store">,
): CallSender {
  const { openCallConnection, session, store } = dependencies;
  let connection: CallConnection | undefined;
  let lastActivityAtMs = 0;

  function closeConnection(): void {
    connection?.close();
    connection = undefined;
    store.dispatch({ type: "connection_lost" });
  }

  function handleMessage(action: CallAction): void {
    lastActivityAtMs = Date.now();
    store.dispatch(action);
  }

  function openConnection(callId: string, token: string): void {
    lastActivityAtMs = Date.now();
    connection = openCallConnection(callId, {
      onOpen: () =>
        connection?.sendEvent({ type: "authenticate", token, lastPlayedSeq: selectLastPlayedSeq(store.getState()) }),
      onEvent(event) {
        if (event.type === "ready" && store.getState().phase.status === "reconnecting") {
          reloadHistory(dependencies, callId);
        }
        handleMessage({ type: "event_received", event, nowMs: Date.now() });
      },
      onAudio: (wav) => handleMessage({ type: "audio_received", wav }),
      onClose: closeConnection,
    });
  }

  function ensureConnection(callId: string): void {
    if (connection && Date.now() - lastActivityAtMs >= INACTIVITY_TIMEOUT_MS) {
      closeConnection();
    }
    const { token } = session.store.getState();
    if (!connection && token !== null) {
      openConnection(callId, token);
    }
  }

  store.runWhile(selectOpenCall, (signal) => runOnAbort(signal, closeConnection));
  store.runWhile(
    (state) => !state.isInBackground && selectOpenCall(state),
    (signal, call) => {
      lastActivityAtMs = Date.now();
      ensureConnection(call.id);
      startInterval(CHECK_INTERVAL_MS, signal, () => ensureConnection(call.id));
      startInterval(HEARTBEAT_INTERVAL_MS, signal, () => connection?.sendEvent({ type: "heartbeat" }));
    },
  );
  store.runWhile(
    (state) => !state.isInBackground && state.phase.status === "reconnecting",
    (signal) => {
      // A silent outage is detected late, so it counts from the first heartbeat that had no answer.
      const outageMs = Math.max(0, Date.now() - lastActivityAtMs - HEARTBEAT_INTERVAL_MS);
      const remainingMs = RECONNECTION_TIMEOUT_MS - outageMs;
      startTimeout(remainingMs, signal, () => store.dispatch({ type: "reconnection_timed_out" }));
    },
  );

  return {
    sendEvent: (event) => connection?.sendEvent(event),
    sendAudio: (samples) => connection?.sendAudio(samples),
  };
}
