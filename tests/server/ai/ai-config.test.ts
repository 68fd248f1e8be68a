import { describe, expect, it } from "vitest";

import { loadAiConfig } from "@/server/ai/adapters/ai-config";

const ENVIRONMENT = {
  AI_BASE_URL: "https://ai.example.com/v1/",
  AI_API_KEY: "shared-key",
  AI_CHAT_MODEL: "chat-model",
  AI_TRANSCRIPTION_MODEL: "transcription-model",
  AI_SPEECH_MODEL: "speech-model",
  AI_SPEECH_PROTOCOL: "realtime",
};

describe("loadAiConfig", () => {
  it("gives every stage the shared address and key", () => {
    const shared = { baseUrl: "https://ai.example.com/v1", apiKey: "shared-key" };

    expect(loadAiConfig(ENVIRONMENT)).toMatchObject({ transcription: shared, chat: shared, speech: shared });
  });

  it("lets one stage override the address and key", () => {
    const config = loadAiConfig({
      ...ENVIRONMENT,
      AI_CHAT_BASE_URL: "https://chat.example.com",
      AI_CHAT_API_KEY: "chat-key",
    });

    expect(config.chat).toMatchObject({ baseUrl: "https://chat.example.com", apiKey: "chat-key" });
    expect(config.speech.baseUrl).toBe("https://ai.example.com/v1");
  });

  it("keeps the shared key from a stage at another origin", () => {
    const config = loadAiConfig({ ...ENVIRONMENT, AI_SPEECH_BASE_URL: "https://speech.example.com" });

    expect(config.speech.apiKey).toBeUndefined();
  });

  it("overrides only the listed voices", () => {
    const config = loadAiConfig({ ...ENVIRONMENT, AI_SPEECH_VOICES: "camille = ff_siwis, ines=alloy" });

    expect(config.speech.voices).toMatchObject({ camille: "ff_siwis", ines: "alloy", bernard: "cedar" });
  });

  it.each([
    ["AI_BASE_URL", ""],
    ["AI_BASE_URL", "ai.example.com"],
    ["AI_API_KEY", "two\nlines"],
    ["AI_CHAT_MODEL", ""],
    ["AI_TRANSCRIPTION_MODEL", ""],
    ["AI_SPEECH_MODEL", " "],
    ["AI_SPEECH_PROTOCOL", ""],
    ["AI_SPEECH_PROTOCOL", "grpc"],
    ["AI_SPEECH_VOICES", "camile=marin"],
    ["AI_SPEECH_VOICES", "camille"],
    ["AI_CHAT_JSON_MODE", "text"],
    ["AI_CHAT_REASONING_EFFORT", "off"],
    ["AI_CHAT_TIMEOUT_MS", "soon"],
    ["AI_TRANSCRIPTION_LANGUAGES", "French"],
  ])("names %s when it is %j", (name, value) => {
    expect(() => loadAiConfig({ ...ENVIRONMENT, [name]: value })).toThrow(new RegExp(`^${name}[:.]`));
  });
});
