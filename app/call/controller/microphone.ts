import { runOnAbort, waitForAbort } from "@/lib/abort-signals";
import { calculateFrameLevel } from "@/lib/loudness";
import type { CallAudio, FrameListener } from "@/lib/services/call-audio";

import type { CallDependencies } from "./call-dependencies";
import type { CallSender } from "./connection";
import { selectIsMicrophoneOpen, selectIsInputSuspended } from "../state/selectors";

/** Streams the microphone in the learner's turn. Returns a function that diverts its frames to a practice recording. */
export function manageMicrophone(
  { callAudio, microphoneLevel, store }: CallDependencies<"callAudio" | "microphoneLevel" | "store">,
  sender: CallSender,
): CallAudio["captureAudio"] {
  let practiceListener: FrameListener | undefined;

  const handleFrame: FrameListener = (samples) => {
    practiceListener?.(samples);
    if (!selectIsInputSuspended(store.getState())) {
      microphoneLevel.set(calculateFrameLevel(samples));
      sender.sendAudio(samples);
    }
  };

  store.runWhile(selectIsMicrophoneOpen, (signal) => {
    callAudio
      .captureAudio(handleFrame, signal)
      .catch(() => store.dispatch({ type: "audio_interrupted" }))
      .finally(() => microphoneLevel.set(0));
  });
  // A new socket starts unpaused, so this also runs after each reconnection.
  store.runWhile(
    (state) => state.phase.status === "connected" && selectIsInputSuspended(state),
    (signal) => {
      sender.sendEvent({ type: "pause" });
      runOnAbort(signal, () => sender.sendEvent({ type: "resume" }));
    },
  );

  return async (onFrame, signal) => {
    practiceListener = onFrame;
    store.dispatch({ type: "practice_changed", status: "recording" });
    await waitForAbort(signal);
    practiceListener = undefined;
    store.dispatch({ type: "practice_changed", status: "reviewing" });
  };
}
