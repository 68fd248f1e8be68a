import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { useTheme } from "@/hooks/use-theme";
import { applyOpacity } from "@/lib/colors";

import { AppText, type AppTextProps } from "./app-text";

export function AiBadge(): ReactElement {
  const { colors, isDark } = useTheme();
  return (
    <View style={[styles.badge, { backgroundColor: applyOpacity(colors.textBrand, isDark ? 0.25 : 0.1) }]}>
      <AppText variant="badge" color={isDark ? "textPrimary" : "textBrand"} isScaleLimited>
        AI
      </AppText>
    </View>
  );
}

/** Text that ends in a character's name, followed by the badge. */
export function TextWithAiBadge({ isCentered, style, ...textProps }: AppTextProps): ReactElement {
  return (
    <View style={[styles.line, isCentered && styles.centered]}>
      <AppText {...textProps} style={[styles.text, style]} />
      <AiBadge />
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { borderRadius: 7, paddingHorizontal: 6, paddingVertical: 2 },
  line: { flexDirection: "row", alignItems: "center", gap: 6, flexShrink: 1 },
  centered: { justifyContent: "center" },
  text: { flexShrink: 1 },
});
