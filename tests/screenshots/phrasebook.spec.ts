import { eq } from "drizzle-orm";

import { phrases } from "@/server/db/schema/phrases";
import { type NewPhrase, savePhrases } from "@/server/phrasebook/save-phrases";
import { DAY_MS } from "@/shared/durations";
import { test } from "@/tests/e2e/support/fixtures";
import { openYouRow } from "@/tests/e2e/support/user-actions";
import { createSubscriber } from "@/tests/support/test-users";

import { captureQueryStates } from "./capture-query-states";
import { captureScreen } from "./capture-screen";

const PHRASES: (NewPhrase & { stabilityDays: number })[] = [
  {
    source: "board",
    phrase: "Je suis fatiguée.",
    gloss: "I’m tired.",
    note: "The final e is silent.",
    stabilityDays: 0,
  },
  {
    source: "fix",
    phrase: "On s’est promenées.",
    gloss: "We went for a walk.",
    said: "On a promené.",
    stabilityDays: 0,
  },
  {
    source: "hint",
    phrase:
      "Excusez-moi, est-ce que vous pourriez me dire à quelle heure part le prochain train pour Aix-en-Provence ?",
    gloss: "Excuse me, could you tell me what time the next train to Aix-en-Provence leaves?",
    stabilityDays: 1,
  },
  { source: "hint", phrase: "Ravie de vous rencontrer.", gloss: "Lovely to meet you.", stabilityDays: 40 },
  { source: "board", phrase: "Vous pouvez répéter ?", gloss: "Can you say that again?", stabilityDays: 40 },
  { source: "board", phrase: "C’était délicieux !", gloss: "That was delicious!", stabilityDays: 40 },
  { source: "hint", phrase: "Je peux vous aider ?", gloss: "Can I help you?", stabilityDays: 5 },
  { source: "fix", phrase: "Elle a trente ans.", gloss: "She’s thirty.", stabilityDays: 5 },
  { source: "fix", phrase: "Je suis allée chez ma sœur.", gloss: "I went to my sister’s.", stabilityDays: 5 },
];

test("phrasebook with phrases", async ({ page, context, server, openApp }) => {
  const user = await createSubscriber(server);
  for (const { stabilityDays, ...newPhrase } of PHRASES) {
    await savePhrases(server, user.id, [newPhrase]);
    const dueAt = new Date(server.clock.now().getTime() + stabilityDays * DAY_MS);
    await server.db.update(phrases).set({ stabilityDays, dueAt }).where(eq(phrases.phrase, newPhrase.phrase));
  }
  await openApp(user);
  await openYouRow(page, "Phrasebook");
  await page.getByText("Saved phrases").waitFor();
  await captureScreen(page, "phrasebook");

  await page.getByText("I’m tired.").click();
  await captureScreen(page, "phrasebook-practice");

  await page.getByRole("button", { name: "Delete phrase" }).click();
  await captureScreen(page, "phrasebook-delete");

  await page.getByRole("button", { name: "Close" }).click();
  await page.getByRole("button", { name: "Search" }).click();
  await page.getByLabel("Search phrases").fill("fromage");
  await page.getByText("No matches").waitFor();
  await captureScreen(page, "phrasebook-no-matches");

  await context.setOffline(true);
  await page.getByLabel("Search phrases").fill("vous");
  await page.getByRole("alert").waitFor();
  await captureScreen(page, "phrasebook-search-offline");
});

test("phrasebook without phrases", async ({ page, server, openApp }) => {
  await openApp(await createSubscriber(server));
  await captureQueryStates(page, {
    name: "phrasebook",
    rowLabel: "Phrasebook",
    urlPattern: /\/phrases\?/,
    emptyTitle: "No phrases yet",
  });
});
