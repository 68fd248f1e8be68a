import { SEED_CALLS } from "@/dev/server/seed/call-data";
import { updateCall } from "@/server/calls/queries";
import { saveMedia } from "@/server/media/queries";
import { encodeWav, WAV_CONTENT_TYPE } from "@/shared/audio/wav";
import { SECOND_MS } from "@/shared/durations";
import { test as baseTest, expect } from "@/tests/e2e/support/fixtures";
import { openYouRow } from "@/tests/e2e/support/user-actions";
import { insertFinishedCall, type TestLine } from "@/tests/support/test-calls";
import { createSubscriber } from "@/tests/support/test-users";

import { captureScreen } from "./capture-screen";
import { failRequests, holdRequests } from "./intercept-requests";

const SAMPLE_RATE = 8_000;
const LINE_DURATION_SEC = 4;
const ALL_SEED_LINES = SEED_CALLS.flatMap((call) => call.lines);

const test = baseTest.extend<{ openRecording(lines: TestLine[]): Promise<void> }>({
  openRecording: async ({ page, server, openApp }, provide) => {
    await provide(async (lines) => {
      const subscriber = await createSubscriber(server);
      const durationSec = lines.length * LINE_DURATION_SEC;
      const call = await insertFinishedCall(server, subscriber.id, {
        lines: lines.map((line, index) => ({ ...line, recordingOffsetMs: index * LINE_DURATION_SEC * SECOND_MS })),
      });
      const { key } = await saveMedia(server, subscriber.id, {
        kind: "recording",
        contentType: WAV_CONTENT_TYPE,
        bytes: encodeWav({ samples: new Int16Array(SAMPLE_RATE * durationSec), sampleRate: SAMPLE_RATE }),
        durationMs: durationSec * SECOND_MS,
      });
      await updateCall(server.db, call.id, { recordingKey: key });
      await openApp(subscriber);
      await openYouRow(page, "Recordings");
      await page.getByText("You called").click();
      await expect(page.getByRole("slider")).toBeVisible();
    });
  },
});

test("a long recording follows a seek", async ({ page, openRecording }) => {
  await openRecording(Array.from({ length: 5 }, () => ALL_SEED_LINES).flat());
  await page.getByRole("slider").click();
  await page.getByRole("button", { name: "Pause" }).click();
  await captureScreen(page, "recording-long");
});

test("a one-line recording that fails to play", async ({ page, openRecording }) => {
  await failRequests(page, "**/media/*");
  await openRecording(ALL_SEED_LINES.slice(0, 1));
  await page.getByRole("button", { name: "Play" }).click();
  await expect(page.getByText("This recording didn’t play")).toBeVisible();
  await captureScreen(page, "recording-failed");
});

test("a recording that has not loaded", async ({ page, server, openApp }) => {
  const subscriber = await createSubscriber(server);
  const call = await insertFinishedCall(server, subscriber.id);
  await holdRequests(page, `**/calls/${call.id}`);
  await openApp(subscriber);
  await openYouRow(page, "Recordings");
  await page.getByText("You called").click();
  await captureScreen(page, "recording-loading");

  await failRequests(page, `**/calls/${call.id}`);
  await page.reload();
  await openYouRow(page, "Recordings");
  await page.getByText("You called").click();
  await expect(page.getByText("This didn’t load")).toBeVisible();
  await captureScreen(page, "recording-error");
});
