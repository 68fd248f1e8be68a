import type { Slot } from "@/shared/api/schedule";
import { formatCount } from "@/shared/format-count";
import {
  DAYS_PER_WEEK,
  MAX_SLOT_COUNT,
  MIN_SLOT_SPACING_MINUTES,
  serializeLocalTime,
  validateSchedule,
} from "@/shared/schedule-rules";

import { DISPLAYED_WEEKDAYS, formatLocalTime, formatShortWeekday, formatWeekday } from "../format-schedule";

export const MINUTE_STEP = 5;
export const SELECTABLE_HOURS = Array.from({ length: 24 }, (_, hour) => hour);
export const SELECTABLE_MINUTES = Array.from({ length: 60 / MINUTE_STEP }, (_, index) => index * MINUTE_STEP);

const DEFAULT_LOCAL_TIME = "18:30";

/** The choices in the slot sheet. Saving gives one slot for each weekday, and removes `editedSlot`. */
export type SlotDraft = { weekdays: number[]; localTime: string; editedSlot?: Slot };

type DraftError = { title: string; description: string };

export function isSameSlot(first: Slot, second: Slot | undefined): boolean {
  return first.weekday === second?.weekday && first.localTime === second.localTime;
}

export function createNewDraft(weekdays: number[]): SlotDraft {
  return { weekdays, localTime: DEFAULT_LOCAL_TIME };
}

export function createEditDraft(slot: Slot): SlotDraft {
  return { weekdays: [slot.weekday], localTime: slot.localTime, editedSlot: slot };
}

/** The draft's slots follow the unchanged ones. */
export function applyDraft(slots: Slot[], { weekdays, localTime, editedSlot }: SlotDraft): Slot[] {
  return [
    ...slots.filter((slot) => !isSameSlot(slot, editedSlot)),
    ...weekdays.map((weekday) => ({ weekday, localTime, enabled: editedSlot?.enabled ?? true })),
  ];
}

/** Returns the first valid time after the draft's, or else the last valid time before it. */
function suggestLocalTime(slots: Slot[], draft: SlotDraft): string | undefined {
  const times = SELECTABLE_HOURS.flatMap((hour) =>
    SELECTABLE_MINUTES.map((minute) => serializeLocalTime({ hour, minute })),
  );
  const laterTimes = times.filter((localTime) => localTime > draft.localTime);
  const earlierTimes = times.filter((localTime) => localTime < draft.localTime).reverse();
  return [...laterTimes, ...earlierTimes].find(
    (localTime) => !validateSchedule(applyDraft(slots, { ...draft, localTime })),
  );
}

export function findDraftError(slots: Slot[], draft: SlotDraft): DraftError | null {
  const newSlots = applyDraft(slots, draft);
  const violation = validateSchedule(newSlots);
  if (violation?.code === "slot_limit") {
    return {
      title: `You can have up to ${MAX_SLOT_COUNT} call times.`,
      description: `Each day adds one. Remove ${formatCount(newSlots.length - MAX_SLOT_COUNT, "day")} to save.`,
    };
  }
  const conflictingSlot = violation && newSlots[violation.slotIndexes[0]];
  if (!conflictingSlot) {
    return null;
  }
  const cause = `You already have one on ${formatWeekday(conflictingSlot.weekday)} at ${formatLocalTime(conflictingSlot.localTime)}.`;
  const suggestedTime = suggestLocalTime(slots, draft);
  return {
    title: `Keep calls at least ${MIN_SLOT_SPACING_MINUTES} minutes apart.`,
    description: suggestedTime ? `${cause} Try ${formatLocalTime(suggestedTime)}.` : cause,
  };
}

/** "Every Monday at 8:30 AM", "Every Mon, Wed at 8:30 AM" or "Every day at 8:30 AM". */
export function describeDraft({ weekdays, localTime }: SlotDraft): string {
  const names = DISPLAYED_WEEKDAYS.filter((weekday) => weekdays.includes(weekday)).map(
    weekdays.length === 1 ? formatWeekday : formatShortWeekday,
  );
  return `Every ${names.length === DAYS_PER_WEEK ? "day" : names.join(", ")} at ${formatLocalTime(localTime)}`;
}
