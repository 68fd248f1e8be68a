import type { z } from "zod";

import { sanitizeText } from "@/shared/api/fields";

import { AiError } from "./ai-error";
import type { ChatModel, ChatRequest } from "./chat-model";

/** Parses a complete model reply. The error omits the text, which can hold the learner's words. */
export function parseOutput<Output>(schema: z.ZodType<Output>, json: string): Output {
  try {
    return schema.parse(
      JSON.parse(json, (_key, value: unknown) => (typeof value === "string" ? sanitizeText(value) : value)),
    );
  } catch {
    throw new AiError("chat", `The output of length=${json.length} is not JSON of the requested schema`, {
      isRetryable: true,
    });
  }
}

/** Runs `request` to completion and returns the validated output. */
export async function generateOutput<Output>(chatModel: ChatModel, request: ChatRequest<Output>): Promise<Output> {
  let json = "";
  for await (const chunk of chatModel.streamCompletion(request)) {
    json += chunk;
  }
  return parseOutput(request.outputSchema, json);
}
