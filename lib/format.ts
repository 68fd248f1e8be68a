import { getCalendars } from "expo-localization";

const LOCALE = "en-US";

/** `Date` keeps the previous zone after travel under Hermes, so the zone is read from the system each time. */
export function getDeviceTimezone(): string {
  return getCalendars()[0].timeZone ?? "UTC";
}

export function uses24HourClock(): boolean {
  return getCalendars()[0].uses24hourClock ?? false;
}

/** Returns a formatter in the device's time zone. */
export function createDateFormatter(options: Intl.DateTimeFormatOptions): Intl.DateTimeFormat {
  const timeZone = getDeviceTimezone();
  try {
    return new Intl.DateTimeFormat(LOCALE, { ...options, timeZone });
  } catch {
    // Android can report a custom zone such as "GMT+05:30", for which Hermes throws a RangeError.
    return new Intl.DateTimeFormat(LOCALE, options);
  }
}

export function formatDate(timestamp: string | Date, options: Intl.DateTimeFormatOptions): string {
  return createDateFormatter(options).format(new Date(timestamp));
}

/** "Wednesday, January 13" */
export function formatLongDate(timestamp: string | Date): string {
  return formatDate(timestamp, { weekday: "long", month: "long", day: "numeric" });
}

/** "6:30 PM" or "18:30", by the device's setting. A no-break space keeps it on one line. */
export function formatTime(timestamp: string | Date): string {
  const hourCycle = uses24HourClock() ? "h23" : "h12";
  return formatDate(timestamp, { hour: "numeric", minute: "2-digit", hourCycle }).replace(" ", "\u00A0");
}

/** "4:05" */
export function formatDuration(durationSec: number): string {
  const wholeSec = Math.max(0, Math.floor(durationSec));
  return `${Math.floor(wholeSec / 60)}:${String(wholeSec % 60).padStart(2, "0")}`;
}
