import { useEffect, useEffectEvent } from "react";
import { AppState, type AppStateStatus } from "react-native";

/** Calls `onEnter` each time the app enters `targetState`. iOS's `inactive` state, as under a system dialog, is neither. */
export function useAppStateChange(targetState: "active" | "background", onEnter: () => void): void {
  const handleChange = useEffectEvent((state: AppStateStatus) => {
    if (state === targetState) {
      onEnter();
    }
  });
  useEffect(() => {
    const subscription = AppState.addEventListener("change", handleChange);
    return () => subscription.remove();
  }, []);
}
