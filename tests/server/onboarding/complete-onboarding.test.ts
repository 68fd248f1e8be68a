import { describe, expect } from "vitest";

import { it } from "@/tests/server/fixtures";
import { createGuest } from "@/tests/support/test-users";

const PROFILE = {
  displayName: "Maya",
  reason: "Talk with my partner’s family in Lyon",
  level: "A2",
  interests: ["Food", "Films"],
  pace: "slow",
  grammaticalGender: "feminine",
};

describe("POST /onboarding", () => {
  it("answers with the profile, the goal and the matched tutor", async ({ server }) => {
    const guest = await createGuest(server);

    const response = await guest.api.post("/onboarding").send(PROFILE);

    expect(response.body).toMatchObject({
      user: {
        displayName: "Maya",
        level: "A2",
        interests: ["Food", "Films"],
        pace: "slow",
        grammaticalGender: "feminine",
      },
      goal: { reason: "Talk with my partner’s family in Lyon", points: 0, stars: 0 },
      tutor: { tutorPersonaId: "bernard", city: "Lyon" },
      entitlement: { freeCallUsed: false },
    });
  });

  it("works while the chat model is failing", async ({ server }) => {
    const guest = await createGuest(server);
    server.aiControls.failingStage = "chat";

    await guest.api.post("/onboarding").send(PROFILE).expect(200);
  });

  it("gives concurrent requests the same goal", async ({ server }) => {
    const guest = await createGuest(server);

    const [first, second] = await Promise.all([
      guest.api.post("/onboarding").send(PROFILE).expect(200),
      guest.api.post("/onboarding").send(PROFILE).expect(200),
    ]);

    expect(second.body.goal.id).toBe(first.body.goal.id);
  });

  it("changes nothing after onboarding is complete", async ({ learner }) => {
    const response = await learner.api.post("/onboarding").send({ ...PROFILE, displayName: "Sam", reason: "Work" });

    expect(response.body).toMatchObject({
      user: { displayName: "Maya" },
      goal: { reason: "Talk with my partner’s family in Lyon" },
      tutor: { tutorPersonaId: "camille" },
    });
  });

  it("removes spaces, control characters and repeated interests", async ({ server }) => {
    const guest = await createGuest(server);

    const response = await guest.api
      .post("/onboarding")
      .send({ ...PROFILE, displayName: "  Mary \u0000 Jane ", interests: [" Jazz\uD800", "JAZZ"] });

    expect(response.body.user).toMatchObject({ displayName: "Mary Jane", interests: ["Jazz"] });
  });

  it.for([
    { field: "displayName", problem: "blank", value: "   " },
    { field: "displayName", problem: "41 characters long", value: "a".repeat(41) },
    { field: "reason", problem: "201 characters long", value: "a".repeat(201) },
    { field: "level", problem: "unknown", value: "C2" },
    { field: "interests", problem: "21 items long", value: Array(21).fill("Jazz") },
  ])("names $field when it is $problem", async ({ field, value }, { server }) => {
    const guest = await createGuest(server);

    const response = await guest.api.post("/onboarding").send({ ...PROFILE, [field]: value });

    expect(response.body.error).toMatchObject({ code: "invalid_request", message: expect.stringContaining(field) });
  });
});
