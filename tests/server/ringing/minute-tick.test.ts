import { describe, expect, vi } from "vitest";

import { ringUser } from "@/dev/server/ring-user";
import { calls } from "@/server/db/schema/calls";
import { updateEntitlement } from "@/server/entitlements/queries";
import type { PushTicket } from "@/server/push/push-sender";
import { startRings } from "@/server/ringing/start-rings";
import { listDueZonedOccurrences, queueDueSlots } from "@/server/schedule/queue-due-slots";
import { MINUTE_MS } from "@/shared/durations";
import { it } from "@/tests/server/fixtures";
import { advanceAndRunJobs, advanceToTime } from "@/tests/support/test-jobs";
import { listRingPushTokens, PUSH_TOKEN, registerDevice, saveSlots } from "@/tests/support/test-rings";
import { createLearner, type TestUser } from "@/tests/support/test-users";
import { waitUntil } from "@/tests/support/wait-until";

/** One minute after the tests' start time. */
const NEXT_MINUTE_SLOT = { weekday: 3, localTime: "10:01", enabled: true };

async function scheduleCall(user: TestUser, slot: Partial<typeof NEXT_MINUTE_SLOT> = {}): Promise<void> {
  await registerDevice(user);
  await saveSlots(user, [{ ...NEXT_MINUTE_SLOT, ...slot }]);
}

describe("a due slot", () => {
  it("sends a time-sensitive push for a ringing call", async ({ server, subscriber }) => {
    await scheduleCall(subscriber);

    await advanceAndRunJobs(server, MINUTE_MS);

    const { call } = (await subscriber.api.get("/calls/ringing")).body;
    expect(call).toMatchObject({ origin: "scheduled", state: "ringing", isFreeCall: false });
    expect(server.pushSender.messages).toEqual([
      {
        to: PUSH_TOKEN,
        title: "Camille is calling",
        body: "Your AI French tutor, from Paris",
        data: { callId: call.id, expiresAt: "2027-01-13T09:01:45.000Z" },
        sound: "incoming_call.wav",
        channelId: "incoming_calls_v1",
        categoryId: "incoming_call",
        priority: "high",
        ttl: 45,
        interruptionLevel: "time-sensitive",
        collapseId: call.id,
        tag: call.id,
      },
    ]);
  });

  it("rings a guest who has the free call and no push token", async ({ server, learner }) => {
    await saveSlots(learner, [NEXT_MINUTE_SLOT]);

    await advanceAndRunJobs(server, MINUTE_MS);

    expect((await learner.api.get("/calls/ringing")).body.call).toMatchObject({ state: "ringing", isFreeCall: true });
  });

  it("does not ring again after a miss and another save", async ({ server, learner }) => {
    await scheduleCall(learner);
    await advanceAndRunJobs(server, MINUTE_MS);

    await saveSlots(learner, [NEXT_MINUTE_SLOT]);
    await advanceAndRunJobs(server, MINUTE_MS);

    expect(listRingPushTokens(server)).toHaveLength(1);
  });

  it.for([
    { overdueMs: 120_000, ringCount: 1 },
    { overdueMs: 120_001, ringCount: 0 },
  ])(
    "rings $ringCount times when it is $overdueMs ms overdue",
    async ({ overdueMs, ringCount }, { server, learner }) => {
      await scheduleCall(learner);

      await advanceAndRunJobs(server, MINUTE_MS + overdueMs);

      expect(listRingPushTokens(server)).toHaveLength(ringCount);
    },
  );

  it("rings the most recently registered device", async ({ server, learner }) => {
    await scheduleCall(learner);
    await registerDevice(learner, "ExponentPushToken[second-phone]");

    await advanceAndRunJobs(server, MINUTE_MS);

    expect(listRingPushTokens(server)).toEqual(["ExponentPushToken[second-phone]"]);
  });
});

describe("no push is sent", () => {
  it("for a disabled slot", async ({ server, learner }) => {
    await scheduleCall(learner, { enabled: false });

    await advanceAndRunJobs(server, MINUTE_MS);

    expect(server.pushSender.messages).toEqual([]);
  });

  it("for a slot that was added at or after its time", async ({ server, learner }) => {
    await scheduleCall(learner, { localTime: "10:00" });

    await advanceAndRunJobs(server, MINUTE_MS);

    expect(server.pushSender.messages).toEqual([]);
  });

  it.for([
    { description: "after sign-out", method: "post", path: "/auth/sign-out" },
    { description: "after deletion", method: "delete", path: "/me" },
    { description: "during a call", method: "post", path: "/calls" },
  ] as const)("$description", async ({ method, path }, { server, subscriber }) => {
    await scheduleCall(subscriber);
    await subscriber.api[method](path);

    await advanceAndRunJobs(server, MINUTE_MS);

    expect(server.pushSender.messages).toEqual([]);
  });

  it("after the plan has lapsed", async ({ server, subscriber }) => {
    await scheduleCall(subscriber);
    await updateEntitlement(server.db, subscriber.id, { expiresAt: new Date("2027-01-13T09:00:30Z") });

    await advanceAndRunJobs(server, MINUTE_MS);

    expect(server.pushSender.messages).toEqual([]);
  });

  it("to a device that now belongs to another user", async ({ server, learner, subscriber }) => {
    await scheduleCall(learner);
    await registerDevice(subscriber);

    await advanceAndRunJobs(server, MINUTE_MS);

    expect(server.pushSender.messages).toEqual([]);
  });
});

describe("local time", () => {
  it("rings once when a skipped 02:30 and 03:30 are due together", async ({ server, learner }) => {
    await registerDevice(learner);
    await saveSlots(learner, [
      { weekday: 0, localTime: "02:30" },
      { weekday: 0, localTime: "03:30" },
    ]);

    await advanceToTime(server, "2027-03-28T03:30:00+02:00");
    await advanceAndRunJobs(server, MINUTE_MS);

    expect(listRingPushTokens(server)).toHaveLength(1);
  });

  it("rings a repeated 02:30 only the first time", async ({ startServer }) => {
    const server = await startServer({ frozenAt: new Date("2027-10-30T12:00:00Z") });
    await scheduleCall(await createLearner(server), { weekday: 0, localTime: "02:30" });

    await advanceToTime(server, "2027-10-31T02:30:00+02:00");
    await advanceToTime(server, "2027-10-31T02:30:00+01:00");

    expect(await server.db.select().from(calls)).toMatchObject([{ startedAt: new Date("2027-10-31T02:30:00+02:00") }]);
  });

  it("rings a 21:00 slot from the summer at 21:00 in the winter", async ({ startServer }) => {
    const server = await startServer({ frozenAt: new Date("2027-09-15T12:00:00Z") });
    await scheduleCall(await createLearner(server), { weekday: 3, localTime: "21:00" });

    await advanceToTime(server, "2027-12-01T21:00:00+01:00");

    expect(listRingPushTokens(server)).toHaveLength(1);
  });

  it.for([
    { from: "America/Chicago", to: "Europe/Paris", movedAt: "2027-01-13T12:00:00+01:00" },
    { from: "Europe/Paris", to: "America/Chicago", movedAt: "2027-01-13T19:00:00+01:00" },
  ])("rings once, at 19:00 in Paris, on a move from $from to $to", async ({ from, to, movedAt }, { server }) => {
    const learner = await createLearner(server, { timezone: from });
    await scheduleCall(learner, { localTime: "19:00" });
    await advanceToTime(server, movedAt);

    await learner.api.patch("/me").send({ timezone: to }).expect(200);
    await advanceToTime(server, "2027-01-13T19:00:00+01:00");
    await advanceToTime(server, "2027-01-13T19:00:00-06:00");

    expect(await server.db.select().from(calls)).toMatchObject([{ startedAt: new Date("2027-01-13T19:00:00+01:00") }]);
  });
});

describe("several processes", () => {
  it("ring each user exactly once", async ({ startServer }) => {
    const servers = [await startServer(), await startServer()] as const;
    const pushTokens = ["a", "b", "c", "d", "e"].map((name) => `ExponentPushToken[${name}]`);
    for (const pushToken of pushTokens) {
      const learner = await createLearner(servers[0]);
      await registerDevice(learner, pushToken);
      await saveSlots(learner, [NEXT_MINUTE_SLOT]);
    }

    await Promise.all(servers.map((server) => server.clock.advanceTime(MINUTE_MS)));
    await servers[0].runPendingJobs();

    expect(servers.flatMap(listRingPushTokens).toSorted()).toEqual(pushTokens);
  });

  it("start a ring that a killed process had only queued", async ({ server, learner }) => {
    await scheduleCall(learner);
    await queueDueSlots(server.db, await listDueZonedOccurrences(server.db, new Date("2027-01-13T09:01:00Z")));

    await advanceToTime(server, "2027-01-13T09:02:00Z");

    expect(listRingPushTokens(server)).toEqual([PUSH_TOKEN]);
  });

  it("push a ring that a killed process had started, with a full timeout", async ({ server, learner }) => {
    await registerDevice(learner);
    const { callIds } = await startRings(server.db, server.clock.now(), [{ userId: learner.id, kind: "slot" }]);

    await server.clock.advanceTime(45_000);

    await expect
      .poll(() => server.pushSender.messages)
      .toMatchObject([{ data: { callId: callIds[0], expiresAt: "2027-01-13T09:01:30.000Z" } }]);
  });

  it("do not repeat a ring whose process was killed during the push request", async ({ server, learner }) => {
    await registerDevice(learner);
    const sendMessages = vi.fn(() => new Promise<PushTicket[]>(() => {}));
    void ringUser({ ...server, pushSender: { ...server.pushSender, sendMessages } }, learner.id);
    await waitUntil(() => sendMessages.mock.calls.length > 0, "the push request has started");

    await server.clock.advanceTime(45_000);

    expect(await server.db.select().from(calls)).toMatchObject([{ state: "missed" }]);
  });
});
