import type { ReactElement } from "react";

import { FadeIn } from "@/components/fade-in";
import type { IconName } from "@/components/icon";
import { ListRow } from "@/components/list-row";
import { RowGroup } from "@/components/row-group";
import { SectionHeader } from "@/components/section-header";
import type { Slot } from "@/shared/api/schedule";
import { MAX_SLOT_COUNT } from "@/shared/schedule-rules";

import { DISPLAYED_WEEKDAYS } from "./format-schedule";
import { SlotCard } from "./slot-card";
import { createEditDraft, describeDraft, isSameSlot, type SlotDraft } from "./slot-draft";

const SUGGESTIONS = [
  { icon: "local-cafe", label: "With your morning coffee", draft: { weekdays: [1, 3, 5], localTime: "08:00" } },
  { icon: "nights-stay", label: "To talk about your day", draft: { weekdays: [2, 4], localTime: "18:30" } },
  { icon: "weekend", label: "On a slow weekend", draft: { weekdays: [6, 0], localTime: "10:30" } },
] satisfies { icon: IconName; label: string; draft: SlotDraft }[];

function compareSlots(first: Slot, second: Slot): number {
  const dayDifference = DISPLAYED_WEEKDAYS.indexOf(first.weekday) - DISPLAYED_WEEKDAYS.indexOf(second.weekday);
  return dayDifference || first.localTime.localeCompare(second.localTime);
}

type SlotSuggestionsProps = { onOpenDraft(draft: SlotDraft): void; isDisabled: boolean };

/** Starting points for an empty schedule. Each opens the sheet with its days and time. */
export function SlotSuggestions({ onOpenDraft, isDisabled }: SlotSuggestionsProps): ReactElement {
  return (
    <>
      <SectionHeader title="Ideas to start" />
      <RowGroup>
        {SUGGESTIONS.map(({ icon, label, draft }) => (
          <ListRow
            key={label}
            leading={icon}
            label={label}
            description={describeDraft(draft)}
            onPress={isDisabled ? undefined : () => onOpenDraft(draft)}
          />
        ))}
      </RowGroup>
    </>
  );
}

type SlotListProps = SlotSuggestionsProps & { slots: Slot[]; onChange(slots: Slot[]): void };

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
