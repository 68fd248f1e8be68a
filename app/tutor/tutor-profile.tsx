import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { TextWithAiBadge } from "@/components/ai-badge";
import { AppText } from "@/components/app-text";
import { Card } from "@/components/card";
import { Avatar } from "@/components/characters/avatar";
import { Divider } from "@/components/divider";
import { Icon, type IconName } from "@/components/icon";
import { Skeleton } from "@/components/skeleton";
import { RADII } from "@/constants/theme";
import { useLearner } from "@/hooks/use-learner";
import type { Tutor } from "@/shared/characters";
import { listMatchReasons, type MatchReason } from "@/shared/tutor-matching";

const AVATAR_SIZE = 72;
const SKELETON_LINE_WIDTHS = ["45%", "80%", "60%", "72%"] as const;
const ICON_BY_REASON: Record<MatchReason["kind"], IconName> = { goal: "flag", interests: "favorite", pace: "speed" };

export function TutorProfile({ tutor, reasonsTitle }: { tutor: Tutor; reasonsTitle?: string }): ReactElement {
  const { user, goal } = useLearner();
  return (
    <Card style={styles.card}>
      <View style={styles.identity}>
        <Avatar characterId={tutor.id} size={AVATAR_SIZE} animation={{ expression: "smiling" }} />
        <View style={styles.text}>
          <TextWithAiBadge role="heading" variant="heading">
            {tutor.name}
          </TextWithAiBadge>
          <AppText color="textSecondary">
            {tutor.city}, {tutor.country}
          </AppText>
          <AppText variant="caption" color="textSecondary">
            {tutor.occupation}, {tutor.personality}
          </AppText>
        </View>
      </View>
      <Divider style={styles.divider} />
      {reasonsTitle !== undefined && (
        <AppText variant="sectionLabel" color="textSecondary">
          {reasonsTitle}
        </AppText>
      )}
      {listMatchReasons(tutor.id, { ...user, reason: goal.reason }).map(({ kind, text }) => (
        <View key={kind} style={styles.reason}>
          <Icon name={ICON_BY_REASON[kind]} size={20} color="textBrand" />
          <AppText style={styles.text}>{text}</AppText>
        </View>
      ))}
    </Card>
  );
}

/** Fills its parent with the outline of a `TutorProfile`. */
export function TutorProfileSkeleton(): ReactElement {
  return (
    <Card style={[StyleSheet.absoluteFill, styles.skeletonCard]}>
      <View style={styles.identity}>
        <Skeleton width={AVATAR_SIZE} height={AVATAR_SIZE} style={styles.skeletonAvatar} />
        <View style={styles.skeletonName}>
          <Skeleton width={120} height={24} />
          <Skeleton width={170} height={16} />
        </View>
      </View>
      <Divider />
      {SKELETON_LINE_WIDTHS.map((width) => (
        <Skeleton key={width} width={width} height={16} />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 8 },
  identity: { flexDirection: "row", alignItems: "center", gap: 14 },
  text: { flex: 1 },
  divider: { marginVertical: 4 },
  reason: { flexDirection: "row", alignItems: "center", gap: 10 },
  skeletonCard: { justifyContent: "space-between" },
  skeletonAvatar: { borderRadius: RADII.round },
  skeletonName: { gap: 10 },
});
