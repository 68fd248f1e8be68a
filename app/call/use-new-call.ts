import { useEffect, useState } from "react";
import { useSharedValue } from "react-native-reanimated";

import { useAppStateChange } from "@/hooks/use-app-state-change";
import { useLearner } from "@/hooks/use-learner";
import { useServices } from "@/hooks/use-services";
import { useStoredValue } from "@/hooks/use-stored-value";

import { PENDING_CALL_END } from "./call-end-request";
import { type CallController, createCallController } from "./controller/call-controller";

/** Places a call, or accepts the ring `ringingCallId`, on mount. Unmounting hangs up. */
export function useNewCall(ringingCallId: string | undefined): CallController {
  const services = useServices();
  const { goal } = useLearner();
  const [, savePendingCallEnd] = useStoredValue(PENDING_CALL_END);
  const microphoneLevel = useSharedValue(0);
  const tutorLoudness = useSharedValue(0);
  // A later change of `ringingCallId` must not restart the call.
  const [initialRequest] = useState({ ringingCallId });
  const [controller] = useState(() =>
    createCallController({
      ...services,
      microphoneLevel,
      tutorLoudness,
      goalPoints: goal.points,
      savePendingCallEnd,
    }),
  );

  useEffect(() => {
    controller.startCall(initialRequest);
    return () => controller.store.dispatch({ type: "hung_up" });
  }, [controller, initialRequest]);
  useAppStateChange("background", () => controller.store.dispatch({ type: "app_state_changed", isInBackground: true }));
  useAppStateChange("active", () => controller.store.dispatch({ type: "app_state_changed", isInBackground: false }));
  return controller;
}
