import type { ReactElement } from "react";

import { FadeIn } from "@/components/fade-in";
import { SectionHeader } from "@/components/section-header";
import type { Slot } from "@/shared/api/schedule";
import { MAX_SLOT_COUNT } from "@/shared/schedule-rules";

import { DISPLAYED_WEEKDAYS } from "../format-schedule";
import { SlotCard } from "./slot-card";
import { createEditDraft, isSameSlot, type SlotDraft } from "./slot-draft";

function compareSlots(first: Slot, second: Slot): number {
  const dayDifference = DISPLAYED_WEEKDAYS.indexOf(first.weekday) - DISPLAYED_WEEKDAYS.indexOf(second.weekday);
  return dayDifference || first.localTime.localeCompare(second.localTime);
}

type SlotListProps = {
  slots: Slot[];
  onChange(slots: Slot[]): void;
  onOpenDraft(draft: SlotDraft): void;
  isDisabled: boolean;
};

export function SlotList({ slots, onChange, onOpenDraft, isDisabled }: SlotListProps): ReactElement {
  return (
    <>
      <SectionHeader title="Call times" detail={`${slots.length} of ${MAX_SLOT_COUNT}`} />
      {[...slots].sort(compareSlots).map((slot, index) => (
        <FadeIn key={`${slot.weekday} ${slot.localTime}`} index={index}>
          <SlotCard
            slot={slot}
            isDisabled={isDisabled}
            onEdit={() => onOpenDraft(createEditDraft(slot))}
            onToggle={(enabled) =>
              onChange(slots.map((other) => (isSameSlot(other, slot) ? { ...slot, enabled } : other)))
            }
            onDelete={() => onChange(slots.filter((other) => !isSameSlot(other, slot)))}
          />
        </FadeIn>
      ))}
    </>
  );
}
