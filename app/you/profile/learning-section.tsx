import type { ReactElement } from "react";

import { useSchedule } from "@/app/schedule/schedule-queries";
import { TextWithAiBadge } from "@/components/ai-badge";
import { Avatar } from "@/components/characters/avatar";
import { ListRow } from "@/components/list-row";
import { RowGroup } from "@/components/row-group";
import { SectionHeader } from "@/components/section-header";
import { LEVEL_OPTIONS } from "@/constants/profile-options";
import { useAppNavigation } from "@/hooks/use-app-navigation";
import { useLearner } from "@/hooks/use-learner";
import { formatCount } from "@/shared/format-count";

import { OptionSettingRow } from "./option-setting-row";

function describeSlots(slots: { enabled: boolean }[]): string {
  const callCount = slots.filter((slot) => slot.enabled).length;
  return callCount === 0 ? "Not set" : `${formatCount(callCount, "call")} a week`;
}

export function LearningSection(): ReactElement {
  const navigation = useAppNavigation();
  const { user, goal, tutor } = useLearner();
  const { data: schedule } = useSchedule();
  return (
    <>
      <SectionHeader title="Learning" />
      <RowGroup>
        <ListRow leading="star" label="Goal" description={goal.reason} onPress={() => navigation.navigate("Goal")} />
        <OptionSettingRow
          field="level"
          icon="signal-cellular-alt"
          label="Level"
          value={user.level}
          explanation={`${tutor.name} speaks at this level. It’s reviewed every three calls.`}
          options={LEVEL_OPTIONS}
        />
        <ListRow
          leading={<Avatar characterId={tutor.id} size={36} />}
          label="Tutor"
          trailing={<TextWithAiBadge color="textSecondary">{tutor.name}</TextWithAiBadge>}
          onPress={() => navigation.navigate("ChangeTutor")}
        />
        <ListRow
          leading="event"
          label="Schedule"
          value={schedule && describeSlots(schedule.slots)}
          onPress={() => navigation.navigate("Schedule")}
        />
      </RowGroup>
    </>
  );
}
