export type CancelTimer = () => void;

/** The server's source of time. Every stored timestamp and every product deadline uses it. */
export type Clock = {
  now(): Date;
  /** `callback` must handle its own errors. A clock that is advanced manually awaits its result. */
  setTimer(delayMs: number, callback: () => void | Promise<void>): CancelTimer;
};

export function createSystemClock(): Clock {
  return {
    now: () => new Date(),
    setTimer(delayMs, callback) {
      const timeout = setTimeout(callback, delayMs);
      return () => clearTimeout(timeout);
    },
  };
}
