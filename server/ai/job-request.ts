import { MINUTE_MS } from "@/shared/durations";

import type { ChatRequest } from "./chat-model";

/** Far above the size of any output, because a truncated output is lost. */
const MAX_OUTPUT_TOKENS = 3_000;

type JobRequestParts<Output> = Pick<ChatRequest<Output>, "outputName" | "outputSchema"> & {
  instructions: string;
  input: object;
};

/** Builds the request of a background job: fixed instructions, then the input as JSON. */
export function buildJobRequest<Output>({
  instructions,
  input,
  ...outputFields
}: JobRequestParts<Output>): ChatRequest<Output> {
  return {
    ...outputFields,
    maxOutputTokens: MAX_OUTPUT_TOKENS,
    minTimeoutMs: MINUTE_MS,
    messages: [
      { role: "system", text: instructions },
      { role: "user", text: JSON.stringify(input) },
    ],
  };
}
