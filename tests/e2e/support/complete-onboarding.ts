import { expect, type Page } from "@playwright/test";

import { pressButton } from "./user-actions";

export async function typeAnswer(page: Page, text: string): Promise<void> {
  await page.getByRole("textbox").fill(text);
  await pressButton(page, "Send");
}

/** Answers the host's six questions as Maya, at A2, who is matched with Camille. It needs no AI service. */
async function answerQuestions(page: Page): Promise<void> {
  await typeAnswer(page, "Maya");
  await page.getByRole("radio", { name: "Talk with someone I love" }).click();
  await page.getByRole("radio", { name: "Simple conversations" }).click();
  await page.getByRole("checkbox", { name: "Films" }).click();
  await page.getByRole("checkbox", { name: "Books" }).click();
  await pressButton(page, "Continue");
  await page.getByRole("radio", { name: "Steady" }).click();
  await page.getByRole("radio", { name: "Feminine" }).click();
}

/** Goes from Welcome on a fresh install to Camille's room. Back then leads to Home. */
export async function completeOnboarding(page: Page): Promise<void> {
  await pressButton(page, "Start");
  await answerQuestions(page);
  await pressButton(page, "Meet my tutor");
  await pressButton(page, "Enter room");
  await expect(page.getByRole("button", { name: "Call", exact: true })).toBeVisible();
}
