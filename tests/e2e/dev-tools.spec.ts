import { createLearner } from "@/tests/support/test-users";

import { expect, test } from "./support/fixtures";

test.use({ viewport: { width: 1_280, height: 900 } });

test("the dev panel grants a plan", async ({ server, page }) => {
  await createLearner(server);
  await page.goto(`${server.url}/dev`);

  await page.getByRole("button", { name: "Yearly plan" }).click();

  await expect(page.getByText("Guest · A2 · Yearly plan")).toBeVisible();
});

test("the preview shows the script's next line beside the phone", async ({ page, openApp }) => {
  await openApp();

  await expect(page.getByRole("complementary").getByText("Ça va bien, merci.")).toBeInViewport();
});
