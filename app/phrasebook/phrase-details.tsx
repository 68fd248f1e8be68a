import type { ReactElement } from "react";

import type { IconName } from "@/components/icon";
import { ListRow } from "@/components/list-row";
import { RowGroup } from "@/components/row-group";
import { useCurrentTime } from "@/hooks/use-current-time";
import { formatDate } from "@/lib/format";
import type { Phrase } from "@/shared/api/phrases";

import { StrengthMeter } from "./strength-meter";

const ROW_BY_SOURCE: Record<Phrase["source"], { leading: IconName; label: string }> = {
  board: { leading: "draw", label: "From the whiteboard" },
  fix: { leading: "spellcheck", label: "From a fix" },
  hint: { leading: "lightbulb", label: "From “Say it like this”" },
};

function describeNextReview(dueAt: string, now: Date): string {
  return new Date(dueAt) <= now
    ? "Waiting for its turn in a call"
    : `In a call from ${formatDate(dueAt, { month: "short", day: "numeric" })}`;
}

export function PhraseDetails({ phrase: { source, said, note, dueAt, strength } }: { phrase: Phrase }): ReactElement {
  const now = useCurrentTime();
  return (
    <RowGroup>
      <ListRow {...ROW_BY_SOURCE[source]} description={said ? `You said “${said}”` : note || undefined} />
      <ListRow
        leading="update"
        label="Next review"
        description={describeNextReview(dueAt, now)}
        trailing={<StrengthMeter strength={strength} />}
      />
    </RowGroup>
  );
}
