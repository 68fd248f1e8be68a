import { LinearGradient } from "expo-linear-gradient";
import type { ReactElement } from "react";
import { StyleSheet, type ViewStyle } from "react-native";

import { applyOpacity } from "@/lib/colors";

type ScrimProps = { color: string; opaqueEdge: "top" | "bottom" } & Pick<ViewStyle, "top" | "bottom" | "height">;

/** A full-width gradient from `color` to transparent, which blends the room into what is above or below it. */
export function Scrim({ color, opaqueEdge, ...position }: ScrimProps): ReactElement {
  const transparent = applyOpacity(color, 0);
  return (
    <LinearGradient
      colors={opaqueEdge === "top" ? [color, transparent] : [transparent, color]}
      style={[styles.scrim, position]}
    />
  );
}

const styles = StyleSheet.create({
  scrim: { position: "absolute", left: 0, right: 0 },
});
