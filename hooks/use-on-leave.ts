import { useIsFocused } from "@react-navigation/native";
import { useEffect, useEffectEvent } from "react";

import { useAppStateChange } from "./use-app-state-change";

/** Calls `onLeave` when the component unmounts, its screen loses focus or the app enters the background. */
export function useOnLeave(onLeave: () => void): void {
  const isFocused = useIsFocused();
  const handleLeave = useEffectEvent(onLeave);
  useEffect(() => (isFocused ? () => handleLeave() : undefined), [isFocused]);
  useAppStateChange("background", onLeave);
}
