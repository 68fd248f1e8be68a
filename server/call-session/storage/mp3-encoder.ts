import { setImmediate as yieldToEventLoop } from "node:timers/promises";
import { createMp3Encoder, type WasmMediaEncoder } from "wasm-media-encoders";

import { PCM_FULL_SCALE, type PcmAudio } from "@/shared/audio/pcm";
import { CALL_SAMPLE_RATE } from "@/shared/call-protocol";

const BITRATE_KBPS = 32;
const BYTES_PER_MS = BITRATE_KBPS / 8;
/** Encoding blocks the event loop, for about 1 ms with a slice of this length. */
const SLICE_SAMPLE_COUNT = 2_048;

type Mp3Encoder = WasmMediaEncoder<"audio/mpeg">;

/** `durationMs` includes the encoder's padding, so that the durations of joined files add up. */
export type Mp3Audio = { bytes: Uint8Array; durationMs: number };

/** Encodes `audio` as a complete file. `encoder` must not be in use. */
export async function encodeMp3(encoder: Mp3Encoder, { samples, sampleRate }: PcmAudio): Promise<Mp3Audio> {
  encoder.configure({ channels: 1, sampleRate, bitrate: BITRATE_KBPS, outputSampleRate: CALL_SAMPLE_RATE });
  // The encoder reuses its output buffer, so each chunk is a copy.
  const chunks: Uint8Array[] = [];
  for (let offset = 0; offset < samples.length; offset += SLICE_SAMPLE_COUNT) {
    await yieldToEventLoop();
    const slice = new Float32Array(samples.subarray(offset, offset + SLICE_SAMPLE_COUNT));
    chunks.push(encoder.encode([slice.map((sample) => sample / PCM_FULL_SCALE)]).slice());
  }
  const bytes = Buffer.concat([...chunks, encoder.finalize()]);
  return { bytes, durationMs: Math.round(bytes.length / BYTES_PER_MS) };
}

/** Compiles and runs the encoder once, so that the first call does not. */
export async function warmUpMp3Encoder(): Promise<void> {
  const silence = { samples: new Int16Array(SLICE_SAMPLE_COUNT), sampleRate: CALL_SAMPLE_RATE };
  await encodeMp3(await createMp3Encoder(), silence);
}
