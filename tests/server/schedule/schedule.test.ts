import { describe, expect } from "vitest";

import { it } from "@/tests/server/fixtures";
import { saveSlots } from "@/tests/support/test-rings";

const MONDAY_MORNING = { weekday: 1, localTime: "09:00", enabled: true };
const WEDNESDAY_EVENING = { weekday: 3, localTime: "18:30", enabled: true };

describe("PUT /schedule", () => {
  it("answers the slots and the earliest call", async ({ learner }) => {
    const response = await learner.api.put("/schedule").send({ slots: [WEDNESDAY_EVENING, MONDAY_MORNING] });

    expect(response.body).toEqual({
      slots: [MONDAY_MORNING, WEDNESDAY_EVENING],
      nextCallAt: "2027-01-13T17:30:00.000Z",
    });
  });

  it("deletes the slots that are left out", async ({ learner }) => {
    await saveSlots(learner, [MONDAY_MORNING]);

    const response = await learner.api.put("/schedule").send({ slots: [] });

    expect(response.body).toEqual({ slots: [], nextCallAt: null });
  });

  it("leaves another user's slots", async ({ learner, subscriber }) => {
    await saveSlots(subscriber, [MONDAY_MORNING]);

    await saveSlots(learner, [WEDNESDAY_EVENING]);

    expect((await subscriber.api.get("/schedule")).body.slots).toEqual([MONDAY_MORNING]);
  });

  it("refuses a slot that is 30 minutes from a disabled one", async ({ learner }) => {
    const slots = [MONDAY_MORNING, { weekday: 1, localTime: "09:30", enabled: false }];

    const response = await learner.api.put("/schedule").send({ slots });

    expect(response).toMatchObject({ status: 400, body: { error: { code: "slot_spacing" } } });
  });

  it("refuses eight slots", async ({ learner }) => {
    const slots = Array.from({ length: 8 }, (_, index) => ({ ...MONDAY_MORNING, localTime: `0${index}:00` }));

    const response = await learner.api.put("/schedule").send({ slots });

    expect(response.body.error.code).toBe("slot_limit");
  });

  it.for([{ weekday: 7 }, { weekday: 1.5 }, { localTime: "24:00" }, { localTime: "9:00" }])(
    "refuses a slot with %o",
    async (fields, { learner }) => {
      const response = await learner.api.put("/schedule").send({ slots: [{ ...MONDAY_MORNING, ...fields }] });

      expect(response.body.error.code).toBe("invalid_request");
    },
  );

  it("keeps one whole schedule of two concurrent saves", async ({ learner }) => {
    await Promise.all([saveSlots(learner, [MONDAY_MORNING]), saveSlots(learner, [{ weekday: 1, localTime: "09:30" }])]);

    expect((await learner.api.get("/schedule")).body.slots).toHaveLength(1);
  });
});

describe("GET /schedule", () => {
  it("has no next call while every slot is disabled", async ({ learner }) => {
    await saveSlots(learner, [{ ...MONDAY_MORNING, enabled: false }]);

    expect((await learner.api.get("/schedule")).body.nextCallAt).toBeNull();
  });

  it("announces next week for a slot that was added just after its time", async ({ learner }) => {
    await saveSlots(learner, [{ weekday: 3, localTime: "09:59" }]);

    expect((await learner.api.get("/schedule")).body.nextCallAt).toBe("2027-01-20T08:59:00.000Z");
  });

  it("follows a change of time zone", async ({ learner }) => {
    await saveSlots(learner, [WEDNESDAY_EVENING]);

    await learner.api.patch("/me").send({ timezone: "America/Chicago" });

    expect((await learner.api.get("/schedule")).body.nextCallAt).toBe("2027-01-14T00:30:00.000Z");
  });
});
