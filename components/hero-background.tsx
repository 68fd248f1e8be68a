import { LinearGradient } from "expo-linear-gradient";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { useTheme } from "@/hooks/use-theme";

/** The `background` of a screen that has a character at its top. */
export function HeroBackground(): ReactElement {
  const { colors } = useTheme();
  return <LinearGradient colors={[colors.heroBackground, colors.screenBackground]} style={styles.gradient} />;
}

const styles = StyleSheet.create({
  gradient: { height: 320 },
});
