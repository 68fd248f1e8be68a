import type { Page } from "@playwright/test";

import { goals } from "@/server/db/schema/goals";
import type { CallDetails } from "@/shared/api/calls";
import { buildCallDetails, CALL_ID } from "@/tests/app/support/build-call";
import { waitForLearnerTurn } from "@/tests/e2e/support/call-actions";
import { expect, test } from "@/tests/e2e/support/fixtures";
import { pressButton } from "@/tests/e2e/support/user-actions";
import { createSubscriber } from "@/tests/support/test-users";

import { captureScreen } from "./capture-screen";

/** Starts a call and ends it, with `details` as the server's answer. */
async function finishCall(page: Page, details: CallDetails): Promise<void> {
  await page.route(new RegExp(`/calls/(${CALL_ID}|.+/end)$`), (route) => route.fulfill({ json: details }));
  await pressButton(page, "Call now");
  await waitForLearnerTurn(page);
  await pressButton(page, "End");
  await expect(page.getByText("You’re one call closer.")).toBeVisible();
}

test("highlights and a fix", async ({ page, server, openApp }) => {
  await openApp(await createSubscriber(server));
  const highlights = [
    "Used the past tense five times",
    "Described your walk with Léa",
    "Asked two questions",
    "Spoke for six minutes",
  ];
  const fixes = [{ said: "J’ai allé chez ma sœur.", better: "Je suis allée chez ma sœur." }];
  await finishCall(page, buildCallDetails({ summary: { highlights, fixes, pointsEarned: 12 } }));
  await captureScreen(page, "summary");
});

test("pending highlights", async ({ page, context, server, openApp }) => {
  await openApp(await createSubscriber(server));
  await finishCall(page, buildCallDetails({ summary: { highlights: [], isPending: true, goalPoints: 12 } }));
  await captureScreen(page, "summary-pending");

  await context.setOffline(true);
  await captureScreen(page, "summary-offline");
});

test("new level, milestone and recalled phrases", async ({ page, server, openApp }) => {
  await openApp(await createSubscriber(server, { displayName: "Alessandra" }));
  await server.runPendingJobs();
  const recalledPhrases = ["Elle a trente ans.", "On s’est promenés au bord de la rivière."];
  await finishCall(
    page,
    buildCallDetails({ summary: { goalPoints: 124, levelChange: { from: "A2", to: "B1" }, recalledPhrases } }),
  );
  await captureScreen(page, "summary-milestone");

  await page.getByText("On s’est promenés").scrollIntoViewIfNeeded();
  await captureScreen(page, "summary-recalled");
});

test("five stars and no fixes", async ({ page, server, openApp }) => {
  await openApp(await createSubscriber(server));
  await server.db.update(goals).set({ points: 404 });
  await server.runPendingJobs();
  await finishCall(page, buildCallDetails({ summary: { goalPoints: 404, pointsEarned: 10, fixes: [] } }));
  await captureScreen(page, "summary-five-stars");
});
