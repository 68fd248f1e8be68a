import { Router } from "express";

import { getUserId } from "@/server/auth/authentication";
import type { Dependencies } from "@/server/dependencies";
import type { Feature } from "@/server/feature";
import { parseInput } from "@/server/http/parse-request";
import { accountUpdateSchema } from "@/shared/api/account";

import { loadAccount } from "./load-account";
import { updateAccount } from "./update-account";

export function createProfileFeature(dependencies: Dependencies<"db" | "clock">): Feature {
  const router = Router();

  router.get("/me", async (_request, response) => {
    response.json(await loadAccount(dependencies, getUserId(response)));
  });

  router.patch("/me", async (request, response) => {
    const userId = getUserId(response);
    await updateAccount(dependencies, userId, parseInput(accountUpdateSchema, request.body));
    response.json(await loadAccount(dependencies, userId));
  });

  return { router };
}
