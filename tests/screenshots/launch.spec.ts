import { BROWSER_TOKEN_KEY } from "@/dev/app/browser/browser-token-store";
import { expect, test } from "@/tests/e2e/support/fixtures";
import { createLearner } from "@/tests/support/test-users";

import { captureScreen } from "./capture-screen";
import { failRequests, holdRequests } from "./intercept-requests";

test("loading", async ({ page, server, openApp }) => {
  await holdRequests(page, "**/me");
  await openApp(await createLearner(server));
  await expect(page.getByLabel("Loading")).toBeVisible();
  await captureScreen(page, "launch-loading");
});

test("server error", async ({ page, server, openApp }) => {
  await failRequests(page, "**/me");
  await openApp(await createLearner(server));
  await expect(page.getByText("This didn’t load")).toBeVisible();
  await captureScreen(page, "launch-error");
});

test("offline", async ({ page, server, openApp }) => {
  await page.route(/\/(me|health)$/, (route) => route.abort());
  await openApp(await createLearner(server));
  await expect(page.getByText("You’re offline")).toBeVisible();
  await captureScreen(page, "launch-offline");
});

test("unreadable token", async ({ page, openApp }) => {
  await page.addInitScript((tokenKey) => {
    Storage.prototype.getItem = (key) => {
      if (key === tokenKey) {
        throw new Error("The token store is locked");
      }
      return null;
    };
  }, BROWSER_TOKEN_KEY);
  await openApp();
  await expect(page.getByText("We couldn’t open your account")).toBeVisible();
  await captureScreen(page, "launch-unreadable-token");
});
