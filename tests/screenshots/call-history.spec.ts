import { eq } from "drizzle-orm";

import { callSummaries } from "@/server/db/schema/call-summaries";
import { calls } from "@/server/db/schema/calls";
import { goals } from "@/server/db/schema/goals";
import { saveMedia } from "@/server/media/queries";
import { encodeWav, WAV_CONTENT_TYPE } from "@/shared/audio/wav";
import { expect, test } from "@/tests/e2e/support/fixtures";
import { insertFinishedCall, type TestLine } from "@/tests/support/test-calls";
import type { TestServer } from "@/tests/support/test-server";
import { createLearner, createSubscriber, type TestUser } from "@/tests/support/test-users";

import { captureScreen } from "./capture-screen";
import { failRequests, holdRequests } from "./intercept-requests";
import { LONG_PROFILE } from "./long-content";

const LINES: TestLine[] = [
  { speaker: "tutor", fr: "Qu’est-ce que tu as fait hier ?", en: "What did you do yesterday?" },
  {
    speaker: "user",
    fr: "Hier, j’ai allé chez ma sœur.",
    en: "Yesterday I went to my sister’s.",
    fix: { said: "J’ai allé chez ma sœur.", better: "Je suis allée chez ma sœur." },
    turnDurationMs: 190_000,
  },
  {
    speaker: "tutor",
    fr: "Ah, tu es allée chez Léa ! Quel âge a-t-elle ?",
    en: "Oh, you went to Léa’s! How old is she?",
  },
  {
    speaker: "user",
    fr: "Elle est trente ans.",
    en: "She’s thirty.",
    fix: { said: "Elle est trente ans.", better: "Elle a trente ans." },
    turnDurationMs: 175_000,
  },
];
const HIGHLIGHTS = ["Used the past tense", "Described your visit to Léa", "Learned to give someone’s age"];

async function addRecordedCall(server: TestServer, user: TestUser, previousPoints: number): Promise<void> {
  await server.db.update(goals).set({ points: previousPoints });
  const lines = LINES.map((line, index) => ({ ...line, recordingOffsetMs: index * 40_000 }));
  const call = await insertFinishedCall(server, user.id, { lines, durationSec: 760 });
  const bytes = encodeWav({ samples: new Int16Array(8_000 * 200), sampleRate: 8_000 });
  const { key } = await saveMedia(server, user.id, {
    kind: "recording",
    contentType: WAV_CONTENT_TYPE,
    bytes,
    durationMs: 200_000,
  });
  await server.db.update(calls).set({ recordingKey: key }).where(eq(calls.id, call.id));
  await server.runPendingJobs();
  await server.db.update(callSummaries).set({ highlights: HIGHLIGHTS });
}

test("home before the first call", async ({ page, server, openApp, context }) => {
  await openApp(await createLearner(server));
  await expect(page.getByText("Your first call is on us.")).toBeVisible();
  await captureScreen(page, "home-first-call");

  await context.setOffline(true);
  await expect(page.getByText("Connect to make a call.")).toBeVisible();
  await captureScreen(page, "home-offline");
});

test("home, summary and recording", async ({ page, server, openApp }) => {
  const subscriber = await createSubscriber(server);
  await subscriber.api.put("/schedule").send({ slots: [{ weekday: 3, localTime: "18:30", enabled: true }] });
  await addRecordedCall(server, subscriber, 134);
  await openApp(subscriber);
  await expect(page.getByRole("button", { name: "See all" })).toBeVisible();
  await captureScreen(page, "home");

  await page.getByRole("button", { name: "See all" }).click();
  await captureScreen(page, "summary-from-history");

  await page.getByRole("button", { name: "Listen to this call" }).click();
  await page.getByText("How old is she?").click();
  await expect(page.getByText("3:20")).toBeVisible();
  await captureScreen(page, "recording");

  await page.getByRole("button", { name: "Delete recording" }).click();
  await captureScreen(page, "recording-delete");
});

test("long content and a call that was cut short", async ({ page, server, openApp }) => {
  const learner = await createLearner(server, { ...LONG_PROFILE, tutorPersonaId: "awa" });
  await insertFinishedCall(server, learner.id, { state: "cut_short", durationSec: 45 });
  await server.runPendingJobs();
  await openApp(learner);
  await expect(page.getByRole("button", { name: "See all" })).toBeVisible();
  await captureScreen(page, "home-long-content");

  await page.getByRole("button", { name: "See all" }).click();
  await captureScreen(page, "summary-long-content");

  await page.getByRole("button", { name: "Read the transcript" }).click();
  await captureScreen(page, "recording-without-audio");
});

test.describe("recordings", () => {
  const STATES = [
    { name: "recordings", callCount: 3, expectedText: "You called" },
    { name: "recordings-empty", callCount: 0, expectedText: "No recordings yet" },
    { name: "recordings-loading", callCount: 0, expectedText: "Recordings", interceptRequests: holdRequests },
    { name: "recordings-error", callCount: 0, expectedText: "This didn’t load", interceptRequests: failRequests },
  ];

  for (const { name, callCount, expectedText, interceptRequests } of STATES) {
    test(name, async ({ page, server, openApp }) => {
      const subscriber = await createSubscriber(server);
      for (let index = 0; index < callCount; index += 1) {
        await insertFinishedCall(server, subscriber.id, {
          startedAt: new Date(Date.UTC(2027, 0, 6 - 4 * index, 17, 30)),
        });
      }
      await interceptRequests?.(page, "**/calls");
      await openApp(subscriber);
      await page.getByRole("tab", { name: "You" }).click();
      await page.getByRole("button", { name: "Recordings" }).click();
      await expect(page.getByText(expectedText).last()).toBeVisible();
      await captureScreen(page, name);
    });
  }
});
