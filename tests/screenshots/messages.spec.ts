import { randomUUID } from "node:crypto";
import sharp from "sharp";

import type { NewMessage } from "@/server/db/schema/messages";
import { updateEntitlement } from "@/server/entitlements/queries";
import { enqueueMissedCallNote } from "@/server/message-replies/missed-call-job";
import { expect, test } from "@/tests/e2e/support/fixtures";
import { attachPhoto, openMessagesTab, sendText } from "@/tests/e2e/support/messages-screen";
import { setMicrophonePermission } from "@/tests/e2e/support/microphone-permission";
import { insertMessages } from "@/tests/support/test-messages";
import { createLearner } from "@/tests/support/test-users";

import { captureScreen } from "./capture-screen";
import { failRequests, holdRequests } from "./intercept-requests";

const QUESTION: Partial<NewMessage> = {
  sender: "tutor",
  text: "Tu as cuisiné avec Léa ?",
  translation: "Did you cook with Léa?",
};
const PHOTO_REPLY = {
  fr: "Une brioche aux pralines ! C’est pour qui ?",
  en: "A praline brioche! Who is it for?",
  fix: null,
};

test.use({ microphoneInput: "speech" });

test("a photo, a voice note and a failed message", async ({ page, server, openApp }) => {
  const learner = await createLearner(server);
  await insertMessages(server, learner.id, [QUESTION]);
  server.chatModel.queueOutput("message_reply", PHOTO_REPLY);
  let releaseReply = (): void => {};
  server.chatModel.queueOutput("message_reply", new Promise((resolve) => (releaseReply = () => resolve(PHOTO_REPLY))));
  server.transcriber.queueTranscripts("C’est pour la famille de Julien.");
  await openApp(learner);
  await openMessagesTab(page);

  await attachPhoto(page, await sharp("tests/screenshots/data/brioche.svg").jpeg().toBuffer());
  await expect(page.getByText("Photo ready")).toBeVisible();
  await captureScreen(page, "messages-photo-draft");

  await page.getByRole("button", { name: "Send", exact: true }).click();
  await page.getByRole("button", { name: "Record your voice" }).click();
  await expect(page.getByRole("timer")).toHaveText(/0:0[2-9]/);
  await page.getByRole("button", { name: "Send recording" }).click();
  await expect(page.getByText("C’est pour la famille de Julien.")).toBeVisible();
  await captureScreen(page, "messages");

  await failRequests(page, "**/messages");
  await sendText(page, "On part samedi !");
  await expect(page.getByText("Not sent. Tap to retry.")).toBeVisible();
  await captureScreen(page, "messages-not-sent");

  releaseReply();
  await page.getByRole("button", { name: "Open photo" }).click();
  await expect(page.getByRole("dialog")).toBeVisible();
  await captureScreen(page, "messages-photo-viewer");
});

test("a missed-call note, a fix, recording and reporting", async ({ page, server, openApp }) => {
  const learner = await createLearner(server);
  await enqueueMissedCallNote(server.db, { userId: learner.id, callId: randomUUID() });
  await server.runPendingJobs();
  await openApp(learner);
  await openMessagesTab(page);

  await sendText(page, "Ce matin j’ai allé au marché avec ma sœur.");
  await expect(page.getByRole("button", { name: "Oh, you went to the market!" })).toBeVisible();
  await page.getByRole("button", { name: "Record your voice" }).click();
  await expect(page.getByRole("button", { name: "Send recording" })).toBeEnabled();
  await captureScreen(page, "messages-recording");

  await page.getByRole("button", { name: "Cancel recording" }).click();
  await page.getByRole("button", { name: "Report message" }).last().click();
  await page.getByRole("radio", { name: "Wrong French or wrong facts" }).click();
  await captureScreen(page, "messages-report");
});

test("the empty thread and a refused photo", async ({ page, server, openApp }) => {
  await openApp(await createLearner(server));
  await openMessagesTab(page);
  await expect(page.getByText("Say bonjour to Camille")).toBeVisible();
  await captureScreen(page, "messages-empty");

  await page.getByRole("button", { name: "How do I say" }).click();
  await attachPhoto(page, Buffer.alloc(6 * 1024 * 1024));
  await expect(page.getByText("File too large.")).toBeVisible();
  await page.getByRole("button", { name: "Add a photo" }).click();
  await captureScreen(page, "messages-photo-refused");
});

test("offline, then a lapsed plan", async ({ page, context, server, openApp }) => {
  const learner = await createLearner(server);
  await insertMessages(server, learner.id, [QUESTION]);
  await openApp(learner);
  await openMessagesTab(page);
  await expect(page.getByText("Did you cook with Léa?")).toBeVisible();

  await context.setOffline(true);
  await sendText(page, "Oui, une tarte aux pommes !");
  await page
    .getByRole("textbox", { name: "Message" })
    .fill("Et demain, on va préparer un gratin dauphinois pour toute la famille.");
  await expect(page.getByText("Your texts will send when you reconnect.")).toBeVisible();
  await captureScreen(page, "messages-offline");

  await updateEntitlement(server.db, learner.id, { freeCallUsed: true });
  await context.setOffline(false);
  await page.getByRole("button", { name: "Close", exact: true }).click();
  await expect(page.getByText("Messages need a plan.")).toBeVisible();
  await captureScreen(page, "messages-plan-required");
});

test("earlier messages, without microphone access", async ({ page, server, openApp }) => {
  const learner = await createLearner(server);
  const answer = { text: "Oui, on a fait une tarte aux pommes." };
  await insertMessages(server, learner.id, Array.from({ length: 15 }, () => [QUESTION, answer]).flat());
  await setMicrophonePermission(page, "denied");
  await openApp(learner);
  await openMessagesTab(page);
  await page.getByRole("button", { name: "Record your voice" }).click();
  await expect(page.getByText("You can still type.")).toBeVisible();

  await page.getByText("Sent", { exact: true }).hover();
  await expect(async () => {
    await page.mouse.wheel(0, -200);
    await expect(page.getByRole("button", { name: "Go to the latest message" })).toBeVisible({ timeout: 200 });
  }).toPass({ intervals: [0] });
  await captureScreen(page, "messages-history");
});

test("loading and a failed load", async ({ page, server, openApp }) => {
  await holdRequests(page, "**/messages");
  await openApp(await createLearner(server));
  await openMessagesTab(page);
  await captureScreen(page, "messages-loading");

  await failRequests(page, "**/messages");
  await page.reload();
  await openMessagesTab(page);
  await expect(page.getByText("This didn’t load")).toBeVisible();
  await captureScreen(page, "messages-error");
});
