import type { ChatRequest } from "@/server/ai/chat-model";

/** Functions that compute the fake model's output from the request, keyed by `ChatRequest.outputName`. */
export type FakeResponders = Record<string, (request: ChatRequest) => object>;

/** For a request whose last message is its input as JSON. */
export function parseRequestInput<Input>({ messages }: ChatRequest): Input {
  return JSON.parse(messages.at(-1)?.text ?? "");
}
