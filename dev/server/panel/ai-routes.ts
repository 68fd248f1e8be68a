import { Router } from "express";
import { z } from "zod";

import { type AiStatus, aiStatusSchema } from "@/dev/ai-status";
import type { FakeAi } from "@/dev/server/ai/create-fake-ai";
import { getExpectedAnswer } from "@/dev/server/ai/expected-answer";
import type { Dependencies } from "@/server/dependencies";
import { parseInput } from "@/server/http/parse-request";

const transcriptsRequestSchema = z.object({ transcripts: z.array(z.string()) });
const aiRequestSchema = aiStatusSchema.pick({ failingStage: true });

export function createAiRouter(
  dependencies: Dependencies<"chatModel">,
  { aiControls, chatModel, transcriber }: FakeAi,
): Router {
  const router = Router();

  router.get("/ai", (_request, response) => {
    const { learnerLine, tip } = getExpectedAnswer(chatModel);
    const isFake = dependencies.chatModel === chatModel;
    response.json({ isFake, failingStage: aiControls.failingStage, learnerLine, tip } satisfies AiStatus);
  });

  router.put("/ai", (request, response) => {
    aiControls.failingStage = parseInput(aiRequestSchema, request.body).failingStage;
    response.status(204).end();
  });

  router.post("/transcripts", (request, response) => {
    transcriber.queueTranscripts(...parseInput(transcriptsRequestSchema, request.body).transcripts);
    response.status(204).end();
  });

  return router;
}
