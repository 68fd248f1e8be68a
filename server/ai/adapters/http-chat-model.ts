import type { ChatModel } from "@/server/ai/chat-model";
import type { Logger } from "@/server/logger";

import type { ChatConfig } from "./ai-config";
import { buildChatRequestBody } from "./chat-request-body";
import { readChatStream } from "./chat-stream";
import { postRequest } from "./post-request";
import { startRequestDeadline } from "./request-deadline";
import { convertRequestError, retryRequest } from "./retry-request";

export function createHttpChatModel(config: ChatConfig, logger: Logger): ChatModel {
  return {
    async *streamCompletion(request) {
      const post = { path: "/chat/completions", body: buildChatRequestBody(config, request) };
      const scope = { stage: config.stage, deadline: startRequestDeadline(config, request.signal), logger };
      try {
        // A request is retried only until its first content, because the caller may already have spoken that.
        const { stream, firstResult } = await retryRequest(scope, async () => {
          const stream = readChatStream(await postRequest(config, scope, post));
          return { stream, firstResult: await stream.next() };
        });
        for (let result = firstResult; !result.done; result = await stream.next()) {
          scope.deadline.extend();
          yield result.value;
        }
      } catch (error) {
        throw convertRequestError(scope, error);
      } finally {
        scope.deadline.release();
      }
    },
  };
}
