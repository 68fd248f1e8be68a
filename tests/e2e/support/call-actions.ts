import { expect, type Page } from "@playwright/test";

import { pressButton } from "./user-actions";

/** Long enough for the microphone to open and for the fake microphone's sentence. */
const PRACTICE_HOLD_MS = 2_500;

export async function waitForLearnerTurn(page: Page): Promise<void> {
  await expect(page.getByText("Your turn")).toBeVisible({ timeout: 40_000 });
}

export async function sendTextTurn(page: Page, text: string): Promise<void> {
  await pressButton(page, "Type");
  await page.getByLabel("Your reply").fill(text);
  await pressButton(page, "Send");
}

export async function holdToPractice(page: Page): Promise<void> {
  await page.getByRole("button", { name: "Hold to practice" }).click({ delay: PRACTICE_HOLD_MS });
}
