import { LinearGradient } from "expo-linear-gradient";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { useTheme } from "@/hooks/use-theme";
import { applyOpacity } from "@/lib/colors";

const HEIGHT = 12;

/** Follows a scroll view and overlaps its bottom padding, so that content fades out above a footer. */
export function ScrollFade(): ReactElement {
  const { screenBackground } = useTheme().colors;
  return <LinearGradient colors={[applyOpacity(screenBackground, 0), screenBackground]} style={styles.fade} />;
}

const styles = StyleSheet.create({
  fade: { height: HEIGHT, marginTop: -HEIGHT, pointerEvents: "none" },
});
