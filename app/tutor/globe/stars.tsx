import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Circle } from "react-native-svg";

import { PALETTE } from "@/constants/theme";

const STARS = [
  { cx: "2%", cy: "4%", r: 1.6, opacity: 0.7 },
  { cx: "24%", cy: "7%", r: 1, opacity: 0.7 },
  { cx: "10%", cy: "17%", r: 1, opacity: 0.4 },
  { cx: "1%", cy: "40%", r: 1, opacity: 0.7 },
  { cx: "12%", cy: "82%", r: 1.3, opacity: 0.5 },
  { cx: "3%", cy: "93%", r: 1, opacity: 0.4 },
  { cx: "93%", cy: "5%", r: 1.1, opacity: 0.7 },
  { cx: "86%", cy: "15%", r: 1, opacity: 0.4 },
  { cx: "99%", cy: "28%", r: 1.6, opacity: 0.4 },
  { cx: "97%", cy: "92%", r: 1.6, opacity: 0.7 },
];

export function Stars(): ReactElement {
  return (
    <View style={StyleSheet.absoluteFill}>
      <Svg width="100%" height="100%">
        {STARS.map((star) => (
          <Circle key={star.cx} {...star} fill={PALETTE.white} />
        ))}
      </Svg>
    </View>
  );
}
