import { DAY_MS } from "@/shared/durations";

import { createDateFormatter } from "./format";

/** Within this many days of today, a weekday identifies one date. */
export const MAX_WEEKDAY_DISTANCE_DAYS = 6;

/** For each timestamp, the number of days from 1970 to its date in the device's time zone. */
export function calculateDayNumbers(timestamps: (string | Date)[]): number[] {
  // Constructing a formatter costs far more than using it, so all timestamps share one.
  const formatter = createDateFormatter({ year: "numeric", month: "2-digit", day: "2-digit" });
  return timestamps.map((timestamp) => {
    const [month, day, year] = formatter.format(new Date(timestamp)).split("/");
    return Date.parse(`${year}-${month}-${day}`) / DAY_MS;
  });
}

/** Counts the midnights from `start` to `end` in the device's time zone. */
export function countCalendarDays(start: string | Date, end: string | Date): number {
  const [startDayNumber = 0, endDayNumber = 0] = calculateDayNumbers([start, end]);
  return endDayNumber - startDayNumber;
}
