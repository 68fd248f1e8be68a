import type { Page } from "@playwright/test";

import { IS_REVEAL_PENDING } from "@/app/tutor/reveal-state";
import { tutorIdSchema } from "@/shared/characters";
import { expect, test } from "@/tests/e2e/support/fixtures";
import { setMicrophonePermission } from "@/tests/e2e/support/microphone-permission";
import { insertFinishedCall } from "@/tests/support/test-calls";
import { createLearner, createSubscriber } from "@/tests/support/test-users";

import { captureScreen } from "./capture-screen";
import { LONG_PROFILE } from "./long-content";

async function setRevealPending(page: Page): Promise<void> {
  await page.addInitScript((key) => localStorage.setItem(key, "true"), IS_REVEAL_PENDING.key);
}

async function enterRoom(page: Page): Promise<void> {
  await page.getByRole("button", { name: "Enter room" }).click();
  await expect(page.getByRole("button", { name: "Call", exact: true })).toBeVisible();
}

for (const tutorId of tutorIdSchema.options) {
  test(`globe and room of ${tutorId}`, async ({ page, server, openApp }) => {
    await setRevealPending(page);
    await openApp(await createLearner(server, { tutorPersonaId: tutorId }));
    await expect(page.getByText("It’s a match, Maya")).toBeVisible();
    await captureScreen(page, `tutor-reveal-${tutorId}`);

    await enterRoom(page);
    await captureScreen(page, `room-${tutorId}`);
  });
}

test("microphone refused", async ({ page, server, openApp }) => {
  await setRevealPending(page);
  await setMicrophonePermission(page, "prompt");
  await openApp(await createLearner(server));
  await expect(page.getByText("Next, we’ll ask to use your microphone.")).toBeVisible();
  await captureScreen(page, "tutor-reveal");

  await page.getByRole("button", { name: "Enter room" }).click();
  await expect(page.getByText("Microphone is off")).toBeVisible();
  await captureScreen(page, "tutor-reveal-microphone-refused");

  await enterRoom(page);
  await captureScreen(page, "room-microphone-refused");

  await page.getByRole("button", { name: "Back" }).click();
  await page.getByRole("button", { name: "Call now" }).click();
  await captureScreen(page, "home-microphone-refused");
});

test("longest name", async ({ page, server, openApp }) => {
  await setRevealPending(page);
  await openApp(await createLearner(server, LONG_PROFILE));
  await expect(page.getByText("It’s a match")).toBeVisible();
  await captureScreen(page, "tutor-reveal-long-name");

  await enterRoom(page);
  await captureScreen(page, "room-long-name");
});

test("room after a call", async ({ page, context, server, openApp }) => {
  const subscriber = await createSubscriber(server);
  const board = { phrase: "Je suis fatiguée.", gloss: "I’m tired.", note: null };
  await insertFinishedCall(server, subscriber.id, { lines: [{ speaker: "tutor", fr: "Je suis fatiguée.", board }] });
  await setRevealPending(page);
  await openApp(subscriber);
  await enterRoom(page);
  await expect(page.getByText("I’m tired.", { exact: true })).toBeVisible();
  await captureScreen(page, "room");

  await context.setOffline(true);
  await expect(page.getByRole("button", { name: "Call", exact: true })).toBeDisabled();
  await captureScreen(page, "room-offline");
});

test("change tutor", async ({ page, context, server, openApp }) => {
  await openApp(await createSubscriber(server));
  await page.getByRole("tab", { name: "You" }).click();
  await page.getByText("Tutor", { exact: true }).click();
  await expect(page.getByLabel("A globe showing Paris")).toBeVisible();
  await captureScreen(page, "change-tutor");

  await page.getByRole("radio", { name: "Awa" }).click();
  await captureScreen(page, "change-tutor-selected");

  await context.setOffline(true);
  await expect(page.getByText("Connect to change your tutor.")).toBeVisible();
  await captureScreen(page, "change-tutor-offline");
});
