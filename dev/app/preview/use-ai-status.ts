import { type AiStatus, aiStatusSchema } from "@/dev/ai-status";
import { useEffect, useState } from "react";

const POLL_INTERVAL_MS = 1_000;

/** Polls the dev server while `mediaQuery` matches. Returns undefined while the server does not answer. */
export function useAiStatus(apiUrl: string, mediaQuery: string): AiStatus | undefined {
  const [status, setStatus] = useState<AiStatus>();

  useEffect(() => {
    function refreshStatus(): void {
      if (matchMedia(mediaQuery).matches) {
        fetch(`${apiUrl}/dev/ai`)
          .then(async (response) => aiStatusSchema.parse(await response.json()))
          .then(setStatus, () => setStatus(undefined));
      }
    }
    refreshStatus();
    const interval = setInterval(refreshStatus, POLL_INTERVAL_MS);
    return () => clearInterval(interval);
  }, [apiUrl, mediaQuery]);

  return status;
}
