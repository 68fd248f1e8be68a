import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/app-text";
import { ProgressBar } from "@/components/progress-bar";
import { StarRating } from "@/components/star-rating";
import { formatCount } from "@/shared/format-count";
import { calculateStars, MAX_STARS, POINTS_PER_HALF_STAR } from "@/shared/goal-progress";

type GoalProgressProps = {
  points: number;
  /** The part of `points` that the bar shows as new. */
  pointsEarned?: number;
};

/** The stars, and a bar toward the next half star. It belongs on an amber card. */
export function GoalProgress({ points, pointsEarned = points }: GoalProgressProps): ReactElement {
  const stars = calculateStars(points);
  const isComplete = stars === MAX_STARS;
  const barPoints = isComplete ? POINTS_PER_HALF_STAR : points % POINTS_PER_HALF_STAR;

  return (
    <View style={styles.container}>
      <View style={styles.line}>
        <StarRating stars={stars} />
        <View aria-hidden style={styles.starCount}>
          <AppText variant="title" color="textWarning">
            {stars}
          </AppText>
          <AppText variant="caption" weight="semiBold" color="textWarning">
            of {MAX_STARS}
          </AppText>
        </View>
      </View>
      <ProgressBar
        label="Progress to the next half star"
        tone="warning"
        progress={barPoints / POINTS_PER_HALF_STAR}
        previousProgress={Math.max(0, barPoints - pointsEarned) / POINTS_PER_HALF_STAR}
      />
      <View style={styles.line}>
        <AppText variant="caption" color="textSecondary">
          {isComplete
            ? "You’ve earned all five stars"
            : `${formatCount(POINTS_PER_HALF_STAR - barPoints, "point")} to your next half star`}
        </AppText>
        <AppText variant="caption" weight="semiBold" color="textWarning">
          {isComplete ? formatCount(points, "point") : `${barPoints} / ${POINTS_PER_HALF_STAR}`}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: 6 },
  starCount: { flexDirection: "row", alignItems: "baseline", gap: 4 },
  line: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", justifyContent: "space-between", columnGap: 8 },
});
