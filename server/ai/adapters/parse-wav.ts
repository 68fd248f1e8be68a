import { AiError } from "@/server/ai/ai-error";
import { decodePcm, type PcmAudio } from "@/shared/audio/pcm";

const RIFF_HEADER_BYTES = 12;
const CHUNK_HEADER_BYTES = 8;
const MIN_FORMAT_BYTES = 16;

/** A server that streams cannot know the size of the data, and writes 0 or 0xFFFFFFFF for "until the end". */
function findChunk(wav: Buffer, chunkId: string): Buffer | undefined {
  let offset = RIFF_HEADER_BYTES;
  while (offset + CHUNK_HEADER_BYTES <= wav.length) {
    const sizeBytes = wav.readUInt32LE(offset + 4);
    const start = offset + CHUNK_HEADER_BYTES;
    if (wav.toString("latin1", offset, offset + 4) === chunkId) {
      return wav.subarray(start, sizeBytes === 0 ? wav.length : start + sizeBytes);
    }
    offset = start + sizeBytes + (sizeBytes % 2);
  }
  return undefined;
}

/** Reads the first channel of a speech service's 16-bit WAV, which can have any sample rate and extra chunks. */
export function parseWav(wav: Buffer): PcmAudio {
  const format = findChunk(wav, "fmt ");
  const data = findChunk(wav, "data");
  if (!format || format.length < MIN_FORMAT_BYTES || !data?.length) {
    throw new AiError("speech", `The response of sizeBytes=${wav.length} is not WAV audio`, { isRetryable: true });
  }
  const channelCount = format.readUInt16LE(2);
  const sampleRate = format.readUInt32LE(4);
  const bitDepth = format.readUInt16LE(14);
  if (bitDepth !== 16 || channelCount === 0 || sampleRate === 0) {
    const details = `bitDepth=${bitDepth} channelCount=${channelCount} sampleRate=${sampleRate}`;
    throw new AiError("speech", `Expected 16-bit PCM, but the WAV has ${details}`, { isRetryable: false });
  }
  const samples = decodePcm(data);
  return {
    samples: channelCount === 1 ? samples : samples.filter((_sample, index) => index % channelCount === 0),
    sampleRate,
  };
}
