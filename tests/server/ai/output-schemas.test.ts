import { describe, expect, test } from "vitest";
import { z } from "zod";

import { createFakeAi } from "@/dev/server/ai/create-fake-ai";
import { RESPONDERS } from "@/dev/server/ai/fake-chat-model";
import type { ChatConfig } from "@/server/ai/adapters/ai-config";
import { buildChatRequestBody } from "@/server/ai/adapters/chat-request-body";
import type { ChatRequest } from "@/server/ai/chat-model";
import { callReplyOutputSchema } from "@/server/call-replies/call-reply";
import { buildMilestonesRequest } from "@/server/goals/milestones-prompt";
import { buildMessageMemoryRequest } from "@/server/memory/message-memory-prompt";
import { streamReply, tutorTextSchema } from "@/server/message-replies/stream-reply";
import { buildAnswerRequest } from "@/server/onboarding/answer-prompt";
import { buildAnalysisRequest } from "@/server/post-call/analysis-prompt";
import { hintSchema } from "@/shared/call-protocol";

const CONFIG: ChatConfig = {
  stage: "chat",
  baseUrl: "http://127.0.0.1",
  apiKey: undefined,
  model: "test-chat",
  timeoutMs: 8_000,
  jsonMode: "json_schema",
  reasoningEffort: undefined,
  hasCacheBreakpoints: false,
};
const QUESTION_IDS = ["displayName", "reason", "level", "interests", "pace", "grammaticalGender"] as const;
const MEMORY_INPUT = { knownItems: [], calendar: [], transcript: [] };

/** The subset of JSON Schema that strict mode accepts: every node has a type, and no other keywords than these. */
const strictNodeSchema: z.ZodType = z.lazy(() => {
  const scalarTypeSchema = z.enum(["string", "number", "integer", "boolean", "null"]);
  return z.union([
    z.strictObject({ type: scalarTypeSchema.or(z.array(scalarTypeSchema)), enum: z.array(z.string()).optional() }),
    z.strictObject({ type: z.literal("array"), items: strictNodeSchema, minItems: z.number().optional() }),
    z.strictObject({ anyOf: z.array(strictNodeSchema) }),
    strictObjectSchema,
  ]);
});
const strictObjectSchema = z
  .strictObject({
    type: z.literal("object"),
    properties: z.record(z.string(), strictNodeSchema),
    required: z.array(z.string()),
    additionalProperties: z.literal(false),
  })
  .refine(({ properties, required }) => Object.keys(properties).join() === required.join(), "A property is optional");

const strictBodySchema = z.object({
  response_format: z.object({
    json_schema: z.object({ name: z.string().regex(/^[\w-]{1,64}$/), schema: strictObjectSchema }),
  }),
});

async function captureMessageReplyRequests(): Promise<ChatRequest[]> {
  const { chatModel } = createFakeAi();
  chatModel.queueOutput("message_reply", { fr: "Salut !", en: "Hi!", fix: null });
  await streamReply(chatModel, { messages: [] }, () => {});
  return chatModel.getRequests("message_reply");
}

const REQUESTS: Pick<ChatRequest, "outputName" | "outputSchema">[] = [
  { outputName: "call_reply", outputSchema: callReplyOutputSchema },
  { outputName: "hint_completion", outputSchema: hintSchema },
  { outputName: "missed_call_note", outputSchema: tutorTextSchema },
  ...(await captureMessageReplyRequests()),
  ...QUESTION_IDS.map((questionId) => buildAnswerRequest({ questionId, text: "", isSpoken: false })),
  buildAnalysisRequest({ ...MEMORY_INPUT, date: "", level: "A2", duePhrases: [] }),
  buildMessageMemoryRequest(MEMORY_INPUT),
  buildMilestonesRequest({ reason: "", level: "A2", reachedMilestones: [], milestoneCount: 10 }),
];

describe("the output schemas", () => {
  test.for(REQUESTS)("$outputName is valid in strict mode", (request) => {
    const body = buildChatRequestBody(CONFIG, { ...request, messages: [], maxOutputTokens: 100 });

    expect(strictBodySchema.safeParse(body).error).toBeUndefined();
  });

  test("are listed here for every outputName that has a fake responder", () => {
    expect(new Set(REQUESTS.map(({ outputName }) => outputName))).toEqual(new Set(Object.keys(RESPONDERS)));
  });
});
