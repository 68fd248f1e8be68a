import type { Page } from "@playwright/test";

import type { ErrorCode } from "@/shared/api/errors";

type UrlPattern = Parameters<Page["route"]>[0];

/** Leaves matching requests unanswered, so that the screen stays in its loading state. */
export async function holdRequests(page: Page, urlPattern: UrlPattern): Promise<void> {
  await page.route(urlPattern, () => {});
}

export async function failRequests(
  page: Page,
  urlPattern: UrlPattern,
  code: ErrorCode = "internal_error",
): Promise<void> {
  await page.route(urlPattern, (route) =>
    route.fulfill({ status: 500, json: { error: { code, message: "Test failure" } } }),
  );
}
