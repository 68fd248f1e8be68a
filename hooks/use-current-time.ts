import { useEffect, useState } from "react";

import { MINUTE_MS } from "@/shared/durations";

import { useAppStateChange } from "./use-app-state-change";

/** The current time, updated every minute and on each foreground. */
export function useCurrentTime(): Date {
  const [now, setNow] = useState(() => new Date());
  useAppStateChange("active", () => setNow(new Date()));
  useEffect(() => {
    const interval = setInterval(() => setNow(new Date()), MINUTE_MS);
    return () => clearInterval(interval);
  }, []);
  return now;
}
