import { completeCall } from "@/tests/support/test-learning";
import { createSubscriber } from "@/tests/support/test-users";

import { holdToPractice } from "./support/call-actions";
import { expect, test } from "./support/fixtures";
import { openYouRow, pressButton } from "./support/user-actions";

test("a whiteboard phrase can be found and practiced after its call", async ({ page, server, openApp }) => {
  const user = await createSubscriber(server);
  const board = { phrase: "Je suis fatiguée.", gloss: "I’m tired.", note: null };
  await completeCall(server, user, [{ speaker: "tutor", fr: "On dit : je suis fatiguée.", board }]);
  await openApp(user);
  await openYouRow(page, "Phrasebook");

  await pressButton(page, "Search");
  await page.getByLabel("Search phrases").fill("FATIGUEE");
  await page.getByRole("button", { name: /^Je suis fatiguée/ }).click();
  server.transcriber.queueTranscripts("je suis fatigué");
  await holdToPractice(page);

  await expect(page.getByRole("img", { name: "Match score 100 out of 100" })).toBeVisible();
});
