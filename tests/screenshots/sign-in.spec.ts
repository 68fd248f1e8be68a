import { expect, test } from "@/tests/e2e/support/fixtures";
import { submitEmail } from "@/tests/e2e/support/sign-in";
import { createWrongCode, readLatestCode } from "@/tests/support/email-codes";
import { createLearner } from "@/tests/support/test-users";

import { captureScreen } from "./capture-screen";

test("sign-in of a guest", async ({ page, server, openApp }) => {
  await openApp(await createLearner(server));
  await page.getByRole("tab", { name: "You" }).click();
  await page.getByRole("button", { name: "Sign in" }).click();
  await submitEmail(page, "maya@example.com");
  await page.getByRole("textbox", { name: "Code" }).fill("48219");
  await captureScreen(page, "sign-in-code");

  await page.getByRole("textbox", { name: "Code" }).fill(createWrongCode(readLatestCode(server)));
  await expect(page.getByText("That code isn’t right")).toBeVisible();
  await captureScreen(page, "sign-in-wrong-code");
});

test("sign-in from Welcome", async ({ page, openApp }) => {
  await openApp();
  await page.getByRole("button", { name: /sign in|account/i }).click();
  await captureScreen(page, "sign-in-email");
});

test("sign-in after a refused token", async ({ page, openApp }) => {
  await openApp({ token: "unknown-token" });
  await expect(page.getByRole("button", { name: "Start over" })).toBeVisible();
  await captureScreen(page, "sign-in-expired");
});
