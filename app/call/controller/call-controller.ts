import type { PracticeAudio } from "@/app/practice/practice-audio";
import type { StartCallRequest } from "@/shared/api/calls";

import type { CallDependencies } from "./call-dependencies";
import { maintainConnection } from "./connection";
import { finishCall } from "./finish-call";
import { manageHint } from "./hint";
import { manageMicrophone } from "./microphone";
import { managePlayback, playInQueue } from "./playback";
import { manageReplay } from "./replay";
import { startCall } from "./start-call";
import { createCallStore } from "../state/call-store";
import { selectLastPlayedSeq } from "../state/selectors";

/** One call. The methods are the commands with a side effect; the screen dispatches the others to `store`. */
export type CallController = CallDependencies<"microphoneLevel" | "store" | "tutorLoudness"> & {
  practiceAudio: PracticeAudio;
  startCall(request: StartCallRequest): void;
  interruptTutor(): void;
  finishTurn(): void;
  sendText(text: string): void;
};

/** Connects the parts of a call to one store. Nothing runs before `startCall`, or after the call has ended. */
export function createCallController(services: Omit<CallDependencies, "store">): CallController {
  const { microphoneLevel, tutorLoudness } = services;
  const store = createCallStore();
  const dependencies = { ...services, store };

  const sender = maintainConnection(dependencies);
  const capturePractice = manageMicrophone(dependencies, sender);
  managePlayback(dependencies, sender);
  manageReplay(dependencies, sender);
  manageHint(store, sender);
  store.runWhile(
    ({ phase }) => phase.status === "ending" && phase,
    (_signal, phase) => void finishCall(dependencies, phase),
  );

  function interruptTutor(): void {
    const state = store.getState();
    if (state.turnState === "speaking") {
      sender.sendEvent({ type: "interrupt", lastPlayedSeq: selectLastPlayedSeq(state) });
    }
    store.dispatch({ type: "tutor_interrupted" });
  }

  return {
    store,
    microphoneLevel,
    tutorLoudness,
    practiceAudio: {
      captureAudio(onFrame, signal) {
        interruptTutor();
        return capturePractice(onFrame, signal);
      },
      playVoice: (sound, speaker, signal) =>
        playInQueue(store, { kind: speaker === "tutor" ? "tutor_voice" : "other", sound }, signal),
    },
    startCall: (request) => void startCall(dependencies, request),
    interruptTutor,
    finishTurn() {
      sender.sendEvent({ type: "finish_turn" });
      store.dispatch({ type: "turn_finished" });
    },
    sendText(text) {
      interruptTutor();
      sender.sendEvent({ type: "text_turn", text });
      store.dispatch({ type: "text_sent", text });
    },
  };
}
