import type { PermissionStatus } from "@/lib/services/media-audio";
import type { CallAlertEvent, PushNotifications } from "@/lib/services/push-notifications";

export type FakePushNotifications = PushNotifications & {
  permission: PermissionStatus;
  /** The learner's answer to the prompt while `permission` is undetermined. */
  promptAnswer: PermissionStatus;
  emitEvent(event: CallAlertEvent): void;
};

type FakeOptions = Partial<FakePushNotifications> & { launchEvent?: CallAlertEvent };

export function createFakePushNotifications({ launchEvent, ...overrides }: FakeOptions = {}): FakePushNotifications {
  const listeners = new Set<(event: CallAlertEvent) => void>();
  const pendingEvents = launchEvent ? [launchEvent] : [];
  const pushNotifications: FakePushNotifications = {
    permission: "granted",
    promptAnswer: "granted",
    getPermission: async () => pushNotifications.permission,
    async requestPermission() {
      if (pushNotifications.permission === "undetermined") {
        pushNotifications.permission = pushNotifications.promptAnswer;
      }
      return pushNotifications.permission;
    },
    getRegistration: async () => ({ pushToken: "ExponentPushToken[test]", platform: "ios" }),
    addAlertListener(listener) {
      listeners.add(listener);
      pendingEvents.splice(0).forEach((event) => listener(event));
      return () => listeners.delete(listener);
    },
    dismissAlerts: jest.fn(async () => {}),
    unregisterDevice: jest.fn(async () => {}),
    emitEvent: (event) => listeners.forEach((listener) => listener(event)),
    ...overrides,
  };
  return pushNotifications;
}
