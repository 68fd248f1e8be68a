import type { PushNotifications } from "@/lib/services/push-notifications";

export type FakePushNotifications = PushNotifications;

export function createFakePushNotifications(): FakePushNotifications {
  return {};
}
