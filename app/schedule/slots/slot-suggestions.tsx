import type { ReactElement } from "react";

import type { IconName } from "@/components/icon";
import { ListRow } from "@/components/list-row";
import { RowGroup } from "@/components/row-group";
import { SectionHeader } from "@/components/section-header";

import { describeDraft, type SlotDraft } from "./slot-draft";

const SUGGESTIONS = [
  { icon: "local-cafe", label: "With your morning coffee", draft: { weekdays: [1, 3, 5], localTime: "08:00" } },
  { icon: "nights-stay", label: "To talk about your day", draft: { weekdays: [2, 4], localTime: "18:30" } },
  { icon: "weekend", label: "On a slow weekend", draft: { weekdays: [6, 0], localTime: "10:30" } },
] satisfies { icon: IconName; label: string; draft: SlotDraft }[];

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
