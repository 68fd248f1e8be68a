import { describe, expect } from "vitest";
import { z } from "zod";

import type { ChatRequest } from "@/server/ai/chat-model";
import { generateOutput } from "@/server/ai/generate-output";
import { formatChatEvent, formatContentEvent } from "@/tests/support/ai-protocol-server-routes";

import { it } from "./fixtures";

const REQUEST: ChatRequest<{ text: string }> = {
  outputName: "greeting",
  outputSchema: z.object({ text: z.string().max(50) }),
  messages: [{ role: "user", text: "Bonjour" }],
  maxOutputTokens: 100,
};
const DONE_EVENT = formatChatEvent("[DONE]");
const COMPLETE_STREAM = formatContentEvent('{"text":"été"}') + DONE_EVENT;

describe("the chat request", () => {
  it("has a strict schema and no sampling parameters", async ({ aiServer, createAdapters }) => {
    aiServer.chatModel.queueOutput("greeting", { text: "Salut" });

    await generateOutput(createAdapters().chatModel, REQUEST);

    expect(aiServer.httpRequests[0]?.body).toEqual({
      model: "test-chat",
      stream: true,
      store: false,
      max_completion_tokens: 2_100,
      messages: [{ role: "user", content: "Bonjour" }],
      response_format: {
        type: "json_schema",
        json_schema: {
          name: "greeting",
          strict: true,
          schema: {
            type: "object",
            properties: { text: { type: "string" } },
            required: ["text"],
            additionalProperties: false,
          },
        },
      },
    });
  });

  it("has the configured reasoning effort", async ({ aiServer, createAdapters }) => {
    aiServer.chatModel.queueOutput("greeting", { text: "Salut" });

    await generateOutput(createAdapters({ AI_CHAT_REASONING_EFFORT: "none" }).chatModel, REQUEST);

    expect(aiServer.httpRequests[0]?.body.reasoning_effort).toBe("none");
  });

  it("has no token allowance for reasoning when the effort is none", async ({ aiServer, createAdapters }) => {
    aiServer.chatModel.queueOutput("greeting", { text: "Salut" });

    await generateOutput(createAdapters({ AI_CHAT_REASONING_EFFORT: "none" }).chatModel, REQUEST);

    expect(aiServer.httpRequests[0]?.body.max_completion_tokens).toBe(100);
  });

  it("has cache breakpoints at the instructions and the last user message", async ({ aiServer, createAdapters }) => {
    aiServer.chatModel.queueOutput("greeting", { text: "Salut" });
    const messages = (["system", "user", "user", "system"] as const).map((role) => ({ role, text: "Text" }));

    await generateOutput(createAdapters({ AI_CHAT_CACHE_BREAKPOINTS: "true" }).chatModel, { ...REQUEST, messages });

    const breakpoint = { content: [{ type: "text", text: "Text", prompt_cache_breakpoint: { mode: "explicit" } }] };
    expect(aiServer.httpRequests[0]?.body.messages).toMatchObject([
      breakpoint,
      { content: "Text" },
      breakpoint,
      { content: "Text" },
    ]);
  });

  it("has the schema in a message in json_object mode", async ({ aiServer, createAdapters }) => {
    aiServer.queueHttpResponse((response) => response.end(COMPLETE_STREAM));

    await generateOutput(createAdapters({ AI_CHAT_JSON_MODE: "json_object" }).chatModel, REQUEST);

    expect(aiServer.httpRequests[0]?.body).toMatchObject({
      response_format: { type: "json_object" },
      messages: [{ role: "system", content: expect.stringContaining('"required":["text"]') }, { role: "user" }],
    });
  });

  it("has a photo as a data URL", async ({ aiServer, createAdapters }) => {
    aiServer.chatModel.queueOutput("greeting", { text: "Salut" });
    const jpegImage = new Uint8Array([0xff, 0xd8, 0xff]);

    await generateOutput(createAdapters().chatModel, {
      ...REQUEST,
      messages: [{ role: "user", text: "Regarde", jpegImage }],
    });

    expect(aiServer.httpRequests[0]?.body.messages[0].content).toEqual([
      { type: "text", text: "Regarde" },
      { type: "image_url", image_url: { url: "data:image/jpeg;base64,/9j/" } },
    ]);
  });
});

describe("the chat stream", () => {
  it("skips comments and chunks without choices", async ({ aiServer, createAdapters }) => {
    aiServer.queueHttpResponse((response) =>
      response.end(`: ping\n\n${formatChatEvent({ choices: [] })}${COMPLETE_STREAM}`),
    );

    expect(await generateOutput(createAdapters().chatModel, REQUEST)).toEqual({ text: "été" });
  });

  it("removes a code fence, and keeps the backticks in a string", async ({ aiServer, createAdapters }) => {
    const output = 'Sure:\n```json\n{"text": "a ``` b"}\n```\n';
    aiServer.queueHttpResponse((response) => response.end([...output].map(formatContentEvent).join("") + DONE_EVENT));

    expect(await generateOutput(createAdapters().chatModel, REQUEST)).toEqual({ text: "a ``` b" });
  });

  it("waits for a request's minTimeoutMs", async ({ aiServer, createAdapters }) => {
    aiServer.aiControls.delays.firstTokenMs = 20;
    aiServer.chatModel.queueOutput("greeting", { text: "Salut" });
    const { chatModel } = createAdapters({ AI_CHAT_TIMEOUT_MS: "1" });

    expect(await generateOutput(chatModel, { ...REQUEST, minTimeoutMs: 60_000 })).toEqual({ text: "Salut" });
  });

  it("joins a character that is split between two packets", async ({ aiServer, createAdapters }) => {
    const bytes = Buffer.from(formatContentEvent('{"text":"caf') + formatContentEvent("é"));
    const splitIndex = bytes.indexOf("é") + 1;
    let sendRemainder = (): void => {};
    aiServer.queueHttpResponse((response) => {
      response.write(bytes.subarray(0, splitIndex));
      sendRemainder = () => response.write(bytes.subarray(splitIndex));
    });
    const stream = createAdapters().chatModel.streamCompletion(REQUEST)[Symbol.asyncIterator]();
    await stream.next();

    sendRemainder();

    expect((await stream.next()).value).toBe("é");
  });

  it.for([
    { chunk: { choices: [{ delta: { refusal: "I cannot" } }] }, expectedMessage: "refused" },
    { chunk: { choices: [{ delta: {}, finish_reason: "length" }] }, expectedMessage: "finishReason=length" },
    {
      chunk: { choices: [{ delta: {}, finish_reason: "content_filter" }] },
      expectedMessage: "finishReason=content_filter",
    },
    { chunk: { error: { type: "insufficient_quota" } }, expectedMessage: "type=insufficient_quota" },
  ])("fails without a retry: $expectedMessage", async ({ chunk, expectedMessage }, { aiServer, createAdapters }) => {
    aiServer.queueHttpResponse((response) => response.end(formatChatEvent(chunk) + DONE_EVENT));

    await expect(generateOutput(createAdapters().chatModel, REQUEST)).rejects.toThrow(expectedMessage);
    expect(aiServer.httpRequests).toHaveLength(1);
  });

  it.for([
    { fault: "an error inside a 200", body: formatChatEvent({ error: { type: "server_error", code: 502 } }) },
    { fault: "a malformed chunk", body: "data: {oops\n\n" },
    { fault: "an output without JSON", body: formatContentEvent("Bonjour !") + DONE_EVENT },
    { fault: "an HTML page", body: "<html>Gateway</html>" },
  ])("retries $fault before any content", async ({ body }, { aiServer, createAdapters }) => {
    aiServer.queueHttpResponse((response) => response.end(body));
    aiServer.queueHttpResponse((response) => response.end(COMPLETE_STREAM));

    expect(await generateOutput(createAdapters().chatModel, REQUEST)).toEqual({ text: "été" });
  });

  it("does not retry a stream that breaks off after content", async ({ aiServer, createAdapters }) => {
    aiServer.queueHttpResponse((response) => response.end(formatContentEvent('{"text":')));

    await expect(generateOutput(createAdapters().chatModel, REQUEST)).rejects.toThrow("without [DONE]");
    expect(aiServer.httpRequests).toHaveLength(1);
  });

  it("times out when it stalls after content", async ({ aiServer, createAdapters }) => {
    aiServer.queueHttpResponse((response) => response.write(formatContentEvent('{"text":')));
    const { chatModel } = createAdapters({ AI_CHAT_TIMEOUT_MS: "200" });

    await expect(generateOutput(chatModel, REQUEST)).rejects.toThrow("timeoutMs=200");
  });

  it("disconnects when the caller stops reading", async ({ aiServer, createAdapters }) => {
    aiServer.aiControls.delays.perTokenMs = 60_000;
    aiServer.chatModel.queueOutput("greeting", { text: "Salut" });
    const stream = createAdapters().chatModel.streamCompletion(REQUEST)[Symbol.asyncIterator]();
    await stream.next();

    await stream.return?.();

    await expect.poll(() => aiServer.chatModel.getRequests("greeting")[0]?.signal?.aborted).toBe(true);
  });

  it("rejects with the reason of the caller's abort", async ({ aiServer, createAdapters }) => {
    const controller = new AbortController();
    aiServer.queueHttpResponse(() => controller.abort(new Error("Speech resumed")));

    const output = generateOutput(createAdapters().chatModel, { ...REQUEST, signal: controller.signal });

    await expect(output).rejects.toThrow("Speech resumed");
  });
});
