import { GENERAL_MILESTONES } from "@/server/goals/general-milestones";
import { addGoalPoints } from "@/server/goals/queries";
import { test } from "@/tests/e2e/support/fixtures";
import { openYouRow } from "@/tests/e2e/support/user-actions";
import { deferOutput } from "@/tests/support/defer-output";
import { createSubscriber } from "@/tests/support/test-users";

import { captureScreen } from "./capture-screen";

test("goal in progress", async ({ page, server, openApp }) => {
  const user = await createSubscriber(server);
  await server.runPendingJobs();
  await addGoalPoints(server, user.id, 148);
  await openApp(user);
  await openYouRow(page, "Goal");
  await captureScreen(page, "goal");

  await page.getByRole("button", { name: "Edit goal" }).click();
  await captureScreen(page, "goal-edit");

  const output = deferOutput(server, "goal_milestones");
  await page.getByLabel("Why do you want to speak French?").fill("Travel around Provence");
  await page.getByRole("button", { name: "Save" }).click();
  await page.getByText("Camille is writing your milestones").waitFor();
  await captureScreen(page, "goal-pending");
  output.resolveOutput({ milestones: GENERAL_MILESTONES });
});

test("goal with long content, offline", async ({ page, context, server, openApp }) => {
  const milestones = GENERAL_MILESTONES.map((milestone) => `${milestone} at a long Sunday lunch with the whole family`);
  server.chatModel.queueOutput("goal_milestones", { milestones });
  const reason =
    "Move to a village near Saint-Rémy-de-Provence, open a little bookshop with my partner, and chat with every customer about what they are reading without ever switching to English";
  const user = await createSubscriber(server, { reason });
  await server.runPendingJobs();
  await openApp(user);
  await openYouRow(page, "Goal");
  await context.setOffline(true);
  await page.getByRole("alert").waitFor();
  await captureScreen(page, "goal-long-offline");
});

test("goal at five stars", async ({ page, server, openApp }) => {
  const user = await createSubscriber(server);
  await server.runPendingJobs();
  await addGoalPoints(server, user.id, 406);
  await openApp(user);
  await openYouRow(page, "Goal");
  await captureScreen(page, "goal-reached");

  await page.getByRole("button", { name: "Set a new goal" }).click();
  await captureScreen(page, "goal-new");
});
