import { openSettings } from "expo-linking";

import { createUnavailableBilling } from "@/lib/services/billing";
import { createWebSocketConnector } from "@/lib/services/call-connection";
import type { PlatformServices } from "@/lib/services/platform-services";

import { createExpoCallAudio } from "./expo-call-audio";
import { createExpoMediaAudio } from "./expo-media-audio";
import { createExpoMediaFiles } from "./expo-media-files";
import { createExpoPushNotifications } from "./expo-push-notifications";
import { createSecureTokenStore } from "./secure-token-store";

export function createDeviceServices(apiUrl: string): PlatformServices {
  return {
    apiUrl,
    billing: createUnavailableBilling(),
    callAudio: createExpoCallAudio(),
    mediaAudio: createExpoMediaAudio(),
    mediaFiles: createExpoMediaFiles(),
    pushNotifications: createExpoPushNotifications(),
    tokenStore: createSecureTokenStore(),
    openCallConnection: createWebSocketConnector(apiUrl),
    openSystemSettings: () => void openSettings(),
  };
}
