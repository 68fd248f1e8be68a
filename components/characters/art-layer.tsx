import { Image } from "expo-image";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

/** A decorative bitmap that fills its parent. */
export function ArtLayer({ source }: { source: number }): ReactElement {
  return (
    <Image
      source={source}
      accessible={false}
      accessibilityLabel=""
      contentFit="fill"
      cachePolicy="memory"
      style={StyleSheet.absoluteFill}
    />
  );
}
