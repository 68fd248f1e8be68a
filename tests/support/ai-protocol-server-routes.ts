import { type Response, Router } from "express";
import { z } from "zod";

import type { FakeAi } from "@/dev/server/ai/create-fake-ai";
import type { ChatMessage } from "@/server/ai/chat-model";
import { TRANSCRIPTION_PROMPTS } from "@/server/ai/transcription-prompts";
import { encodeWav } from "@/shared/audio/wav";

type ProtocolMessage = { role: ChatMessage["role"]; content: string | [{ text: string }] };

/** Formats one server-sent event of a streamed chat completion. */
export function formatChatEvent(data: object | "[DONE]"): string {
  return `data: ${typeof data === "string" ? data : JSON.stringify(data)}\n\n`;
}

export function formatContentEvent(content: string): string {
  return formatChatEvent({ choices: [{ index: 0, delta: { content }, finish_reason: null }] });
}

/** Aborts when the client disconnects before the response is complete. */
function createDisconnectSignal(response: Response): AbortSignal {
  const controller = new AbortController();
  response.on("close", () => response.writableEnded || controller.abort());
  return controller.signal;
}

/** Serves the three HTTP protocols from the fakes. The request's body must already be parsed. */
export function createProtocolRouter({ transcriber, chatModel, speechSynthesizer }: FakeAi): Router {
  const router = Router();

  router.post("/audio/transcriptions", async ({ file, body }, response) => {
    const text = await transcriber.transcribeAudio({
      audio: file!.buffer,
      contentType: file!.mimetype,
      purpose: body.prompt === TRANSCRIPTION_PROMPTS.practice ? "practice" : "conversation",
      signal: createDisconnectSignal(response),
    });
    response.json({ text });
  });

  router.post("/chat/completions", async ({ body }, response) => {
    const chunks = chatModel.streamCompletion({
      outputName: body.response_format.json_schema?.name ?? "json_object",
      outputSchema: z.unknown(),
      messages: body.messages.map(({ role, content }: ProtocolMessage) => ({
        role,
        text: typeof content === "string" ? content : content[0].text,
      })),
      maxOutputTokens: body.max_completion_tokens,
      signal: createDisconnectSignal(response),
    });
    response.type("text/event-stream");
    for await (const content of chunks) {
      response.write(formatContentEvent(content));
    }
    const finishEvent = formatChatEvent({ choices: [{ index: 0, delta: {}, finish_reason: "stop" }] });
    response.end(finishEvent + formatChatEvent("[DONE]"));
  });

  router.post("/audio/speech", async ({ body }, response) => {
    const audio = await speechSynthesizer.openSession("camille").synthesizeSpeech({
      text: body.input,
      language: "fr",
      speed: body.speed,
      signal: createDisconnectSignal(response),
    });
    response.type("audio/wav").end(encodeWav(audio));
  });

  return router;
}
