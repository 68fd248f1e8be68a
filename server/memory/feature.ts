import { Router } from "express";

import { getUserId } from "@/server/auth/authentication";
import type { Dependencies } from "@/server/dependencies";
import type { Feature } from "@/server/feature";
import { parsePathId } from "@/server/http/parse-request";
import { createJobHandler } from "@/server/jobs/job";
import type { MemoryItemList } from "@/shared/api/memory";

import { extractMessageMemory } from "./extract-message-memory";
import { MESSAGE_MEMORY_JOB } from "./message-memory-job";
import { deleteMemoryItem, listMemoryItems } from "./queries";
import { serializeMemoryItem } from "./serialize-memory-item";

export function createMemoryFeature(dependencies: Dependencies<"db" | "clock" | "chatModel">): Feature {
  const router = Router();

  router.get("/memory-items", async (_request, response) => {
    const items = await listMemoryItems(dependencies.db, getUserId(response));
    response.json({ memoryItems: items.map(serializeMemoryItem) } satisfies MemoryItemList);
  });

  router.delete("/memory-items/:id", async (request, response) => {
    await deleteMemoryItem(dependencies, getUserId(response), parsePathId(request.params.id));
    response.status(204).end();
  });

  const messageMemoryHandler = createJobHandler(MESSAGE_MEMORY_JOB, ({ userId }) =>
    extractMessageMemory(dependencies, userId),
  );
  return { router, jobHandlers: [messageMemoryHandler] };
}
