import fc from "fast-check";
import { describe, expect, it } from "vitest";

import { getEquivalentTimezone, listDueOccurrences, listNearbyOccurrences } from "@/server/schedule/occurrences";
import { timezoneSchema } from "@/shared/api/fields";
import { MINUTE_MS } from "@/shared/durations";
import { serializeLocalTime } from "@/shared/schedule-rules";

/** Returns each quarter hour of `utcDate` at which a slot at `localTime` is due. */
function listDueTimes(timezone: string, localTime: string, utcDate: string): string[] {
  return Array.from({ length: 96 }, (_, index) => new Date(Date.parse(utcDate) + index * 15 * MINUTE_MS))
    .filter((now) => listDueOccurrences(timezone, now).some((occurrence) => occurrence.localTime === localTime))
    .map((now) => now.toISOString().slice(11, 16));
}

describe("listDueOccurrences", () => {
  it.each([
    { timezone: "Europe/Paris", localTime: "02:30", utcDate: "2027-03-28", utcTime: "01:30" },
    { timezone: "Europe/Paris", localTime: "02:30", utcDate: "2027-10-31", utcTime: "00:30" },
    { timezone: "Asia/Calcutta", localTime: "19:00", utcDate: "2027-01-13", utcTime: "13:30" },
    { timezone: "Asia/Kathmandu", localTime: "19:00", utcDate: "2027-01-13", utcTime: "13:15" },
    { timezone: "Australia/Lord_Howe", localTime: "19:00", utcDate: "2027-01-13", utcTime: "08:00" },
    { timezone: "Australia/Lord_Howe", localTime: "19:00", utcDate: "2027-07-14", utcTime: "08:30" },
    // The clocks go from 02:00 to 02:30, so the slot rings at 02:45.
    { timezone: "Australia/Lord_Howe", localTime: "02:15", utcDate: "2027-10-02", utcTime: "15:45" },
  ])("finds $localTime in $timezone once on $utcDate, at $utcTime UTC", ({ timezone, localTime, utcDate, utcTime }) => {
    expect(listDueTimes(timezone, localTime, utcDate)).toEqual([utcTime]);
  });

  it.each([
    ["PST", "01:00"],
    ["europe/paris", "10:00"],
    ["SystemV/EST5", "04:00"],
    ["Etc/GMT+5", "04:00"],
  ])("accepts %s, which the API accepts as a time zone", (input, localTime) => {
    const timezone = timezoneSchema.parse(input);

    expect(listDueOccurrences(timezone, new Date("2027-01-13T09:00:00Z")).at(-1)).toMatchObject({ localTime });
  });

  it("uses the local weekday and date", () => {
    expect(listDueOccurrences("Pacific/Auckland", new Date("2027-01-16T20:00:00Z")).at(-1)).toMatchObject({
      weekday: 0,
      localDate: "2027-01-17",
      localTime: "09:00",
    });
  });

  it("finds every occurrence at the time that is announced for it", () => {
    const localTime = fc.record({ hour: fc.nat(3), minute: fc.nat(59) }).map(serializeLocalTime);
    const timezone = fc.constantFrom("Europe/Paris", "America/Santiago", "Australia/Lord_Howe", "America/Chicago");
    const date = fc.date({ min: new Date("2027-03-01"), max: new Date("2027-11-10"), noInvalidDate: true });

    fc.assert(
      fc.property(localTime, timezone, date, (localTime, timezone, now) => {
        for (const occurrence of listNearbyOccurrences({ weekday: 0, localTime }, timezone, now)) {
          expect(listDueOccurrences(timezone, occurrence.dueAt)).toContainEqual(occurrence);
        }
      }),
      { seed: 1 },
    );
  });
});

describe("getEquivalentTimezone", () => {
  it.each([
    { timezone: "Europe/Paris", transitionAt: "2027-03-28T01:00:00Z" },
    { timezone: "Europe/Paris", transitionAt: "2027-10-31T01:00:00Z" },
    { timezone: "Australia/Lord_Howe", transitionAt: "2027-10-02T15:30:00Z" },
  ])("keeps the due occurrences of $timezone around $transitionAt", ({ timezone, transitionAt }) => {
    fc.assert(
      fc.property(fc.integer({ min: -3, max: 25 * 60 }), (elapsedMinutes) => {
        const now = new Date(Date.parse(transitionAt) + elapsedMinutes * MINUTE_MS);

        expect(listDueOccurrences(getEquivalentTimezone(timezone, now), now)).toEqual(
          listDueOccurrences(timezone, now),
        );
      }),
      { seed: 1 },
    );
  });
});
