import { randomUUID } from "node:crypto";
import { describe, expect } from "vitest";

import { updateEntitlement } from "@/server/entitlements/queries";
import { it } from "@/tests/server/fixtures";
import { uploadPhoto, uploadVoiceNote } from "@/tests/support/test-media";
import { insertMessages, listMessages, postMessage } from "@/tests/support/test-messages";
import { createGuest, createLearner, createSubscriber } from "@/tests/support/test-users";

const MESSAGE = { id: "7d9f1c1e-3b0a-4c57-9a55-0d2b6f1e8a01", text: "Salut !" };

function buildNumberedMessages(count: number): { text: string }[] {
  return Array.from({ length: count }, (_, index) => ({ text: `Message ${index + 1}` }));
}

describe("POST /messages", () => {
  it("stores a message that awaits its reply", async ({ learner }) => {
    await postMessage(learner, MESSAGE);

    expect(await listMessages(learner)).toMatchObject([
      { ...MESSAGE, sender: "user", status: "sent", isAwaitingReply: true },
    ]);
  });

  it("stores one message for concurrent requests with one id", async ({ learner }) => {
    await Promise.all(Array.from({ length: 5 }, () => postMessage(learner, MESSAGE)));

    expect(await listMessages(learner)).toHaveLength(1);
  });

  it("confirms a stored message again after the plan has lapsed", async ({ server, subscriber }) => {
    const message = await postMessage(subscriber, MESSAGE);
    await updateEntitlement(server.db, subscriber.id, { expiresAt: server.clock.now() });

    expect(await postMessage(subscriber, MESSAGE)).toEqual(message);
  });

  it("refuses the id of another user's message", async ({ learner, subscriber }) => {
    await postMessage(learner, MESSAGE);

    const response = await subscriber.api.post("/messages").send(MESSAGE);

    expect(response.body.error.code).toBe("invalid_request");
  });

  it("removes characters that PostgreSQL cannot store, and keeps line breaks and emoji", async ({ learner }) => {
    const message = await postMessage(learner, { text: " Ça\u0000 va\uD83D ?\nOui 🥐 " });

    expect(message.text).toBe("Ça va ?\nOui 🥐");
  });

  it("accepts 2,000 characters", async ({ learner }) => {
    const message = await postMessage(learner, { text: "é".repeat(2_000) });

    expect(message.text).toHaveLength(2_000);
  });

  it.for([
    { name: "blank text", body: { ...MESSAGE, text: " \n " } },
    { name: "2,001 characters", body: { ...MESSAGE, text: "a".repeat(2_001) } },
    { name: "a malformed id", body: { ...MESSAGE, id: "1" } },
  ])("refuses $name", async ({ body }, { learner }) => {
    const response = await learner.api.post("/messages").send(body);

    expect(response.body.error.code).toBe("invalid_request");
  });

  it("stores a photo with its size and caption", async ({ learner }) => {
    const message = await postMessage(learner, { text: "Mon chat", mediaKey: await uploadPhoto(learner) });

    expect(message).toMatchObject({
      text: "Mon chat",
      mediaKind: "photo",
      attachment: { widthPx: 400, heightPx: 300 },
    });
  });

  it("stores a voice note with its measured duration and its waveform", async ({ learner }) => {
    const message = await postMessage(learner, { mediaKey: await uploadVoiceNote(learner), waveform: [0.2, 1] });

    expect(message.attachment).toEqual({ kind: "voice", durationMs: expect.closeTo(2_000, -2), waveform: [0.2, 1] });
  });

  it("requires a plan after the free call", async ({ server }) => {
    const learner = await createLearner(server, { freeCallUsed: true });

    const response = await learner.api.post("/messages").send(MESSAGE);

    expect(response.status).toBe(402);
  });

  it("requires onboarding", async ({ server }) => {
    const guest = await createGuest(server);

    const response = await guest.api.post("/messages").send(MESSAGE);

    expect(response.body.error.code).toBe("onboarding_required");
  });

  it.for([
    { createUser: createLearner, variable: "LIMIT_FREE_MESSAGES_PER_DAY", limitName: "freeMessagesPerDay" },
    { createUser: createSubscriber, variable: "LIMIT_MESSAGES_PER_DAY", limitName: "messagesPerDay" },
  ])("refuses messages over $limitName", async ({ createUser, variable, limitName }, { startServer }) => {
    const user = await createUser(await startServer({ environment: { [variable]: "1" } }));
    await postMessage(user, MESSAGE);

    const response = await user.api.post("/messages").send({ id: randomUUID(), text: "Encore !" });

    expect(response.body.error.limit.name).toBe(limitName);
  });

  it("does not count a repeated request toward the limit", async ({ startServer }) => {
    const learner = await createLearner(await startServer({ environment: { LIMIT_FREE_MESSAGES_PER_DAY: "2" } }));
    await Promise.all([postMessage(learner, MESSAGE), postMessage(learner, MESSAGE)]);

    const response = await learner.api.post("/messages").send({ id: randomUUID(), text: "Encore !" });

    expect(response.status).toBe(201);
  });
});

describe("GET /messages", () => {
  it("continues from a cursor that newer messages do not shift", async ({ server, learner }) => {
    await insertMessages(server, learner.id, buildNumberedMessages(52));
    const { nextCursor } = (await learner.api.get("/messages")).body;
    await postMessage(learner, MESSAGE);

    const response = await learner.api.get("/messages").query({ cursor: nextCursor });

    expect(response.body).toMatchObject({ messages: [{ text: "Message 2" }, { text: "Message 1" }], nextCursor: null });
  });

  it("has no cursor when the thread exactly fills a page", async ({ server, learner }) => {
    await insertMessages(server, learner.id, buildNumberedMessages(50));

    const response = await learner.api.get("/messages");

    expect(response.body.nextCursor).toBeNull();
  });

  it("omits other users' messages", async ({ learner, subscriber }) => {
    await postMessage(learner, MESSAGE);

    expect(await listMessages(subscriber)).toEqual([]);
  });

  it.for(["abc", "1e30"])("refuses the cursor %s", async (cursor, { learner }) => {
    const response = await learner.api.get("/messages").query({ cursor });

    expect(response.status).toBe(400);
  });
});
