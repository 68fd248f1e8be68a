import { useState } from "react";

import { MINUTE_MS } from "@/shared/durations";

import { useAppStateChange } from "./use-app-state-change";
import { useInterval } from "./use-interval";

/** The current time, updated every minute and on each foreground. */
export function useCurrentTime(): Date {
  const [now, setNow] = useState(() => new Date());
  useAppStateChange("active", () => setNow(new Date()));
  useInterval(MINUTE_MS, () => setNow(new Date()));
  return now;
}
