import type { ChatModel, ChatRequest } from "@/server/ai/chat-model";

import { callResponders } from "./call-responders";
import { type FakeControls, simulateLatency, throwIfFailing } from "./fake-controls";
import { learningResponders } from "./learning-responders";
import { messageResponders } from "./message-responders";
import { onboardingResponders } from "./onboarding-responders";

export const CHARACTERS_PER_TOKEN = 4;
export const RESPONDERS = { ...callResponders, ...learningResponders, ...messageResponders, ...onboardingResponders };

/** An object is sent as JSON and a string as it is. A promise holds the reply until it settles. */
type QueuedOutput = object | string | Promise<object | string>;

export type FakeChatModel = ChatModel & {
  getRequests(outputName: string): ChatRequest[];
  /** Replaces the scripted output for the next request with this `outputName`. */
  queueOutput(outputName: string, output: QueuedOutput): void;
};

function computeScriptedOutput(request: ChatRequest): object {
  const computeOutput = RESPONDERS[request.outputName];
  if (!computeOutput) {
    throw new Error(`No fake responder for outputName=${request.outputName}`);
  }
  return computeOutput(request);
}

export function createFakeChatModel(controls: FakeControls): FakeChatModel {
  const requests: ChatRequest[] = [];
  const queuedOutputs = new Map<string, QueuedOutput[]>();

  return {
    getRequests: (outputName) => requests.filter((request) => request.outputName === outputName),
    queueOutput(outputName, output) {
      queuedOutputs.set(outputName, [...(queuedOutputs.get(outputName) ?? []), output]);
    },
    async *streamCompletion(request) {
      const { firstTokenMs, perTokenMs } = controls.delays;
      let tokenDueAtMs = performance.now() + firstTokenMs;
      requests.push(request);
      throwIfFailing(controls, "chat");
      const output = await (queuedOutputs.get(request.outputName)?.shift() ?? computeScriptedOutput(request));
      const json = typeof output === "string" ? output : JSON.stringify(output);
      for (let offset = 0; offset < json.length; offset += CHARACTERS_PER_TOKEN) {
        await simulateLatency(tokenDueAtMs - performance.now(), request.signal);
        yield json.slice(offset, offset + CHARACTERS_PER_TOKEN);
        tokenDueAtMs += perTokenMs;
      }
    },
  };
}
