import { completeCall, getMemoryItems } from "@/tests/support/test-learning";
import { createSubscriber } from "@/tests/support/test-users";

import { expect, test } from "./support/fixtures";
import { openYouRow } from "./support/open-you-row";

const PRACTICE_HOLD_MS = 2_000;

test("a reworded goal gets new milestones", async ({ page, server, openApp }) => {
  await openApp(await createSubscriber(server));
  await openYouRow(page, "Goal");

  await page.getByRole("button", { name: "Edit goal" }).click();
  await page.getByLabel("Why do you want to speak French?").fill("Travel around Provence");
  await page.getByRole("button", { name: "Save" }).click();

  await expect(page.getByText("Buy a train ticket")).toBeVisible();
});

test("a whiteboard phrase can be found and practiced after its call", async ({ page, server, openApp }) => {
  const user = await createSubscriber(server);
  const board = { phrase: "Je suis fatiguée.", gloss: "I’m tired.", note: null };
  await completeCall(server, user, [{ speaker: "tutor", fr: "On dit : je suis fatiguée.", board }]);
  await openApp(user);
  await openYouRow(page, "Phrasebook");

  await page.getByRole("button", { name: "Search" }).click();
  await page.getByLabel("Search phrases").fill("FATIGUEE");
  await page.getByRole("button", { name: /^Je suis fatiguée/ }).click();
  server.transcriber.queueTranscripts("je suis fatigué");
  await page.getByRole("button", { name: "Hold to practice" }).click({ delay: PRACTICE_HOLD_MS });

  await expect(page.getByRole("img", { name: "Match score 100 out of 100" })).toBeVisible();
});

test("a remembered person can be deleted", async ({ page, server, openApp }) => {
  const user = await createSubscriber(server);
  await completeCall(server, user, ["Ma sœur s’appelle Léa."]);
  await openApp(user);
  await openYouRow(page, "What Camille remembers");

  await page.getByRole("button", { name: "Delete “Your sister is called Léa”" }).click();
  await page.getByRole("button", { name: "Delete note" }).click();

  await expect(page.getByText("No notes yet")).toBeVisible();
  expect(await getMemoryItems(user)).toEqual([]);
});
