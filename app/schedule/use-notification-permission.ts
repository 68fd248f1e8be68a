import { useQuery } from "@tanstack/react-query";

import { useServices } from "@/hooks/use-services";
import type { PermissionStatus } from "@/lib/services/media-audio";

const QUERY_KEY = ["notification-permission"];

type NotificationPermission = {
  /** Undefined until it has been read. */
  status: PermissionStatus | undefined;
  /** Shows the system's prompt if it can still be shown, and resolves with whether notifications are on. */
  requestPermission(): Promise<boolean>;
};

/** The status is read again on each foreground, so a change in the system settings applies at once. */
export function useNotificationPermission(): NotificationPermission {
  const { pushNotifications, queryClient } = useServices();
  const { data: status } = useQuery({
    queryKey: QUERY_KEY,
    queryFn: () => pushNotifications.getPermission(),
    networkMode: "always",
    staleTime: 0,
  });

  async function requestPermission(): Promise<boolean> {
    if (status !== "undetermined") {
      return status === "granted";
    }
    const newStatus = await pushNotifications.requestPermission();
    queryClient.setQueryData(QUERY_KEY, newStatus);
    return newStatus === "granted";
  }

  return { status, requestPermission };
}
