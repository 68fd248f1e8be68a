import { expect, type Page } from "@playwright/test";

/** Opens Schedule from the next call on Home. */
export async function openSchedule(page: Page): Promise<void> {
  await page.getByRole("button", { name: /Next call/ }).click();
  await expect(page.getByRole("heading", { name: "Schedule" })).toBeVisible();
}
