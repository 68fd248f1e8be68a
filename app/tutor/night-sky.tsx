import { LinearGradient } from "expo-linear-gradient";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { DARK_COLORS, PALETTE } from "@/constants/theme";

/** The background of the screens that show the globe. */
export function NightSky(): ReactElement {
  return <LinearGradient colors={[PALETTE.deepNight, DARK_COLORS.screenBackground]} style={styles.sky} />;
}

const styles = StyleSheet.create({
  sky: { height: "75%" },
});
