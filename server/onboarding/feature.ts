import { Router } from "express";

import { getUserId } from "@/server/auth/authentication";
import type { Dependencies } from "@/server/dependencies";
import type { Feature } from "@/server/feature";
import { parseInput } from "@/server/http/parse-request";
import { loadAccount } from "@/server/profile/load-account";
import { answerRequestSchema, onboardingProfileSchema } from "@/shared/api/onboarding";

import { completeOnboarding } from "./complete-onboarding";
import { type AnswerDependencies, interpretAnswer } from "./interpret-answer";

export function createOnboardingFeature(dependencies: AnswerDependencies & Dependencies<"clock">): Feature {
  const router = Router();

  router.post("/onboarding/answers", async (request, response) => {
    const answer = parseInput(answerRequestSchema, request.body);
    response.json(await interpretAnswer(dependencies, getUserId(response), answer));
  });

  router.post("/onboarding", async (request, response) => {
    const userId = getUserId(response);
    await completeOnboarding(dependencies, userId, parseInput(onboardingProfileSchema, request.body));
    response.json(await loadAccount(dependencies, userId));
  });

  return { router };
}
