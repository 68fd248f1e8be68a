import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/app-text";
import { Card } from "@/components/card";
import { FadeIn } from "@/components/fade-in";
import { FixComparison } from "@/components/fix-text";
import { IconTile } from "@/components/icon-tile";
import { ListRow } from "@/components/list-row";
import { RowGroup } from "@/components/row-group";
import { SectionHeader } from "@/components/section-header";
import { SpeakButton } from "@/components/speak-button";
import { RADII } from "@/constants/theme";
import type { Fix } from "@/shared/api/call-summary";
import { formatCount } from "@/shared/format-count";

export function FixesSection({ fixes }: { fixes: Fix[] }): ReactElement {
  if (fixes.length === 0) {
    return (
      <>
        <SectionHeader title="Fixes" />
        <RowGroup>
          <ListRow
            leading="spellcheck"
            label="No fixes this time"
            description="Try longer sentences. Mistakes earn points too."
          />
        </RowGroup>
      </>
    );
  }
  return (
    <>
      <SectionHeader title={formatCount(fixes.length, "fix", "fixes")} />
      <View style={styles.fixes}>
        {fixes.map((fix, index) => (
          <FadeIn key={index} index={index}>
            <Card accentColor="statusSuccess" style={[styles.row, styles.fixCard]}>
              <FixComparison fix={fix} />
              <SpeakButton text={fix.better} />
            </Card>
          </FadeIn>
        ))}
      </View>
    </>
  );
}

export function RecalledSection({ phrases }: { phrases: string[] }): ReactElement | null {
  if (phrases.length === 0) {
    return null;
  }
  return (
    <>
      <SectionHeader title="You remembered" />
      <RowGroup>
        {phrases.map((phrase) => (
          <View key={phrase} style={styles.row}>
            <IconTile icon="psychology" tone="success" />
            <AppText variant="frenchList" isFrench style={styles.phrase}>
              {phrase}
            </AppText>
            <SpeakButton text={phrase} />
          </View>
        ))}
      </RowGroup>
    </>
  );
}

const styles = StyleSheet.create({
  fixes: { gap: 8 },
  row: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
    gap: 12,
    paddingVertical: 10,
    paddingLeft: 16,
    paddingRight: 6,
  },
  fixCard: { borderRadius: RADII.row },
  phrase: { flex: 1 },
});
