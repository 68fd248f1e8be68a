import * as Notifications from "expo-notifications";
import { Platform } from "react-native";

import type { PermissionStatus } from "@/lib/services/media-audio";
import { type CallAlertEvent, type PushNotifications, RING_VIBRATION_MS } from "@/lib/services/push-notifications";
import { callAlertDataSchema } from "@/shared/api/ringing";
import { MISSED_CALL_CHANNEL_ID, RING_CATEGORY_ID, RING_CHANNEL_ID } from "@/shared/call-alerts";
import { RING_TIMEOUT_MS } from "@/shared/ring-rules";

/** Bundled by app.config.ts. */
const ANDROID_RING_SOUND = "incoming_call_long.wav";

type AlertListener = (event: CallAlertEvent) => void;

async function createAndroidChannels(): Promise<void> {
  await Notifications.setNotificationChannelAsync(RING_CHANNEL_ID, {
    name: "Incoming calls",
    importance: Notifications.AndroidImportance.MAX,
    sound: ANDROID_RING_SOUND,
    audioAttributes: {
      usage: Notifications.AndroidAudioUsage.NOTIFICATION_RINGTONE,
      contentType: Notifications.AndroidAudioContentType.SONIFICATION,
    },
    enableVibrate: true,
    // A channel plays its pattern once, so the pattern spans the whole ring.
    vibrationPattern: Array.from({ length: RING_TIMEOUT_MS / RING_VIBRATION_MS }, () => RING_VIBRATION_MS),
    lockscreenVisibility: Notifications.AndroidNotificationVisibility.PUBLIC,
  });
  await Notifications.setNotificationChannelAsync(MISSED_CALL_CHANNEL_ID, {
    name: "Missed calls",
    importance: Notifications.AndroidImportance.LOW,
  });
}

async function createIosCategory(): Promise<void> {
  await Notifications.setNotificationCategoryAsync(RING_CATEGORY_ID, [
    { identifier: "accept", buttonTitle: "Accept", options: { opensAppToForeground: true } },
    { identifier: "decline", buttonTitle: "Decline", options: { opensAppToForeground: false, isDestructive: true } },
  ]);
}

/** Android shows its permission prompt, and issues a usable token, only after a channel exists. */
function registerAlertTypes(): Promise<void> {
  return Platform.OS === "ios" ? createIosCategory() : createAndroidChannels();
}

/** Android reports `denied` before the first prompt, so `canAskAgain` decides whether one can be shown. */
function convertPermission({
  status,
  granted,
  canAskAgain,
}: Notifications.NotificationPermissionsStatus): PermissionStatus {
  if (status === "granted") {
    return "granted";
  }
  return canAskAgain && !granted ? "undetermined" : "denied";
}

/** Android lets the learner turn off one channel while the app keeps its permission. */
async function isRingChannelBlocked(): Promise<boolean> {
  const channel = Platform.OS === "android" ? await Notifications.getNotificationChannelAsync(RING_CHANNEL_ID) : null;
  return channel?.importance === Notifications.AndroidImportance.NONE;
}

async function getPermission(): Promise<PermissionStatus> {
  return (await isRingChannelBlocked()) ? "denied" : convertPermission(await Notifications.getPermissionsAsync());
}

function reportAlert(
  listener: AlertListener,
  notification: Notifications.Notification,
  action: CallAlertEvent["action"],
): void {
  const data = callAlertDataSchema.safeParse(notification.request.content.data).data;
  if (data) {
    listener({ callId: data.callId, action });
  }
}

function addAlertListener(listener: AlertListener): () => void {
  function handleResponse({ notification, actionIdentifier }: Notifications.NotificationResponse): void {
    // Otherwise the next listener would take this response for the one that launched the app.
    Notifications.clearLastNotificationResponse();
    const isButton = actionIdentifier === "accept" || actionIdentifier === "decline";
    reportAlert(listener, notification, isButton ? actionIdentifier : "open");
  }

  const subscriptions = [
    Notifications.addNotificationReceivedListener((notification) => reportAlert(listener, notification, "receive")),
    Notifications.addNotificationResponseReceivedListener(handleResponse),
  ];
  const launchResponse = Notifications.getLastNotificationResponse();
  if (launchResponse) {
    handleResponse(launchResponse);
  }
  return () => subscriptions.forEach((subscription) => subscription.remove());
}

export function createExpoPushNotifications(): PushNotifications {
  // In the foreground the app's own screen rings instead of the system's alert.
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: false,
      shouldShowList: false,
      shouldPlaySound: false,
      shouldSetBadge: false,
    }),
  });

  return {
    getPermission,
    async requestPermission() {
      await registerAlertTypes();
      return convertPermission(await Notifications.requestPermissionsAsync());
    },
    async getRegistration() {
      await registerAlertTypes();
      const { data: pushToken } = await Notifications.getExpoPushTokenAsync();
      return { pushToken, platform: Platform.OS === "ios" ? "ios" : "android" };
    },
    addAlertListener,
    dismissAlerts: () => Notifications.dismissAllNotificationsAsync(),
    async unregisterDevice() {
      // Unregistering rejects in a build without push credentials, which has no token to remove.
      await Promise.allSettled([
        Notifications.unregisterForNotificationsAsync(),
        Notifications.dismissAllNotificationsAsync(),
      ]);
    },
  };
}
