import fc from "fast-check";
import { describe, expect, it } from "vitest";

import { serializeLocalTime, type SlotTime, validateSchedule } from "@/shared/schedule-rules";

function createSlot(weekday: number, localTime: string): SlotTime {
  return { weekday, localTime };
}

const DAILY_SLOTS = [0, 1, 2, 3, 4, 5, 6].map((weekday) => createSlot(weekday, "09:00"));

describe("validateSchedule", () => {
  it.each([
    ["30 minutes apart", createSlot(1, "09:00"), createSlot(1, "09:30")],
    ["59 minutes apart", createSlot(1, "09:59"), createSlot(1, "09:00")],
    ["at the same time", createSlot(1, "09:00"), createSlot(1, "09:00")],
    ["30 minutes apart across midnight", createSlot(1, "23:45"), createSlot(2, "00:15")],
    ["30 minutes apart across the end of the week", createSlot(6, "23:45"), createSlot(0, "00:15")],
  ])("rejects slots %s", (_description, first, second) => {
    expect(validateSchedule([first, second])).toEqual({ code: "slot_spacing", slotIndexes: [0, 1] });
  });

  it("accepts slots exactly 60 minutes apart", () => {
    expect(validateSchedule([createSlot(6, "23:30"), createSlot(0, "00:30")])).toBeNull();
  });

  it("accepts seven slots", () => {
    expect(validateSchedule(DAILY_SLOTS)).toBeNull();
  });

  it("rejects eight slots", () => {
    expect(validateSchedule([...DAILY_SLOTS, createSlot(0, "18:00")])).toEqual({ code: "slot_limit" });
  });

  it("gives the same result when every slot moves by the same number of days", () => {
    const time = fc.record({ hour: fc.constantFrom(0, 1, 23), minute: fc.nat(59) }).map(serializeLocalTime);
    const schedule = fc.array(fc.record({ weekday: fc.nat(6), localTime: time }), { maxLength: 7 });

    fc.assert(
      fc.property(schedule, fc.nat(6), (slots, dayCount) => {
        const movedSlots = slots.map((slot) => ({ ...slot, weekday: (slot.weekday + dayCount) % 7 }));
        expect(validateSchedule(movedSlots)).toEqual(validateSchedule(slots));
      }),
      { seed: 1 },
    );
  });
});
