import type { ReactElement } from "react";

import type { IconName } from "@/components/icon";
import type { Slot } from "@/shared/api/schedule";
import { MAX_SLOT_COUNT } from "@/shared/schedule-rules";

import { DISPLAYED_WEEKDAYS, formatWeekday } from "../format-schedule";
import { createEditDraft, createNewDraft, type SlotDraft } from "./slot-draft";
import { WeekdayChip, WeekdayChipRow } from "./weekday-chip";

type DaySummary = { icon: IconName; description: string; isActive?: boolean; draft?: SlotDraft };

function summarizeDay(slots: Slot[], weekday: number): DaySummary {
  const daySlots = slots.filter((slot) => slot.weekday === weekday);
  const enabledSlot = daySlots.find((slot) => slot.enabled);
  if (enabledSlot) {
    return { icon: "call", description: "call scheduled", isActive: true, draft: createEditDraft(enabledSlot) };
  }
  if (daySlots[0]) {
    return { icon: "pause", description: "call paused", draft: createEditDraft(daySlots[0]) };
  }
  return slots.length < MAX_SLOT_COUNT
    ? { icon: "add", description: "no call yet", draft: createNewDraft([weekday]) }
    : { icon: "remove", description: "no call" };
}

type WeekOverviewProps = { slots: Slot[]; onOpenDraft(draft: SlotDraft): void; isDisabled: boolean };

/** Shows which days have a call. A day opens its slot, or starts a new one. */
export function WeekOverview({ slots, onOpenDraft, isDisabled }: WeekOverviewProps): ReactElement {
  return (
    <WeekdayChipRow>
      {DISPLAYED_WEEKDAYS.map((weekday) => {
        const { icon, description, isActive = false, draft } = summarizeDay(slots, weekday);
        return (
          <WeekdayChip
            key={weekday}
            aria-label={`${formatWeekday(weekday)}, ${description}`}
            weekday={weekday}
            icon={icon}
            isFilled={isActive}
            disabled={isDisabled || !draft}
            onPress={() => draft && onOpenDraft(draft)}
          />
        );
      })}
    </WeekdayChipRow>
  );
}
