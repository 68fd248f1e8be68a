import type { ViewStyle } from "react-native";

import type { ArtRegion } from "@/constants/art-geometry";

/** Positions a view at `region` of art that is drawn at `scale`. */
export function getRegionStyle({ x, y, width, height }: ArtRegion, scale: number): ViewStyle {
  return { position: "absolute", left: x * scale, top: y * scale, width: width * scale, height: height * scale };
}
