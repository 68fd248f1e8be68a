import { decodePcm, type PcmAudio } from "./pcm";

export const WAV_CONTENT_TYPE = "audio/wav";

const HEADER_BYTES = 44;

/** Runs twice in every call turn, and the wavefile package would take about 3 ms for each second of audio. */
export function encodeWav({ samples, sampleRate }: PcmAudio): Uint8Array<ArrayBuffer> {
  const bytes = new Uint8Array(HEADER_BYTES + samples.byteLength);
  const header = new DataView(bytes.buffer);
  const textEncoder = new TextEncoder();
  bytes.set(textEncoder.encode("RIFF"), 0);
  header.setUint32(4, bytes.length - 8, true);
  bytes.set(textEncoder.encode("WAVEfmt "), 8);
  header.setUint32(16, 16, true); // Format chunk size
  header.setUint16(20, 1, true); // PCM
  header.setUint16(22, 1, true); // Channel count
  header.setUint32(24, sampleRate, true);
  header.setUint32(28, sampleRate * 2, true); // Bytes per second
  header.setUint16(32, 2, true); // Bytes per frame
  header.setUint16(34, 16, true); // Bits per sample
  bytes.set(textEncoder.encode("data"), 36);
  header.setUint32(40, samples.byteLength, true);
  new Int16Array(bytes.buffer, HEADER_BYTES).set(samples);
  return bytes;
}

/** Decodes the output of `encodeWav`. Other WAV files can have other chunks and sample formats. */
export function decodeWav(bytes: Uint8Array): PcmAudio {
  const sampleRate = new DataView(bytes.buffer, bytes.byteOffset).getUint32(24, true);
  return { samples: decodePcm(bytes.subarray(HEADER_BYTES)), sampleRate };
}
