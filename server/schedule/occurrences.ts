import type { Temporal } from "temporal-polyfill";

import { convertToLocalTime, getLocalDate } from "@/server/local-time";
import { MINUTE_MS } from "@/shared/durations";
import { MAX_RING_DELAY_MS } from "@/shared/ring-rules";
import { DAYS_PER_WEEK, serializeLocalTime, type SlotTime } from "@/shared/schedule-rules";

/** A slot's time on one local date. */
export type Occurrence = SlotTime & { localDate: string; dueAt: Date };

/** Returns two offsets in the 24 hours after a transition, and otherwise one. */
function listRecentOffsets(zonedTime: Temporal.ZonedDateTime): string[] {
  return [...new Set([zonedTime.offset, zonedTime.subtract({ hours: 24 }).offset])];
}

/**
 * Returns a time zone that has the same due occurrences as `timezone`. Except after a transition it is the
 * UTC offset, such as "+01:00", which many zones share.
 */
export function getEquivalentTimezone(timezone: string, now: Date): string {
  const zonedTime = convertToLocalTime(now, timezone);
  return listRecentOffsets(zonedTime).length === 1 ? zonedTime.offset : timezone;
}

/** "compatible" moves a skipped time later by the length of the gap, and selects the first of a repeated time. */
function buildOccurrence(localDateTime: Temporal.PlainDateTime, timezone: string): Occurrence {
  return {
    weekday: localDateTime.dayOfWeek % DAYS_PER_WEEK,
    localTime: serializeLocalTime(localDateTime),
    localDate: localDateTime.toPlainDate().toString(),
    dueAt: new Date(localDateTime.toZonedDateTime(timezone, { disambiguation: "compatible" }).epochMilliseconds),
  };
}

/** Returns none in the second pass of a repeated hour, and two just after a gap: the skipped time and the actual one. */
function listOccurrencesAt(epochMs: number, timezone: string): Occurrence[] {
  const zonedTime = convertToLocalTime(new Date(epochMs), timezone);
  return listRecentOffsets(zonedTime)
    .map((offset) => buildOccurrence(zonedTime.withTimeZone(offset).toPlainDateTime(), timezone))
    .filter((occurrence) => occurrence.dueAt.getTime() === epochMs);
}

/** Returns the slot times of `timezone` that are due at `now`, or overdue by at most `MAX_RING_DELAY_MS`. */
export function listDueOccurrences(timezone: string, now: Date): Occurrence[] {
  const firstMinuteMs = Math.ceil((now.getTime() - MAX_RING_DELAY_MS) / MINUTE_MS) * MINUTE_MS;
  const occurrences: Occurrence[] = [];
  for (let minuteMs = firstMinuteMs; minuteMs <= now.getTime(); minuteMs += MINUTE_MS) {
    occurrences.push(...listOccurrencesAt(minuteMs, timezone));
  }
  return occurrences;
}

/** Returns the slot's occurrence on the latest matching local date up to `now`, and the two after it. */
export function listNearbyOccurrences({ weekday, localTime }: SlotTime, timezone: string, now: Date): Occurrence[] {
  const today = getLocalDate(now, timezone);
  const latestDate = today.subtract({ days: (today.dayOfWeek - weekday + DAYS_PER_WEEK) % DAYS_PER_WEEK });
  return [0, 1, 2].map((weeks) => buildOccurrence(latestDate.add({ weeks }).toPlainDateTime(localTime), timezone));
}
