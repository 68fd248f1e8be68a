import { fireEvent, screen } from "@testing-library/react-native";

import { GoalScreen } from "@/app/goal/goal-screen";
import type { Goal } from "@/shared/api/goal";
import { buildAccount } from "@/tests/app/support/build-account";
import { advanceTime } from "@/tests/app/support/device-state";
import { createErrorResponse, type FakeRoutes } from "@/tests/app/support/fake-api";
import { type RenderedScreen, renderScreen } from "@/tests/app/support/render-screen";
import { pressButton } from "@/tests/app/support/user-actions";

const REASON_LABEL = "Why do you want to speak French?";

function renderGoal(goal: Partial<Goal> = {}, routes?: FakeRoutes): Promise<RenderedScreen> {
  return renderScreen("Goal", GoalScreen, { account: buildAccount({ goal }), routes });
}

async function typeReason(reason: string): Promise<void> {
  await pressButton("Edit goal");
  fireEvent.changeText(screen.getByLabelText(REASON_LABEL), reason);
}

describe("GoalScreen", () => {
  it("marks the milestone of the next half star as current", async () => {
    await renderGoal({ points: 148, stars: 1.5 });

    expect(screen.getByLabelText("Milestone 4, current")).toBeOnTheScreen();
    expect(screen.getByText("12 points to 2 stars")).toBeOnTheScreen();
  });

  it("replaces pending milestones when the server has written them", async () => {
    const { api } = await renderGoal({ hasPendingMilestones: true });
    expect(screen.getByText("Camille is writing your milestones")).toBeOnTheScreen();

    api.routes["GET /me"] = buildAccount({ goal: { milestones: ["Order in a café"] } });
    await advanceTime(2_100);

    expect(screen.getByText("Order in a café")).toBeOnTheScreen();
    expect(screen.queryByText("Camille is writing your milestones")).toBeNull();
  });

  it("saves a reworded reason with normalized whitespace", async () => {
    const { api } = await renderGoal({}, { "PATCH /me": buildAccount({ goal: { reason: "Live in Nice" } }) });

    await typeReason("  Live in\nNice ");
    await pressButton("Save");

    expect(api.getRequests("PATCH /me")).toMatchObject([{ body: { reason: "Live in Nice" } }]);
    expect(screen.getByText("Live in Nice")).toBeOnTheScreen();
  });

  it.each([
    ["Say why you want to speak French.", "  "],
    ["Keep your goal to 200 characters.", "a".repeat(201)],
  ])("refuses an invalid reason with %j", async (expectedMessage, reason) => {
    await renderGoal();

    await typeReason(reason);
    await pressButton("Save");

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  });

  it("keeps the typed reason when saving fails", async () => {
    await renderGoal({}, { "PATCH /me": createErrorResponse(500, "internal_error") });

    await typeReason("Live in Nice");
    await pressButton("Save");

    expect(screen.getByText("Something went wrong. Try again.")).toBeOnTheScreen();
    expect(screen.getByLabelText(REASON_LABEL)).toHaveDisplayValue("Live in Nice");
  });

  it("keeps the typed reason when the sheet is closed", async () => {
    await renderGoal();
    await typeReason("Live in Nice");

    await pressButton("Close");
    await pressButton("Edit goal");

    expect(screen.getByLabelText(REASON_LABEL)).toHaveDisplayValue("Live in Nice");
  });

  it("shows the completion heading at five stars", async () => {
    await renderGoal({ points: 404, stars: 5 });

    expect(screen.getByText("Bravo, Maya !")).toBeOnTheScreen();
  });

  it("starts a new goal at five stars", async () => {
    const { goal } = buildAccount({ goal: { reason: "Work in Brussels" } });
    await renderGoal({ points: 404, stars: 5 }, { "POST /goal": { goal } });

    await pressButton("Set a new goal");
    fireEvent.changeText(screen.getByLabelText("What do you want French for next?"), "Work in Brussels");
    await pressButton("Start this goal");

    expect(screen.getByText("Work in Brussels")).toBeOnTheScreen();
    expect(screen.getByText("0 of 5 stars · 0 points")).toBeOnTheScreen();
  });
});
