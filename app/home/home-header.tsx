import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/app-text";
import { Card } from "@/components/card";
import { useCurrentTime } from "@/hooks/use-current-time";
import { useLearner } from "@/hooks/use-learner";
import { formatDate, formatLongDate } from "@/lib/format";
import { formatSalutation } from "@/lib/format-salutation";

const EVENING_START_HOUR = 18;

function selectGreeting(now: Date): string {
  const hour = Number.parseInt(formatDate(now, { hour: "numeric", hourCycle: "h23" }), 10);
  return hour >= EVENING_START_HOUR ? "Bonsoir" : "Bonjour";
}

export function HomeHeader({ isBeforeFirstCall }: { isBeforeFirstCall: boolean }): ReactElement {
  const { user } = useLearner();
  const now = useCurrentTime();
  return (
    <View style={styles.header}>
      <View style={styles.text}>
        <AppText role="heading" variant="heading" isFrench isScaleLimited>
          {formatSalutation(isBeforeFirstCall ? "Bienvenue" : selectGreeting(now), user.displayName)} !
        </AppText>
        <AppText variant="caption" color="textSecondary">
          {isBeforeFirstCall ? "Welcome! Your tutor is ready." : formatLongDate(now)}
        </AppText>
      </View>
      <Card tone="brand" style={styles.level}>
        <AppText variant="caption" weight="semiBold" color="textBrand" isScaleLimited>
          Level {user.level}
        </AppText>
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: "row", alignItems: "center", gap: 12, paddingLeft: 4 },
  text: { flex: 1 },
  level: { paddingHorizontal: 12, paddingVertical: 5 },
});
