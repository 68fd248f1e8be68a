import { expect, type Page } from "@playwright/test";

export async function pressButton(page: Page, name: string): Promise<void> {
  await page.getByRole("button", { name, exact: true }).click();
}

/** Switches to the You tab and taps the row whose name starts with `label`. */
export async function openYouRow(page: Page, label: string): Promise<void> {
  await page.getByRole("tab", { name: "You" }).click();
  await page.getByRole("button", { name: new RegExp(`^${label}`) }).click();
}

/** Opens Schedule from the next call on Home. */
export async function openSchedule(page: Page): Promise<void> {
  await page.getByRole("button", { name: /Next call/ }).click();
  await expect(page.getByRole("heading", { name: "Schedule" })).toBeVisible();
}
