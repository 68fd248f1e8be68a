import { countCalendarDays, MAX_WEEKDAY_DISTANCE_DAYS } from "@/lib/calendar-days";
import { formatDate, formatTime, uses24HourClock } from "@/lib/format";
import { parseLocalTime } from "@/shared/schedule-rules";

const WEEKDAY_NAMES = ["Sunday", "Monday", "Tuesday", "Wednesday", "Thursday", "Friday", "Saturday"];

/** Weekdays in display order, from Monday. */
export const DISPLAYED_WEEKDAYS = [1, 2, 3, 4, 5, 6, 0];

export const HOURS_PER_PERIOD = 12;

export function formatTwoDigits(value: number): string {
  return String(value).padStart(2, "0");
}

export function formatWeekday(weekday: number): string {
  return WEEKDAY_NAMES[weekday] ?? "";
}

export function formatShortWeekday(weekday: number): string {
  return formatWeekday(weekday).slice(0, 3);
}

/** "6:30 PM" or "18:30", by the device's setting. */
export function formatLocalTime(localTime: string): string {
  if (uses24HourClock()) {
    return localTime;
  }
  const { hour, minute } = parseLocalTime(localTime);
  const period = hour < HOURS_PER_PERIOD ? "AM" : "PM";
  return `${hour % HOURS_PER_PERIOD || HOURS_PER_PERIOD}:${formatTwoDigits(minute)}\u00A0${period}`;
}

/** "America/New_York" becomes "New York". */
export function formatTimezone(timezone: string): string {
  return timezone.slice(timezone.lastIndexOf("/") + 1).replaceAll("_", " ");
}

function formatCallDay(callAt: Date, now: Date): string {
  const dayCount = countCalendarDays(now, callAt);
  if (dayCount === 0) {
    return "Today";
  }
  if (dayCount === 1) {
    return "Tomorrow";
  }
  const weekday = formatDate(callAt, { weekday: "short" });
  return dayCount > MAX_WEEKDAY_DISTANCE_DAYS ? `Next ${weekday}` : weekday;
}

/** "Today, 6:30 PM", "Tomorrow, 6:30 PM", "Fri, 6:30 PM" or, a week ahead, "Next Wed, 6:30 PM". */
export function formatNextCall(callAt: Date, now: Date): string {
  return `${formatCallDay(callAt, now)}, ${formatTime(callAt)}`;
}
