import type { ChatModel } from "@/server/ai/chat-model";
import type { Logger } from "@/server/logger";

import type { ChatConfig } from "./ai-config";
import { buildChatRequestBody } from "./chat-request-body";
import { readChatStream } from "./chat-stream";
import { postRequest } from "./post-request";
import { startRequestDeadline } from "./request-deadline";
import { convertRequestError, retryRequest } from "./retry-request";
import { stripCodeFence } from "./strip-code-fence";

export function createHttpChatModel(config: ChatConfig, logger: Logger): ChatModel {
  return {
    async *streamCompletion(request) {
      const post = { path: "/chat/completions", body: buildChatRequestBody(config, request) };
      const timeoutMs = Math.max(config.timeoutMs, request.minTimeoutMs ?? 0);
      const deadline = startRequestDeadline({ ...config, timeoutMs }, request.signal);
      const scope = { stage: config.stage, deadline, logger };
      try {
        // A request is retried only until its first content, because the caller may already have spoken that.
        const { stream, firstResult } = await retryRequest(scope, async () => {
          const stream = stripCodeFence(readChatStream(await postRequest(config, scope, post)));
          return { stream, firstResult: await stream.next() };
        });
        for (let result = firstResult; !result.done; result = await stream.next()) {
          deadline.extend();
          yield result.value;
        }
      } catch (error) {
        throw convertRequestError(scope, error);
      } finally {
        deadline.release();
      }
    },
  };
}
