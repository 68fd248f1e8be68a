import { usePermissionStatus } from "@/hooks/use-permission-status";
import { useServices } from "@/hooks/use-services";
import type { PermissionStatus } from "@/lib/services/media-audio";

type NotificationPermission = {
  /** Undefined until it has been read. */
  status: PermissionStatus | undefined;
  /** Shows the system's prompt if it can still be shown, and resolves with whether notifications are on. */
  requestPermission(): Promise<boolean>;
};

export function useNotificationPermission(): NotificationPermission {
  const { pushNotifications } = useServices();
  const [status, setStatus] = usePermissionStatus("notifications", pushNotifications.getPermission);

  async function requestPermission(): Promise<boolean> {
    if (status !== "undetermined") {
      return status === "granted";
    }
    const newStatus = await pushNotifications.requestPermission();
    setStatus(newStatus);
    return newStatus === "granted";
  }

  return { status, requestPermission };
}
