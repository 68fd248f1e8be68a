import { createParser } from "eventsource-parser";
import { z } from "zod";

import { AiError } from "@/server/ai/ai-error";

import { createStreamError, parseServiceJson, serviceErrorSchema } from "./service-error";

const choiceSchema = z.object({
  delta: z.object({ content: z.string().nullish(), refusal: z.string().nullish() }).nullish(),
  finish_reason: z.string().nullish(),
});
const chunkSchema = z.object({ choices: z.array(choiceSchema).nullish(), error: serviceErrorSchema.nullish() });

async function* readEventData(body: AsyncIterable<Uint8Array>): AsyncGenerator<string> {
  const pendingData: string[] = [];
  const parser = createParser({ onEvent: ({ data }) => pendingData.push(data) });
  const decoder = new TextDecoder();
  for await (const bytes of body) {
    parser.feed(decoder.decode(bytes, { stream: true }));
    yield* pendingData.splice(0);
  }
}

function parseContent(data: string): string {
  const chunk = parseServiceJson(chunkSchema, data);
  if (!chunk) {
    throw new AiError("chat", `The stream has a malformed chunk of length=${data.length}`, { isRetryable: true });
  }
  if (chunk.error) {
    throw createStreamError("chat", chunk.error);
  }
  const { delta, finish_reason: finishReason } = chunk.choices?.[0] ?? {};
  if (delta?.refusal) {
    throw new AiError("chat", "The model refused the request", { isRetryable: false });
  }
  if (finishReason === "length" || finishReason === "content_filter") {
    throw new AiError("chat", `The model stopped with finishReason=${finishReason}`, { isRetryable: false });
  }
  return delta?.content ?? "";
}

/** Yields the non-empty content of each chunk in a streamed chat completion. */
export async function* readChatStream({ body }: Response): AsyncGenerator<string, void> {
  let isDone = false;
  // Reading on after [DONE] keeps the connection reusable, which saves the next turn a TLS handshake.
  for await (const data of body ? readEventData(body) : []) {
    isDone ||= data === "[DONE]";
    const content = isDone ? "" : parseContent(data);
    if (content !== "") {
      yield content;
    }
  }
  if (!isDone) {
    throw new AiError("chat", "The stream ended without [DONE]", { isRetryable: true });
  }
}
