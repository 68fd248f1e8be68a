import { useIsFocused } from "@react-navigation/native";
import { type ReactElement, useEffect, useEffectEvent } from "react";

import { EmptyState } from "@/components/empty-state";
import { IconTile } from "@/components/icon-tile";
import { useAnnouncement } from "@/hooks/use-announcement";
import { useAppNavigation } from "@/hooks/use-app-navigation";
import { useLearner } from "@/hooks/use-learner";
import { useMicrophonePermission } from "@/hooks/use-microphone-permission";
import { playHaptic } from "@/lib/haptics";
import type { StackParams } from "@/lib/routes";

const CONFIRMATION_DURATION_MS = 2_000;

/** Confirms the plan briefly, then continues what the learner was doing. */
export function PlanConfirmation({ nextAction }: StackParams["Paywall"]): ReactElement {
  const navigation = useAppNavigation();
  const isFocused = useIsFocused();
  const { entitlement, tutor } = useLearner();
  const { requestPermission } = useMicrophonePermission();
  const planStatus = entitlement.inTrial ? "Your free trial has started." : `Your ${entitlement.plan} plan is active.`;
  const description = nextAction === "call" ? `${planStatus}\nCalling ${tutor.name}…` : planStatus;
  useAnnouncement(description);

  const runNextAction = useEffectEvent(async () => {
    if (nextAction === "call" && (await requestPermission())) {
      navigation.replace("Call", {});
    } else {
      navigation.goBack();
    }
  });
  useEffect(() => {
    if (!isFocused) {
      return undefined;
    }
    playHaptic("success");
    const timeout = setTimeout(() => runNextAction(), CONFIRMATION_DURATION_MS);
    return () => clearTimeout(timeout);
  }, [isFocused]);

  return (
    <EmptyState
      art={<IconTile icon="check" tone="success" size={64} />}
      title="You’re all set"
      description={description}
    />
  );
}
