import { formatDate, formatTime, getDeviceTimezone } from "@/lib/format";
import { DAY_MS } from "@/shared/durations";

const MAX_WEEKDAY_AGE_DAYS = 6;

/** For each timestamp, the number of days from 1970 to its date in the device's time zone. */
export function calculateDayNumbers(timestamps: (string | Date)[]): number[] {
  // Constructing a formatter costs far more than using it, so a whole thread shares one.
  const formatter = new Intl.DateTimeFormat("en-US", {
    timeZone: getDeviceTimezone(),
    year: "numeric",
    month: "2-digit",
    day: "2-digit",
  });
  return timestamps.map((timestamp) => {
    const [month, day, year] = formatter.format(new Date(timestamp)).split("/");
    return Date.parse(`${year}-${month}-${day}`) / DAY_MS;
  });
}

/** "Today, 9:32 AM", "Yesterday, 9:32 AM", "Monday, 9:32 AM" or "Jan 4, 2027, 9:32 AM" */
export function formatDaySeparator(timestamp: string, now: Date): string {
  const [dayNumber = 0, todayNumber = 0] = calculateDayNumbers([timestamp, now]);
  const ageDays = todayNumber - dayNumber;
  const options: Intl.DateTimeFormatOptions =
    ageDays <= MAX_WEEKDAY_AGE_DAYS ? { weekday: "long" } : { month: "short", day: "numeric", year: "numeric" };
  const day = ["Today", "Yesterday"][ageDays] ?? formatDate(timestamp, options);
  return `${day}, ${formatTime(timestamp)}`;
}
