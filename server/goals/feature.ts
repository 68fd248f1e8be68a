import { Router } from "express";

import { getUserId } from "@/server/auth/authentication";
import type { Dependencies } from "@/server/dependencies";
import type { Feature } from "@/server/feature";
import { parseInput } from "@/server/http/parse-request";
import { createJobHandler } from "@/server/jobs/job";
import { type GoalResponse, newGoalRequestSchema } from "@/shared/api/goal";

import { generateMilestones } from "./generate-milestones";
import { expirePendingMilestones, MILESTONES_JOB } from "./milestones-job";
import { startNewGoal } from "./start-new-goal";

export function createGoalsFeature(dependencies: Dependencies<"db" | "clock" | "chatModel" | "rateLimiter">): Feature {
  const router = Router();

  router.post("/goal", async (request, response) => {
    const userId = getUserId(response);
    const { reason } = parseInput(newGoalRequestSchema, request.body);
    await dependencies.rateLimiter.consumeQuota("aiRequestsPerDay", userId);
    response.status(201).json({ goal: await startNewGoal(dependencies, userId, reason) } satisfies GoalResponse);
  });

  const milestonesHandler = createJobHandler(MILESTONES_JOB, ({ userId }, { isLastAttempt }) =>
    generateMilestones(dependencies, userId, isLastAttempt),
  );
  return {
    router,
    jobHandlers: [milestonesHandler],
    tickTasks: [{ name: "expire_pending_milestones", runTask: () => expirePendingMilestones(dependencies) }],
  };
}
