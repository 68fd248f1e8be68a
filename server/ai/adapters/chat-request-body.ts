import { z } from "zod";

import type { ChatMessage, ChatRequest } from "@/server/ai/chat-model";

import type { ChatConfig } from "./ai-config";

/** Strict mode refuses these keywords. zod still enforces them when it parses the output. */
const UNSUPPORTED_KEYWORDS = ["default", "minLength", "maxLength"];

/** Reasoning counts toward `max_completion_tokens`, and would otherwise use up the limit of a short output. */
const REASONING_ALLOWANCE_TOKENS = 2_000;

function convertSchema(outputSchema: z.ZodType): object {
  const schema = z.toJSONSchema(outputSchema, {
    io: "input",
    override({ jsonSchema }) {
      UNSUPPORTED_KEYWORDS.forEach((keyword) => delete jsonSchema[keyword]);
      if (jsonSchema.properties) {
        jsonSchema.required = Object.keys(jsonSchema.properties);
        jsonSchema.additionalProperties = false;
      }
    },
  });
  delete schema.$schema;
  return schema;
}

function convertMessage({ role, text, jpegImage }: ChatMessage, isCacheBreakpoint: boolean): object {
  if (jpegImage) {
    const url = `data:image/jpeg;base64,${Buffer.from(jpegImage).toString("base64")}`;
    return {
      role,
      content: [
        { type: "text", text },
        { type: "image_url", image_url: { url } },
      ],
    };
  }
  if (isCacheBreakpoint) {
    return { role, content: [{ type: "text", text, prompt_cache_breakpoint: { mode: "explicit" } }] };
  }
  return { role, content: text };
}

/**
 * Some models reuse a cached prefix only if it ends at a breakpoint. Other learners' requests repeat the first
 * message, and the next turn repeats everything up to the last user message.
 */
function convertMessages(config: ChatConfig, messages: ChatMessage[]): object[] {
  const lastUserIndex = messages.findLastIndex(({ role }) => role === "user");
  const breakpointIndexes = config.hasCacheBreakpoints ? [0, lastUserIndex] : [];
  return messages.map((message, index) => convertMessage(message, breakpointIndexes.includes(index)));
}

export function buildChatRequestBody(config: ChatConfig, request: ChatRequest): object {
  const schema = convertSchema(request.outputSchema);
  const reasoningTokens = config.reasoningEffort === "none" ? 0 : REASONING_ALLOWANCE_TOKENS;
  const body = {
    model: config.model,
    stream: true,
    store: false,
    max_completion_tokens: request.maxOutputTokens + reasoningTokens,
    reasoning_effort: config.reasoningEffort,
    messages: convertMessages(config, request.messages),
  };
  if (config.jsonMode === "json_schema") {
    const jsonSchema = { name: request.outputName, strict: true, schema };
    return { ...body, response_format: { type: "json_schema", json_schema: jsonSchema } };
  }
  // In this mode the model sees the schema only if a message contains it.
  const schemaMessage = { role: "system", content: `Reply with JSON of this schema: ${JSON.stringify(schema)}` };
  return { ...body, response_format: { type: "json_object" }, messages: [schemaMessage, ...body.messages] };
}
