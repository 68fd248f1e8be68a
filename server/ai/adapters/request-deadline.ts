import { AiError } from "@/server/ai/ai-error";

import type { StageConfig } from "./ai-config";

export type RequestDeadline = {
  /** Aborts with the caller's reason, or with an `AiError` at the deadline. */
  signal: AbortSignal;
  getRemainingMs(): number;
  /** Restarts the timeout. A stream calls this whenever it makes progress. */
  extend(): void;
  /** Stops the timeout and cancels whatever is still in flight, such as a stream that the caller left. */
  release(): void;
};

export function startRequestDeadline({ stage, timeoutMs }: StageConfig, callerSignal?: AbortSignal): RequestDeadline {
  const controller = new AbortController();
  const timeout = setTimeout(() => {
    controller.abort(new AiError(stage, `The service exceeded timeoutMs=${timeoutMs}`, { isRetryable: true }));
  }, timeoutMs);
  let startedAtMs = performance.now();

  return {
    signal: callerSignal ? AbortSignal.any([callerSignal, controller.signal]) : controller.signal,
    getRemainingMs: () => startedAtMs + timeoutMs - performance.now(),
    extend() {
      startedAtMs = performance.now();
      timeout.refresh();
    },
    release() {
      clearTimeout(timeout);
      controller.abort();
    },
  };
}
