import type { ChatModel, ChatRequest } from "./chat-model";
import { parseOutput } from "./parse-output";

/** Runs `request` to completion and returns the validated output. */
export async function generateOutput<Output>(chatModel: ChatModel, request: ChatRequest<Output>): Promise<Output> {
  let json = "";
  for await (const chunk of chatModel.streamCompletion(request)) {
    json += chunk;
  }
  return parseOutput(request.outputSchema, json);
}
