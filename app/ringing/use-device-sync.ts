import { useMutation } from "@tanstack/react-query";
import { useEffect } from "react";

import { SCHEDULE_QUERY_KEY } from "@/app/schedule/schedule-queries";
import { useNotificationPermission } from "@/app/schedule/use-notification-permission";
import { ACCOUNT_QUERY_KEY } from "@/hooks/account-queries";
import { useAppStateChange } from "@/hooks/use-app-state-change";
import { useIsOffline } from "@/hooks/use-is-offline";
import { useLearner } from "@/hooks/use-learner";
import { useServices } from "@/hooks/use-services";
import { useSessionState } from "@/hooks/use-session-state";
import { getDeviceTimezone } from "@/lib/format";
import type { AccountUpdate } from "@/shared/api/account";

/** Runs `sendUpdate` at launch, after a sign-in or a reconnection, and on each foreground, which also retries a failure. */
function useRecurringUpdate(sendUpdate: () => Promise<void>, isEnabled = true): void {
  const { token } = useSessionState();
  const canSend = !useIsOffline() && isEnabled;
  const { mutate } = useMutation({ mutationFn: sendUpdate });
  useEffect(() => {
    if (canSend) {
      mutate();
    }
  }, [canSend, mutate, token]);
  useAppStateChange("active", () => canSend && mutate());
}

/** Tells the server when and where to ring: this phone's time zone and its push token. */
export function useDeviceSync(): void {
  const { api, pushNotifications, queryClient } = useServices();
  const { user } = useLearner();
  const permission = useNotificationPermission();

  async function sendTimezone(): Promise<void> {
    const timezone = getDeviceTimezone();
    await api.sendRequest("PATCH", "/me", { body: { timezone } satisfies AccountUpdate });
    if (timezone !== user.timezone) {
      void queryClient.invalidateQueries({ queryKey: ACCOUNT_QUERY_KEY });
      void queryClient.invalidateQueries({ queryKey: SCHEDULE_QUERY_KEY });
    }
  }

  async function sendPushToken(): Promise<void> {
    await api.sendRequest("PUT", "/push-token", { body: await pushNotifications.getRegistration() });
  }

  useRecurringUpdate(sendTimezone);
  useRecurringUpdate(sendPushToken, permission.status === "granted");
}
