import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText, TextSpan } from "@/components/app-text";
import { Icon, type IconName } from "@/components/icon";
import { useTint } from "@/hooks/use-theme";

/** The last line of an amber card, under a rule. */
export function MilestoneLine({ icon, label, text }: { icon: IconName; label: string; text: string }): ReactElement {
  const tint = useTint("warning");
  return (
    <View style={[styles.line, { borderTopColor: tint.border }]}>
      <Icon name={icon} size={20} color="textWarning" />
      <AppText variant="rowLabel" style={styles.text}>
        <TextSpan color="textWarning">{label}</TextSpan> {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: "row", gap: 6, borderTopWidth: 1, paddingTop: 10 },
  text: { flex: 1 },
});
