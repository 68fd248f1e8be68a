import type { ReactElement } from "react";
import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";

import type { ColorToken } from "@/constants/theme";
import { useTheme } from "@/hooks/use-theme";

const BAR_WIDTH = 3;
const UNPLAYED_OPACITY = 0.4;

type WaveformProps = {
  /** One bar for each level, from 0 to 1. The bars spread over the available width. */
  levels: number[];
  /** The share of the bars that has been played, from 0 to 1. The rest is dimmed. */
  progress?: number;
  color?: ColorToken;
  height?: number;
  style?: StyleProp<ViewStyle>;
};

export function Waveform({
  levels,
  progress = 1,
  color = "textBrand",
  height = 24,
  style,
}: WaveformProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={[styles.waveform, { height }, style]}>
      {levels.map((level, index) => (
        <View
          key={index}
          style={[
            styles.bar,
            { height: BAR_WIDTH + level * (height - BAR_WIDTH), backgroundColor: colors[color] },
            index >= progress * levels.length && styles.unplayed,
          ]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  waveform: { flexDirection: "row", alignItems: "center", justifyContent: "space-between", gap: 1.5 },
  bar: { width: BAR_WIDTH, flexShrink: 1, borderRadius: BAR_WIDTH / 2 },
  unplayed: { opacity: UNPLAYED_OPACITY },
});
