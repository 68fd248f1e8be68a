import NetInfo from "@react-native-community/netinfo";
import { onlineManager } from "@tanstack/react-query";

import type { ApiClient } from "./api/api-client";

const PROBE_INTERVAL_MS = 3_000;

/**
 * Keeps TanStack Query's `onlineManager`, the app's one offline flag, up to date. NetInfo or a request without a
 * response clears the flag, and only a response from `/health` sets it again. Returns a function that stops monitoring.
 */
export function monitorConnectivity(apiUrl: string, api: ApiClient): () => void {
  let probeInterval: ReturnType<typeof setInterval> | undefined;

  function probeServer(): void {
    api.sendRequest("GET", "/health").then(
      () => onlineManager.setOnline(true),
      () => onlineManager.setOnline(false),
    );
  }

  const unsubscribeFromFlag = onlineManager.subscribe((isOnline) => {
    clearInterval(probeInterval);
    probeInterval = isOnline ? undefined : setInterval(probeServer, PROBE_INTERVAL_MS);
  });

  // By default NetInfo probes a Google address and expects status 204.
  NetInfo.configure({ reachabilityUrl: `${apiUrl}/health`, reachabilityTest: async (response) => response.ok });
  const unsubscribeFromNetInfo = NetInfo.addEventListener(({ isConnected }) => {
    if (isConnected === false) {
      onlineManager.setOnline(false);
    } else if (!onlineManager.isOnline()) {
      probeServer();
    }
  });

  return () => {
    unsubscribeFromNetInfo();
    unsubscribeFromFlag();
    clearInterval(probeInterval);
  };
}
