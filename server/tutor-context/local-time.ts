import { Temporal } from "temporal-polyfill";

import type { LearnerData } from "./tutor-context";

const MORNING_START_HOUR = 5;
const AFTERNOON_START_HOUR = 12;
const EVENING_START_HOUR = 18;

function convertToLocalTime(time: Date, timezone: string): Temporal.ZonedDateTime {
  return Temporal.Instant.fromEpochMilliseconds(time.getTime()).toZonedDateTimeISO(timezone);
}

/** Returns a date such as "Wednesday 2027-01-13". Models often miscalculate the weekday of a bare date. */
export function formatLocalDate(time: Date, timezone: string): string {
  const date = convertToLocalTime(time, timezone).toPlainDate();
  return `${date.toLocaleString("en", { weekday: "long" })} ${date.toString()}`;
}

export function getPartOfDay(time: Date, timezone: string): LearnerData["partOfDay"] {
  const { hour } = convertToLocalTime(time, timezone);
  if (hour < MORNING_START_HOUR || hour >= EVENING_START_HOUR) {
    return "evening";
  }
  return hour < AFTERNOON_START_HOUR ? "morning" : "afternoon";
}
