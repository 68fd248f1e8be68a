import type { Page } from "@playwright/test";

import { calls } from "@/server/db/schema/calls";
import { advanceToTime } from "@/tests/support/test-jobs";
import { saveSlots } from "@/tests/support/test-rings";
import { createSubscriber } from "@/tests/support/test-users";

import { expect, test } from "./support/fixtures";
import { openSchedule, pressButton } from "./support/user-actions";

const WHEEL_ROW_HEIGHT = 44;

async function scrollWheel(page: Page, name: string, rowCount: number, expectedLabel: string): Promise<void> {
  const wheel = page.getByRole("slider", { name });
  await wheel.hover();
  await page.mouse.wheel(0, rowCount * WHEEL_ROW_HEIGHT);
  await expect(wheel).toHaveAttribute("aria-valuetext", expectedLabel);
}

test("acceptance 7: 09:00 and 09:30 on one day are refused with a spacing error", async ({ server, page, openApp }) => {
  await openApp(await createSubscriber(server));
  await openSchedule(page);
  // The wheels start at 6:30 PM.
  await page.getByRole("button", { name: "Monday, no call yet" }).click();
  await scrollWheel(page, "Hour", 3, "9");
  await scrollWheel(page, "Minute", -6, "00");
  await scrollWheel(page, "AM or PM", -1, "AM");
  await pressButton(page, "Save");
  await expect(page.getByRole("switch", { name: "Monday at 9:00 AM" })).toBeChecked();

  await pressButton(page, "Add a call time");
  await page.getByRole("checkbox", { name: "Monday" }).click();
  await scrollWheel(page, "Hour", 3, "9");
  await page.getByRole("slider", { name: "AM or PM" }).getByText("AM").click();

  await expect(page.getByText("Keep calls at least 60 minutes apart.")).toBeVisible();
  await expect(page.getByRole("button", { name: "Save" })).toBeDisabled();
});

test("acceptance 8: an unanswered scheduled call is missed after 45 s", async ({ server, page, openApp }) => {
  const subscriber = await createSubscriber(server);
  await saveSlots(subscriber, [{ weekday: (server.clock.now().getUTCDay() + 3) % 7, localTime: "09:00" }]);
  await Promise.all([page.waitForResponse("**/push-token"), openApp(subscriber)]);

  await advanceToTime(server, (await subscriber.api.get("/schedule")).body.nextCallAt);
  await expect(page.getByRole("button", { name: "Accept" })).toBeVisible();
  await server.clock.advanceTime(45_000);

  await expect(page.getByText("Missed call", { exact: true })).toBeVisible();
  expect(await server.db.select().from(calls)).toMatchObject([{ state: "missed" }]);
});

test("a ring that arrives over an open sheet can be accepted", async ({ server, page, openApp }) => {
  const subscriber = await createSubscriber(server);
  await Promise.all([page.waitForResponse("**/push-token"), openApp(subscriber)]);
  await openSchedule(page);
  await pressButton(page, "Add a call time");

  await server.api.post("/dev/ring").send({ userId: subscriber.id });
  await page.getByRole("button", { name: "Accept" }).click();

  await expect
    .poll(() => server.db.select().from(calls))
    .toMatchObject([{ origin: "scheduled", state: "active", connectedAt: expect.any(Date) }]);
});
