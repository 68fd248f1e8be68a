import type { Slot } from "./api/schedule";

export const MAX_SLOT_COUNT = 7;
export const MIN_SLOT_SPACING_MINUTES = 60;

export const DAYS_PER_WEEK = 7;
const MINUTES_PER_HOUR = 60;
const MINUTES_PER_DAY = 24 * MINUTES_PER_HOUR;
const MINUTES_PER_WEEK = DAYS_PER_WEEK * MINUTES_PER_DAY;

export type SlotTime = Pick<Slot, "weekday" | "localTime">;
export type TimeOfDay = { hour: number; minute: number };
type ScheduleViolation = { code: "slot_limit" } | { code: "slot_spacing"; slotIndexes: [number, number] };

export function parseLocalTime(localTime: string): TimeOfDay {
  return { hour: Number(localTime.slice(0, 2)), minute: Number(localTime.slice(3)) };
}

export function serializeLocalTime({ hour, minute }: TimeOfDay): string {
  return `${String(hour).padStart(2, "0")}:${String(minute).padStart(2, "0")}`;
}

function getMinuteOfWeek({ weekday, localTime }: SlotTime): number {
  const { hour, minute } = parseLocalTime(localTime);
  return weekday * MINUTES_PER_DAY + hour * MINUTES_PER_HOUR + minute;
}

/** Spacing is measured around the week, so Saturday night is next to Sunday morning. */
function areSlotsTooClose(first: SlotTime, second: SlotTime): boolean {
  const distanceMinutes = Math.abs(getMinuteOfWeek(first) - getMinuteOfWeek(second));
  return Math.min(distanceMinutes, MINUTES_PER_WEEK - distanceMinutes) < MIN_SLOT_SPACING_MINUTES;
}

/** Returns the first violation, or null for a valid schedule. Disabled slots count toward both rules. */
export function validateSchedule(slots: SlotTime[]): ScheduleViolation | null {
  if (slots.length > MAX_SLOT_COUNT) {
    return { code: "slot_limit" };
  }
  for (const [index, slot] of slots.entries()) {
    const earlierIndex = slots.slice(0, index).findIndex((earlierSlot) => areSlotsTooClose(earlierSlot, slot));
    if (earlierIndex !== -1) {
      return { code: "slot_spacing", slotIndexes: [earlierIndex, index] };
    }
  }
  return null;
}
