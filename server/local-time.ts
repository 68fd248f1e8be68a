import { Temporal } from "temporal-polyfill";

export function convertToLocalTime(time: Date, timezone: string): Temporal.ZonedDateTime {
  return Temporal.Instant.fromEpochMilliseconds(time.getTime()).toZonedDateTimeISO(timezone);
}

export function getLocalDate(time: Date, timezone: string): Temporal.PlainDate {
  return convertToLocalTime(time, timezone).toPlainDate();
}

/** Returns a date such as "Wednesday 2027-01-13". Models often miscalculate the weekday of a bare date. */
export function formatPromptDate(time: Date, timezone: string): string {
  const date = getLocalDate(time, timezone);
  return `${date.toLocaleString("en-US", { weekday: "long" })} ${date.toString()}`;
}
