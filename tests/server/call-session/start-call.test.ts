import { describe, expect } from "vitest";

import { issueToken } from "@/server/auth/tokens";
import { calls } from "@/server/db/schema/calls";
import { HOUR_MS } from "@/shared/durations";
import { startCall } from "@/tests/support/call-client";
import { insertActiveCall, insertFinishedCall } from "@/tests/support/test-calls";
import { startRing } from "@/tests/support/test-rings";
import { createGuest, createLearner, createSubscriber, getAccount } from "@/tests/support/test-users";

import { it } from "./fixtures";

describe("POST /calls", () => {
  it("starts a guest's free call", async ({ learner }) => {
    const response = await learner.api.post("/calls").expect(201);

    expect(response.body.call).toMatchObject({ state: "active", origin: "user", isFreeCall: true });
  });

  it("does not spend the unused free call of a subscriber", async ({ server }) => {
    const subscriber = await createSubscriber(server, { freeCallUsed: false });

    expect((await subscriber.api.post("/calls")).body.call.isFreeCall).toBe(false);
  });

  it("requires a plan after the free call", async ({ server }) => {
    const learner = await createLearner(server, { freeCallUsed: true });

    expect((await learner.api.post("/calls").expect(402)).body.error.code).toBe("plan_required");
  });

  it("requires onboarding", async ({ server }) => {
    const guest = await createGuest(server);

    expect((await guest.api.post("/calls")).body.error.code).toBe("onboarding_required");
  });

  it("refuses a call while another device's is live", async ({ server, learner }) => {
    await startCall(server, { token: await issueToken(server, learner.id) });

    expect((await learner.api.post("/calls").expect(409)).body.error.code).toBe("call_in_progress");
  });

  it("cuts short the same device's call, whose socket a crash can leave open", async ({ learner, call }) => {
    await learner.api.post("/calls").expect(201);

    expect((await call.getDetails()).call.state).toBe("cut_short");
  });

  it("cuts short another device's call whose socket has closed", async ({ server, learner }) => {
    const call = await startCall(server, { token: await issueToken(server, learner.id) });
    call.disconnect();

    await expect.poll(async () => (await learner.api.post("/calls")).status).toBe(201);

    expect((await call.getDetails()).call.state).toBe("cut_short");
  });

  it("requires a plan if the abandoned call used up the free minutes", async ({ server, learner }) => {
    await insertActiveCall(server, learner.id, { durationSec: 600 });

    await learner.api.post("/calls").expect(402);

    expect((await getAccount(learner)).entitlement.freeCallUsed).toBe(true);
  });

  it("leaves one active call after simultaneous requests", async ({ server, learner }) => {
    const responses = await Promise.all([1, 2, 3].map(() => learner.api.post("/calls")));

    expect(responses.filter((response) => ![201, 409].includes(response.status))).toEqual([]);
    expect((await server.db.select().from(calls)).filter((call) => call.state === "active")).toHaveLength(1);
  });
});

describe("POST /calls during a ring", () => {
  it("accepts the ring, also when the request is repeated", async ({ server, subscriber }) => {
    const id = await startRing(server, subscriber);
    await subscriber.api.post("/calls").send({ ringingCallId: id }).expect(201);

    const response = await subscriber.api.post("/calls").send({ ringingCallId: id });

    expect(response.body.call).toMatchObject({ id, state: "active", origin: "scheduled" });
  });

  it("accepts the ring without its id", async ({ server, subscriber }) => {
    const id = await startRing(server, subscriber);

    expect((await subscriber.api.post("/calls")).body.call).toMatchObject({ id, state: "active" });
  });
});

describe("the limits of POST /calls", () => {
  it("refuses a start over the daily count", async ({ startServer }) => {
    const learner = await createLearner(await startServer({ environment: { LIMIT_CALL_STARTS_PER_DAY: "1" } }));
    await learner.api.post("/calls").expect(201);

    expect((await learner.api.post("/calls").expect(429)).body.error.limit.name).toBe("callStartsPerDay");
  });

  it("refuses a user at the daily minutes until midnight UTC", async ({ startServer }) => {
    const server = await startServer({ environment: { LIMIT_CALL_MINUTES_PER_DAY: "20" } });
    const subscriber = await createSubscriber(server);
    await insertFinishedCall(server, subscriber.id, { durationSec: 1_200 });

    const response = await subscriber.api.post("/calls");
    await server.clock.advanceTime(15 * HOUR_MS);

    expect(response.body.error.limit).toEqual({ name: "callMinutesPerDay", retryAfterSec: 15 * 3_600 });
    await subscriber.api.post("/calls").expect(201);
  });

  it("refuses only free calls once all users have spent the day's free minutes", async ({ startServer }) => {
    const server = await startServer({ environment: { LIMIT_FREE_CALL_MINUTES_PER_DAY: "5" } });
    await insertFinishedCall(server, (await createLearner(server)).id, { durationSec: 300 });

    const response = await (await createLearner(server)).api.post("/calls");

    expect(response.body.error.limit.name).toBe("freeCallMinutesPerDay");
    await (await createSubscriber(server)).api.post("/calls").expect(201);
  });

  it("refuses a call while the process is at capacity", async ({ startServer }) => {
    const server = await startServer({ environment: { MAX_CONCURRENT_CALLS: "1" } });
    const liveCall = await startCall(server, await createLearner(server));
    const learner = await createLearner(server);

    const response = await learner.api.post("/calls").expect(503);
    liveCall.disconnect();

    expect(response.body.error.code).toBe("server_busy");
    await expect.poll(async () => (await learner.api.post("/calls")).status).toBe(201);
  });
});
