import { describe, expect } from "vitest";

import { AiError } from "@/server/ai/ai-error";
import type { TranscriptionRequest } from "@/server/ai/transcriber";

import { it } from "./fixtures";

const REQUEST: TranscriptionRequest = { audio: new Uint8Array(2), contentType: "audio/wav", purpose: "conversation" };

describe("a request to an AI service", () => {
  it("has the API key as a bearer token", async ({ aiServer, createAdapters }) => {
    await createAdapters().transcriber.transcribeAudio(REQUEST);

    expect(aiServer.httpRequests[0]?.headers.authorization).toBe("Bearer test-api-key");
  });

  it.for([408, 409, 429, 500, 503])("is retried after status %i", async (status, { aiServer, createAdapters }) => {
    aiServer.queueHttpResponse((response) => response.sendStatus(status));
    aiServer.transcriber.queueTranscripts("Bonjour");

    expect(await createAdapters().transcriber.transcribeAudio(REQUEST)).toBe("Bonjour");
  });

  it("is retried after a dropped connection", async ({ aiServer, createAdapters }) => {
    aiServer.queueHttpResponse((response) => response.destroy());
    aiServer.transcriber.queueTranscripts("Bonjour");

    expect(await createAdapters().transcriber.transcribeAudio(REQUEST)).toBe("Bonjour");
  });

  it.for([
    { status: 400, code: "invalid_value" },
    { status: 401, code: "invalid_api_key" },
    { status: 402, code: 402 },
    { status: 429, code: "insufficient_quota" },
  ])("is not retried after status $status with code $code", async ({ status, code }, { aiServer, createAdapters }) => {
    aiServer.queueHttpResponse((response) => response.status(status).json({ error: { code } }));

    await expect(createAdapters().transcriber.transcribeAudio(REQUEST)).rejects.toThrow(`code=${code}`);
    expect(aiServer.httpRequests).toHaveLength(1);
  });

  it("fails after three attempts", async ({ aiServer, createAdapters }) => {
    aiServer.aiControls.failingStage = "transcription";

    await expect(createAdapters().transcriber.transcribeAudio(REQUEST)).rejects.toThrow(AiError);
    expect(aiServer.httpRequests).toHaveLength(3);
  });

  it("waits for Retry-After", async ({ aiServer, createAdapters }) => {
    aiServer.queueHttpResponse((response) => response.set("Retry-After", "1").sendStatus(429));
    const startedAtMs = performance.now();

    await createAdapters().transcriber.transcribeAudio(REQUEST);

    expect(performance.now() - startedAtMs).toBeGreaterThanOrEqual(1_000);
  });

  it.for(["60", "Fri, 01 Jan 2100 00:00:00 GMT"])(
    "fails at once when Retry-After is %j, past the deadline",
    async (retryAfter, { aiServer, createAdapters }) => {
      aiServer.queueHttpResponse((response) => response.set("Retry-After", retryAfter).sendStatus(429));

      await expect(createAdapters().transcriber.transcribeAudio(REQUEST)).rejects.toThrow("status=429");
    },
  );

  it("times out when the service never answers", async ({ aiServer, createAdapters }) => {
    aiServer.queueHttpResponse(() => {});
    const { transcriber } = createAdapters({ AI_TRANSCRIPTION_TIMEOUT_MS: "50" });

    await expect(transcriber.transcribeAudio(REQUEST)).rejects.toThrow("timeoutMs=50");
  });

  it("is not sent after an abort", async ({ aiServer, createAdapters }) => {
    const transcript = createAdapters().transcriber.transcribeAudio({ ...REQUEST, signal: AbortSignal.abort() });

    await expect(transcript).rejects.toMatchObject({ name: "AbortError" });
    expect(aiServer.httpRequests).toEqual([]);
  });

  it("reports the request id, and not the message that quotes the learner", async ({ aiServer, createAdapters }) => {
    const error = { message: "Invalid input: ma sœur", type: "invalid_request_error", code: null, param: "prompt" };
    aiServer.queueHttpResponse((response) => response.status(400).set("x-request-id", "req_1").json({ error }));

    await expect(createAdapters().transcriber.transcribeAudio(REQUEST)).rejects.toMatchObject({
      message: "The service answered status=400 type=invalid_request_error code=none param=prompt requestId=req_1",
    });
  });
});
