import { randomUUID } from "node:crypto";
import { describe, expect } from "vitest";

import { MINUTE_MS } from "@/shared/durations";
import { startCall } from "@/tests/support/call-client";
import { deferOutput } from "@/tests/support/defer-output";
import { insertFinishedCall } from "@/tests/support/test-calls";
import { EMPTY_ANALYSIS, getGoal } from "@/tests/support/test-learning";
import { postMessage } from "@/tests/support/test-messages";
import { createLearner } from "@/tests/support/test-users";

import { endOutage, lockTable, startOutage } from "./database-faults";
import { it, waitForLog } from "./fixtures";
import { listSenders, waitForHighlights } from "./user-requests";

describe("during a database outage", () => {
  it("a process is healthy but not ready", async ({ cluster }) => {
    const { api } = await cluster.startProcess();
    await api.get("/ready").expect(200);

    await startOutage(cluster.database);

    await api.get("/health").expect(200);
    await api.get("/ready").expect(503);
  });

  it("a message is refused as temporary, and its retry is stored once", async ({ cluster }) => {
    const learner = await createLearner(await cluster.startProcess());
    const message = { id: randomUUID(), text: "Bonjour" };

    await startOutage(cluster.database);
    const refusal = await learner.api.post("/messages").send(message);
    await endOutage(cluster.database);
    await postMessage(learner, message);

    expect(refusal.body.error.code).toBe("server_busy");
    expect(await listSenders(learner)).toEqual(["user"]);
  });
});

describe("after a database outage", () => {
  it("a call that was between turns continues on its socket", async ({ cluster }) => {
    const server = await cluster.startProcess();
    const call = await startCall(server, await createLearner(server));
    await startOutage(cluster.database);
    await call.flushFrames();
    await waitForLog(server, "heartbeat not stored");

    await endOutage(cluster.database);
    await call.typeTurn("Ça va bien.");

    const { captions } = await call.endCall();
    expect(captions.map(({ speaker }) => speaker)).toEqual(["tutor", "tutor", "user", "tutor", "tutor"]);
  });

  it("the job runner restarts and completes the interrupted summary", async ({ cluster }) => {
    const server = await cluster.startProcess();
    const learner = await createLearner(server);
    const analysis = deferOutput(cluster.aiServer, "call_analysis");
    const call = await insertFinishedCall(server, learner.id);
    await analysis.waitForRequest();
    await startOutage(cluster.database);
    analysis.resolveOutput(EMPTY_ANALYSIS);
    await waitForLog(server, "job runner restarting");

    await endOutage(cluster.database);
    await cluster.advanceTime(2 * MINUTE_MS);

    expect(await waitForHighlights(learner, call.id)).toHaveLength(3);
  });
});

describe("a connection that drops while a call ends", () => {
  it("leaves the retry to add the points once", async ({ cluster }) => {
    const server = await cluster.startProcess();
    const learner = await createLearner(server);
    const endPath = `/calls/${(await startCall(server, learner)).callId}/end`;
    // The summary is inserted after the points have been added, in the same transaction.
    const summariesLock = await lockTable(cluster.database, "call_summaries");

    await Promise.all([
      learner.api.post(endPath).send({ reason: "user_request" }).expect(503),
      summariesLock.waitForBlockedWrite().then(summariesLock.terminateBlockedWrites),
    ]);
    await summariesLock.release();
    await learner.api.post(endPath).send({ reason: "user_request" }).expect(200);

    expect((await getGoal(learner)).points).toBe(10);
  });
});
