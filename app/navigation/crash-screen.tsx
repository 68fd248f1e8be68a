import { hide as hideSplashScreen } from "expo-splash-screen";
import { StatusBar } from "expo-status-bar";
import { type ReactElement, useEffect } from "react";
import type { FallbackProps } from "react-error-boundary";
import { View } from "react-native";

import { EmptyState } from "@/components/empty-state";
import { useTheme } from "@/hooks/use-theme";

/** Replaces the navigator after a render error, which would otherwise close the app. */
export function CrashScreen({ resetErrorBoundary }: FallbackProps): ReactElement {
  const { colors } = useTheme();
  useEffect(hideSplashScreen, []);
  return (
    <View style={{ flex: 1, backgroundColor: colors.screenBackground }}>
      <StatusBar style="auto" />
      <EmptyState
        art="sync-problem"
        title="Something went wrong"
        description="Your progress is safe. Restart to pick up where you were."
        action={{ label: "Restart", onPress: resetErrorBoundary }}
      />
    </View>
  );
}
