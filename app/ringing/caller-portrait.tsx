import { type ReactElement, useEffect } from "react";
import { StyleSheet, View } from "react-native";
import Animated, { useAnimatedStyle, useSharedValue, withDelay } from "react-native-reanimated";

import { Avatar } from "@/components/characters/avatar";
import { MOTION, RADII } from "@/constants/theme";
import { useLayoutSize } from "@/hooks/use-layout-size";
import { useTheme } from "@/hooks/use-theme";
import { applyOpacity } from "@/lib/colors";
import { animatePulse, animateTo } from "@/lib/motion";
import type { TutorId } from "@/shared/characters";

const MAX_DIAMETER = 332;
const AVATAR_RATIO = 0.52;
const HALOS = [
  { diameterRatio: 0.67, opacity: 0.12 },
  { diameterRatio: 0.83, opacity: 0.07 },
  { diameterRatio: 1, opacity: 0.04 },
];
const PULSE_MS = 900;
const PULSE_STAGGER_MS = 160;
const PULSE_SCALE = 0.94;

type HaloProps = { diameter: number; opacity: number; index: number; isPulsing: boolean };

function Halo({ diameter, opacity, index, isPulsing }: HaloProps): ReactElement {
  const { colors } = useTheme();
  const scale = useSharedValue(1);
  useEffect(() => {
    const pulse = animatePulse(PULSE_SCALE, PULSE_MS);
    scale.set(isPulsing ? withDelay(index * PULSE_STAGGER_MS, pulse) : animateTo(1, MOTION.enterMs));
  }, [index, isPulsing, scale]);
  const pulseStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));
  const surface = {
    width: diameter,
    height: diameter,
    backgroundColor: applyOpacity(colors.textBrand, opacity),
    borderColor: applyOpacity(colors.textBrand, opacity * 1.5),
  };
  return <Animated.View style={[styles.halo, surface, pulseStyle]} />;
}

/** The tutor's avatar inside halos that pulse while the call rings. It fills the height that the text leaves. */
export function CallerPortrait({ tutorId, isRinging }: { tutorId: TutorId; isRinging: boolean }): ReactElement {
  const [size, handleLayout] = useLayoutSize();
  const diameter = size && Math.min(size.width, size.height, MAX_DIAMETER);
  return (
    <View onLayout={handleLayout} style={styles.container}>
      {diameter !== undefined && (
        <>
          {HALOS.map(({ diameterRatio, opacity }, index) => (
            <Halo
              key={index}
              index={index}
              diameter={diameter * diameterRatio}
              opacity={opacity}
              isPulsing={isRinging}
            />
          ))}
          <Avatar
            characterId={tutorId}
            size={Math.round(diameter * AVATAR_RATIO)}
            animation={{ expression: isRinging ? "smiling" : "attentive" }}
          />
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, minHeight: 160, maxHeight: MAX_DIAMETER, alignItems: "center", justifyContent: "center" },
  halo: { position: "absolute", borderRadius: RADII.round, borderWidth: 1 },
});
