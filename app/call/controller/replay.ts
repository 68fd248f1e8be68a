import { runOnAbort } from "@/lib/abort-signals";
import { fetchSpeech } from "@/lib/api/fetch-speech";
import type { WavBytes } from "@/lib/services/call-audio";

import type { CallDependencies } from "./call-dependencies";
import type { CallSender } from "./connection";
import { playInQueue } from "./playback";
import type { Sentence } from "../state/call-state";
import { selectIsConversing } from "../state/selectors";

/** Implements Repeat and Slower. A replay that is requested during the tutor's turn starts after it. */
export function manageReplay(
  dependencies: CallDependencies<"api" | "queryClient" | "store">,
  sender: CallSender,
): void {
  const { store } = dependencies;

  /** An explanation in English is replayed as it was. */
  async function loadSound({ sound, caption }: Sentence): Promise<WavBytes> {
    const { isSlower } = store.getState();
    return isSlower && caption.language !== "en"
      ? fetchSpeech(dependencies, { text: caption.fr, speaker: "tutor", isSlower })
      : sound;
  }

  async function replayLastTurn(signal: AbortSignal): Promise<void> {
    const sounds = await Promise.all(store.getState().lastTurn.map(loadSound));
    await Promise.all(sounds.map((sound) => playInQueue(store, { kind: "tutor_voice", sound }, signal)));
    if (!signal.aborted) {
      store.dispatch({ type: "replay_ended", hasFailed: false });
    }
  }

  store.runWhile(
    (state) => selectIsConversing(state) && state.isReplayRequested && state.turnState === "listening",
    (signal) => replayLastTurn(signal).catch(() => store.dispatch({ type: "replay_ended", hasFailed: true })),
  );
  // A new socket starts at normal speed, so this also runs after each reconnection.
  store.runWhile(
    (state) => state.phase.status === "connected" && state.isSlower,
    (signal) => {
      sender.sendEvent({ type: "set_speed", isSlower: true });
      runOnAbort(signal, () => sender.sendEvent({ type: "set_speed", isSlower: false }));
    },
  );
}
