import type { TurnState } from "@/shared/call-protocol";

import type { CallSocket } from "./call-socket";

export type TurnStateReporter = {
  isListening(): boolean;
  /** Sends `turn_state` if `state` is a change. */
  setState(state: TurnState): void;
};

export function createTurnStateReporter(socket: CallSocket): TurnStateReporter {
  let currentState: TurnState | undefined;

  return {
    isListening: () => currentState === "listening",
    setState(state) {
      if (state !== currentState) {
        currentState = state;
        socket.sendEvent({ type: "turn_state", state });
      }
    },
  };
}
