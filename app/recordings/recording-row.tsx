import type { ReactElement } from "react";

import { AppText } from "@/components/app-text";
import { Avatar } from "@/components/characters/avatar";
import { ListRow } from "@/components/list-row";
import { RowGroup } from "@/components/row-group";
import { useAppNavigation } from "@/hooks/use-app-navigation";
import { formatDuration, formatLongDate, formatTime } from "@/lib/format";
import type { Call } from "@/shared/api/calls";

export function RecordingRow({ call }: { call: Call }): ReactElement {
  const navigation = useAppNavigation();
  const origin = call.origin === "scheduled" ? "Scheduled call" : "You called";
  return (
    <RowGroup>
      <ListRow
        leading={<Avatar characterId={call.tutorPersonaId} size={40} />}
        label={formatLongDate(call.startedAt)}
        description={`${formatTime(call.startedAt)} · ${call.state === "cut_short" ? "Cut short" : origin}`}
        trailing={<AppText color="textSecondary">{formatDuration(call.durationSec)}</AppText>}
        onPress={() => navigation.navigate("Recording", { callId: call.id })}
      />
    </RowGroup>
  );
}
