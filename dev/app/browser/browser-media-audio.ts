import { calculateFrameLevel } from "@/lib/loudness";
import type { ActiveRecording, MediaAudio, PermissionStatus } from "@/lib/services/media-audio";
import { calculateDurationMs, concatenateSamples } from "@/shared/audio/pcm";
import { encodeWav, WAV_CONTENT_TYPE } from "@/shared/audio/wav";
import { CALL_SAMPLE_RATE } from "@/shared/call-protocol";

import { createBrowserMediaPlayer } from "./browser-media-player";
import { captureMicrophone } from "./browser-microphone";

/** Records WAV, because Chromium has no AAC encoder on every platform. */
async function startRecording(onLevel: (level: number) => void): Promise<ActiveRecording> {
  const frames: Int16Array[] = [];
  const stopCapture = await captureMicrophone((frame) => {
    frames.push(frame);
    onLevel(calculateFrameLevel(frame));
  });
  return {
    async stopRecording() {
      stopCapture();
      const audio = { samples: concatenateSamples(frames), sampleRate: CALL_SAMPLE_RATE };
      const uri = URL.createObjectURL(new Blob([encodeWav(audio)], { type: WAV_CONTENT_TYPE }));
      return { uri, durationMs: calculateDurationMs(audio) };
    },
  };
}

export function createBrowserMediaAudio(): MediaAudio {
  // The browser reports "prompt" again after a dismissed or one-time answer. A phone remembers the answer.
  let lastAnswer: PermissionStatus = "undetermined";
  return {
    async getMicrophonePermission() {
      const { state } = await navigator.permissions.query({ name: "microphone" });
      return state === "prompt" ? lastAnswer : state;
    },
    async requestMicrophonePermission() {
      const stream = await navigator.mediaDevices.getUserMedia({ audio: true }).catch(() => null);
      stream?.getTracks().forEach((track) => track.stop());
      lastAnswer = stream ? "granted" : "denied";
      return lastAnswer;
    },
    createPlayer: createBrowserMediaPlayer,
    startRecording,
  };
}
