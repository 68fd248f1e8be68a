import type { Clock } from "@/server/clock";

export type AdjustableClock = Clock & {
  /** Moves the time forward in one step, then runs and awaits the timers that are due, earliest first. */
  advanceTime(durationMs: number): Promise<void>;
};

type Timer = { dueAtMs: number; callback: () => void | Promise<void>; timeout?: ReturnType<typeof setTimeout> };

/** Follows the system time, or stands still at `frozenAt` until it is advanced. */
export function createAdjustableClock(frozenAt?: Date): AdjustableClock {
  const timers = new Set<Timer>();
  let offsetMs = 0;

  const getNowMs = (): number => (frozenAt?.getTime() ?? Date.now()) + offsetMs;

  function removeTimer(timer: Timer): boolean {
    clearTimeout(timer.timeout);
    return timers.delete(timer);
  }

  async function runTimer(timer: Timer): Promise<void> {
    if (removeTimer(timer)) {
      await timer.callback();
    }
  }

  function scheduleTimeout(timer: Timer): void {
    clearTimeout(timer.timeout);
    const remainingMs = timer.dueAtMs - getNowMs();
    if (!frozenAt || remainingMs <= 0) {
      timer.timeout = setTimeout(() => runTimer(timer), Math.max(0, remainingMs));
    }
  }

  return {
    now: () => new Date(getNowMs()),
    setTimer(delayMs, callback) {
      const timer: Timer = { dueAtMs: getNowMs() + delayMs, callback };
      timers.add(timer);
      scheduleTimeout(timer);
      return () => removeTimer(timer);
    },
    async advanceTime(durationMs) {
      offsetMs += durationMs;
      const dueTimers = [...timers].filter((timer) => timer.dueAtMs <= getNowMs());
      for (const timer of dueTimers.sort((first, second) => first.dueAtMs - second.dueAtMs)) {
        await runTimer(timer);
      }
      timers.forEach(scheduleTimeout);
    },
  };
}
