import { z } from "zod";

import type { ChatMessage, ChatRequest } from "@/server/ai/chat-model";

import type { ChatConfig } from "./ai-config";

/** Strict mode refuses these keywords. zod still enforces them when it parses the output. */
const UNSUPPORTED_KEYWORDS = ["default", "minLength", "maxLength"];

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

function convertMessage({ role, text, jpegImage }: ChatMessage): object {
  if (!jpegImage) {
    return { role, content: text };
  }
  const url = `data:image/jpeg;base64,${Buffer.from(jpegImage).toString("base64")}`;
  return {
    role,
    content: [
      { type: "text", text },
      { type: "image_url", image_url: { url } },
    ],
  };
}

export function buildChatRequestBody(config: ChatConfig, request: ChatRequest): object {
  const schema = convertSchema(request.outputSchema);
  const body = {
    model: config.model,
    stream: true,
    store: false,
    max_completion_tokens: request.maxOutputTokens,
    reasoning_effort: config.reasoningEffort,
    messages: request.messages.map(convertMessage),
  };
  if (config.jsonMode === "json_schema") {
    const jsonSchema = { name: request.outputName, strict: true, schema };
    return { ...body, response_format: { type: "json_schema", json_schema: jsonSchema } };
  }
  // In this mode the model sees the schema only if a message contains it.
  const schemaMessage = { role: "system", content: `Reply with JSON of this schema: ${JSON.stringify(schema)}` };
  return { ...body, response_format: { type: "json_object" }, messages: [schemaMessage, ...body.messages] };
}
