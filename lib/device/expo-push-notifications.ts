import type { PushNotifications } from "@/lib/services/push-notifications";

export function createExpoPushNotifications(): PushNotifications {
  return {};
}
