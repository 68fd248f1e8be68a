import type { RingKind } from "./api/ringing";
import { MINUTE_MS, SECOND_MS } from "./durations";

export const RING_TIMEOUT_MS = 45 * SECOND_MS;
/** A ring that is more overdue than this is skipped. */
export const MAX_RING_DELAY_MS = 2 * MINUTE_MS;
export const SNOOZE_DELAY_MINUTES = 10;
/** Leaves time to lock the phone, so that the test covers the notification too. */
export const TEST_RING_DELAY_SEC = 5;

/** A scheduled call can be postponed once. */
export function canSnoozeRing(kind: RingKind): boolean {
  return kind === "slot";
}
