import * as Notifications from "expo-notifications";
import { Platform } from "react-native";

import { createExpoPushNotifications } from "@/lib/device/expo-push-notifications";
import { CALL_ID } from "@/tests/app/support/build-call";

jest.mock("expo-notifications", () => ({
  AndroidImportance: { MAX: "max", LOW: "low", NONE: "none" },
  AndroidAudioUsage: { NOTIFICATION_RINGTONE: "ringtone" },
  AndroidAudioContentType: { SONIFICATION: "sonification" },
  AndroidNotificationVisibility: { PUBLIC: "public" },
  addNotificationReceivedListener: jest.fn(() => ({ remove: jest.fn() })),
  addNotificationResponseReceivedListener: jest.fn(() => ({ remove: jest.fn() })),
  clearLastNotificationResponse: jest.fn(),
  dismissAllNotificationsAsync: jest.fn(),
  getExpoPushTokenAsync: jest.fn(async () => ({ data: "ExponentPushToken[phone]" })),
  getLastNotificationResponse: jest.fn(),
  getNotificationChannelAsync: jest.fn(),
  getPermissionsAsync: jest.fn(async () => ({ status: "granted" })),
  setNotificationCategoryAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
  unregisterForNotificationsAsync: jest.fn(),
}));

const expo = jest.mocked(Notifications);

function buildNotification(data: object = { callId: CALL_ID }): Notifications.Notification {
  return { request: { content: { data } } } as Notifications.Notification;
}

function addListener(): jest.Mock {
  const listener = jest.fn();
  createExpoPushNotifications().addAlertListener(listener);
  return listener;
}

describe("registration", () => {
  it("returns the token with the platform", async () => {
    const registration = await createExpoPushNotifications().getRegistration();

    expect(registration).toEqual({ pushToken: "ExponentPushToken[phone]", platform: Platform.OS });
  });

  if (Platform.OS === "android") {
    it("creates a channel that rings, before it asks for the token", async () => {
      expo.getExpoPushTokenAsync.mockRejectedValueOnce(new Error("No project id"));

      await expect(createExpoPushNotifications().getRegistration()).rejects.toThrow();

      expect(expo.setNotificationChannelAsync.mock.calls).toMatchObject([
        [
          "incoming_calls_v1",
          {
            importance: "max",
            sound: "incoming_call_long.wav",
            audioAttributes: { usage: "ringtone" },
            lockscreenVisibility: "public",
          },
        ],
        ["missed_calls_v1", { importance: "low" }],
      ]);
    });
  } else {
    it("creates a category with Accept and Decline", async () => {
      await createExpoPushNotifications().getRegistration();

      expect(expo.setNotificationCategoryAsync.mock.lastCall).toMatchObject([
        "incoming_call",
        [
          { buttonTitle: "Accept", options: { opensAppToForeground: true } },
          { buttonTitle: "Decline", options: { opensAppToForeground: false } },
        ],
      ]);
    });
  }

  it("can be removed in a build without push credentials", async () => {
    expo.unregisterForNotificationsAsync.mockRejectedValueOnce(new Error("Firebase is not initialized"));

    await expect(createExpoPushNotifications().unregisterDevice()).resolves.toBeUndefined();
  });
});

describe("permission", () => {
  it.each([
    ["granted", { status: "granted", granted: true, canAskAgain: true }],
    ["undetermined", { status: "undetermined", granted: false, canAskAgain: true }],
    ["undetermined", { status: "denied", granted: false, canAskAgain: true }],
    ["denied", { status: "denied", granted: false, canAskAgain: false }],
    ["denied", { status: "denied", granted: true, canAskAgain: true }],
  ])("is %s for %j", async (expectedStatus, response) => {
    expo.getPermissionsAsync.mockResolvedValueOnce(response as Notifications.NotificationPermissionsStatus);

    expect(await createExpoPushNotifications().getPermission()).toBe(expectedStatus);
  });

  if (Platform.OS === "android") {
    it("is denied while the ring channel is turned off", async () => {
      const channel = { importance: Notifications.AndroidImportance.NONE };
      expo.getNotificationChannelAsync.mockResolvedValueOnce(channel as Notifications.NotificationChannel);

      expect(await createExpoPushNotifications().getPermission()).toBe("denied");
    });
  }
});

describe("alerts", () => {
  it("are silent and hidden in the foreground", async () => {
    createExpoPushNotifications();

    const behavior = await expo.setNotificationHandler.mock.lastCall?.[0]?.handleNotification(buildNotification());

    expect(behavior).toMatchObject({ shouldShowBanner: false, shouldPlaySound: false });
  });

  it("are reported when they arrive", () => {
    const listener = addListener();

    expo.addNotificationReceivedListener.mock.lastCall?.[0](buildNotification());

    expect(listener).toHaveBeenCalledWith({ callId: CALL_ID, action: "receive" });
  });

  it("are ignored without a call id", () => {
    const listener = addListener();

    expo.addNotificationReceivedListener.mock.lastCall?.[0](buildNotification({}));

    expect(listener).not.toHaveBeenCalled();
  });

  it.each([
    ["accept", "accept"],
    ["decline", "decline"],
    ["expo.modules.notifications.actions.DEFAULT", "open"],
  ])("report the response %s as %s", (actionIdentifier, action) => {
    const listener = addListener();

    expo.addNotificationResponseReceivedListener.mock.lastCall?.[0]({
      actionIdentifier,
      notification: buildNotification(),
    });

    expect(listener).toHaveBeenCalledWith({ callId: CALL_ID, action });
  });

  it("report the response that launched the app, and clear it", () => {
    expo.getLastNotificationResponse.mockReturnValueOnce({
      actionIdentifier: "accept",
      notification: buildNotification(),
    });

    const listener = addListener();

    expect(listener).toHaveBeenCalledWith({ callId: CALL_ID, action: "accept" });
    expect(expo.clearLastNotificationResponse).toHaveBeenCalled();
  });
});
