import { randomUUID } from "node:crypto";
import { describe, expect } from "vitest";

import { enqueueMissedCallNote } from "@/server/message-replies/missed-call-job";
import { updateUser } from "@/server/users/queries";
import { calculateRms } from "@/shared/audio/pcm";
import { decodeWav } from "@/shared/audio/wav";
import { it } from "@/tests/server/fixtures";
import { exchangeMessage, listMessages } from "@/tests/support/test-messages";
import type { TestServer } from "@/tests/support/test-server";
import type { TestUser } from "@/tests/support/test-users";

async function missCall(server: TestServer, user: TestUser, callId = randomUUID()): Promise<void> {
  await enqueueMissedCallNote(server.db, { userId: user.id, callId });
  await server.runPendingJobs();
}

async function countVoiceNotes(user: TestUser): Promise<number> {
  return (await listMessages(user)).filter((message) => message.mediaKind === "voice").length;
}

describe("a missed call", () => {
  it("leaves a note with a question and its translation", async ({ server, learner }) => {
    server.chatModel.queueOutput("missed_call_note", { fr: "Coucou Maya ! Ça va ?", en: "Hi Maya! How are you?" });

    await missCall(server, learner);

    expect(await listMessages(learner)).toMatchObject([
      { sender: "tutor", mediaKind: "voice", text: "Coucou Maya ! Ça va ?", translation: "Hi Maya! How are you?" },
    ]);
  });

  it("leaves audio that the learner can play", async ({ server, learner }) => {
    await missCall(server, learner);
    const [note] = await listMessages(learner);

    const response = await learner.api.get(`/media/${note?.mediaKey}`).responseType("blob");

    expect(calculateRms(decodeWav(response.body).samples)).toBeGreaterThan(0.01);
  });

  it("leaves no note while the last one is unanswered", async ({ server, learner }) => {
    await missCall(server, learner);

    await missCall(server, learner);

    expect(await countVoiceNotes(learner)).toBe(1);
  });

  it("leaves another note once the learner has answered", async ({ server, learner }) => {
    await missCall(server, learner);
    await exchangeMessage(server, learner, { text: "Ça va bien." });

    await missCall(server, learner);

    expect(await countVoiceNotes(learner)).toBe(2);
  });

  it("leaves one note when its job runs again after the answer", async ({ server, learner }) => {
    const callId = randomUUID();
    await missCall(server, learner, callId);
    await exchangeMessage(server, learner, { text: "Ça va bien." });

    await missCall(server, learner, callId);

    expect(await countVoiceNotes(learner)).toBe(1);
  });

  it("leaves a text when the speech service keeps failing", async ({ server, learner }) => {
    server.aiControls.failingStage = "speech";

    await missCall(server, learner);

    expect(await listMessages(learner)).toMatchObject([
      { mediaKind: "none", text: "Coucou, j’ai essayé de t’appeler ! Comment ça va ?" },
    ]);
  });

  it("makes no AI request for a deleted user", async ({ server, learner }) => {
    await updateUser(server.db, learner.id, { deletedAt: server.clock.now() });

    await missCall(server, learner);

    expect(server.chatModel.getRequests("missed_call_note")).toEqual([]);
  });
});
