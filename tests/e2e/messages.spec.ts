import type { Page } from "@playwright/test";
import sharp, { type Sharp } from "sharp";

import { createLargePhoto } from "@/tests/support/test-media";
import { insertMessages, listMessages } from "@/tests/support/test-messages";
import { createLearner, type TestUser } from "@/tests/support/test-users";

import { expect, test } from "./support/fixtures";
import { attachPhoto, openMessagesTab, sendText } from "./support/messages-screen";
import { pressButton } from "./support/user-actions";

const NINE_MEGABYTES = 9 * 1024 * 1024;
const REPLY = { fr: "Tu as passé un bel été ?", en: "Did you have a nice summer?", fix: null };
const LONG_THREAD = Array.from({ length: 60 }, (_, index) => ({ text: `Message ${index + 1}` }));

/** Sends the attached photo, and returns it as the server stored it. */
async function sendAttachedPhoto(page: Page, learner: TestUser): Promise<Sharp> {
  await pressButton(page, "Send");
  await expect(page.getByText("Jolie photo")).toBeVisible();
  const [message] = await listMessages(learner);
  return sharp((await learner.api.get(`/media/${message?.mediaKey}`)).body);
}

async function scrollToFirstMessage(page: Page): Promise<void> {
  await page.getByText("Message 60").hover();
  await expect(async () => {
    await page.mouse.wheel(0, -800);
    await expect(page.getByText("Message 1", { exact: true })).toBeInViewport({ timeout: 200 });
  }).toPass({ intervals: [0], timeout: 20_000 });
}

test("acceptance 9: a message typed offline shows as sending, then as sent with a reply", async ({
  page,
  context,
  server,
  openApp,
}) => {
  server.chatModel.queueOutput("message_reply", REPLY);
  await openApp(await createLearner(server));
  await openMessagesTab(page);
  await expect(page.getByText("Say bonjour to Camille")).toBeVisible();

  await context.setOffline(true);
  await sendText(page, "Bonjour Camille");
  await expect(page.getByText("Your texts will send when you reconnect.")).toBeVisible();
  await expect(page.getByText("Sending…")).toBeVisible();

  await context.setOffline(false);
  await expect(page.getByText("Sent", { exact: true })).toBeVisible();
  await expect(page.getByRole("button", { name: REPLY.en })).toBeVisible();
});

test("acceptance 11: a 9 MB photo is downscaled and sent", async ({ page, server, openApp }) => {
  const photo = await createLargePhoto();
  expect(photo.length).toBeGreaterThan(NINE_MEGABYTES);
  const learner = await createLearner(server);
  await openApp(learner);
  await openMessagesTab(page);

  await attachPhoto(page, photo);
  const storedPhoto = await sendAttachedPhoto(page, learner);

  expect(await storedPhoto.metadata()).toMatchObject({ format: "jpeg", width: 1_600, height: 1_200 });
});

test("acceptance 11: a 9 MB file that cannot be downscaled shows File too large", async ({ page, server, openApp }) => {
  await openApp(await createLearner(server));
  await openMessagesTab(page);

  await attachPhoto(page, Buffer.alloc(NINE_MEGABYTES));

  await expect(page.getByText("File too large.")).toBeVisible();
});

test("Home and Messages open from the cache on a cold start without the server", async ({ page, server, openApp }) => {
  const learner = await createLearner(server, { reason: "Order dinner in Lyon" });
  await insertMessages(server, learner.id, [{ sender: "tutor", text: REPLY.fr, translation: REPLY.en }]);
  await openApp(learner);
  await page.waitForFunction((text) => localStorage.getItem("query-cache")?.includes(text), REPLY.en);

  await server.stop();
  await page.reload();

  await expect(page.getByText("Offline", { exact: true })).toBeVisible();
  await expect(page.getByText("Order dinner in Lyon")).toBeVisible();
  await openMessagesTab(page);
  await expect(page.getByText(REPLY.en)).toBeVisible();
});

test("a long thread follows a reply as it streams in", async ({ page, server, openApp }) => {
  const learner = await createLearner(server);
  await insertMessages(server, learner.id, LONG_THREAD);
  server.chatModel.queueOutput("message_reply", {
    ...REPLY,
    fr: `${"C’est une très longue histoire. ".repeat(8)}${REPLY.fr}`,
  });
  server.aiControls.delays.perTokenMs = 12;
  await openApp(learner);
  await openMessagesTab(page);
  await expect(page.getByText("Message 60")).toBeInViewport();

  await sendText(page, "Raconte !");

  await expect(page.getByRole("button", { name: REPLY.en })).toBeInViewport({ ratio: 0.99 });
});

test("sending from the top of the history scrolls to the reply", async ({ page, server, openApp }) => {
  const learner = await createLearner(server);
  await insertMessages(server, learner.id, LONG_THREAD);
  server.chatModel.queueOutput("message_reply", REPLY);
  await openApp(learner);
  await openMessagesTab(page);
  await scrollToFirstMessage(page);

  await sendText(page, "Me revoilà !");

  await expect(page.getByRole("button", { name: REPLY.en })).toBeInViewport({ ratio: 0.99 });
});

test("a button returns from the history to the latest message", async ({ page, server, openApp }) => {
  const learner = await createLearner(server);
  await insertMessages(server, learner.id, LONG_THREAD);
  await openApp(learner);
  await openMessagesTab(page);
  await scrollToFirstMessage(page);

  await pressButton(page, "Go to the latest message");

  await expect(page.getByText("Message 60")).toBeInViewport();
  await expect(page.getByRole("button", { name: "Go to the latest message" })).toBeHidden();
});
