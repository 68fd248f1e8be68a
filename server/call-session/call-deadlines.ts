import type { CancelTimer, Clock } from "@/server/clock";
import { getCallLimitSec } from "@/shared/call-limits";
import { MINUTE_MS, SECOND_MS } from "@/shared/durations";

import type { CallSocket } from "./socket/call-socket";
import type { CallLease } from "./storage/call-lease";

const WARNING_LEAD_MS = 2 * MINUTE_MS;
const GOODBYE_LEAD_MS = 10 * SECOND_MS;

/** Measures the call from `connectedAt`. Neither a pause nor a reconnection stops it. */
export type CallDeadlines = {
  goodbyeSignal: AbortSignal;
  limitSignal: AbortSignal;
  getElapsedMs(): number;
  /** Does nothing if the clock has started. */
  startClock(): Promise<void>;
  cancelTimers(): void;
};

export function createCallDeadlines(clock: Clock, lease: CallLease, socket: CallSocket): CallDeadlines {
  const limitMs = getCallLimitSec(lease.call.isFreeCall) * SECOND_MS;
  const goodbyeController = new AbortController();
  const limitController = new AbortController();
  let connectedAt = lease.call.connectedAt;
  let timers = connectedAt ? scheduleTimers() : [];

  function getElapsedMs(): number {
    return connectedAt ? clock.now().getTime() - connectedAt.getTime() : 0;
  }

  function sendWarning(): void {
    // The app's timer must agree with the warning.
    socket.sendEvent({ type: "heartbeat", elapsedMs: getElapsedMs() });
    socket.sendEvent({ type: "warning" });
  }

  function setTimerAt(elapsedMs: number, callback: () => void): CancelTimer {
    return clock.setTimer(Math.max(0, elapsedMs - getElapsedMs()), callback);
  }

  function scheduleTimers(): CancelTimer[] {
    return [
      setTimerAt(limitMs - WARNING_LEAD_MS, sendWarning),
      setTimerAt(limitMs - GOODBYE_LEAD_MS, () => goodbyeController.abort()),
      setTimerAt(limitMs, () => limitController.abort()),
    ];
  }

  return {
    goodbyeSignal: goodbyeController.signal,
    limitSignal: limitController.signal,
    getElapsedMs,
    async startClock() {
      if (connectedAt === null) {
        connectedAt = clock.now();
        timers = scheduleTimers();
        await lease.updateCall({ connectedAt });
      }
    },
    cancelTimers: () => timers.forEach((cancelTimer) => cancelTimer()),
  };
}
