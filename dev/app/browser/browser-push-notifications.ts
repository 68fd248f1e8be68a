import type { PushNotifications } from "@/lib/services/push-notifications";

export function createBrowserPushNotifications(_apiUrl: string): PushNotifications {
  return {};
}
