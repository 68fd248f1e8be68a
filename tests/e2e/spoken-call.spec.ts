import { createLearner } from "@/tests/support/test-users";

import { holdToPractice } from "./support/call-actions";
import { completeOnboarding } from "./support/complete-onboarding";
import { expect, test } from "./support/fixtures";
import { pressButton } from "./support/user-actions";

test.use({ microphoneInput: "speech" });

test("acceptance 1: a fresh install holds a call, and Home then shows its summary", async ({ page, openApp }) => {
  await openApp();
  await completeOnboarding(page);
  await pressButton(page, "Back");

  await pressButton(page, "Call now");
  await expect(page.getByText("Tant mieux !")).toBeVisible({ timeout: 40_000 });
  await pressButton(page, "End");
  await pressButton(page, "End call");
  await pressButton(page, "Continue");
  await pressButton(page, "Close");

  await expect(page.getByText("Last call’s highlights")).toBeVisible();
  await expect(page.getByRole("img", { name: /^0(\.5)? of 5 stars$/ })).toBeVisible();
});

test("acceptance 4: each caption shows French with English beneath", async ({ page, server, openApp }) => {
  async function getTop(text: string): Promise<number> {
    return page.getByText(text).evaluate((element) => element.getBoundingClientRect().top);
  }
  await openApp(await createLearner(server));

  await pressButton(page, "Call now");
  await expect(page.getByText("Qu’as-tu fait ce matin ?")).toBeVisible({ timeout: 40_000 });
  await pressButton(page, "Pause");

  expect(await getTop("How are you today?")).toBeGreaterThan(await getTop("Comment ça va aujourd’hui ?"));
  expect(await getTop("I’m fine, thanks.")).toBeGreaterThan(await getTop("Ça va bien, merci."));
  expect(await getTop("What did you do this morning?")).toBeGreaterThan(await getTop("Qu’as-tu fait ce matin ?"));
});

test("acceptance 5: holding to practice plays the attempt back and scores it", async ({ page, server, openApp }) => {
  await openApp(await createLearner(server));
  await pressButton(page, "Call now");
  await page.getByRole("switch", { name: "Mute" }).click();

  await pressButton(page, "Say it like this");
  await holdToPractice(page);

  await expect(page.getByRole("button", { name: /^Playing/ })).toBeVisible();
  await expect(page.getByRole("img", { name: /^Match score (100|\d\d?) out of 100$/ })).toBeVisible();
});
