import { BROWSER_NOTIFICATION_PERMISSION_KEY } from "@/dev/app/browser/browser-push-notifications";
import { expect, test } from "@/tests/e2e/support/fixtures";
import { openSchedule } from "@/tests/e2e/support/user-actions";
import { saveSlots, startRing } from "@/tests/support/test-rings";
import { createLearner, createSubscriber } from "@/tests/support/test-users";

import { captureScreen } from "./capture-screen";
import { failRequests, holdRequests } from "./intercept-requests";

const SLOTS = [
  { weekday: 1, localTime: "08:30" },
  { weekday: 3, localTime: "18:00" },
  { weekday: 6, localTime: "10:00", enabled: false },
];

test("schedule and its sheet", async ({ server, page, openApp }) => {
  const subscriber = await createSubscriber(server);
  await saveSlots(subscriber, SLOTS);
  await openApp(subscriber);
  await openSchedule(page);
  await expect(page.getByText("3 of 7")).toBeVisible();
  await captureScreen(page, "schedule");

  await page.getByRole("button", { name: "Edit Monday at 8:30 AM" }).click();
  await captureScreen(page, "schedule-sheet");
  await page.getByRole("button", { name: "Close" }).click();

  await page.getByRole("button", { name: "Add a call time" }).click();
  await page.getByRole("checkbox", { name: "Wednesday" }).click();
  await captureScreen(page, "schedule-sheet-spacing-error");
});

test("empty schedule", async ({ server, page, openApp }) => {
  await openApp(await createSubscriber(server, { tutorPersonaId: "awa" }));
  await openSchedule(page);
  await expect(page.getByText("Ideas to start")).toBeVisible();
  await captureScreen(page, "schedule-empty");
});

test("loading schedule", async ({ server, page, openApp }) => {
  await holdRequests(page, "**/schedule");
  await openApp(await createSubscriber(server));
  await openSchedule(page);
  await captureScreen(page, "schedule-loading");
});

test("schedule that fails to load", async ({ server, page, openApp }) => {
  await failRequests(page, "**/schedule");
  await openApp(await createSubscriber(server));
  await openSchedule(page);
  await expect(page.getByRole("button", { name: /Retry|Try again/ })).toBeVisible();
  await captureScreen(page, "schedule-error");
});

test("full schedule with notifications off", async ({ server, page, openApp }) => {
  const subscriber = await createSubscriber(server, { tutorPersonaId: "bernard" });
  await saveSlots(
    subscriber,
    [0, 1, 2, 3, 4, 5, 6].map((weekday) => ({ weekday, localTime: "10:30" })),
  );
  await page.addInitScript((key) => localStorage.setItem(key, "denied"), BROWSER_NOTIFICATION_PERMISSION_KEY);
  await openApp(subscriber);
  await openSchedule(page);
  await expect(page.getByText("7 of 7")).toBeVisible();
  await captureScreen(page, "schedule-full-notifications-off");
});

test("paused schedule, then offline", async ({ server, page, context, openApp }) => {
  const subscriber = await createSubscriber(server, { tutorPersonaId: "karim" });
  await saveSlots(subscriber, [{ weekday: 6, localTime: "10:00", enabled: false }]);
  await openApp(subscriber);
  await openSchedule(page);
  await expect(page.getByText("1 of 7")).toBeVisible();
  await captureScreen(page, "schedule-paused");

  await context.setOffline(true);
  await expect(page.getByText("Connect to change your call times.")).toBeVisible();
  await captureScreen(page, "schedule-offline");
});

test("schedule without a plan", async ({ server, page, openApp }) => {
  const learner = await createLearner(server, { freeCallUsed: true, tutorPersonaId: "maude" });
  await saveSlots(learner, SLOTS);
  await openApp(learner);
  await openSchedule(page);
  await expect(page.getByText("3 of 7")).toBeVisible();
  await captureScreen(page, "schedule-no-plan");
});

test("incoming call, then missed", async ({ server, page, openApp }) => {
  const subscriber = await createSubscriber(server);
  await startRing(server, subscriber);
  await openApp(subscriber);
  await expect(page.getByRole("button", { name: "Accept" })).toBeVisible();
  await captureScreen(page, "incoming-call");

  await server.clock.advanceTime(45_000);
  await expect(page.getByRole("button", { name: "Call back" })).toBeVisible();
  await captureScreen(page, "incoming-call-missed");
});

test("incoming call that cannot be postponed", async ({ server, page, openApp }) => {
  const subscriber = await createSubscriber(server, { tutorPersonaId: "thomas" });
  await startRing(server, subscriber);
  await failRequests(page, "**/snooze");
  await openApp(subscriber);
  await page.getByRole("button", { name: "Call me in 10 minutes" }).click();
  await expect(page.getByText(/Something went wrong/)).toBeVisible();
  await captureScreen(page, "incoming-call-snooze-error");
});

test("incoming call that fails to load", async ({ server, page, openApp }) => {
  const subscriber = await createSubscriber(server, { tutorPersonaId: "awa" });
  await startRing(server, subscriber);
  await failRequests(page, "**/ring");
  await openApp(subscriber);
  await expect(page.getByRole("button", { name: "Call back" })).toBeVisible();
  await captureScreen(page, "incoming-call-unreachable");
});
