import { describe, expect } from "vitest";

import { transcribeSpeech } from "@/server/ai/transcribe-speech";
import type { TranscriptionRequest } from "@/server/ai/transcriber";
import { TRANSCRIPTION_PROMPTS } from "@/server/ai/transcription-prompts";

import { it } from "./fixtures";

const REQUEST: TranscriptionRequest = {
  audio: new Uint8Array([1, 2, 3]),
  contentType: "audio/wav",
  purpose: "conversation",
};

describe("the transcription adapter", () => {
  it("asks for verbatim text and forces no language in conversation", async ({ aiServer, createAdapters }) => {
    await createAdapters().transcriber.transcribeAudio(REQUEST);

    expect(aiServer.httpRequests[0]?.body).toEqual({
      model: "test-transcription",
      response_format: "json",
      prompt: expect.stringContaining("verbatim"),
    });
  });

  it("sends the configured languages", async ({ aiServer, createAdapters }) => {
    await createAdapters({ AI_TRANSCRIPTION_LANGUAGES: "fr, en" }).transcriber.transcribeAudio(REQUEST);

    expect(aiServer.httpRequests[0]?.body.languages).toEqual(["fr", "en"]);
  });

  it("forces French for practice", async ({ aiServer, createAdapters }) => {
    await createAdapters().transcriber.transcribeAudio({ ...REQUEST, purpose: "practice" });

    expect(aiServer.httpRequests[0]?.body.language).toBe("fr");
  });

  it.for([
    { contentType: "audio/wav", expectedName: "speech.wav" },
    { contentType: "audio/mp4", expectedName: "speech.m4a" },
  ])("uploads $contentType as $expectedName", async ({ contentType, expectedName }, { aiServer, createAdapters }) => {
    await createAdapters().transcriber.transcribeAudio({ ...REQUEST, contentType });

    expect(aiServer.httpRequests[0]?.file).toMatchObject({
      originalname: expectedName,
      mimetype: contentType,
      buffer: Buffer.from([1, 2, 3]),
    });
  });

  it("treats audio_too_short as no speech", async ({ aiServer, createAdapters }) => {
    aiServer.queueHttpResponse((response) => response.status(400).json({ error: { code: "audio_too_short" } }));

    expect(await createAdapters().transcriber.transcribeAudio(REQUEST)).toBe("");
  });
});

describe("transcribeSpeech", () => {
  const transcribeAs = (text: string): Promise<string> =>
    transcribeSpeech({ transcribeAudio: async () => text }, REQUEST);

  it.each([
    "Sous-titres réalisés par la communauté d'Amara.org",
    "Sous-titrage Société Radio-Canada",
    "Merci d'avoir regardé",
    "Merci d’avoir regardé cette vidéo !",
    "Thanks for watching!",
    "[Musique]",
    " … ",
    TRANSCRIPTION_PROMPTS.conversation,
    "Transcription mot à mot d'un élève anglophone.",
  ])("treats %j as silence", async (text) => {
    expect(await transcribeAs(text)).toBe("");
  });

  it.each(["Merci", "French.", "J’aime les films avec des sous-titres.", "Merci d’avoir regardé ma photo.", "20"])(
    "keeps %j",
    async (text) => {
      expect(await transcribeAs(text)).toBe(text);
    },
  );

  it("removes control characters and extra whitespace", async () => {
    expect(await transcribeAs(" Bon\u0000jour\n Camille ")).toBe("Bonjour Camille");
  });
});
