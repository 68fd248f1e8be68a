import { createSerialQueue } from "@/lib/serial-queue";
import type { CallAudio, CallSound, FrameListener } from "@/lib/services/call-audio";

export const FAKE_SOUND_DURATION_MS = 1_000;
const FRAME_INTERVAL_MS = 100;
const FRAME_LENGTH = 1_600;

/** Every sound lasts `FAKE_SOUND_DURATION_MS`, and the open microphone emits a frame every 100 ms. */
export type FakeCallAudio = CallAudio & {
  activity: "idle" | "capturing" | "playing";
  playedSounds: CallSound[];
  isSpeakerOn: boolean;
  /** Rejects the running capture or playback, as a real phone call does. */
  failOperation(): void;
};

export function createFakeCallAudio(): FakeCallAudio {
  const runInOrder = createSerialQueue();

  function runOperation(activity: FakeCallAudio["activity"], signal: AbortSignal, durationMs?: number): Promise<void> {
    callAudio.activity = activity;
    return new Promise<void>((resolve, reject) => {
      function finishOperation(): void {
        signal.removeEventListener("abort", finishOperation);
        resolve();
      }
      callAudio.failOperation = () => reject(new Error(`Test failure during activity=${activity}`));
      signal.addEventListener("abort", finishOperation);
      if (durationMs !== undefined) {
        setTimeout(finishOperation, durationMs);
      }
    }).finally(() => (callAudio.activity = "idle"));
  }

  function captureAudio(onFrame: FrameListener, signal: AbortSignal): Promise<void> {
    const interval = setInterval(() => onFrame(new Int16Array(FRAME_LENGTH).fill(3_000)), FRAME_INTERVAL_MS);
    return runOperation("capturing", signal).finally(() => clearInterval(interval));
  }

  function playSound(sound: CallSound, signal: AbortSignal): Promise<void> {
    callAudio.playedSounds.push(sound);
    return runOperation("playing", signal, FAKE_SOUND_DURATION_MS);
  }

  const callAudio: FakeCallAudio = {
    activity: "idle",
    playedSounds: [],
    isSpeakerOn: true,
    failOperation() {},
    captureAudio: (onFrame, signal) => runInOrder(() => captureAudio(onFrame, signal), signal),
    playSound: (sound, signal) => runInOrder(() => playSound(sound, signal), signal),
    setSpeakerOn: (isSpeakerOn) => (callAudio.isSpeakerOn = isSpeakerOn),
    resetAudio: async () => callAudio.setSpeakerOn(true),
  };
  return callAudio;
}
