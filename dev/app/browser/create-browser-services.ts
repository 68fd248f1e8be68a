import { createWebSocketConnector } from "@/lib/services/call-connection";
import type { PlatformServices } from "@/lib/services/platform-services";

import { createBrowserCallAudio } from "./browser-call-audio";
import { createBrowserMediaAudio } from "./browser-media-audio";
import { createBrowserMediaFiles } from "./browser-media-files";
import { createBrowserPushNotifications } from "./browser-push-notifications";
import { createBrowserTokenStore } from "./browser-token-store";

export function createBrowserServices(apiUrl: string): Omit<PlatformServices, "billing"> {
  return {
    apiUrl,
    callAudio: createBrowserCallAudio(),
    mediaAudio: createBrowserMediaAudio(),
    mediaFiles: createBrowserMediaFiles(),
    pushNotifications: createBrowserPushNotifications(apiUrl),
    tokenStore: createBrowserTokenStore(),
    openCallConnection: createWebSocketConnector(apiUrl),
    openSystemSettings: () =>
      alert("A phone opens its settings here. In the preview, use the browser's site settings."),
  };
}
