import { insertFinishedCall } from "@/tests/support/test-calls";
import { createGuest, createSubscriber } from "@/tests/support/test-users";

import { completeOnboarding, typeAnswer } from "./support/complete-onboarding";
import { expect, test } from "./support/fixtures";
import { pressButton } from "./support/user-actions";

test("a new user reaches the tutor's room, and Home after a restart", async ({ page, openApp }) => {
  await openApp();

  await completeOnboarding(page);
  await expect(page.getByText("Entre, Maya")).toBeVisible();
  await page.reload();

  await expect(page.getByText("Your first call is on us")).toBeVisible();
});

test("answers survive a restart", async ({ page, server, openApp }) => {
  await openApp(await createGuest(server));
  await typeAnswer(page, "Maya");
  await typeAnswer(page, "I want to move to Lyon.");
  await expect(page.getByText("3 of 6")).toBeVisible();

  await page.reload();

  await expect(page.getByRole("button", { name: "Change answer: Move to Lyon" })).toBeVisible();
});

test("a spoken name is accepted", async ({ page, server, openApp }) => {
  await openApp(await createGuest(server));

  await pressButton(page, "Record your voice");
  await pressButton(page, "Send recording");

  await expect(page.getByText("Lovely to meet you, Maya!")).toBeVisible();
});

test("a new tutor's room shows the last board entry", async ({ page, server, openApp }) => {
  const subscriber = await createSubscriber(server);
  const board = { phrase: "Je suis fatiguée.", gloss: "I’m tired.", note: null };
  await insertFinishedCall(server, subscriber.id, { lines: [{ speaker: "tutor", fr: "Regarde le tableau.", board }] });
  await openApp(subscriber);

  await page.getByRole("tab", { name: "You" }).click();
  await page.getByText("Tutor", { exact: true }).click();
  await page.getByRole("radio", { name: "Awa" }).click();
  await pressButton(page, "Switch to Awa");
  await page.getByRole("tab", { name: "Home" }).click();
  await page.getByRole("button", { name: "Awa’s room" }).click();

  await expect(page.getByText("Je suis fatiguée.", { exact: true })).toBeVisible();
});
