import { type AiStatus, aiStatusSchema } from "@/dev/ai-status";
import { useEffect, useState } from "react";

const POLL_INTERVAL_MS = 700;

/** Returns undefined while the dev server is starting or stopped. */
function fetchAiStatus(apiUrl: string): Promise<AiStatus | undefined> {
  return fetch(`${apiUrl}/dev/ai`)
    .then(async (response) => aiStatusSchema.parse(await response.json()))
    .catch(() => undefined);
}

/** Polls the dev server while `mediaQuery` matches. */
export function useAiStatus(apiUrl: string, mediaQuery: string): AiStatus | undefined {
  const [status, setStatus] = useState<AiStatus>();

  useEffect(() => {
    let previousStatus: AiStatus | undefined;

    async function refreshStatus(): Promise<void> {
      if (!matchMedia(mediaQuery).matches) {
        return;
      }
      const latestStatus = await fetchAiStatus(apiUrl);
      // A pause in the middle of a line advances the script for a moment, so a new line must last for two polls.
      if (!previousStatus || previousStatus.learnerLine === latestStatus?.learnerLine) {
        setStatus(latestStatus);
      }
      previousStatus = latestStatus;
    }

    void refreshStatus();
    const interval = setInterval(refreshStatus, POLL_INTERVAL_MS);
    return () => clearInterval(interval);
  }, [apiUrl, mediaQuery]);

  return status;
}
