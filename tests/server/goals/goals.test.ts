import { describe, expect } from "vitest";

import { parseRequestInput } from "@/dev/server/ai/fake-responder";
import { goals } from "@/server/db/schema/goals";
import { GENERAL_MILESTONES } from "@/server/goals/general-milestones";
import { addGoalPoints } from "@/server/goals/queries";
import { MINUTE_MS } from "@/shared/durations";
import { it } from "@/tests/server/fixtures";
import { deferOutput } from "@/tests/support/defer-output";
import { advanceAndRunJobs } from "@/tests/support/test-jobs";
import { completeCall, getGoal } from "@/tests/support/test-learning";
import { createLearner } from "@/tests/support/test-users";
import { waitUntil } from "@/tests/support/wait-until";

const DELAYED_OUTPUT = { milestones: Array.from({ length: 10 }, (_, index) => `Delayed ${index}`) };

describe("a goal's milestones", () => {
  it("are requested for the reason and level", async ({ server }) => {
    await createLearner(server, { reason: "Get a job in Paris", level: "B1" });
    await server.runPendingJobs();

    expect(server.chatModel.getRequests("goal_milestones").map(parseRequestInput)).toEqual([
      { reason: "Get a job in Paris", level: "B1", reachedMilestones: [], milestoneCount: 10 },
    ]);
  });

  it("are the general list while the model is answering", async ({ server }) => {
    const output = deferOutput(server, "goal_milestones");

    const goal = await getGoal(await createLearner(server));
    output.resolveOutput(DELAYED_OUTPUT);

    expect(goal).toMatchObject({ milestones: GENERAL_MILESTONES, hasPendingMilestones: true });
  });

  it("stay the general list when the model fails", async ({ server }) => {
    server.aiControls.failingStage = "chat";
    const learner = await createLearner(server);
    await server.runPendingJobs();

    expect(await getGoal(learner)).toMatchObject({ milestones: GENERAL_MILESTONES, hasPendingMilestones: false });
  });

  it("stop being pending five minutes after their job was lost", async ({ server, learner }) => {
    await server.runPendingJobs();
    await server.db.update(goals).set({ milestoneStatus: "pending" });

    await advanceAndRunJobs(server, 5 * MINUTE_MS);

    expect((await getGoal(learner)).hasPendingMilestones).toBe(false);
  });

  it("are requested again after the call that follows a failure", async ({ server }) => {
    server.aiControls.failingStage = "chat";
    const learner = await createLearner(server);
    await server.runPendingJobs();
    server.aiControls.failingStage = null;

    await completeCall(server, learner, ["Bonjour."]);

    expect((await getGoal(learner)).milestones[9]).toBe("Spend a whole evening in French");
  });

  it("are requested again when the model writes too few", async ({ server }) => {
    server.chatModel.queueOutput("goal_milestones", { milestones: ["Say hello"] });
    const learner = await createLearner(server);
    await server.runPendingJobs();

    expect((await getGoal(learner)).milestones[9]).toBe("Spend a whole evening in French");
  });

  it("keep one that is reached while the model is answering", async ({ server }) => {
    const output = deferOutput(server, "goal_milestones");
    const learner = await createLearner(server);
    await output.waitForRequest();

    await addGoalPoints(server, learner.id, 40);
    output.resolveOutput(DELAYED_OUTPUT);
    await server.runPendingJobs();

    expect((await getGoal(learner)).milestones.slice(0, 2)).toEqual(["Say hello and introduce yourself", "Delayed 1"]);
  });
});

describe("rewording a goal", () => {
  it("keeps the points and rewrites only the unreached milestones", async ({ server, learner }) => {
    await server.runPendingJobs();
    await addGoalPoints(server, learner.id, 90);

    await learner.api.patch("/me").send({ reason: "Travel around Provence" });
    await server.runPendingJobs();

    const { points, milestones } = await getGoal(learner);
    expect(points).toBe(90);
    expect(milestones).toHaveLength(10);
    expect(milestones.slice(0, 3)).toEqual([
      "Greet everyone and introduce yourself",
      "Talk about your family",
      "Ask for directions",
    ]);
  });

  it("is not overwritten by the job of the previous reason", async ({ server }) => {
    const staleOutput = deferOutput(server, "goal_milestones");
    const learner = await createLearner(server);
    await staleOutput.waitForRequest();
    await learner.api.patch("/me").send({ reason: "Travel around Provence" });
    await waitUntil(async () => !(await getGoal(learner)).hasPendingMilestones, "the newer job has finished");

    staleOutput.resolveOutput(DELAYED_OUTPUT);
    await server.runPendingJobs();

    expect((await getGoal(learner)).milestones[0]).toBe("Greet people and be polite");
  });

  it("sends no request for an unchanged reason", async ({ server, learner }) => {
    await server.runPendingJobs();

    await learner.api.patch("/me").send({ reason: " Talk with my partner’s  family in Lyon " });
    await server.runPendingJobs();

    expect(server.chatModel.getRequests("goal_milestones")).toHaveLength(1);
  });

  it("is refused over the daily AI limit", async ({ startServer }) => {
    const learner = await createLearner(await startServer({ environment: { LIMIT_AI_REQUESTS_PER_DAY: "1" } }));
    await learner.api.patch("/me").send({ reason: "Travel" });

    const response = await learner.api.patch("/me").send({ reason: "Work" });

    expect(response.body.error.limit.name).toBe("aiRequestsPerDay");
  });
});

describe("POST /goal", () => {
  it("replaces a five-star goal with one at 0 points and new milestones", async ({ server, learner }) => {
    await addGoalPoints(server, learner.id, 404);

    await learner.api.post("/goal").send({ reason: "Work in Brussels" }).expect(201);
    await server.runPendingJobs();

    const goal = await getGoal(learner);
    expect(goal).toMatchObject({ reason: "Work in Brussels", points: 0, stars: 0 });
    expect(goal.milestones[0]).toBe("Introduce yourself and your job");
  });

  it("answers a repeated request with the same goal", async ({ server, learner }) => {
    await addGoalPoints(server, learner.id, 400);
    const firstResponse = await learner.api.post("/goal").send({ reason: "Work in Brussels" });

    const secondResponse = await learner.api.post("/goal").send({ reason: "Work in Brussels" });

    expect(secondResponse.body.goal.id).toBe(firstResponse.body.goal.id);
  });

  it("refuses to discard a goal under five stars", async ({ server, learner }) => {
    await addGoalPoints(server, learner.id, 399);

    await learner.api.post("/goal").send({ reason: "Work in Brussels" }).expect(400);
  });

  it("is refused over the daily AI limit", async ({ startServer }) => {
    const learner = await createLearner(await startServer({ environment: { LIMIT_AI_REQUESTS_PER_DAY: "1" } }));
    await learner.api.patch("/me").send({ reason: "Travel" });

    await learner.api.post("/goal").send({ reason: "Work in Brussels" }).expect(429);
  });
});
