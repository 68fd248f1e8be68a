import { expect, test } from "@/tests/e2e/support/fixtures";
import { createSeededSubscriber } from "@/tests/support/seeded-subscriber";
import { createLearner, createSubscriber } from "@/tests/support/test-users";

import { captureScreen } from "./capture-screen";

const SHEETS = [
  { buttonName: "Edit name", screenshotName: "you-name" },
  { buttonName: "Level", screenshotName: "you-level" },
  { buttonName: "Subscription", screenshotName: "you-subscription" },
  { buttonName: "Sign out", screenshotName: "you-sign-out" },
];

test("You of a subscriber", async ({ page, server, openApp }) => {
  await openApp(await createSeededSubscriber(server));
  await page.getByRole("tab", { name: "You" }).click();
  await expect(page.getByLabel("Calls: 8")).toBeVisible();
  await captureScreen(page, "you");

  await page.getByRole("button", { name: "Delete account" }).scrollIntoViewIfNeeded();
  await captureScreen(page, "you-account");

  await page.getByRole("button", { name: "Delete account" }).click();
  await page.getByLabel("Type DELETE to confirm").fill("DELETE");
  await captureScreen(page, "you-delete-account");
});

test("You of a guest with a long name", async ({ page, server, openApp }) => {
  const displayName = "Marie-Élisabeth de la Rochefoucauld";
  await openApp(await createLearner(server, { displayName, grammaticalGender: "unspecified" }));
  await page.getByRole("tab", { name: "You" }).click();
  await expect(page.getByLabel("Calls: 0")).toBeVisible();
  await captureScreen(page, "you-guest");
});

test("the sheets of You", async ({ page, server, openApp }) => {
  await openApp(await createSubscriber(server, { authSubject: "maya@example.com" }));
  await page.getByRole("tab", { name: "You" }).click();
  for (const { buttonName, screenshotName } of SHEETS) {
    await page.getByRole("button", { name: buttonName }).click();
    await captureScreen(page, screenshotName);
    await page.getByRole("button", { name: "Close" }).click();
  }
});
