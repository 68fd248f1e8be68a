import { type ReactElement, useState } from "react";

import { AppText } from "@/components/app-text";
import { Banner } from "@/components/banner";
import { Button } from "@/components/button";
import { IconButton } from "@/components/icon-button";
import { OfflineBanner } from "@/components/offline-banner";
import { Screen, ScreenContent, ScreenFooter } from "@/components/screen";
import { ScreenHeader } from "@/components/screen-header";
import { ScrollFade } from "@/components/scroll-fade";
import { SectionHeader } from "@/components/section-header";
import { useLearner } from "@/hooks/use-learner";
import { countReachedMilestones, MAX_STARS, MILESTONE_COUNT } from "@/shared/goal-progress";

import { GoalHero } from "./goal-hero";
import { MilestoneList } from "./milestone-list";
import { ReasonSheet } from "./reason-sheet";

export function GoalScreen(): ReactElement {
  const { goal, tutor } = useLearner();
  const [openSheet, setOpenSheet] = useState<"edit_goal" | "new_goal">();
  const [draftReason, setDraftReason] = useState<string>();
  const isComplete = goal.stars === MAX_STARS;
  const isNewGoal = openSheet === "new_goal";

  function handleSaved(): void {
    setOpenSheet(undefined);
    setDraftReason(undefined);
  }

  const editButton = (
    <IconButton icon="edit" tone="brand" label="Edit goal" onPress={() => setOpenSheet("edit_goal")} />
  );
  return (
    <Screen>
      <ScreenHeader title="Goal" action={!isComplete && editButton} />
      <ScreenContent>
        <OfflineBanner />
        <GoalHero />
        {goal.hasPendingMilestones && !isComplete && (
          <Banner
            tone="brand"
            icon="auto-awesome"
            title={`${tutor.name} is writing your milestones`}
            description="The ones ahead will update shortly."
          />
        )}
        <SectionHeader title="Milestones" detail={`${countReachedMilestones(goal.points)} of ${MILESTONE_COUNT}`} />
        <MilestoneList goal={goal} />
        {!isComplete && (
          <AppText variant="caption" color="textSecondary" isCentered>
            Every call earns points, and fixes earn extra.
          </AppText>
        )}
      </ScreenContent>
      <ScrollFade />
      {isComplete && (
        <ScreenFooter>
          <Button variant="main" icon="flag" label="Set a new goal" onPress={() => setOpenSheet("new_goal")} />
        </ScreenFooter>
      )}
      {openSheet && (
        <ReasonSheet
          isNewGoal={isNewGoal}
          reason={draftReason ?? (isNewGoal ? "" : goal.reason)}
          onChangeReason={setDraftReason}
          onSaved={handleSaved}
          onClose={() => setOpenSheet(undefined)}
        />
      )}
    </Screen>
  );
}
