import { describe, expect } from "vitest";

import { authTokens } from "@/server/db/schema/auth";
import { pushTokens } from "@/server/db/schema/push";
import { DAY_MS } from "@/shared/durations";
import { it } from "@/tests/server/fixtures";
import { signInWithEmail } from "@/tests/support/email-codes";
import { advanceAndRunJobs } from "@/tests/support/test-jobs";
import { PUSH_TOKEN, registerDevice } from "@/tests/support/test-rings";

describe("a token", () => {
  it("expires after 90 days unused", async ({ server, learner }) => {
    await server.clock.advanceTime(90 * DAY_MS);

    expect((await learner.api.get("/me")).status).toBe(401);
  });

  it("stays valid while it is used", async ({ server, learner }) => {
    await server.clock.advanceTime(89 * DAY_MS);
    await learner.api.get("/me");
    await server.clock.advanceTime(89 * DAY_MS);

    expect((await learner.api.get("/me")).status).toBe(200);
  });

  it("is deleted only once it has expired", async ({ server, learner }) => {
    await signInWithEmail(server, "inactive@example.com");
    await server.clock.advanceTime(DAY_MS);
    await learner.api.get("/me");

    await advanceAndRunJobs(server, 89 * DAY_MS);

    expect(await server.db.select().from(authTokens)).toMatchObject([{ userId: learner.id }]);
  });

  it("is revoked when its guest signs in", async ({ server, learner }) => {
    await signInWithEmail(server, "maya@example.com", learner);

    expect((await learner.api.get("/me")).status).toBe(401);
  });
});

describe("POST /auth/sign-out", () => {
  it("revokes only the token of the request", async ({ server }) => {
    const phone = await signInWithEmail(server, "maya@example.com");
    const tablet = await signInWithEmail(server, "maya@example.com");

    await phone.api.post("/auth/sign-out");

    expect([(await phone.api.get("/me")).status, (await tablet.api.get("/me")).status]).toEqual([401, 200]);
  });

  it("deletes the phone's push token", async ({ server, subscriber }) => {
    await registerDevice(subscriber);

    await subscriber.api.post("/auth/sign-out");

    expect(await server.db.select().from(pushTokens)).toEqual([]);
  });

  it("keeps the push token of another phone", async ({ server }) => {
    const phone = await signInWithEmail(server, "maya@example.com");
    const tablet = await signInWithEmail(server, "maya@example.com");
    await registerDevice(phone);

    await tablet.api.post("/auth/sign-out");

    expect(await server.db.select().from(pushTokens)).toMatchObject([{ pushToken: PUSH_TOKEN }]);
  });
});
