import { useEffect, useState } from "react";
import { AppState, Vibration } from "react-native";

import ringtone from "@/assets/sounds/incoming_call.wav";
import { useAppStateChange } from "@/hooks/use-app-state-change";
import { useServices } from "@/hooks/use-services";
import { RING_VIBRATION_MS } from "@/lib/services/push-notifications";

/** Loops the ringtone and vibrates while `isEnabled` and the app is in the foreground. Silent mode only vibrates. */
export function useRingtone(isEnabled: boolean): void {
  const { audioFocus, mediaAudio } = useServices();
  const [isInForeground, setIsInForeground] = useState(AppState.currentState !== "background");
  useAppStateChange("active", () => setIsInForeground(true));
  useAppStateChange("background", () => setIsInForeground(false));

  useEffect(() => {
    if (!isEnabled || !isInForeground) {
      return;
    }
    // This stops any other sound. The ring itself is never interrupted, so it has nothing to stop.
    audioFocus.requestFocus(() => {});
    const player = mediaAudio.createPlayer(ringtone, { isLooping: true, playsInSilentMode: false });
    player.play();
    Vibration.vibrate([0, RING_VIBRATION_MS, RING_VIBRATION_MS], true);
    return () => {
      player.release();
      Vibration.cancel();
    };
  }, [audioFocus, isEnabled, isInForeground, mediaAudio]);
}
