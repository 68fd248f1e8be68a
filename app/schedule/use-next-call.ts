import { useCurrentTime } from "@/hooks/use-current-time";
import { useIsOffline } from "@/hooks/use-is-offline";
import { useLearner } from "@/hooks/use-learner";
import { hasTutorAccess } from "@/shared/api/entitlement";

import { formatNextCall } from "./format-schedule";
import { useSchedule } from "./schedule-queries";
import { useNotificationPermission } from "./use-notification-permission";

export type NextCall = {
  status: "loading" | "unavailable" | "empty" | "paused" | "plan_required" | "notifications_off" | "scheduled";
  /** The time of the next call, such as "Today, 6:30 PM", or a few words in its place. Empty while loading. */
  text: string;
  /** Why the phone will not ring although a call is scheduled. Show it wherever `text` is shown. */
  warning?: string;
};

export function useNextCall(): NextCall {
  const { data: schedule, isError } = useSchedule();
  const { entitlement } = useLearner();
  const permission = useNotificationPermission();
  const isOffline = useIsOffline();
  const now = useCurrentTime();

  if (!schedule) {
    return isOffline || isError ? { status: "unavailable", text: "Not available" } : { status: "loading", text: "" };
  }
  if (schedule.nextCallAt === null) {
    return schedule.slots.length > 0
      ? { status: "paused", text: "Paused" }
      : { status: "empty", text: "Not scheduled" };
  }
  if (!hasTutorAccess(entitlement)) {
    return { status: "plan_required", text: "On hold", warning: "Calls need a plan" };
  }
  const nextCallAt = new Date(schedule.nextCallAt);
  if (isOffline && nextCallAt < now) {
    return { status: "unavailable", text: "Not available" };
  }
  const text = formatNextCall(nextCallAt, now);
  return permission.status === "denied" || permission.status === "undetermined"
    ? { status: "notifications_off", text, warning: "Notifications are off" }
    : { status: "scheduled", text };
}
