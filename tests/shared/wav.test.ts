import fc from "fast-check";
import { parseBuffer } from "music-metadata";
import { describe, expect, it } from "vitest";

import { decodePcm } from "@/shared/audio/pcm";
import { decodeWav, encodeWav } from "@/shared/audio/wav";

describe("encodeWav", () => {
  it("writes a file that another parser reads as mono PCM16", async () => {
    const { format } = await parseBuffer(encodeWav({ samples: new Int16Array(12_000), sampleRate: 24_000 }));

    expect(format).toMatchObject({
      codec: "PCM",
      numberOfChannels: 1,
      bitsPerSample: 16,
      sampleRate: 24_000,
      duration: 0.5,
    });
  });

  it("round-trips any samples through decodeWav", () => {
    const property = fc.property(fc.int16Array(), fc.integer({ min: 8_000, max: 48_000 }), (samples, sampleRate) => {
      expect(decodeWav(encodeWav({ samples, sampleRate }))).toEqual({ samples, sampleRate });
    });

    fc.assert(property, { seed: 1 });
  });
});

describe("decodePcm", () => {
  it("reads bytes at an odd offset", () => {
    expect(decodePcm(Buffer.from([9, 1, 0, 255, 255]).subarray(1))).toEqual(Int16Array.of(1, -1));
  });

  it("ignores a trailing odd byte", () => {
    expect(decodePcm(Uint8Array.of(1, 0, 7))).toEqual(Int16Array.of(1));
  });
});
