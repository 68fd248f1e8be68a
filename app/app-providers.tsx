import { focusManager } from "@tanstack/react-query";
import { PersistQueryClientProvider } from "@tanstack/react-query-persist-client";
import { type ReactElement, type ReactNode, useEffect, useState } from "react";
import { useColorScheme } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";
import { SafeAreaProvider } from "react-native-safe-area-context";

import { ToastHost } from "@/components/toast-host";
import { useAppStateChange } from "@/hooks/use-app-state-change";
import { ServicesContext } from "@/hooks/use-services";
import { DarkThemeContext } from "@/hooks/use-theme";
import { createAppServices } from "@/lib/app-services";
import { monitorConnectivity } from "@/lib/connectivity";
import { createPersistOptions } from "@/lib/query-client";
import type { PlatformServices } from "@/lib/services/platform-services";

export function AppProviders({
  platformServices,
  children,
}: {
  platformServices: PlatformServices;
  children: ReactNode;
}): ReactElement {
  const [services] = useState(() => createAppServices(platformServices));
  const [persistOptions] = useState(createPersistOptions);
  const isSystemDark = useColorScheme() === "dark";
  const { api, apiUrl, queryClient, session } = services;

  useEffect(() => void session.restoreSession(), [session]);
  useEffect(() => monitorConnectivity(apiUrl, api), [apiUrl, api]);
  useAppStateChange("active", () => focusManager.setFocused(true));
  useAppStateChange("background", () => focusManager.setFocused(false));

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <KeyboardProvider>
          <ServicesContext value={services}>
            {/* Restored data is shown at once and reloaded, however recently it was stored. */}
            <PersistQueryClientProvider
              client={queryClient}
              persistOptions={persistOptions}
              onSuccess={() => void queryClient.invalidateQueries()}
            >
              <DarkThemeContext value={isSystemDark}>
                <ToastHost>{children}</ToastHost>
              </DarkThemeContext>
            </PersistQueryClientProvider>
          </ServicesContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
