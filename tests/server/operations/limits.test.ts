import { describe, expect } from "vitest";

import { loadLimitsConfig } from "@/server/config/limits-config";
import { it } from "@/tests/server/fixtures";
import type { TestServer } from "@/tests/support/test-server";

const ONE_GUEST_LIMIT = { LIMIT_GUESTS_PER_ADDRESS_HOUR: "1" };

/** Resolves with the response's status. */
async function requestGuest({ api }: TestServer, forwardedFor: string): Promise<number> {
  const body = { timezone: "Europe/Paris", consentVersion: 1 };
  return (await api.post("/users/guest").set("X-Forwarded-For", forwardedFor).send(body)).status;
}

describe("the default limits", () => {
  it("have the documented values", () => {
    expect(loadLimitsConfig({})).toEqual({
      callMinutesPerDay: 120,
      callStartsPerDay: 50,
      freeCallMinutesPerDay: 10_000,
      messagesPerDay: 300,
      freeMessagesPerDay: 20,
      uploadsPerDay: 500,
      aiRequestsPerDay: 500,
      testRingsPerDay: 10,
      exportsPerDay: 20,
      guestsPerAddressHour: 30,
      codesPerAddressHour: 30,
      codesPerEmailHour: 5,
      wrongCodesPerEmailAddressDay: 10,
      wrongCodesPerEmailDay: 50,
    });
  });
});

describe("a JSON body", () => {
  it.for([
    { sizeBytes: 65_536, expectedStatus: 200 },
    { sizeBytes: 65_537, expectedStatus: 413 },
  ])("of $sizeBytes bytes gets status $expectedStatus", async ({ sizeBytes, expectedStatus }, { learner }) => {
    await learner.api.patch("/me").type("json").send("{}".padEnd(sizeBytes)).expect(expectedStatus);
  });
});

describe("a per-address limit", () => {
  it("ignores X-Forwarded-For without a trusted proxy", async ({ startServer }) => {
    const server = await startServer({ environment: ONE_GUEST_LIMIT });
    await requestGuest(server, "203.0.113.1");

    expect(await requestGuest(server, "203.0.113.2")).toBe(429);
  });

  it("is shared by the servers of one database", async ({ startServer }) => {
    await requestGuest(await startServer({ environment: ONE_GUEST_LIMIT }), "203.0.113.1");

    expect(await requestGuest(await startServer({ environment: ONE_GUEST_LIMIT }), "203.0.113.1")).toBe(429);
  });
});

describe("a per-address limit behind a trusted proxy", () => {
  it.for([
    ["separates IPv4 addresses", "203.0.113.1", "203.0.113.2", 201],
    ["ignores the addresses that the client supplied", "192.0.2.1, 203.0.113.1", "192.0.2.2, 203.0.113.1", 429],
    ["joins the addresses of an IPv6 /64", "2001:db8:0:1::1", "2001:DB8:0:1:a:b:c:d", 429],
    ["separates IPv6 /64 networks", "2001:db8:0:1::1", "2001:db8:0:2::1", 201],
    ["joins an IPv4 address and its IPv6 mapping", "203.0.113.1", "::ffff:203.0.113.1", 429],
    ["joins values that are not addresses", "first", "second", 429],
  ] as const)("%s", async ([, firstHeader, secondHeader, expectedStatus], { startServer }) => {
    const server = await startServer({ environment: { ...ONE_GUEST_LIMIT, TRUSTED_PROXY_COUNT: "1" } });
    await requestGuest(server, firstHeader);

    expect(await requestGuest(server, secondHeader)).toBe(expectedStatus);
  });
});
