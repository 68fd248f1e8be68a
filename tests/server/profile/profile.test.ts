import { describe, expect } from "vitest";

import { getUser } from "@/server/users/queries";
import { SECOND_MS } from "@/shared/durations";
import { it, TEST_START_TIME } from "@/tests/server/fixtures";
import { insertFinishedCall } from "@/tests/support/test-calls";
import { createGuest } from "@/tests/support/test-users";

describe("PATCH /me", () => {
  it("changes only the given fields", async ({ learner }) => {
    const response = await learner.api.patch("/me").send({ displayName: "  Zoé  Lin ", waitsForDone: true });

    expect(response.body.user).toMatchObject({ displayName: "Zoé Lin", waitsForDone: true, level: "A2" });
  });

  it("ignores fields that a learner may not set", async ({ learner }) => {
    const response = await learner.api.patch("/me").send({ authSubject: "lea@example.com", plan: "yearly" });

    expect(response.body).toMatchObject({ user: { isGuest: true }, entitlement: { plan: "none" } });
  });

  it("refuses a name of 41 characters", async ({ learner }) => {
    const response = await learner.api.patch("/me").send({ displayName: "a".repeat(41) });

    expect(response.body.error.message).toBe("displayName: Keep your name to 40 characters.");
  });

  it("starts a new level group when the level changes", async ({ server, learner }) => {
    await server.clock.advanceTime(SECOND_MS);

    await learner.api.patch("/me").send({ level: "B1" });

    expect((await getUser(server.db, learner.id)).levelGroupStartedAt).toEqual(server.clock.now());
  });

  it("keeps the level group when the same level is saved", async ({ server, learner }) => {
    await server.clock.advanceTime(SECOND_MS);

    await learner.api.patch("/me").send({ level: "A2" });

    expect((await getUser(server.db, learner.id)).levelGroupStartedAt).toEqual(TEST_START_TIME);
  });

  it("refuses a tutor before onboarding", async ({ server }) => {
    const guest = await createGuest(server);

    const response = await guest.api.patch("/me").send({ tutorPersonaId: "karim" });

    expect(response.body.error.code).toBe("onboarding_required");
  });
});

describe("GET /me/statistics", () => {
  it("counts calls, spoken minutes and phrases", async ({ server, subscriber }) => {
    const fix = { said: "J’ai allé", better: "Je suis allée" };
    await insertFinishedCall(server, subscriber.id, {
      lines: [{ speaker: "user", fr: "J’ai allé au marché.", turnDurationMs: 120_000, fix }],
    });

    const response = await subscriber.api.get("/me/statistics");

    expect(response.body).toEqual({ callCount: 1, spokenMinutes: 2, phraseCount: 1 });
  });

  it("omits deleted calls and those of other users", async ({ server, learner, subscriber }) => {
    await insertFinishedCall(server, subscriber.id);
    const call = await insertFinishedCall(server, learner.id);
    await learner.api.delete(`/calls/${call.id}`);

    const response = await learner.api.get("/me/statistics");

    expect(response.body).toEqual({ callCount: 0, spokenMinutes: 0, phraseCount: 0 });
  });
});
