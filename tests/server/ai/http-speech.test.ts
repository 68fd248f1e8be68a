import { describe, expect } from "vitest";

import { parseWav } from "@/server/ai/adapters/parse-wav";
import { synthesizeOnce, type VoicedSynthesisRequest } from "@/server/ai/synthesize-once";
import { encodeWav } from "@/shared/audio/wav";

import { it } from "./fixtures";

const HTTP_PROTOCOL = { AI_SPEECH_PROTOCOL: "http" };
const REQUEST: VoicedSynthesisRequest = { voiceId: "bernard", text: "Bonjour", language: "fr", speed: 0.85 };
const AUDIO = { samples: new Int16Array([1, -2, 3, -4]), sampleRate: 44_100 };
const LIST_CHUNK = Buffer.from("LIST\x03\0\0\0abc\0", "latin1");

const createWav = (): Buffer => Buffer.from(encodeWav(AUDIO));

describe("the HTTP speech adapter", () => {
  it("requests WAV in the character's voice", async ({ aiServer, createAdapters }) => {
    await synthesizeOnce(createAdapters(HTTP_PROTOCOL).speechSynthesizer, REQUEST);

    expect(aiServer.httpRequests[0]?.body).toEqual({
      model: "test-speech",
      input: "Bonjour",
      voice: "cedar",
      speed: 0.85,
      response_format: "wav",
    });
  });

  it("retries a 200 that is not audio", async ({ aiServer, createAdapters }) => {
    aiServer.queueHttpResponse((response) => response.json({ error: { message: "Overloaded" } }));
    aiServer.queueHttpResponse((response) => response.end(createWav()));

    expect(await synthesizeOnce(createAdapters(HTTP_PROTOCOL).speechSynthesizer, REQUEST)).toEqual(AUDIO);
  });

  it("times out when the audio stalls", async ({ aiServer, createAdapters }) => {
    aiServer.queueHttpResponse((response) => response.write(createWav()));
    const { speechSynthesizer } = createAdapters({ ...HTTP_PROTOCOL, AI_SPEECH_TIMEOUT_MS: "100" });

    await expect(synthesizeOnce(speechSynthesizer, REQUEST)).rejects.toThrow("timeoutMs=100");
  });
});

describe("parseWav", () => {
  it("ignores chunks before and after the data", () => {
    const wav = createWav();

    expect(parseWav(Buffer.concat([wav.subarray(0, 36), LIST_CHUNK, wav.subarray(36), LIST_CHUNK]))).toEqual(AUDIO);
  });

  it.each([0, 0xffff_ffff])("reads to the end when a streaming server gives the size as %i", (sizeBytes) => {
    const wav = createWav();
    wav.writeUInt32LE(sizeBytes, 40);

    expect(parseWav(wav)).toEqual(AUDIO);
  });

  it("reads a buffer with an odd offset and an odd length", () => {
    const wav = Buffer.concat([Buffer.alloc(1), createWav()]).subarray(1, -1);

    expect(parseWav(wav).samples).toEqual(new Int16Array([1, -2, 3]));
  });

  it("takes the first channel of stereo audio", () => {
    const wav = createWav();
    wav.writeUInt16LE(2, 22);

    expect(parseWav(wav).samples).toEqual(new Int16Array([1, 3]));
  });

  it("rejects 32-bit audio", () => {
    const wav = createWav();
    wav.writeUInt16LE(32, 34);

    expect(() => parseWav(wav)).toThrow("bitDepth=32");
  });
});
