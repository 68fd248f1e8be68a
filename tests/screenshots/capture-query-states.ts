import type { Page } from "@playwright/test";

import { openYouRow } from "@/tests/e2e/support/user-actions";

import { captureScreen } from "./capture-screen";
import { failRequests, holdRequests } from "./intercept-requests";

type QueryScreen = { name: string; rowLabel: string; urlPattern: RegExp; emptyTitle: string };

/** Opens a screen from the You tab, and captures its loading, error and empty states. */
export async function captureQueryStates(
  page: Page,
  { name, rowLabel, urlPattern, emptyTitle }: QueryScreen,
): Promise<void> {
  await holdRequests(page, urlPattern);
  await openYouRow(page, rowLabel);
  await captureScreen(page, `${name}-loading`);

  await failRequests(page, urlPattern);
  await page.reload();
  await openYouRow(page, rowLabel);
  const retryButton = page.getByRole("button", { name: "Try again" });
  await retryButton.waitFor();
  await captureScreen(page, `${name}-error`);

  await page.unrouteAll({ behavior: "ignoreErrors" });
  await retryButton.click();
  await page.getByText(emptyTitle).waitFor();
  await captureScreen(page, `${name}-empty`);
}
