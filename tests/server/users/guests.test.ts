import { describe, expect } from "vitest";

import { authTokens } from "@/server/db/schema/auth";
import { users } from "@/server/db/schema/users";
import { HOUR_MS } from "@/shared/durations";
import { it, TEST_START_TIME } from "@/tests/server/fixtures";

const GUEST_REQUEST = { timezone: "Europe/Paris", consentVersion: 1 };

describe("POST /users/guest", () => {
  it("returns a token for a guest whose free call is unused", async ({ server }) => {
    const { body } = await server.api.post("/users/guest").send(GUEST_REQUEST);

    const response = await server.api.get("/me").auth(body.token, { type: "bearer" });

    expect(response.body).toMatchObject({
      user: { id: body.user.id, isGuest: true },
      goal: null,
      tutor: null,
      entitlement: { active: false, freeCallUsed: false },
    });
  });

  it("stores the version and time of the consent", async ({ server }) => {
    await server.api.post("/users/guest").send(GUEST_REQUEST);

    expect(await server.db.select().from(users)).toMatchObject([{ consentVersion: 1, consentedAt: TEST_START_TIME }]);
  });

  it("stores only a hash of the token", async ({ server }) => {
    const { body } = await server.api.post("/users/guest").send(GUEST_REQUEST);

    expect(JSON.stringify(await server.db.select().from(authTokens))).not.toContain(body.token);
  });

  it("refuses a request without consent", async ({ server }) => {
    const response = await server.api.post("/users/guest").send({ timezone: "Europe/Paris" });

    expect(response.body.error).toMatchObject({
      code: "invalid_request",
      message: expect.stringContaining("consentVersion"),
    });
  });

  it("refuses an unknown time zone", async ({ server }) => {
    const response = await server.api.post("/users/guest").send({ ...GUEST_REQUEST, timezone: "Mars/Olympus" });

    expect(response.body.error).toEqual({
      code: "invalid_request",
      message: "timezone: Expected an IANA time zone name",
    });
  });

  it("refuses guests over the hourly limit for an address", async ({ startServer }) => {
    const server = await startServer({ environment: { LIMIT_GUESTS_PER_ADDRESS_HOUR: "1" } });
    await server.api.post("/users/guest").send(GUEST_REQUEST);

    const response = await server.api.post("/users/guest").send(GUEST_REQUEST);

    expect(response.status).toBe(429);
    expect(response.body.error.limit).toEqual({ name: "guestsPerAddressHour", retryAfterSec: 3_600 });
  });

  it("accepts guests again in the next hour", async ({ startServer }) => {
    const server = await startServer({ environment: { LIMIT_GUESTS_PER_ADDRESS_HOUR: "1" } });
    await server.api.post("/users/guest").send(GUEST_REQUEST);
    await server.clock.advanceTime(HOUR_MS);

    const response = await server.api.post("/users/guest").send(GUEST_REQUEST);

    expect(response.status).toBe(201);
  });
});
