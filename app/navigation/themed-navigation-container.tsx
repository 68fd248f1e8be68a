import { DefaultTheme, NavigationContainer } from "@react-navigation/native";
import { hide as hideSplashScreen } from "expo-splash-screen";
import { setBackgroundColorAsync } from "expo-system-ui";
import { type ReactElement, type ReactNode, useEffect, useMemo } from "react";

import { useTheme } from "@/hooks/use-theme";

export function ThemedNavigationContainer({ children }: { children: ReactNode }): ReactElement {
  const { colors, isDark } = useTheme();
  const background = colors.screenBackground;
  const theme = useMemo(
    () => ({ ...DefaultTheme, dark: isDark, colors: { ...DefaultTheme.colors, background } }),
    [background, isDark],
  );
  // The root view shows behind screens during a transition.
  useEffect(() => void setBackgroundColorAsync(background), [background]);

  return (
    <NavigationContainer theme={theme} documentTitle={{ enabled: false }} onReady={hideSplashScreen}>
      {children}
    </NavigationContainer>
  );
}
