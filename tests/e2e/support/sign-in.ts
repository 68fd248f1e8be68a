import { expect, type Page } from "@playwright/test";

import { readLatestCode } from "@/tests/support/email-codes";
import type { TestServer } from "@/tests/support/test-server";

import { pressButton } from "./user-actions";

export async function submitEmail(page: Page, email: string): Promise<void> {
  await page.getByRole("textbox", { name: "Email" }).fill(email);
  await pressButton(page, "Send code");
  await expect(page.getByRole("heading", { name: "Check your email" })).toBeVisible();
}

export async function completeSignIn(page: Page, server: TestServer, email: string): Promise<void> {
  await submitEmail(page, email);
  await page.getByRole("textbox", { name: "Code" }).fill(readLatestCode(server));
}
