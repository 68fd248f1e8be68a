import { useEffect, useState } from "react";

import { SECOND_MS } from "@/shared/durations";

import { useCallState } from "./call-context";

const TICK_INTERVAL_MS = 250;

/** The whole seconds on the call's clock. */
export function useElapsedSec(): number {
  const startedAtMs = useCallState((state) => state.startedAtMs);
  const [elapsedSec, setElapsedSec] = useState(0);
  useEffect(() => {
    if (startedAtMs === null) {
      return undefined;
    }
    const interval = setInterval(
      () => setElapsedSec(Math.floor((Date.now() - startedAtMs) / SECOND_MS)),
      TICK_INTERVAL_MS,
    );
    return () => clearInterval(interval);
  }, [startedAtMs]);
  return elapsedSec;
}
