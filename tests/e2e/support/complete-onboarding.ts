import { expect, type Page } from "@playwright/test";

export async function typeAnswer(page: Page, text: string): Promise<void> {
  await page.getByRole("textbox").fill(text);
  await page.getByRole("button", { name: "Send", exact: true }).click();
}

/** Answers the host's six questions as Maya, at A2, who is matched with Camille. It needs no AI service. */
export async function answerQuestions(page: Page): Promise<void> {
  await typeAnswer(page, "Maya");
  await page.getByRole("radio", { name: "Talk with someone I love" }).click();
  await page.getByRole("radio", { name: "Simple conversations" }).click();
  await page.getByRole("checkbox", { name: "Films" }).click();
  await page.getByRole("checkbox", { name: "Books" }).click();
  await page.getByRole("button", { name: "Continue" }).click();
  await page.getByRole("radio", { name: "Steady" }).click();
  await page.getByRole("radio", { name: "Feminine" }).click();
}

/** Goes from Welcome on a fresh install to Camille's room. Back then leads to Home. */
export async function completeOnboarding(page: Page): Promise<void> {
  await page.getByRole("button", { name: "Start", exact: true }).click();
  await answerQuestions(page);
  await page.getByRole("button", { name: "Meet my tutor" }).click();
  await page.getByRole("button", { name: "Enter room" }).click();
  await expect(page.getByRole("button", { name: "Call", exact: true })).toBeVisible();
}
