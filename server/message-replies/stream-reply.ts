import { Allow } from "partial-json";
import { z } from "zod";

import type { ChatModel, ChatRequest } from "@/server/ai/chat-model";
import { parseOutput, parsePartialOutput } from "@/server/ai/parse-output";
import { fixSchema } from "@/shared/api/call-summary";
import type { ReplyText } from "@/shared/api/messages";
import { sanitizeText } from "@/shared/sanitize-text";

const MAX_OUTPUT_TOKENS = 800;

export const tutorTextSchema = z.object({ fr: z.string().refine((text) => text !== ""), en: z.string() });

const replyOutputSchema = tutorTextSchema.extend({ fix: fixSchema.nullable().catch(null) });
export type ReplyOutput = z.infer<typeof replyOutputSchema>;

const partialStringSchema = z.string().overwrite(sanitizeText).catch("");
const partialTextSchema = z.object({ fr: partialStringSchema, en: partialStringSchema });

/** Returns as much of the reply as a prefix of the model's output holds. */
export function parsePartialText(jsonPrefix: string): ReplyText {
  return partialTextSchema.parse(parsePartialOutput(jsonPrefix, Allow.OBJ | Allow.STR));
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
