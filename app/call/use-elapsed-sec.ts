import { useState } from "react";

import { useInterval } from "@/hooks/use-interval";
import { SECOND_MS } from "@/shared/durations";

import { useCallState } from "./call-context";

const TICK_INTERVAL_MS = 250;

/** The whole seconds on the call's clock. */
export function useElapsedSec(): number {
  const startedAtMs = useCallState((state) => state.startedAtMs);
  const [elapsedSec, setElapsedSec] = useState(0);
  useInterval(TICK_INTERVAL_MS, () => {
    if (startedAtMs !== null) {
      setElapsedSec(Math.floor((Date.now() - startedAtMs) / SECOND_MS));
    }
  });
  return elapsedSec;
}
