import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Circle } from "react-native-svg";

import { AppText } from "@/components/app-text";
import { TONES } from "@/constants/theme";
import { useCountUp } from "@/hooks/use-count-up";
import { useTheme, useTint } from "@/hooks/use-theme";

import { isGoodScore } from "./practice-feedback";

const STROKE_WIDTH = 6;

export function ScoreRing({ score, size }: { score: number; size: number }): ReactElement {
  const { colors } = useTheme();
  const tone = isGoodScore(score) ? "success" : "warning";
  const tint = useTint(tone);
  const displayedScore = useCountUp(score);
  const radius = (size - STROKE_WIDTH) / 2;
  const circumference = 2 * Math.PI * radius;
  const circle = { cx: size / 2, cy: size / 2, r: radius, fill: "none", strokeWidth: STROKE_WIDTH };

  return (
    <View
      accessible
      role="img"
      aria-label={`Match score ${score} out of 100`}
      style={[styles.ring, { width: size, height: size }]}
    >
      <View style={[StyleSheet.absoluteFill, styles.arcs]}>
        <Svg width={size} height={size}>
          <Circle {...circle} stroke={tint.track} />
          <Circle
            {...circle}
            stroke={colors[TONES[tone].base]}
            strokeLinecap="round"
            strokeDasharray={[circumference, circumference]}
            strokeDashoffset={circumference * (1 - displayedScore / 100)}
          />
        </Svg>
      </View>
      <AppText variant="title" allowFontScaling={false} style={styles.score}>
        {displayedScore}
      </AppText>
      <AppText variant="badge" weight="medium" color="textSecondary" allowFontScaling={false}>
        match
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { alignItems: "center", justifyContent: "center" },
  arcs: { transform: [{ rotate: "-90deg" }] },
  score: { fontSize: 22, lineHeight: 24 },
});
