import { createContext, useContext } from "react";
import { useColorScheme } from "react-native";

import { DARK_COLORS, LIGHT_COLORS, type ThemeColors, TINT_OPACITY, type Tone, TONES } from "@/constants/theme";
import { applyOpacity } from "@/lib/colors";

type Theme = { isDark: boolean; colors: ThemeColors };
type Tint = Record<keyof typeof TINT_OPACITY, string>;

/** True inside screens that are dark in both themes. */
export const ForceDarkContext = createContext(false);

export function useTheme(): Theme {
  const isSystemDark = useColorScheme() === "dark";
  const isDark = useContext(ForceDarkContext) || isSystemDark;
  return { isDark, colors: isDark ? DARK_COLORS : LIGHT_COLORS };
}

export function useTint(tone: Tone): Tint {
  const baseColor = useTheme().colors[TONES[tone].base];
  return {
    fill: applyOpacity(baseColor, TINT_OPACITY.fill),
    track: applyOpacity(baseColor, TINT_OPACITY.track),
    border: applyOpacity(baseColor, TINT_OPACITY.border),
  };
}
