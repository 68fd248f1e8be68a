import { Temporal } from "temporal-polyfill";

export function getLocalDate(time: Date, timezone: string): Temporal.PlainDate {
  return Temporal.Instant.fromEpochMilliseconds(time.getTime()).toZonedDateTimeISO(timezone).toPlainDate();
}

/** "Wednesday 2027-01-13". The weekday lets the model resolve "on Thursday". */
export function formatPromptDate(time: Date, timezone: string): string {
  const date = getLocalDate(time, timezone);
  return `${date.toLocaleString("en-US", { weekday: "long" })} ${date.toString()}`;
}
