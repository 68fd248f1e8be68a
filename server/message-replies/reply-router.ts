import { Router } from "express";

import { getUserId } from "@/server/auth/authentication";
import type { Dependencies } from "@/server/dependencies";
import { ApiError } from "@/server/http/api-error";
import { convertToApiError } from "@/server/http/error-handler";
import { parsePathId } from "@/server/http/parse-request";
import { findMessage } from "@/server/messages/queries";
import { serializeMessage } from "@/server/messages/serialize-message";
import type { ReplyEvent } from "@/shared/api/messages";

import { openEventStream } from "./event-stream";
import type { Exchange } from "./queries";
import type { ReplyRunner } from "./reply-runner";

function buildFinalEvent(exchange: Exchange | undefined): ReplyEvent {
  return exchange
    ? { type: "done", message: serializeMessage(exchange.message), reply: serializeMessage(exchange.reply) }
    : { type: "error", code: "server_busy" };
}

export function createReplyRouter({ db, logger }: Dependencies<"db" | "logger">, replyRunner: ReplyRunner): Router {
  return Router().post("/messages/:id/reply", async (request, response) => {
    const id = parsePathId(request.params.id);
    const message = await findMessage(db, { id, userId: getUserId(response), sender: "user" });
    if (!message) {
      throw new ApiError("not_found", `No learner message with id=${id}`);
    }
    const stream = openEventStream(response);
    try {
      stream.sendEvent(buildFinalEvent(await replyRunner.waitForReply(message, stream.sendEvent, stream.signal)));
    } catch (error) {
      logger.error({ error, messageId: id }, "reply failed");
      stream.sendEvent({ type: "error", code: convertToApiError(error).code });
    } finally {
      stream.close();
    }
  });
}
