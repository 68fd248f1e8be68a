import { formatDate } from "@/lib/format";
import type { MemoryItem } from "@/shared/api/memory";
import { DAY_MS } from "@/shared/durations";

/** Within this age a weekday names only one day. */
const MAX_WEEKDAY_AGE_MS = 6 * DAY_MS;

/** "From today’s call", "From Monday’s messages", "From your call on January 4" */
export function describeSource({ sourceCallId, updatedAt }: MemoryItem, now: Date): string {
  const source = sourceCallId === null ? "messages" : "call";
  if (now.getTime() - Date.parse(updatedAt) >= MAX_WEEKDAY_AGE_MS) {
    return `From your ${source} on ${formatDate(updatedAt, { month: "long", day: "numeric" })}`;
  }
  const weekday = formatDate(updatedAt, { weekday: "long" });
  const isToday = weekday === formatDate(now, { weekday: "long" });
  return `From ${isToday ? "today" : weekday}’s ${source}`;
}
