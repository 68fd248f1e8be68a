import { createContext, useContext } from "react";

import { DARK_COLORS, LIGHT_COLORS, type ThemeColors, TINT_OPACITY, type Tone, TONES } from "@/constants/theme";
import { applyOpacity } from "@/lib/colors";

type Theme = { isDark: boolean; colors: ThemeColors };
type Tint = Record<keyof typeof TINT_OPACITY, string>;

/** The app's root provides the system's setting. A screen that is dark in both themes overrides it. */
export const DarkThemeContext = createContext(false);

export function useTheme(): Theme {
  const isDark = useContext(DarkThemeContext);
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
