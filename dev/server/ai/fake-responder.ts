import type { ChatRequest } from "@/server/ai/chat-model";

/** Functions that compute the fake model's output from the request, keyed by `ChatRequest.outputName`. */
export type FakeResponders = Record<string, (request: ChatRequest) => object>;
