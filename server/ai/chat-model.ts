import type { z } from "zod";

export type ChatMessage = {
  role: "system" | "user" | "assistant";
  text: string;
  /** A photo attached to a `user` message. */
  jpegImage?: Uint8Array;
};

export type ChatRequest<Output = unknown> = {
  /** Identifies the kind of request, in snake case, such as `call_reply`. */
  outputName: string;
  /** Strict mode requires every field, so use `nullable` instead of `optional`. */
  outputSchema: z.ZodType<Output>;
  messages: ChatMessage[];
  /** The limit for the JSON. The adapter adds an allowance for reasoning. */
  maxOutputTokens: number;
  /** Raises the configured timeout, which is chosen for a learner who is waiting. */
  minTimeoutMs?: number;
  signal?: AbortSignal;
};

export type ChatModel = {
  /** Yields the text of one JSON object in chunks. Throws `AiError`. */
  streamCompletion(request: ChatRequest): AsyncIterable<string>;
};
