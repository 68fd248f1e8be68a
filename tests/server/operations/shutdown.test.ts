import { describe, expect } from "vitest";

import { callSummaries } from "@/server/db/schema/call-summaries";
import { connectToCall, startCall } from "@/tests/support/call-client";
import { deferOutput } from "@/tests/support/defer-output";
import { insertFinishedCall } from "@/tests/support/test-calls";
import { EMPTY_ANALYSIS } from "@/tests/support/test-learning";
import { exchangeMessage } from "@/tests/support/test-messages";
import { createLearner } from "@/tests/support/test-users";

import { it, waitForLog } from "./fixtures";

describe("SIGTERM", () => {
  it("moves a live call to another process", async ({ cluster }) => {
    const [server, otherServer] = await Promise.all([cluster.startProcess(), cluster.startProcess()]);
    const learner = await createLearner(server);
    const call = await startCall(server, learner);

    server.sendSignal("SIGTERM");
    const closeCode = await call.waitForClose();
    const resumedCall = await connectToCall(otherServer, learner, call.callId, { lastPlayedSeq: 2 });

    expect(closeCode).toBe(1012);
    expect(await resumedCall.waitForEvent("turn_state")).toMatchObject({ state: "listening" });
    expect(await server.exitCode).toBe(0);
  });

  it("lets a running job finish", async ({ cluster }) => {
    const server = await cluster.startProcess();
    const analysis = deferOutput(cluster.aiServer, "call_analysis");
    await insertFinishedCall(server, (await createLearner(server)).id);
    await analysis.waitForRequest();

    server.sendSignal("SIGTERM");
    await waitForLog(server, "server stopping");
    analysis.resolveOutput(EMPTY_ANALYSIS);

    expect(await server.exitCode).toBe(0);
    expect(await server.db.select().from(callSummaries)).toMatchObject([{ completedAt: expect.any(Date) }]);
  });

  it("lets a request in progress finish", async ({ cluster }) => {
    const server = await cluster.startProcess();
    const reply = deferOutput(cluster.aiServer, "message_reply");
    const replyEvents = exchangeMessage(server, await createLearner(server), { text: "Bonjour" });
    await reply.waitForRequest();

    server.sendSignal("SIGTERM");
    await waitForLog(server, "server stopping");
    reply.resolveOutput({ fr: "Salut.", en: "Hi.", fix: null });

    expect((await replyEvents).at(-1)).toMatchObject({ type: "done", reply: { text: "Salut." } });
    expect(await server.exitCode).toBe(0);
  });
});
