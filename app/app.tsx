import { preventAutoHideAsync } from "expo-splash-screen";
import type { ReactElement } from "react";
import { ErrorBoundary } from "react-error-boundary";

import type { PlatformServices } from "@/lib/services/platform-services";

import { AppProviders } from "./app-providers";
import { CrashScreen } from "./navigation/crash-screen";
import { RootNavigator } from "./navigation/root-navigator";
import { useAppFonts } from "./use-app-fonts";

// `RootNavigator` hides the splash screen when the first screen is ready.
void preventAutoHideAsync();

export function App({ services }: { services: PlatformServices }): ReactElement {
  const areFontsReady = useAppFonts();
  return (
    <AppProviders platformServices={services}>
      <ErrorBoundary FallbackComponent={CrashScreen}>{areFontsReady && <RootNavigator />}</ErrorBoundary>
    </AppProviders>
  );
}
