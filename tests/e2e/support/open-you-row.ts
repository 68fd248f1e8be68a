import type { Page } from "@playwright/test";

/** Switches to the You tab and taps the row whose name starts with `label`. */
export async function openYouRow(page: Page, label: string): Promise<void> {
  await page.getByRole("tab", { name: "You" }).click();
  await page.getByRole("button", { name: new RegExp(`^${label}`) }).click();
}
