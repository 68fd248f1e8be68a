import { Allow, parse as parsePartialJson } from "partial-json";
import { z } from "zod";

import type { ChatModel, ChatRequest } from "@/server/ai/chat-model";
import { parseOutput } from "@/server/ai/generate-output";
import { fixSchema } from "@/shared/api/call-summary";
import { sanitizeText } from "@/shared/api/fields";
import type { ReplyText } from "@/shared/api/messages";

const MAX_OUTPUT_TOKENS = 800;

export const tutorTextSchema = z.object({ fr: z.string().refine((text) => text !== ""), en: z.string() });

const replyOutputSchema = tutorTextSchema.extend({ fix: fixSchema.nullable() });
export type ReplyOutput = z.infer<typeof replyOutputSchema>;

const partialStringSchema = z.string().overwrite(sanitizeText).catch("");
const partialTextSchema = z.object({ fr: partialStringSchema, en: partialStringSchema });

/** Returns as much of the reply as a prefix of the model's output holds. */
export function parsePartialText(jsonPrefix: string): ReplyText {
  // partial-json throws for other text, but never inside an object.
  const isObject = jsonPrefix.trimStart().startsWith("{");
  return partialTextSchema.parse(isObject ? parsePartialJson(jsonPrefix, Allow.OBJ | Allow.STR) : {});
}

/** Calls `onText` each time the reply grows, and resolves with the validated output. Rejects with `AiError`. */
export async function streamReply(
  chatModel: ChatModel,
  request: Pick<ChatRequest, "messages" | "signal">,
  onText: (text: ReplyText) => void,
): Promise<ReplyOutput> {
  const chunks = chatModel.streamCompletion({
    ...request,
    outputName: "message_reply",
    outputSchema: replyOutputSchema,
    maxOutputTokens: MAX_OUTPUT_TOKENS,
  });
  let json = "";
  let reportedLength = 0;
  for await (const chunk of chunks) {
    json += chunk;
    const text = parsePartialText(json);
    const textLength = text.fr.length + text.en.length;
    if (textLength > reportedLength) {
      reportedLength = textLength;
      onText(text);
    }
  }
  return parseOutput(replyOutputSchema, json);
}
