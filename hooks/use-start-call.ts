import { hasTutorAccess } from "@/shared/api/entitlement";

import { useAppNavigation } from "./use-app-navigation";
import { useIsOffline } from "./use-is-offline";
import { useLearner } from "./use-learner";
import { useMicrophonePermission } from "./use-microphone-permission";
import { useToast } from "./use-toast";

type StartCall = {
  isCallDisabled: boolean;
  /** Opens the call, or the paywall if the learner has no access. Without microphone access it shows a toast. */
  startCall(): Promise<void>;
};

export function useStartCall(): StartCall {
  const navigation = useAppNavigation();
  const showToast = useToast();
  const isOffline = useIsOffline();
  const { entitlement } = useLearner();
  const { requestPermission } = useMicrophonePermission();

  async function startCall(): Promise<void> {
    if (!hasTutorAccess(entitlement)) {
      navigation.navigate("Paywall", { nextAction: "call" });
    } else if (await requestPermission()) {
      navigation.navigate("Call", {});
    } else {
      showToast("Turn on the microphone in Settings.");
    }
  }

  return { isCallDisabled: isOffline, startCall };
}
