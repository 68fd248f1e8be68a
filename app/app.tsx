import { preventAutoHideAsync } from "expo-splash-screen";
import type { ReactElement } from "react";
import { ErrorBoundary } from "react-error-boundary";

import type { AppServices } from "@/lib/services/app-services";

import { AppProviders } from "./app-providers";
import { CrashScreen } from "./navigation/crash-screen";
import { RootNavigator } from "./navigation/root-navigator";
import { useAppFonts } from "./use-app-fonts";

// `RootNavigator` hides the splash screen when the first screen is ready.
void preventAutoHideAsync();

export function App({ services }: { services: AppServices }): ReactElement {
  const areFontsReady = useAppFonts();
  return (
    <AppProviders services={services}>
      <ErrorBoundary FallbackComponent={CrashScreen}>{areFontsReady && <RootNavigator />}</ErrorBoundary>
    </AppProviders>
  );
}
