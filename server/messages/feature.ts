import { Router } from "express";
import { z } from "zod";

import { getUserId } from "@/server/auth/authentication";
import { loadPage } from "@/server/db/load-page";
import type { Dependencies } from "@/server/dependencies";
import type { Feature } from "@/server/feature";
import { parseInput } from "@/server/http/parse-request";
import { seqCursorSchema } from "@/shared/api/fields";
import { type MessagePage, type MessageResponse, sendMessageRequestSchema } from "@/shared/api/messages";

import { listMessagesBefore } from "./queries";
import { sendMessage } from "./send-message";
import { serializeMessage } from "./serialize-message";

const PAGE_SIZE = 50;

const pageQuerySchema = z.object({ cursor: seqCursorSchema.optional() });

export function createMessagesFeature(dependencies: Dependencies<"db" | "clock" | "rateLimiter">): Feature {
  const router = Router();

  router.get("/messages", async (request, response) => {
    const { cursor: beforeSeq } = parseInput(pageQuerySchema, request.query);
    const { rows, nextCursor } = await loadPage({
      pageSize: PAGE_SIZE,
      listRows: (limit) => listMessagesBefore(dependencies.db, getUserId(response), { limit, beforeSeq }),
      getCursor: (message) => message.seq,
    });
    response.json({ messages: rows.map(serializeMessage), nextCursor } satisfies MessagePage);
  });

  router.post("/messages", async (request, response) => {
    const body = parseInput(sendMessageRequestSchema, request.body);
    const message = await sendMessage(dependencies, getUserId(response), body);
    response.status(201).json({ message: serializeMessage(message) } satisfies MessageResponse);
  });

  return { router };
}
