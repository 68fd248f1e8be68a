import { LinearGradient } from "expo-linear-gradient";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import Svg, { Circle } from "react-native-svg";

import { DARK_COLORS, PALETTE } from "@/constants/theme";

const STARS = [
  { cx: "8%", cy: "17%", r: 1.6, opacity: 0.7 },
  { cx: "93%", cy: "12%", r: 1, opacity: 0.4 },
  { cx: "5%", cy: "25%", r: 1.5, opacity: 0.7 },
  { cx: "90%", cy: "22%", r: 1.1, opacity: 0.7 },
  { cx: "15%", cy: "29%", r: 1, opacity: 0.4 },
  { cx: "83%", cy: "27%", r: 1, opacity: 0.4 },
  { cx: "96%", cy: "34%", r: 1.6, opacity: 0.4 },
  { cx: "4%", cy: "41%", r: 1, opacity: 0.7 },
  { cx: "6%", cy: "64%", r: 1, opacity: 0.4 },
  { cx: "94%", cy: "62%", r: 1.6, opacity: 0.7 },
];

/** The background of the screens that show the globe. */
export function NightSky(): ReactElement {
  return (
    <LinearGradient colors={[PALETTE.deepNight, DARK_COLORS.screenBackground]} style={styles.sky}>
      <Svg width="100%" height="100%">
        {STARS.map((star) => (
          <Circle key={star.cx} {...star} fill={PALETTE.white} />
        ))}
      </Svg>
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  sky: { height: "75%" },
});
