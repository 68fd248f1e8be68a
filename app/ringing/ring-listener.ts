import { type NavigationContainerRef, useNavigation } from "@react-navigation/native";
import { useEffect, useEffectEvent, useRef } from "react";

import { SLOTS_QUERY_KEY } from "@/app/schedule/schedule-queries";
import { useServices } from "@/hooks/use-services";
import type { StackParams } from "@/lib/routes";
import type { CallAlertEvent } from "@/lib/services/push-notifications";

import { useDeclineRing, useRingingStatus } from "./ring-queries";
import { useDeviceSync } from "./use-device-sync";

/** Opens the incoming call screen. It is mounted beside the navigator, so its `navigation` is the container's. */
export function RingListener(): null {
  const navigation = useNavigation<NavigationContainerRef<StackParams>>();
  const { pushNotifications, queryClient } = useServices();
  const { data: status, refetch: refetchStatus } = useRingingStatus();
  const { mutate: declineRing } = useDeclineRing();
  const handledCallIdRef = useRef<string>(null);
  const ringingCallId = status?.call?.id;
  const nextCallAt = status?.nextCallAt;
  useDeviceSync();

  const handleAlert = useEffectEvent(({ callId, action }: CallAlertEvent) => {
    if (action === "receive") {
      // A push can be late or doubled, so the server's response decides.
      void refetchStatus();
      return;
    }
    handledCallIdRef.current = callId;
    if (action === "decline") {
      declineRing(callId);
    } else if (navigation.getCurrentRoute()?.name !== "Call") {
      navigation.navigate("IncomingCall", { callId, shouldAccept: action === "accept" });
    }
  });

  useEffect(() => pushNotifications.addAlertListener(handleAlert), [pushNotifications]);

  useEffect(() => {
    if (ringingCallId && ringingCallId !== handledCallIdRef.current) {
      handleAlert({ callId: ringingCallId, action: "open" });
    }
  }, [ringingCallId]);

  useEffect(() => {
    if (nextCallAt !== undefined) {
      void queryClient.invalidateQueries({ queryKey: SLOTS_QUERY_KEY });
    }
  }, [nextCallAt, queryClient]);

  return null;
}
