import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { GoalProgress } from "@/app/goal/goal-progress";
import { MilestoneLine } from "@/app/goal/milestone-line";
import { AppText } from "@/components/app-text";
import { Card } from "@/components/card";
import { Icon } from "@/components/icon";
import { StarRating } from "@/components/star-rating";
import { Touchable } from "@/components/touchable";
import { useAppNavigation } from "@/hooks/use-app-navigation";
import { useLearner } from "@/hooks/use-learner";
import type { Goal } from "@/shared/api/goal";
import { getCurrentMilestone } from "@/shared/goal-progress";

function GoalStatus({ goal }: { goal: Goal }): ReactElement {
  if (goal.points === 0) {
    return (
      <View style={[styles.row, styles.emptyStars]}>
        <StarRating stars={0} />
        <AppText variant="caption" weight="semiBold" color="textWarning">
          Calls earn stars
        </AppText>
      </View>
    );
  }
  const milestone = getCurrentMilestone(goal);
  return (
    <>
      <GoalProgress points={goal.points} />
      {milestone === undefined ? (
        <MilestoneLine icon="emoji-events" label="Goal reached!" text="Set your next one" />
      ) : (
        <MilestoneLine icon="flag" label="Next:" text={milestone} />
      )}
    </>
  );
}

export function GoalCard(): ReactElement {
  const navigation = useAppNavigation();
  const { goal } = useLearner();
  return (
    <Touchable onPress={() => navigation.navigate("Goal")} pressedScale={0.98}>
      <Card tone="warning" style={styles.card}>
        <View style={styles.row}>
          <View style={styles.title}>
            <AppText variant="sectionLabel" color="textWarning">
              Your goal
            </AppText>
            <AppText variant="cardTitle" numberOfLines={3}>
              {goal.reason}
            </AppText>
          </View>
          <Icon name="chevron-right" color="textSecondary" style={styles.chevron} />
        </View>
        <GoalStatus goal={goal} />
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { gap: 8, paddingVertical: 13 },
  row: { flexDirection: "row", alignItems: "center" },
  emptyStars: { flexWrap: "wrap", justifyContent: "space-between" },
  title: { flex: 1 },
  chevron: { marginRight: -6 },
});
