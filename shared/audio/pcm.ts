import { SECOND_MS } from "../durations";

/** Mono 16-bit audio. */
export type PcmAudio = { samples: Int16Array; sampleRate: number };

export const PCM_FULL_SCALE = 32_768;

export function calculateDurationMs({ samples, sampleRate }: PcmAudio): number {
  return (samples.length / sampleRate) * SECOND_MS;
}

/** Returns the root mean square of `samples`, from 0 to 1. */
export function calculateRms(samples: Int16Array): number {
  let sumOfSquares = 0;
  for (const sample of samples) {
    sumOfSquares += sample * sample;
  }
  return Math.sqrt(sumOfSquares / Math.max(1, samples.length)) / PCM_FULL_SCALE;
}

export function concatenateSamples(chunks: Int16Array[]): Int16Array {
  const samples = new Int16Array(chunks.reduce((sampleCount, chunk) => sampleCount + chunk.length, 0));
  let offset = 0;
  for (const chunk of chunks) {
    samples.set(chunk, offset);
    offset += chunk.length;
  }
  return samples;
}

/** Copies little-endian PCM16 `bytes`, which can have an odd `byteOffset`. A trailing odd byte is ignored. */
export function decodePcm(bytes: Uint8Array): Int16Array {
  return new Int16Array(new Uint8Array(bytes).buffer, 0, Math.floor(bytes.length / 2));
}
