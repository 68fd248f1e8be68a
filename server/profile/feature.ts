import { Router } from "express";

import { getUserId } from "@/server/auth/authentication";
import type { Dependencies } from "@/server/dependencies";
import type { Feature } from "@/server/feature";
import { parseInput } from "@/server/http/parse-request";
import { accountUpdateSchema } from "@/shared/api/account";

import { loadAccount } from "./load-account";
import { loadStatistics } from "./load-statistics";
import { updateAccount } from "./update-account";

export function createProfileFeature(dependencies: Dependencies<"db" | "clock" | "rateLimiter">): Feature {
  const router = Router();

  router.get("/me", async (_request, response) => {
    response.json(await loadAccount(dependencies, getUserId(response)));
  });

  router.patch("/me", async (request, response) => {
    const userId = getUserId(response);
    const update = parseInput(accountUpdateSchema, request.body);
    if (update.reason !== undefined) {
      // A new reason makes the chat model rewrite the milestones.
      await dependencies.rateLimiter.consumeQuota("aiRequestsPerDay", userId);
    }
    await updateAccount(dependencies, userId, update);
    response.json(await loadAccount(dependencies, userId));
  });

  router.get("/me/statistics", async (_request, response) => {
    response.json(await loadStatistics(dependencies.db, getUserId(response)));
  });

  return { router };
}
