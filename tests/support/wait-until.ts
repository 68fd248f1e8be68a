import { setTimeout as delay } from "node:timers/promises";

const POLL_INTERVAL_MS = 15;
const TIMEOUT_MS = 30_000;

/** Polls `isConditionMet` until it is true. `description` completes the timeout error's message. */
export async function waitUntil(isConditionMet: () => boolean | Promise<boolean>, description: string): Promise<void> {
  const deadlineMs = performance.now() + TIMEOUT_MS;
  while (!(await isConditionMet())) {
    if (performance.now() > deadlineMs) {
      throw new Error(`Exceeded timeoutMs=${TIMEOUT_MS} waiting until ${description}`);
    }
    await delay(POLL_INTERVAL_MS);
  }
}
