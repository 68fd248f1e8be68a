import { describe, expect } from "vitest";

import { acquireReplyLease } from "@/server/message-replies/reply-lease";
import { updateUser } from "@/server/users/queries";
import { MINUTE_MS } from "@/shared/durations";
import { it, TEST_START_TIME } from "@/tests/server/fixtures";
import { deferOutput } from "@/tests/support/defer-output";
import { advanceAndRunJobs } from "@/tests/support/test-jobs";
import { listMessages, openReplyStream, postMessage, requestReply } from "@/tests/support/test-messages";
import type { TestServer } from "@/tests/support/test-server";
import type { TestUser } from "@/tests/support/test-users";
import { waitUntil } from "@/tests/support/wait-until";

const REPLY = { fr: "Tu as passé un bel été ?", en: "Did you have a nice summer?", fix: null };

function countModelRequests(server: TestServer): number {
  return server.chatModel.getRequests("message_reply").length;
}

async function abandonReply(server: TestServer, user: TestUser, messageId: string): Promise<void> {
  const response = await openReplyStream(server, user, messageId);
  await waitUntil(() => countModelRequests(server) > 0, "the model has a request");
  await response.body?.cancel();
}

async function listTexts(user: TestUser): Promise<(string | null)[]> {
  return (await listMessages(user)).map((message) => message.text);
}

describe("POST /messages/:id/reply", () => {
  it("returns the stored reply to a repeated request", async ({ server, learner }) => {
    const { id } = await postMessage(learner, { text: "Salut" });
    const events = await requestReply(server, learner, id);
    await postMessage(learner, { id, text: "Salut" });

    expect(await requestReply(server, learner, id)).toEqual([events.at(-1)]);
  });

  it("waits for the reply that another process is generating", async ({ server, startServer, learner }) => {
    const otherServer = await startServer();
    const output = deferOutput(server, "message_reply");
    const { id } = await postMessage(learner, { text: "Salut" });
    await abandonReply(server, learner, id);

    const response = await openReplyStream(otherServer, learner, id);
    output.resolveOutput(REPLY);

    expect(await response.text()).toContain(REPLY.fr);
    expect(countModelRequests(otherServer)).toBe(0);
  });

  it("answers in the order of the thread, whichever reply is requested first", async ({ server, learner }) => {
    server.chatModel.queueOutput("message_reply", { ...REPLY, fr: "Réponse un" });
    server.chatModel.queueOutput("message_reply", { ...REPLY, fr: "Réponse deux" });
    await postMessage(learner, { text: "Un" });
    const { id } = await postMessage(learner, { text: "Deux" });

    const events = await requestReply(server, learner, id);

    expect(events.at(-1)).toMatchObject({ message: { text: "Deux" }, reply: { text: "Réponse deux" } });
    expect(await listTexts(learner)).toEqual(["Un", "Deux", "Réponse un", "Réponse deux"]);
  });

  it("stores the reply after the client has left and the server is stopping", async ({ startServer, learner }) => {
    const stoppingServer = await startServer();
    const output = deferOutput(stoppingServer, "message_reply");
    await abandonReply(stoppingServer, learner, (await postMessage(learner, { text: "Salut" })).id);

    const shutdown = stoppingServer.stop();
    output.resolveOutput(REPLY);
    await shutdown;

    expect(await listTexts(learner)).toEqual(["Salut", REPLY.fr]);
  });

  it("stores one reply when an attempt outlives its lease", async ({ server, startServer, learner }) => {
    const laterServer = await startServer({ frozenAt: new Date(TEST_START_TIME.getTime() + MINUTE_MS) });
    laterServer.chatModel.queueOutput("message_reply", { ...REPLY, fr: "Coucou !" });
    const output = deferOutput(server, "message_reply");
    const { id } = await postMessage(learner, { text: "Salut" });
    const staleRequest = requestReply(server, learner, id);
    await output.waitForRequest();

    await requestReply(laterServer, learner, id);
    output.resolveOutput(REPLY);
    await staleRequest;

    expect(await listTexts(learner)).toEqual(["Salut", "Coucou !"]);
  });

  it("ends with an error when the model's output is truncated", async ({ server, learner }) => {
    server.chatModel.queueOutput("message_reply", '{"fr":"Tu as pass');

    const events = await requestReply(server, learner, (await postMessage(learner, { text: "Salut" })).id);

    expect(events.at(-1)).toEqual({ type: "error", code: "ai_unavailable" });
  });

  it("stores only the whole reply when a failed one is retried", async ({ server, learner }) => {
    server.chatModel.queueOutput("message_reply", '{"fr":"Tu as pass');
    server.chatModel.queueOutput("message_reply", REPLY);
    const { id } = await postMessage(learner, { text: "Salut" });
    await requestReply(server, learner, id);

    await requestReply(server, learner, id);

    expect(await listTexts(learner)).toEqual(["Salut", REPLY.fr]);
  });

  it("stores the fallback reply after six failed attempts", async ({ server, learner }) => {
    server.aiControls.failingStage = "chat";
    const { id } = await postMessage(learner, { text: "Salut" });

    for (let requestCount = 0; requestCount < 8; requestCount += 1) {
      await requestReply(server, learner, id);
    }

    expect(countModelRequests(server)).toBe(6);
    expect(await listTexts(learner)).toEqual(["Salut", "Pardon, j’ai eu un problème. Tu peux répéter ?"]);
  });
});

describe("the minute tick", () => {
  it("answers the messages whose replies were never requested", async ({ server, learner }) => {
    await postMessage(learner, { text: "Un" });
    await postMessage(learner, { text: "Deux" });

    await advanceAndRunJobs(server, MINUTE_MS);

    expect((await listMessages(learner)).map((message) => message.sender)).toEqual(["user", "user", "tutor", "tutor"]);
  });

  it("answers a message whose process was killed while it held the lease", async ({ server, learner }) => {
    server.chatModel.queueOutput("message_reply", REPLY);
    await postMessage(learner, { text: "Salut" });
    await acquireReplyLease(server, learner.id);

    await advanceAndRunJobs(server, MINUTE_MS);

    expect(await listTexts(learner)).toEqual(["Salut", REPLY.fr]);
  });

  it("does not answer a deleted user", async ({ server, learner }) => {
    await postMessage(learner, { text: "Salut" });
    await updateUser(server.db, learner.id, { deletedAt: server.clock.now() });

    await advanceAndRunJobs(server, MINUTE_MS);

    expect(countModelRequests(server)).toBe(0);
  });
});
