import type { WebSocketRoute } from "@playwright/test";

import { MINUTE_MS, SECOND_MS } from "@/shared/durations";
import { createLearner, createSubscriber } from "@/tests/support/test-users";

import { sendTextTurn, waitForLearnerTurn } from "./support/call-actions";
import { expect, test } from "./support/fixtures";
import { pressButton } from "./support/user-actions";

test("acceptance 3: a subscriber is warned at minute 18, and the call ends by minute 20", async ({
  page,
  server,
  openApp,
}) => {
  const subscriber = await createSubscriber(server);
  await openApp(subscriber);
  await pressButton(page, "Call now");
  await expect(page.getByRole("timer")).toBeVisible();

  await server.clock.advanceTime(18 * MINUTE_MS);
  await expect(page.getByText("2 minutes left")).toBeVisible();
  await server.clock.advanceTime(110 * SECOND_MS);

  await expect(page.getByText("Call with Camille")).toBeVisible();
  const [call] = (await subscriber.api.get("/calls")).body.calls;
  expect(call.state).toBe("ended");
  expect(call.durationSec).toBeLessThanOrEqual(1_200);
});

test("acceptance 6: asking how to say something writes it on the whiteboard", async ({ page, server, openApp }) => {
  await openApp(await createLearner(server));
  await pressButton(page, "Call now");

  await sendTextTurn(page, "How do I say I'm tired?");

  const whiteboard = page.getByRole("region", { name: "Whiteboard" });
  await expect(whiteboard.getByText("Je suis fatiguée.")).toBeVisible();
  await expect(whiteboard.getByText("I’m tired.")).toBeVisible();
});

test("acceptance 10: the second call opens with the sister named in the first", async ({ page, server, openApp }) => {
  await openApp(await createSubscriber(server));
  await pressButton(page, "Call now");
  await sendTextTurn(page, "Ma sœur s’appelle Chloé.");
  await expect(page.getByText("Chloé, quel joli prénom !")).toBeVisible();
  await pressButton(page, "End");
  await pressButton(page, "Continue");
  await server.runPendingJobs();

  await pressButton(page, "Call now");

  await expect(page.getByText("Comment va ta sœur Chloé ?")).toBeVisible();
});

test("Retry connects after the tutor could not pick up", async ({ page, server, openApp }) => {
  server.aiControls.failingStage = "speech";
  await openApp(await createLearner(server));
  await pressButton(page, "Call now");
  await expect(page.getByText("The tutor can’t pick up right now")).toBeVisible();

  server.aiControls.failingStage = null;
  await pressButton(page, "Retry");

  await expect(page.getByText("Bonjour Maya, moi c’est Camille !")).toBeVisible();
});

test("a dropped socket reconnects with no caption lost or doubled", async ({ page, server, openApp }) => {
  const sockets: WebSocketRoute[] = [];
  await page.routeWebSocket(/\/socket$/, (socket) => {
    sockets.push(socket);
    socket.connectToServer();
  });
  await openApp(await createLearner(server));
  await pressButton(page, "Call now");
  await expect(page.getByText("Comment ça va aujourd’hui ?")).toBeVisible();

  await sockets[0]?.close();
  await expect.poll(() => sockets.length).toBe(2);
  await sendTextTurn(page, "Ça va bien, merci.");

  await expect(page.getByText("Tant mieux !")).toBeVisible();
  await expect(page.getByText("Bonjour Maya, moi c’est Camille !")).toHaveCount(1);
  await expect(page.getByText("Comment ça va aujourd’hui ?")).toHaveCount(1);
});

test("a call without a network is cut short, and its summary completes when online", async ({
  page,
  context,
  server,
  openApp,
}) => {
  const learner = await createLearner(server);
  await openApp(learner);
  await pressButton(page, "Call now");
  await waitForLearnerTurn(page);

  await context.setOffline(true);
  await expect(page.getByText("This call was cut short")).toBeVisible({ timeout: 40_000 });
  await context.setOffline(false);

  await expect.poll(async () => (await learner.api.get("/calls")).body.calls).toMatchObject([{ state: "cut_short" }]);
});
