import { expect, test } from "@/tests/e2e/support/fixtures";
import { submitEmail } from "@/tests/e2e/support/sign-in";
import { readLatestCode } from "@/tests/support/email-codes";
import { createSubscriber } from "@/tests/support/test-users";

import { captureScreen } from "./capture-screen";

test("the privacy and terms pages", async ({ page, server }) => {
  for (const pageName of ["privacy", "terms"]) {
    await page.goto(`${server.url}/${pageName}`);
    await captureScreen(page, `page-${pageName}`);
  }
});

test("the account deletion page", async ({ page, server }) => {
  await createSubscriber(server, { authSubject: "maya@example.com" });
  await page.goto(`${server.url}/delete-account`);
  await captureScreen(page, "page-deletion-email");

  await submitEmail(page, "maya@example.com");
  await page.getByLabel("Code").fill(readLatestCode(server));
  await captureScreen(page, "page-deletion-code");

  await page.getByRole("button", { name: "Delete account" }).click();
  await expect(page.getByRole("heading", { name: "Your account is deleted" })).toBeVisible();
  await captureScreen(page, "page-deletion-result");
});
