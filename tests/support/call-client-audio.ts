import { synthesizeWithEspeak } from "@/dev/server/ai/espeak-voice";
import { CALL_SAMPLE_RATE } from "@/shared/call-protocol";
import { SECOND_MS } from "@/shared/durations";

/** The length of the phone's microphone buffers. */
export const FRAME_DURATION_MS = 100;

const MIN_AUDIBLE_AMPLITUDE = 200;

export function createSilence(durationMs: number): Int16Array {
  return new Int16Array((durationMs * CALL_SAMPLE_RATE) / SECOND_MS);
}

/** Returns `text` as microphone samples that end with its last sound. */
export async function createSpeech(text: string, gain = 1): Promise<Int16Array> {
  const { samples, sampleRate } = await synthesizeWithEspeak(text);
  const step = sampleRate / CALL_SAMPLE_RATE;
  const lastAudibleIndex = samples.findLastIndex((sample) => Math.abs(sample) > MIN_AUDIBLE_AMPLITUDE);
  const length = Math.floor(lastAudibleIndex / step);
  return Int16Array.from({ length }, (_, index) => (samples[Math.round(index * step)] ?? 0) * gain);
}

export function splitIntoFrames(samples: Int16Array): Int16Array[] {
  const frameLength = (FRAME_DURATION_MS * CALL_SAMPLE_RATE) / SECOND_MS;
  return Array.from({ length: Math.ceil(samples.length / frameLength) }, (_, index) =>
    samples.subarray(index * frameLength, (index + 1) * frameLength),
  );
}
