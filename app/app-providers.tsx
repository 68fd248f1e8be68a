import { focusManager } from "@tanstack/react-query";
import { PersistQueryClientProvider } from "@tanstack/react-query-persist-client";
import { type ReactElement, type ReactNode, useEffect, useState } from "react";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";
import { SafeAreaProvider } from "react-native-safe-area-context";

import { ToastHost } from "@/components/toast-host";
import { useAppStateChange } from "@/hooks/use-app-state-change";
import { ServicesContext } from "@/hooks/use-services";
import { createAppRuntime } from "@/lib/app-runtime";
import { monitorConnectivity } from "@/lib/connectivity";
import { createPersistOptions } from "@/lib/query-client";
import type { AppServices } from "@/lib/services/app-services";

export function AppProviders({ services, children }: { services: AppServices; children: ReactNode }): ReactElement {
  const [runtime] = useState(() => createAppRuntime(services));
  const [persistOptions] = useState(createPersistOptions);
  const { api, apiUrl, queryClient, session } = runtime;

  useEffect(() => void session.restoreSession(), [session]);
  useEffect(() => monitorConnectivity(apiUrl, api), [apiUrl, api]);
  useAppStateChange("active", () => focusManager.setFocused(true));
  useAppStateChange("background", () => focusManager.setFocused(false));

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <KeyboardProvider>
          <ServicesContext value={runtime}>
            {/* Restored data is shown at once and reloaded, however recently it was stored. */}
            <PersistQueryClientProvider
              client={queryClient}
              persistOptions={persistOptions}
              onSuccess={() => void queryClient.invalidateQueries()}
            >
              <ToastHost>{children}</ToastHost>
            </PersistQueryClientProvider>
          </ServicesContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
