import { Router } from "express";

import { getUserId } from "@/server/auth/authentication";
import type { Dependencies } from "@/server/dependencies";
import type { Feature } from "@/server/feature";

import { loadAccount } from "./load-account";

export function createProfileFeature(dependencies: Dependencies<"db" | "clock">): Feature {
  const router = Router();

  router.get("/me", async (_request, response) => {
    response.json(await loadAccount(dependencies, getUserId(response)));
  });

  return { router };
}
