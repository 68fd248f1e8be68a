import { Router } from "express";
import { z } from "zod";

import { getUserId } from "@/server/auth/authentication";
import type { Dependencies } from "@/server/dependencies";
import type { Feature } from "@/server/feature";
import { parseInput } from "@/server/http/parse-request";
import { type MessagePage, type MessageResponse, sendMessageRequestSchema } from "@/shared/api/messages";

import { listMessagesBefore } from "./queries";
import { sendMessage } from "./send-message";
import { serializeMessage } from "./serialize-message";

const PAGE_SIZE = 50;

const pageQuerySchema = z.object({ cursor: z.coerce.number().int().positive().optional() });

export function createMessagesFeature(dependencies: Dependencies<"db" | "clock" | "rateLimiter">): Feature {
  const router = Router();

  router.get("/messages", async (request, response) => {
    const { cursor: beforeSeq } = parseInput(pageQuerySchema, request.query);
    const rows = await listMessagesBefore(dependencies.db, getUserId(response), { count: PAGE_SIZE + 1, beforeSeq });
    const messages = rows.slice(0, PAGE_SIZE).map(serializeMessage);
    const nextCursor = rows.length > PAGE_SIZE ? String(messages.at(-1)?.seq) : null;
    response.json({ messages, nextCursor } satisfies MessagePage);
  });

  router.post("/messages", async (request, response) => {
    const body = parseInput(sendMessageRequestSchema, request.body);
    const message = await sendMessage(dependencies, getUserId(response), body);
    response.status(201).json({ message: serializeMessage(message) } satisfies MessageResponse);
  });

  return { router };
}
