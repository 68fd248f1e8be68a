import { EventEmitter, once } from "node:events";

/** A condition variable: one function changes state and notifies, and another waits for a predicate on that state. */
type Condition = {
  notifyWaiters(): void;
  /** Rejects when `signal` aborts. */
  waitUntil(isMet: () => boolean, signal: AbortSignal): Promise<void>;
};

export function createCondition(): Condition {
  const emitter = new EventEmitter();

  return {
    notifyWaiters: () => emitter.emit("change"),
    async waitUntil(isMet, signal) {
      while (!isMet()) {
        await once(emitter, "change", { signal });
      }
      signal.throwIfAborted();
    },
  };
}
