import { describe, expect } from "vitest";

import { HOUR_MS } from "@/shared/durations";
import { it } from "@/tests/server/fixtures";
import { advanceAndRunJobs } from "@/tests/support/test-jobs";
import { uploadPhoto, uploadVoiceNote } from "@/tests/support/test-media";
import { exchangeMessage } from "@/tests/support/test-messages";

describe("an upload", () => {
  it("is kept for 23 hours without a reference", async ({ server, learner }) => {
    const mediaKey = await uploadPhoto(learner);

    await advanceAndRunJobs(server, 23 * HOUR_MS);

    expect((await learner.api.get(`/media/${mediaKey}`)).status).toBe(200);
  });

  it("is deleted with its file after 24 hours without a reference", async ({ server, learner }) => {
    const mediaKey = await uploadPhoto(learner);

    await advanceAndRunJobs(server, 24 * HOUR_MS);

    expect((await learner.api.get(`/media/${mediaKey}`)).status).toBe(404);
    await expect(server.mediaStore.readFile(mediaKey)).rejects.toThrow();
  });

  it("is kept when a message references it", async ({ server, learner }) => {
    const mediaKey = await uploadPhoto(learner);
    await exchangeMessage(server, learner, { mediaKey });

    await advanceAndRunJobs(server, 24 * HOUR_MS);

    expect((await learner.api.get(`/media/${mediaKey}`)).status).toBe(200);
  });

  it("is kept when a practice attempt references it", async ({ server, learner }) => {
    const audioKey = await uploadVoiceNote(learner);
    await learner.api.post("/practice-attempts").send({ targetPhrase: "Bonjour", audioKey }).expect(201);

    await advanceAndRunJobs(server, 24 * HOUR_MS);

    expect((await learner.api.get(`/media/${audioKey}`)).status).toBe(200);
  });
});
