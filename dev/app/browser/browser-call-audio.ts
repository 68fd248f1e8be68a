import { waitForAbort } from "@/lib/abort-signals";
import { playAudio } from "@/lib/play-audio";
import { createSerialQueue } from "@/lib/serial-queue";
import type { CallAudio, CallSound, FrameListener } from "@/lib/services/call-audio";

import { createBrowserMediaAudio } from "./browser-media-audio";
import { captureMicrophone } from "./browser-microphone";

/** Opens the microphone anew for each capture, as the phone does. */
async function captureAudio(onFrame: FrameListener, signal: AbortSignal): Promise<void> {
  const stopCapture = await captureMicrophone(onFrame);
  await waitForAbort(signal);
  stopCapture();
}

export function createBrowserCallAudio(): CallAudio {
  const mediaAudio = createBrowserMediaAudio();
  const runInOrder = createSerialQueue();

  async function playSound(sound: CallSound, signal: AbortSignal): Promise<void> {
    if (sound instanceof Uint8Array) {
      const uri = URL.createObjectURL(new Blob([sound]));
      await playAudio(mediaAudio, { uri }, signal).finally(() => URL.revokeObjectURL(uri));
    } else {
      await playAudio(mediaAudio, sound, signal);
    }
  }

  return {
    captureAudio: (onFrame, signal) => runInOrder(() => captureAudio(onFrame, signal), signal),
    playSound: (sound, signal) => runInOrder(() => playSound(sound, signal), signal),
    // A browser has no earpiece.
    setSpeakerOn() {},
    async resetAudio() {},
  };
}
