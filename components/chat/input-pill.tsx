import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { RADII } from "@/constants/theme";
import { useTheme, useTint } from "@/hooks/use-theme";

/** The rounded frame around a chat field and its buttons. */
export function InputPill({ children }: { children: ReactNode }): ReactElement {
  const { colors } = useTheme();
  const tint = useTint("brand");
  return (
    <View style={[styles.pill, { backgroundColor: colors.cardBackground, borderColor: tint.border }]}>{children}</View>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: "row",
    alignItems: "flex-end",
    gap: 4,
    padding: 4,
    borderRadius: RADII.composer,
    borderWidth: 1,
  },
});
