import type { MessageMemoryInput, MessageMemoryOutput } from "@/server/memory/message-memory-prompt";

import { type FakeResponders, parseRequestInput } from "./fake-responder";
import { computeCallAnalysis } from "./learning/call-analysis";
import { findMemoryItems } from "./learning/memory-rules";
import { computeMilestones } from "./learning/milestones";

function computeMessageMemory({ transcript }: MessageMemoryInput): MessageMemoryOutput {
  const learnerLines = transcript.filter(({ speaker }) => speaker === "learner");
  return { memoryItems: learnerLines.flatMap(({ text, date }) => findMemoryItems(text, date)) };
}

export const learningResponders: FakeResponders = {
  goal_milestones: (request) => computeMilestones(parseRequestInput(request)),
  call_analysis: (request) => computeCallAnalysis(parseRequestInput(request)),
  message_memory: (request) => computeMessageMemory(parseRequestInput(request)),
};
