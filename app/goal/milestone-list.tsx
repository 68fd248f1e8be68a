import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/app-text";
import { Card } from "@/components/card";
import { FadeIn } from "@/components/fade-in";
import { Icon } from "@/components/icon";
import { ProgressBar } from "@/components/progress-bar";
import { RADII } from "@/constants/theme";
import type { Goal } from "@/shared/api/goal";
import { formatCount } from "@/shared/format-count";
import { calculateStars, countReachedMilestones, POINTS_PER_HALF_STAR } from "@/shared/goal-progress";

import { MilestoneMarker } from "./milestone-marker";

type MilestoneProps = { index: number; milestone: string };

function calculateStarsAtMilestone(index: number): number {
  return calculateStars((index + 1) * POINTS_PER_HALF_STAR);
}

function CurrentMilestoneRow({ index, milestone, points }: MilestoneProps & { points: number }): ReactElement {
  const barPoints = points % POINTS_PER_HALF_STAR;
  const target = index === 0 ? "half a star" : formatCount(calculateStarsAtMilestone(index), "star");
  return (
    <View style={styles.row}>
      <Card tone="warning" style={styles.currentBackground} />
      <MilestoneMarker index={index} status="current" />
      <View style={styles.currentContent}>
        <AppText variant="cardTitle">{milestone}</AppText>
        <ProgressBar label={`Progress to ${target}`} tone="warning" progress={barPoints / POINTS_PER_HALF_STAR} />
        <View style={styles.pointsLine}>
          <AppText variant="caption" color="textSecondary">
            {formatCount(POINTS_PER_HALF_STAR - barPoints, "point")} to {target}
          </AppText>
          <AppText variant="caption" weight="semiBold" color="textWarning">
            {barPoints} / {POINTS_PER_HALF_STAR}
          </AppText>
        </View>
      </View>
    </View>
  );
}

function MilestoneRow({ index, milestone, isReached }: MilestoneProps & { isReached: boolean }): ReactElement {
  const stars = calculateStarsAtMilestone(index);
  return (
    <View style={styles.row}>
      <MilestoneMarker index={index} status={isReached ? "reached" : "upcoming"} />
      <AppText weight="medium" color={isReached ? "textPrimary" : "textSecondary"} style={styles.text}>
        {milestone}
      </AppText>
      {Number.isInteger(stars) && (
        <View accessible role="img" aria-label={formatCount(stars, "star")} style={styles.starCount}>
          <AppText variant="caption" weight="semiBold" color={isReached ? "textWarning" : "textSecondary"}>
            {stars}
          </AppText>
          <Icon
            name={isReached ? "star" : "star-border"}
            size={18}
            color={isReached ? "statusWarning" : "starOutline"}
          />
        </View>
      )}
    </View>
  );
}

export function MilestoneList({ goal: { milestones, points } }: { goal: Goal }): ReactElement {
  const reachedCount = countReachedMilestones(points);
  return (
    <View>
      {milestones.map((milestone, index) => (
        <FadeIn key={`${index}:${milestone}`} index={index}>
          {index === reachedCount ? (
            <CurrentMilestoneRow index={index} milestone={milestone} points={points} />
          ) : (
            <MilestoneRow index={index} milestone={milestone} isReached={index < reachedCount} />
          )}
        </FadeIn>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 48, flexDirection: "row", alignItems: "center", gap: 12, paddingHorizontal: 13 },
  text: { flex: 1, paddingVertical: 8 },
  starCount: { flexDirection: "row", alignItems: "center", gap: 2, marginLeft: -4 },
  currentBackground: { position: "absolute", top: 2, right: 0, bottom: 2, left: 0, borderRadius: RADII.button },
  currentContent: { flex: 1, gap: 6, paddingVertical: 15 },
  pointsLine: { flexDirection: "row", flexWrap: "wrap", justifyContent: "space-between", columnGap: 8 },
});
