import { Router } from "express";

import { getUserId } from "@/server/auth/authentication";
import type { Dependencies } from "@/server/dependencies";
import type { Feature } from "@/server/feature";
import { parseInput, parsePathId } from "@/server/http/parse-request";
import { type PhrasePage, phraseQuerySchema } from "@/shared/api/phrases";

import { deletePhrase, listDuePhrases } from "./queries";
import { searchPhrases } from "./search-phrases";
import { serializePhrase } from "./serialize-phrase";

export function createPhrasebookFeature({ db, clock }: Dependencies<"db" | "clock">): Feature {
  const router = Router();

  router.get("/phrases", async (request, response) => {
    const userId = getUserId(response);
    const query = parseInput(phraseQuerySchema, request.query);
    const [page, duePhrases] = await Promise.all([
      searchPhrases(db, userId, query),
      listDuePhrases(db, userId, clock.now()),
    ]);
    response.json({ ...page, duePhrases: duePhrases.map(serializePhrase) } satisfies PhrasePage);
  });

  router.delete("/phrases/:id", async (request, response) => {
    await deletePhrase(db, getUserId(response), parsePathId(request.params.id));
    response.status(204).end();
  });

  return { router };
}
