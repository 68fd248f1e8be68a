import type { PermissionStatus } from "@/lib/services/media-audio";
import type { CallAlertEvent, PushNotifications } from "@/lib/services/push-notifications";
import { callAlertDataSchema } from "@/shared/api/ringing";
import { z } from "zod";

/** Set this key of `localStorage` to "denied" to preview the app with notifications off. */
export const BROWSER_NOTIFICATION_PERMISSION_KEY = "notification-permission";

const POLL_INTERVAL_MS = 1_000;
/** The browser logs every failed request, so a server that is down or refuses `/dev` is polled rarely. */
const FAILURE_POLL_INTERVAL_MS = 15_000;

const pushesSchema = z.array(z.object({ data: callAlertDataSchema }));

async function getPermission(): Promise<PermissionStatus> {
  return localStorage.getItem(BROWSER_NOTIFICATION_PERMISSION_KEY) === "denied" ? "denied" : "granted";
}

async function fetchPushedCallIds(apiUrl: string): Promise<string[]> {
  if (!navigator.onLine) {
    return [];
  }
  const response = await fetch(`${apiUrl}/dev/pushes`);
  return pushesSchema.parse(await response.json()).map((push) => push.data.callId);
}

/** Reports each call that the dev server has pushed. The app asks the server whether it rings for this user. */
function pollPushes(apiUrl: string, listener: (event: CallAlertEvent) => void): () => void {
  let reportedCallIds: string[] = [];
  let isStopped = false;

  async function reportNewPushes(): Promise<void> {
    const callIds = await fetchPushedCallIds(apiUrl).catch(() => null);
    if (isStopped) {
      return;
    }
    const callId = callIds?.find((pushedCallId) => !reportedCallIds.includes(pushedCallId));
    if (callId) {
      listener({ callId, action: "receive" });
    }
    reportedCallIds = callIds ?? reportedCallIds;
    setTimeout(reportNewPushes, callIds ? POLL_INTERVAL_MS : FAILURE_POLL_INTERVAL_MS);
  }

  void reportNewPushes();
  return () => {
    isStopped = true;
  };
}

export function createBrowserPushNotifications(apiUrl: string): PushNotifications {
  const pushToken = `ExponentPushToken[preview-${Date.now()}]`;
  return {
    getPermission,
    requestPermission: getPermission,
    getRegistration: async () => ({ pushToken, platform: "ios" }),
    addAlertListener: (listener) => pollPushes(apiUrl, listener),
    dismissAlerts: async () => {},
    unregisterDevice: async () => {},
  };
}
