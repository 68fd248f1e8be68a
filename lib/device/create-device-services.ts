import { openSettings } from "expo-linking";

import type { AppServices } from "@/lib/services/app-services";
import { createUnavailableBilling } from "@/lib/services/billing";
import { createWebSocketConnector } from "@/lib/services/call-connection";

import { createExpoCallAudio } from "./expo-call-audio";
import { createExpoMediaAudio } from "./expo-media-audio";
import { createExpoMediaFiles } from "./expo-media-files";
import { createExpoPushNotifications } from "./expo-push-notifications";
import { createSecureTokenStore } from "./secure-token-store";

export function createDeviceServices(apiUrl: string): AppServices {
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
