import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/app-text";
import { Card } from "@/components/card";
import { FadeIn } from "@/components/fade-in";
import { Icon } from "@/components/icon";
import { Skeleton } from "@/components/skeleton";
import { useIsOffline } from "@/hooks/use-is-offline";

const SKELETON_WIDTHS = ["85%", "70%", "78%"] as const;

function PendingHighlights(): ReactElement {
  if (useIsOffline()) {
    return <AppText color="textSecondary">Your highlights will appear when you’re back online.</AppText>;
  }
  return (
    <View accessible role="progressbar" aria-label="Loading highlights" style={styles.list}>
      {SKELETON_WIDTHS.map((width) => (
        <Skeleton key={width} width={width} height={22} />
      ))}
    </View>
  );
}

/** An empty `highlights` means that they are still being written. */
export function HighlightsCard({ highlights }: { highlights: string[] }): ReactElement {
  return (
    <Card style={[styles.card, styles.list]}>
      {highlights.length === 0 && <PendingHighlights />}
      {highlights.map((highlight, index) => (
        <FadeIn key={highlight} index={index} riseDistance={0} style={styles.highlight}>
          <Icon name="check-circle" size={20} color="textSuccess" style={styles.icon} />
          <AppText style={styles.text}>{highlight}</AppText>
        </FadeIn>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: 14 },
  list: { gap: 8 },
  highlight: { flexDirection: "row", gap: 8 },
  icon: { marginTop: 1 },
  text: { flex: 1 },
});
