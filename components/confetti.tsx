import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import type { ColorToken } from "@/constants/theme";
import { useTheme } from "@/hooks/use-theme";

import { FadeIn } from "./fade-in";

const PARTICLES: { top: number; right: number; angleDeg: number; color: ColorToken }[] = [
  { top: 10, right: 236, angleDeg: -20, color: "statusSuccess" },
  { top: 4, right: 202, angleDeg: 40, color: "brandPrimary" },
  { top: 12, right: 160, angleDeg: -60, color: "statusWarning" },
  { top: 22, right: 12, angleDeg: 60, color: "brandPrimary" },
  { top: 84, right: 10, angleDeg: -40, color: "statusSuccess" },
  { top: 138, right: 10, angleDeg: -75, color: "statusWarning" },
  { top: 2, right: 40, angleDeg: 70, color: "statusError" },
];

/** Drops particles around the top right corner of its parent. */
export function Confetti(): ReactElement[] {
  const { colors } = useTheme();
  return PARTICLES.map(({ top, right, angleDeg, color }, index) => (
    <FadeIn key={index} index={index} riseDistance={-32} style={{ position: "absolute", top, right }}>
      <View style={[styles.particle, { backgroundColor: colors[color], transform: [{ rotate: `${angleDeg}deg` }] }]} />
    </FadeIn>
  ));
}

const styles = StyleSheet.create({
  particle: { width: 12, height: 6, borderRadius: 2 },
});
