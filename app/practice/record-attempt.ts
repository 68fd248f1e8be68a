import type { SharedValue } from "react-native-reanimated";

import { runOnAbort } from "@/lib/abort-signals";
import { calculateFrameLevel } from "@/lib/loudness";
import { concatenateSamples, type PcmAudio } from "@/shared/audio/pcm";
import { CALL_SAMPLE_RATE } from "@/shared/call-protocol";

import type { PracticeAudio } from "./practice-audio";

const MAX_RECORDING_MS = 20_000;

/** Records until `signal` aborts or `MAX_RECORDING_MS` has passed, and writes the microphone's level to `level`. */
export async function recordAttempt(
  audio: PracticeAudio,
  level: SharedValue<number>,
  signal: AbortSignal,
): Promise<PcmAudio> {
  const frames: Int16Array[] = [];
  const capture = new AbortController();
  const timeout = setTimeout(() => capture.abort(), MAX_RECORDING_MS);
  runOnAbort(signal, () => capture.abort());
  try {
    await audio.captureAudio((frame) => {
      frames.push(frame);
      level.set(calculateFrameLevel(frame));
    }, capture.signal);
  } finally {
    clearTimeout(timeout);
    level.set(0);
  }
  return { samples: concatenateSamples(frames), sampleRate: CALL_SAMPLE_RATE };
}
