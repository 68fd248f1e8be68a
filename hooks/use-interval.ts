import { useEffect, useEffectEvent } from "react";

/** Calls the latest `onTick` every `intervalMs` while the component is mounted. */
export function useInterval(intervalMs: number, onTick: () => void): void {
  const handleTick = useEffectEvent(onTick);

  useEffect(() => {
    const interval = setInterval(() => handleTick(), intervalMs);
    return () => clearInterval(interval);
  }, [intervalMs]);
}
