import { createTurnDetector, type TurnDetector } from "./turn-detector";
import type { VoiceDetector } from "./voice-detector";
import type { CallSocket } from "../socket/call-socket";

/** Routes the app's audio to the current learner turn. Audio outside a turn, or while paused, is dropped. */
export type AudioInput = {
  startTurn(): TurnDetector;
  stopTurn(): void;
  /** The learner tapped Done. */
  finishTurn(): void;
  setPaused(isPaused: boolean): void;
  pushAudio(samples: Int16Array): Promise<void>;
};

export function createAudioInput(socket: CallSocket, voiceDetector: VoiceDetector): AudioInput {
  let turnDetector: TurnDetector | undefined;
  let isPaused = false;

  return {
    startTurn() {
      turnDetector = createTurnDetector((isSpeaking) => socket.sendEvent({ type: "voice_activity", isSpeaking }));
      return turnDetector;
    },
    stopTurn() {
      turnDetector?.closeSegment();
      turnDetector = undefined;
    },
    finishTurn: () => turnDetector?.finishTurn(),
    setPaused(shouldPause) {
      isPaused = shouldPause;
      if (isPaused) {
        turnDetector?.closeSegment();
      }
    },
    async pushAudio(samples) {
      if (turnDetector && !isPaused) {
        const windows = await voiceDetector.detectVoice(samples);
        windows.forEach((window) => turnDetector?.pushWindow(window));
      }
    },
  };
}
