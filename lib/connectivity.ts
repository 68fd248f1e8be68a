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
  let probeController = new AbortController();

  async function probeServer(): Promise<void> {
    const [probe] = await Promise.allSettled([api.sendRequest("GET", "/health", { signal: probeController.signal })]);
    if (probe.status === "fulfilled") {
      onlineManager.setOnline(true);
    }
  }

  function stopProbing(): void {
    clearInterval(probeInterval);
    // A probe from before the reconnection would otherwise time out after it, and clear the flag again.
    probeController.abort();
    probeController = new AbortController();
  }

  const unsubscribeFromFlag = onlineManager.subscribe((isOnline) => {
    if (isOnline) {
      stopProbing();
    } else {
      probeInterval = setInterval(probeServer, PROBE_INTERVAL_MS);
    }
  });

  // By default NetInfo probes a Google address and expects status 204.
  NetInfo.configure({ reachabilityUrl: `${apiUrl}/health`, reachabilityTest: async (response) => response.ok });
  const unsubscribeFromNetInfo = NetInfo.addEventListener(({ isConnected }) => {
    if (isConnected === false) {
      onlineManager.setOnline(false);
    } else if (!onlineManager.isOnline()) {
      void probeServer();
    }
  });

  return () => {
    unsubscribeFromNetInfo();
    unsubscribeFromFlag();
    stopProbing();
  };
}
