import type { Dependencies } from "@/server/dependencies";
import { HEARTBEAT_INTERVAL_MS } from "@/shared/call-protocol";

import { type CallLease, LeaseLostError } from "./storage/call-lease";

/** Without heartbeats the lease is still checked this often, so that a silent socket learns that its call ended. */
const LEASE_CHECK_INTERVAL_MS = 1.5 * HEARTBEAT_INTERVAL_MS;

export type CallHeartbeat = {
  /** Aborts when the call has been ended elsewhere, or has moved to another socket. */
  leaseLostSignal: AbortSignal;
  /** Every frame counts as a heartbeat, so that a client cannot keep its duration at 0 by sending none. */
  recordActivity(): void;
  /** Never rejects. */
  storeHeartbeat(): Promise<void>;
  cancelTimer(): void;
};

/** Keeps `lastHeartbeatAt` current. The minute tick reads it to find abandoned calls. */
export function startCallHeartbeat(
  { clock, logger }: Dependencies<"clock" | "logger">,
  lease: CallLease,
): CallHeartbeat {
  const leaseLostController = new AbortController();
  // The age of a heartbeat is measured in monotonic time, so that a step of the clock does not abandon a live call.
  let receivedAtMs = performance.now();
  let cancelTimer = clock.setTimer(LEASE_CHECK_INTERVAL_MS, storeHeartbeat);

  async function storeHeartbeat(): Promise<void> {
    cancelTimer();
    cancelTimer = clock.setTimer(LEASE_CHECK_INTERVAL_MS, storeHeartbeat);
    const ageMs = Math.floor(performance.now() - receivedAtMs);
    try {
      await lease.updateCall({ lastHeartbeatAt: new Date(clock.now().getTime() - ageMs) });
    } catch (error) {
      if (error instanceof LeaseLostError) {
        leaseLostController.abort();
      } else {
        logger.warn({ error }, "heartbeat not stored");
      }
    }
  }

  return {
    leaseLostSignal: leaseLostController.signal,
    recordActivity() {
      receivedAtMs = performance.now();
    },
    storeHeartbeat,
    cancelTimer: () => cancelTimer(),
  };
}
