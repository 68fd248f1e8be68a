import { describe, expect } from "vitest";

import { createAdjustableClock } from "@/dev/server/adjustable-clock";
import { pushTickets, pushTokens } from "@/server/db/schema/push";
import { createLogger } from "@/server/logger";
import { createExpoPushSender } from "@/server/push/expo-push-sender";
import { deliverPushes } from "@/server/push/push-delivery";
import type { PushMessage, PushSender } from "@/server/push/push-sender";
import { buildMissedCallMessage } from "@/server/ringing/alert-messages";
import { MINUTE_MS } from "@/shared/durations";
import { it as serverTest, TEST_START_TIME } from "@/tests/server/fixtures";
import { type ExpoPushServer, startExpoPushServer } from "@/tests/support/expo-push-server";
import { advanceAndRunJobs } from "@/tests/support/test-jobs";
import { PUSH_TOKEN, registerDevice } from "@/tests/support/test-rings";
import { createLearner } from "@/tests/support/test-users";

const DISTANT_DEADLINE = new Date("2100-01-01");
const SENDER_DEPENDENCIES = { clock: createAdjustableClock(TEST_START_TIME), logger: createLogger("silent") };

const it = serverTest.extend<{ expo: ExpoPushServer; pushSender: PushSender }>({
  expo: async ({}, provide) => {
    const expo = await startExpoPushServer();
    await provide(expo);
    await expo.stop();
  },
  pushSender: ({ expo }, provide) =>
    provide(createExpoPushSender({ EXPO_PUSH_URL: expo.url, EXPO_ACCESS_TOKEN: "test-token" }, SENDER_DEPENDENCIES)),
});

function buildMessages(pushTokens: string[]): PushMessage[] {
  return pushTokens.map((pushToken) => buildMissedCallMessage({ callId: "call-1", tutorPersonaId: "awa", pushToken }));
}

describe("the Expo push sender", () => {
  it("posts the messages with the access token", async ({ expo, pushSender }) => {
    const messages = buildMessages(["a", "b"]);

    await pushSender.sendMessages(messages, DISTANT_DEADLINE);

    expect(expo.sendRequests).toMatchObject([{ messages, authorization: "Bearer test-token" }]);
  });

  it("matches each ticket with its token", async ({ expo, pushSender }) => {
    expo.ticketErrors.b = "MessageTooBig";

    expect(await pushSender.sendMessages(buildMessages(["a", "b"]), DISTANT_DEADLINE)).toEqual([
      { pushToken: "a", status: "ok", id: "ticket-1" },
      { pushToken: "b", status: "error", errorCode: "MessageTooBig" },
    ]);
  });

  it.for([429, 503, "disconnect"] as const)("retries after the failure %s", async (failure, { expo, pushSender }) => {
    expo.failures.push(failure);

    expect(await pushSender.sendMessages(buildMessages(["a"]), DISTANT_DEADLINE)).toMatchObject([{ status: "ok" }]);
  });

  it.for([200, 401])("does not retry a refusal with status %i", async (status, { expo, pushSender }) => {
    expo.failures.push({ status, body: { errors: [{ code: "UNAUTHORIZED", message: "Test error" }] } });

    await expect(pushSender.sendMessages(buildMessages(["a"]), DISTANT_DEADLINE)).rejects.toThrow("code=UNAUTHORIZED");
  });

  it("does not retry after the deadline", async ({ expo, pushSender }) => {
    expo.failures.push(503);

    await expect(pushSender.sendMessages(buildMessages(["a"]), TEST_START_TIME)).rejects.toThrow("status=503");
  });

  it("sends each project's tokens separately when a batch mixes projects", async ({ expo, pushSender }) => {
    const details = { "@team/ouiallo": ["a", "c"], "@team/other-app": ["b"] };
    expo.failures.push({ status: 400, body: { errors: [{ code: "PUSH_TOO_MANY_EXPERIENCE_IDS", details }] } });

    const tickets = await pushSender.sendMessages(buildMessages(["a", "b", "c"]), DISTANT_DEADLINE);

    expect(tickets).toMatchObject(["a", "c", "b"].map((pushToken) => ({ pushToken, status: "ok" })));
  });

  it("names a malformed address", () => {
    expect(() => createExpoPushSender({ EXPO_PUSH_URL: "not a URL" }, SENDER_DEPENDENCIES)).toThrow("EXPO_PUSH_URL");
  });
});

describe("deliverPushes", () => {
  it("sends at most 100 messages a request", async ({ server, expo, pushSender }) => {
    await deliverPushes({ ...server, pushSender }, buildMessages(Array(230).fill("a")), DISTANT_DEADLINE);

    expect(expo.sendRequests.map((request) => request.messages.length)).toEqual([100, 100, 30]);
  });

  it("continues after a refused batch", async ({ server, expo, pushSender }) => {
    expo.failures.push(400);

    await deliverPushes({ ...server, pushSender }, buildMessages(Array(101).fill("a")), DISTANT_DEADLINE);

    expect(expo.sendRequests).toHaveLength(2);
  });

  it("takes over a second for 800 messages from two processes", async ({ startServer, pushSender }) => {
    const servers = [await startServer(), await startServer()];
    const messages = buildMessages(Array(400).fill("a"));
    const startedAtMs = performance.now();

    await Promise.all(servers.map((server) => deliverPushes({ ...server, pushSender }, messages, DISTANT_DEADLINE)));

    expect(performance.now() - startedAtMs).toBeGreaterThan(1_000);
  });

  it.for([
    { errorCode: "DeviceNotRegistered", tokenCount: 0 },
    { errorCode: "InvalidCredentials", tokenCount: 1 },
  ])(
    "leaves $tokenCount tokens after $errorCode",
    async ({ errorCode, tokenCount }, { server, learner, expo, pushSender }) => {
      await registerDevice(learner);
      expo.ticketErrors[PUSH_TOKEN] = errorCode;

      await deliverPushes({ ...server, pushSender }, buildMessages([PUSH_TOKEN]), DISTANT_DEADLINE);

      expect(await server.db.$count(pushTokens)).toBe(tokenCount);
    },
  );
});

describe("receipts", () => {
  it.for([
    { elapsedMinutes: 14, tokenCount: 1 },
    { elapsedMinutes: 15, tokenCount: 0 },
  ])(
    "leave $tokenCount tokens of an uninstalled app after $elapsedMinutes minutes",
    async ({ elapsedMinutes, tokenCount }, { startServer, expo, pushSender }) => {
      const server = await startServer({ services: { pushSender } });
      await registerDevice(await createLearner(server));
      expo.receiptErrors[PUSH_TOKEN] = "DeviceNotRegistered";
      await deliverPushes({ ...server, pushSender }, buildMessages([PUSH_TOKEN]), DISTANT_DEADLINE);

      await advanceAndRunJobs(server, elapsedMinutes * MINUTE_MS);

      expect(await server.db.$count(pushTokens)).toBe(tokenCount);
    },
  );

  it("are read once", async ({ server, learner }) => {
    await registerDevice(learner);
    await deliverPushes(server, buildMessages([PUSH_TOKEN]), DISTANT_DEADLINE);

    await advanceAndRunJobs(server, 15 * MINUTE_MS);

    expect(await server.db.$count(pushTickets)).toBe(0);
  });
});

describe("PUT /push-token", () => {
  it("refuses a token that Expo did not issue", async ({ learner }) => {
    await learner.api.put("/push-token").send({ pushToken: "abc\u0000", platform: "ios" }).expect(400);
  });
});
