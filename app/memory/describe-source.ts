import { countCalendarDays, MAX_WEEKDAY_DISTANCE_DAYS } from "@/lib/calendar-days";
import { formatDate } from "@/lib/format";
import type { MemoryItem } from "@/shared/api/memory";

/** "From today’s call", "From Monday’s messages", "From your call on January 4" */
export function describeSource({ sourceCallId, updatedAt }: MemoryItem, now: Date): string {
  const source = sourceCallId === null ? "messages" : "call";
  const ageDays = countCalendarDays(updatedAt, now);
  if (ageDays > MAX_WEEKDAY_DISTANCE_DAYS) {
    return `From your ${source} on ${formatDate(updatedAt, { month: "long", day: "numeric" })}`;
  }
  const day = ageDays === 0 ? "today" : formatDate(updatedAt, { weekday: "long" });
  return `From ${day}’s ${source}`;
}
