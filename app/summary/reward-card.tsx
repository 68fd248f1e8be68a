import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { GoalProgress } from "@/app/goal/goal-progress";
import { MilestoneLine } from "@/app/goal/milestone-line";
import { Button } from "@/components/button";
import { Card } from "@/components/card";
import { useAppNavigation } from "@/hooks/use-app-navigation";
import { useLearner } from "@/hooks/use-learner";
import type { CallSummary } from "@/shared/api/call-summary";
import { countReachedMilestones, MAX_STARS } from "@/shared/goal-progress";

export function RewardCard({
  summary: { goalPoints, pointsEarned },
  isAfterCall,
}: {
  summary: CallSummary;
  isAfterCall: boolean;
}): ReactElement {
  const navigation = useAppNavigation();
  const { goal } = useLearner();
  const reachedCount = countReachedMilestones(goalPoints);
  // An older call can belong to an earlier goal, whose milestones are gone.
  const hasNewMilestone = isAfterCall && reachedCount > countReachedMilestones(goalPoints - pointsEarned);
  const reachedMilestone = hasNewMilestone ? goal.milestones[reachedCount - 1] : undefined;

  return (
    <Card tone="warning" style={styles.card}>
      <GoalProgress points={goalPoints} pointsEarned={pointsEarned} />
      {reachedMilestone !== undefined && (
        <MilestoneLine icon="emoji-events" label="Milestone reached:" text={reachedMilestone} />
      )}
      {isAfterCall && goal.stars === MAX_STARS && (
        <Button variant="secondary" icon="flag" label="Set a new goal" onPress={() => navigation.navigate("Goal")} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 10, paddingVertical: 12 },
});
