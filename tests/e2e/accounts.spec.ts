import { revokeToken } from "@/server/auth/tokens";
import { findOpenCall } from "@/server/calls/queries";
import { users } from "@/server/db/schema/users";
import { insertFinishedCall } from "@/tests/support/test-calls";
import { createLearner, createSubscriber } from "@/tests/support/test-users";

import { expect, test } from "./support/fixtures";
import { completeSignIn } from "./support/sign-in";
import { pressButton } from "./support/user-actions";

const EMAIL = "maya@example.com";

test("acceptance 2: Call now opens the paywall once the free call is used", async ({ page, server, openApp }) => {
  const learner = await createLearner(server);
  await insertFinishedCall(server, learner.id);
  await openApp(learner);

  await pressButton(page, "Call now");

  await expect(page.getByRole("heading", { name: "Keep talking with Camille" })).toBeVisible();
  await expect(page.getByRole("radio")).toHaveText([/Weekly/, /Yearly/]);
});

test("acceptance 12: deleting the account returns to Welcome and leaves nothing to read", async ({
  page,
  server,
  openApp,
}) => {
  const subscriber = await createSubscriber(server);
  const call = await insertFinishedCall(server, subscriber.id);
  await openApp(subscriber);

  await page.getByRole("tab", { name: "You" }).click();
  await page.getByRole("button", { name: "Delete account" }).click();
  await page.getByLabel("Type DELETE to confirm").fill("DELETE");
  await page.getByRole("dialog").getByRole("button", { name: "Delete account" }).click();

  await expect(page.getByRole("button", { name: "Start", exact: true })).toBeVisible();
  await subscriber.api.get("/me").expect(401);
  await subscriber.api.get(`/calls/${call.id}`).expect(401);
  await server.runPendingJobs();
  expect(await server.db.$count(users)).toBe(0);
});

test("a guest signs in, starts a trial and continues to the call", async ({ page, server, openApp }) => {
  const learner = await createLearner(server, { freeCallUsed: true });
  await openApp(learner);

  await pressButton(page, "Call now");
  await pressButton(page, "Start free trial");
  await completeSignIn(page, server, EMAIL);

  await expect.poll(() => findOpenCall(server.db, learner.id)).toMatchObject({ state: "active", isFreeCall: false });
});

test("a subscriber signs in from Welcome on a new phone", async ({ page, server, openApp }) => {
  await createSubscriber(server, { authSubject: EMAIL });
  await openApp();

  await page.getByRole("button", { name: /sign in|account/i }).click();
  await completeSignIn(page, server, EMAIL);
  await page.getByRole("tab", { name: "You" }).click();

  await expect(page.getByText("Yearly · Active")).toBeVisible();
});

test("a refused token leads to Sign-in, and signing in leads back", async ({ page, server, openApp }) => {
  const subscriber = await createSubscriber(server, { authSubject: EMAIL });
  await revokeToken(server.db, subscriber.token);
  await openApp(subscriber);

  await completeSignIn(page, server, EMAIL);

  await expect(page.getByRole("button", { name: "Call now" })).toBeVisible();
});
