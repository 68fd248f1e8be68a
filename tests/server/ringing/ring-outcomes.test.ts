import { describe, expect } from "vitest";

import { acceptRing, expireOverdueRings } from "@/server/calls/ring-transitions";
import { calls } from "@/server/db/schema/calls";
import { MINUTE_MS } from "@/shared/durations";
import { it } from "@/tests/server/fixtures";
import { advanceAndRunJobs } from "@/tests/support/test-jobs";
import { listRingPushTokens, registerDevice, saveSlots, startRing } from "@/tests/support/test-rings";
import { createLearner, getAccount } from "@/tests/support/test-users";

describe("an unanswered ring", () => {
  it("reports the time that remains", async ({ server, learner }) => {
    const callId = await startRing(server, learner);

    await server.clock.advanceTime(44_999);

    const { body } = await learner.api.get(`/calls/${callId}/ring`);
    expect(body).toMatchObject({ call: { state: "ringing" }, kind: "slot", remainingMs: 1 });
  });

  it("is marked missed after 45 s without any request", async ({ server, learner }) => {
    await server.clock.advanceTime(10_000);
    await startRing(server, learner);

    await server.clock.advanceTime(40_000);
    await server.clock.advanceTime(5_000);

    expect(await server.db.select().from(calls)).toMatchObject([
      { state: "missed", endedAt: new Date("2027-01-13T09:00:55Z") },
    ]);
  });

  it("is read as missed before any timer has run", async ({ server, learner }) => {
    const callId = await startRing(server, learner);
    await server.db.update(calls).set({ ringExpiresAt: server.clock.now() });

    const { body } = await learner.api.get(`/calls/${callId}/ring`);

    expect(body).toMatchObject({ call: { state: "missed" }, remainingMs: 0 });
  });

  it("has its alert replaced by a silent one", async ({ server, learner }) => {
    await registerDevice(learner);
    const callId = await startRing(server, learner);

    await advanceAndRunJobs(server, 45_000);

    const replacement = server.pushSender.messages[1];
    expect(replacement).toMatchObject({ title: "Missed call", collapseId: callId, tag: callId });
    expect(replacement).not.toHaveProperty("sound");
  });

  it("is followed by a note from the tutor", async ({ server, learner }) => {
    await startRing(server, learner);

    await advanceAndRunJobs(server, 45_000);

    expect((await learner.api.get("/messages")).body.messages).toMatchObject([{ sender: "tutor" }]);
  });

  it("leaves the free call unused", async ({ server, learner }) => {
    await startRing(server, learner);

    await advanceAndRunJobs(server, 45_000);

    expect((await getAccount(learner)).entitlement.freeCallUsed).toBe(false);
  });
});

describe("accepting", () => {
  it("makes the same call active in the last millisecond", async ({ server, learner }) => {
    const ringingCallId = await startRing(server, learner);
    await server.clock.advanceTime(44_999);

    const response = await learner.api.post("/calls").send({ ringingCallId });

    expect(response.body.call).toMatchObject({ id: ringingCallId, origin: "scheduled", state: "active" });
  });

  it("is refused at 45 s", async ({ server, learner }) => {
    const ringingCallId = await startRing(server, learner);
    await server.clock.advanceTime(45_000);

    const response = await learner.api.post("/calls").send({ ringingCallId });

    expect(response.body.error.code).toBe("ring_expired");
  });

  it("has one outcome when it races the timeout", async ({ server, learner }) => {
    const ring = { userId: learner.id, callId: await startRing(server, learner), isFreeCall: true };

    const [acceptance] = await Promise.allSettled([
      server.db.transaction((transaction) => acceptRing(transaction, new Date("2027-01-13T09:00:44.999Z"), ring)),
      expireOverdueRings(server.db, new Date("2027-01-13T09:00:45.000Z")),
    ]);

    const state = acceptance.status === "fulfilled" ? "active" : "missed";
    expect(await server.db.select().from(calls)).toMatchObject([{ state }]);
  });
});

describe("POST /calls/:id/decline", () => {
  it("gives the same answer when it is repeated", async ({ server, learner }) => {
    const callId = await startRing(server, learner);
    await learner.api.post(`/calls/${callId}/decline`);

    const response = await learner.api.post(`/calls/${callId}/decline`);

    expect(response.body.call.state).toBe("declined");
  });

  it("does not end a call that was accepted", async ({ server, learner }) => {
    const ringingCallId = await startRing(server, learner);
    await learner.api.post("/calls").send({ ringingCallId });

    const response = await learner.api.post(`/calls/${ringingCallId}/decline`);

    expect(response.body.call.state).toBe("active");
  });

  it("does not decline another user's ring", async ({ server, learner, subscriber }) => {
    const callId = await startRing(server, learner);

    await subscriber.api.post(`/calls/${callId}/decline`).expect(404);

    expect((await learner.api.get("/calls/ringing")).body.call.id).toBe(callId);
  });
});

describe("POST /calls/:id/snooze", () => {
  it("announces the next call in 10 minutes", async ({ server, learner }) => {
    await saveSlots(learner, [{ weekday: 3, localTime: "18:30" }]);

    await learner.api.post(`/calls/${await startRing(server, learner)}/snooze`);

    const { body } = await learner.api.get("/calls/ringing");
    expect(body).toEqual({ call: null, nextCallAt: "2027-01-13T09:10:00.000Z", nextCallInMs: 600_000 });
  });

  it("rings again, also after a restart", async ({ server, learner, startServer }) => {
    await registerDevice(learner);
    await learner.api.post(`/calls/${await startRing(server, learner)}/snooze`);
    await server.stop();
    const restartedServer = await startServer();

    await advanceAndRunJobs(restartedServer, 10 * MINUTE_MS);

    expect(listRingPushTokens(restartedServer)).toHaveLength(1);
  });

  it("refuses to postpone the same scheduled call twice", async ({ server, learner }) => {
    await learner.api.post(`/calls/${await startRing(server, learner)}/snooze`);
    await advanceAndRunJobs(server, 10 * MINUTE_MS);
    const { call } = (await learner.api.get("/calls/ringing")).body;

    await learner.api.post(`/calls/${call.id}/snooze`).expect(400);
  });

  it("refuses a ring that has ended", async ({ server, learner }) => {
    const callId = await startRing(server, learner);
    await learner.api.post(`/calls/${callId}/decline`);

    const response = await learner.api.post(`/calls/${callId}/snooze`);

    expect(response.body.error.code).toBe("ring_expired");
  });
});

describe("POST /test-ring", () => {
  it("rings after 5 s", async ({ server, learner }) => {
    await registerDevice(learner);
    await learner.api.post("/test-ring").expect(202);

    await server.clock.advanceTime(5_000);

    expect(listRingPushTokens(server)).toHaveLength(1);
  });

  it("leaves no note when it is missed", async ({ server, learner }) => {
    await learner.api.post("/test-ring");
    await server.clock.advanceTime(5_000);

    await advanceAndRunJobs(server, 45_000);

    expect((await learner.api.get("/messages")).body.messages).toEqual([]);
  });

  it("needs a plan after the free call", async ({ server }) => {
    const learner = await createLearner(server, { freeCallUsed: true });

    await learner.api.post("/test-ring").expect(402);
  });

  it("refuses requests over the daily limit", async ({ startServer }) => {
    const learner = await createLearner(await startServer({ environment: { LIMIT_TEST_RINGS_PER_DAY: "1" } }));
    await learner.api.post("/test-ring");

    const response = await learner.api.post("/test-ring");

    expect(response.body.error.limit.name).toBe("testRingsPerDay");
  });
});
