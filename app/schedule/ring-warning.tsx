import type { ReactElement } from "react";

import { Banner } from "@/components/banner";
import { useAppNavigation } from "@/hooks/use-app-navigation";
import { useLearner } from "@/hooks/use-learner";
import { useServices } from "@/hooks/use-services";
import { hasTutorAccess } from "@/shared/api/entitlement";

import { useNotificationPermission } from "./use-notification-permission";

/** Says why the phone cannot ring, with the action that fixes it. Renders nothing if it can. */
export function RingWarning({ hasSlots }: { hasSlots: boolean }): ReactElement | null {
  const navigation = useAppNavigation();
  const { openSystemSettings } = useServices();
  const { entitlement, tutor } = useLearner();
  const { status, requestPermission } = useNotificationPermission();

  if (!hasTutorAccess(entitlement)) {
    return (
      <Banner
        tone="warning"
        icon="lock"
        title="Calls need a plan"
        description={`${tutor.name} can’t call until you have one.`}
        action={{ label: "See plans", onPress: () => navigation.navigate("Paywall", {}) }}
      />
    );
  }
  // Before the first slot the learner has not been asked yet.
  if (status === "denied" || (status === "undetermined" && hasSlots)) {
    return (
      <Banner
        tone="warning"
        icon="notifications-off"
        title="Notifications are off"
        description="Turn them on, so your phone can ring for a call."
        action={
          status === "denied"
            ? { label: "Open settings", onPress: openSystemSettings }
            : { label: "Turn on", onPress: requestPermission }
        }
      />
    );
  }
  return null;
}
