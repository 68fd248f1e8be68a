import type { ChatRequest } from "@/server/ai/chat-model";
import type { MessageMemoryInput, MessageMemoryOutput } from "@/server/memory/message-memory-prompt";

import type { FakeResponders } from "./fake-responder";
import { computeCallAnalysis } from "./learning/call-analysis";
import { findMemoryItems } from "./learning/memory-rules";
import { computeMilestones } from "./learning/milestones";

/** The last message of each of these requests is its input as JSON. */
export function parseRequestInput<Input>({ messages }: ChatRequest): Input {
  return JSON.parse(messages.at(-1)?.text ?? "");
}

function computeMessageMemory({ transcript }: MessageMemoryInput): MessageMemoryOutput {
  const learnerLines = transcript.filter(({ speaker }) => speaker === "learner");
  return { memoryItems: learnerLines.flatMap(({ text, date }) => findMemoryItems(text, date)) };
}

export const learningResponders: FakeResponders = {
  goal_milestones: (request) => computeMilestones(parseRequestInput(request)),
  call_analysis: (request) => computeCallAnalysis(parseRequestInput(request)),
  message_memory: (request) => computeMessageMemory(parseRequestInput(request)),
};
