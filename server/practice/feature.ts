import { Router } from "express";

import { getUserId } from "@/server/auth/authentication";
import type { Feature } from "@/server/feature";
import { parseInput } from "@/server/http/parse-request";
import { practiceRequestSchema } from "@/shared/api/practice";

import { type PracticeDependencies, submitPracticeAttempt } from "./submit-attempt";

export function createPracticeFeature(dependencies: PracticeDependencies): Feature {
  const router = Router();

  router.post("/practice-attempts", async (request, response) => {
    const attempt = parseInput(practiceRequestSchema, request.body);
    response.status(201).json(await submitPracticeAttempt(dependencies, getUserId(response), attempt));
  });

  return { router };
}
