import { typeAnswer } from "@/tests/e2e/support/complete-onboarding";
import { expect, test } from "@/tests/e2e/support/fixtures";
import { createGuest } from "@/tests/support/test-users";

import { captureScreen } from "./capture-screen";

test("welcome", async ({ page, context, openApp }) => {
  await openApp();
  await expect(page.getByText("A French tutor who calls you")).toBeVisible();
  await captureScreen(page, "welcome");

  await context.setOffline(true);
  await page.getByRole("button", { name: "Start" }).click();
  await expect(page.getByRole("alert")).toBeVisible();
  await captureScreen(page, "welcome-offline");
});

test("questions", async ({ page, server, openApp }) => {
  await openApp(await createGuest(server));
  await expect(page.getByText("1 of 6")).toBeVisible();
  await captureScreen(page, "onboarding-name");

  await typeAnswer(page, "Maya");
  await expect(page.getByText("2 of 6")).toBeVisible();
  await captureScreen(page, "onboarding-reason");

  await typeAnswer(page, "I want to talk with my partner’s family in Lyon");
  await expect(page.getByText("3 of 6")).toBeVisible();
  await captureScreen(page, "onboarding-level");

  await page.getByRole("radio", { name: "Simple conversations" }).click();
  await page.getByRole("checkbox", { name: "Food" }).click();
  await page.getByRole("checkbox", { name: "Books" }).click();
  await captureScreen(page, "onboarding-interests");

  await page.getByRole("button", { name: "Continue" }).click();
  await expect(page.getByText("5 of 6")).toBeVisible();
  await captureScreen(page, "onboarding-pace");

  await page.getByRole("radio", { name: "Relaxed" }).click();
  await expect(page.getByText("6 of 6")).toBeVisible();
  await captureScreen(page, "onboarding-gender");

  await page.getByRole("radio", { name: "Feminine" }).click();
  await expect(page.getByRole("button", { name: "Meet my tutor" })).toBeVisible();
  await captureScreen(page, "onboarding-complete");
});

test("free answers", async ({ page, context, server, openApp }) => {
  await openApp(await createGuest(server));
  await typeAnswer(page, "Maya");
  await page.getByRole("radio", { name: "Move to Canada" }).click();
  await expect(page.getByText("3 of 6")).toBeVisible();

  let resolveOutput: (output: object) => void = () => {};
  server.chatModel.queueOutput("onboarding_answer", new Promise<object>((resolve) => (resolveOutput = resolve)));
  await typeAnswer(page, "It depends on the day");
  await expect(page.getByLabel("Inès is typing")).toBeVisible();
  await captureScreen(page, "onboarding-reading");

  resolveOutput({ value: null, reply: "On a good day, could you order a coffee, or even tell a story?" });
  await expect(page.getByText("On a good day")).toBeVisible();
  await captureScreen(page, "onboarding-unclear");

  server.aiControls.failingStage = "chat";
  await typeAnswer(page, "A little");
  await expect(page.getByText("You can tap an answer instead.")).toBeVisible();
  await captureScreen(page, "onboarding-ai-failure");

  await context.setOffline(true);
  await page.getByRole("radio", { name: "A few words" }).click();
  await expect(page.getByText("4 of 6")).toBeVisible();
  await captureScreen(page, "onboarding-offline");
});
