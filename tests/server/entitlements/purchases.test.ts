import { describe, expect } from "vitest";

import { encodeFakeReceipt } from "@/dev/fake-store-protocol";
import { DAY_MS } from "@/shared/durations";
import { it as serverTest } from "@/tests/server/fixtures";
import { createLearner, type TestUser } from "@/tests/support/test-users";

const WEEKLY_PURCHASE = { receipt: encodeFakeReceipt({ subscriptionId: "a", plan: "weekly", period: "paid" }) };
const TRIAL_PURCHASE = { receipt: encodeFakeReceipt({ subscriptionId: "b", plan: "yearly", period: "trial" }) };
const RENEWED_PURCHASE = { receipt: encodeFakeReceipt({ subscriptionId: "b", plan: "yearly", period: "paid" }) };
const LAPSED_PURCHASE = { receipt: encodeFakeReceipt({ subscriptionId: "c", plan: "yearly", period: "lapsed" }) };

const it = serverTest.extend<{ buyer: TestUser }>({
  buyer: async ({ server }, provide) =>
    provide(await createLearner(server, { authSubject: "maya@example.com", freeCallUsed: true })),
});

describe("POST /purchases", () => {
  it("grants the plan of a verified receipt", async ({ buyer }) => {
    const response = await buyer.api.post("/purchases").send(WEEKLY_PURCHASE);

    expect(response.body.entitlement).toEqual({
      plan: "weekly",
      active: true,
      inTrial: false,
      expiresAt: "2027-01-20T09:00:00.000Z",
      freeCallUsed: true,
    });
  });

  it("grants a free trial", async ({ buyer }) => {
    const response = await buyer.api.post("/purchases").send(TRIAL_PURCHASE);

    expect(response.body.entitlement).toMatchObject({ plan: "yearly", active: true, inTrial: true });
  });

  it("replaces a trial with its renewal", async ({ buyer }) => {
    await buyer.api.post("/purchases").send(TRIAL_PURCHASE);

    const response = await buyer.api.post("/purchases").send(RENEWED_PURCHASE);

    expect(response.body.entitlement).toMatchObject({ inTrial: false, expiresAt: "2028-01-13T09:00:00.000Z" });
  });

  it("does not reactivate an expired plan with the same receipt", async ({ server, buyer }) => {
    await buyer.api.post("/purchases").send(WEEKLY_PURCHASE);
    await server.clock.advanceTime(7 * DAY_MS);

    const response = await buyer.api.post("/purchases").send(WEEKLY_PURCHASE);

    expect(response.body.entitlement).toMatchObject({ plan: "weekly", active: false });
  });

  it("keeps an active plan when a lapsed receipt is restored", async ({ subscriber }) => {
    const response = await subscriber.api.post("/purchases").send(LAPSED_PURCHASE);

    expect(response.body.entitlement.active).toBe(true);
  });

  it("refuses a receipt that the verifier does not accept", async ({ buyer }) => {
    const response = await buyer.api.post("/purchases").send({ receipt: "yearly", plan: "yearly", active: true });

    expect(response.body.error.code).toBe("receipt_refused");
  });

  it("asks a guest to sign in", async ({ learner }) => {
    const response = await learner.api.post("/purchases").send(WEEKLY_PURCHASE);

    expect(response.body.error.code).toBe("sign_in_required");
  });

  it("grants a receipt to one of two accounts that send it together", async ({ buyer, subscriber }) => {
    const responses = await Promise.all(
      [buyer, subscriber].map(({ api }) => api.post("/purchases").send(WEEKLY_PURCHASE)),
    );

    expect(responses.map((response) => response.status).sort()).toEqual([200, 409]);
  });

  it("accepts the receipt of a deleted account", async ({ buyer, subscriber }) => {
    await subscriber.api.post("/purchases").send(WEEKLY_PURCHASE);
    await subscriber.api.delete("/me");

    const response = await buyer.api.post("/purchases").send(WEEKLY_PURCHASE);

    expect(response.body.entitlement.active).toBe(true);
  });
});

describe("GET /plan-limits", () => {
  it("returns the configured daily call minutes", async ({ startServer }) => {
    const learner = await createLearner(await startServer({ environment: { LIMIT_CALL_MINUTES_PER_DAY: "45" } }));

    expect((await learner.api.get("/plan-limits")).body).toEqual({ callMinutesPerDay: 45 });
  });
});
