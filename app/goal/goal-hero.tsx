import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/app-text";
import { Card } from "@/components/card";
import { Avatar } from "@/components/characters/avatar";
import { Confetti } from "@/components/confetti";
import { StarRating } from "@/components/star-rating";
import { useLearner } from "@/hooks/use-learner";
import { formatSalutation } from "@/lib/format-salutation";
import { formatCount } from "@/shared/format-count";
import { MAX_STARS } from "@/shared/goal-progress";

function Celebration(): ReactElement {
  const { user, tutor } = useLearner();
  return (
    <>
      <View style={styles.rightConfetti}>
        <Confetti />
      </View>
      <View style={styles.leftConfetti}>
        <Confetti />
      </View>
      <Avatar characterId={tutor.id} size={88} animation={{ expression: "happy" }} />
      <AppText role="heading" variant="heading" isCentered isFrench>
        {`${formatSalutation("Bravo", user.displayName)} !`}
      </AppText>
    </>
  );
}

export function GoalHero(): ReactElement {
  const { goal } = useLearner();
  const isComplete = goal.stars === MAX_STARS;
  const status = isComplete ? "Goal reached" : `${goal.stars} of ${MAX_STARS} stars`;
  return (
    <Card tone="warning" style={styles.card}>
      {isComplete && <Celebration />}
      <StarRating stars={goal.stars} size={40} />
      <AppText variant="navigationTitle" weight="extraBold" isCentered style={styles.reason}>
        {goal.reason}
      </AppText>
      <AppText variant="caption" weight="semiBold" color="textWarning" isCentered>
        {status} · {formatCount(goal.points, "point")}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: "center", gap: 5 },
  rightConfetti: { position: "absolute", top: 12, right: 6, left: 0 },
  leftConfetti: { position: "absolute", top: 12, right: 0, left: 6, transform: [{ scaleX: -1 }] },
  reason: { alignSelf: "stretch", letterSpacing: -0.3 },
});
