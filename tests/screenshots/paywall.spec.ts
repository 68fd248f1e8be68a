import { BILLING_SCENARIO_PATH, type BillingScenario } from "@/dev/fake-store-protocol";
import { test as baseTest, expect } from "@/tests/e2e/support/fixtures";
import { createLearner } from "@/tests/support/test-users";

import { captureScreen } from "./capture-screen";
import { failRequests, holdRequests } from "./intercept-requests";

const test = baseTest.extend<{ openPaywall(scenario: BillingScenario): Promise<void> }>({
  openPaywall: async ({ page, server, openApp }, provide) => {
    await provide(async (scenario) => {
      await server.api.put(BILLING_SCENARIO_PATH).send({ scenario }).expect(200);
      await openApp(await createLearner(server, { authSubject: "maya@example.com", freeCallUsed: true }));
      await page.getByRole("button", { name: "Call now" }).click();
    });
  },
});

test("paywall with a trial", async ({ page, openPaywall }) => {
  await openPaywall("refused");
  await expect(page.getByText("7-day free trial")).toBeVisible();
  await captureScreen(page, "paywall");

  await page.getByRole("button", { name: "Start free trial" }).click();
  await expect(page.getByText("The store refused this purchase")).toBeVisible();
  await captureScreen(page, "paywall-refused");

  await page.getByRole("button", { name: "Restore" }).click();
  await expect(page.getByText("Nothing to restore")).toBeVisible();
  await captureScreen(page, "paywall-nothing-to-restore");
});

test("paywall with a slow store", async ({ page, openPaywall }) => {
  await holdRequests(page, `**${BILLING_SCENARIO_PATH}`);
  await openPaywall("slow");
  await expect(page.getByText("The store is taking longer than usual")).toBeVisible();
  await captureScreen(page, "paywall-slow");
});

test("paywall whose plans fail to load", async ({ page, openPaywall }) => {
  await failRequests(page, `**${BILLING_SCENARIO_PATH}`);
  await openPaywall("trial_eligible");
  await expect(page.getByText("The plans didn’t load")).toBeVisible();
  await captureScreen(page, "paywall-error");
});

test("paywall without plans on sale", async ({ page, openPaywall }) => {
  await openPaywall("not_on_sale");
  await expect(page.getByText("Plans aren’t on sale yet")).toBeVisible();
  await captureScreen(page, "paywall-not-on-sale");
});

test("paywall after a purchase", async ({ page, openPaywall }) => {
  await openPaywall("trial_eligible");
  // The confirmation stays while the microphone permission is unanswered.
  await page.evaluate(() => {
    navigator.permissions.query = navigator.mediaDevices.getUserMedia = () => new Promise<never>(() => {});
  });
  await page.getByRole("button", { name: "Start free trial" }).click();
  await expect(page.getByText("You’re all set")).toBeVisible();
  await captureScreen(page, "paywall-success");
});
