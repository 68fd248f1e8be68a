import { setTimeout as delay } from "node:timers/promises";
import pRetry from "p-retry";

import { AiError, type AiStage } from "@/server/ai/ai-error";
import type { Logger } from "@/server/logger";

import type { RequestDeadline } from "./request-deadline";

const MAX_RETRIES = 2;
const MIN_BACKOFF_MS = 100;

export type RequestScope = { stage: AiStage; deadline: RequestDeadline; logger: Logger };

/** Returns what an adapter throws for `error`: the reason of the abort, or else an `AiError`. */
export function convertRequestError({ stage, deadline }: RequestScope, error: unknown): unknown {
  if (deadline.signal.aborted) {
    return deadline.signal.reason;
  }
  if (error instanceof AiError) {
    return error;
  }
  return new AiError(stage, "The connection to the service failed", { isRetryable: true, cause: error });
}

/** Runs `attemptRequest`, and again after a retryable failure, unless `Retry-After` ends after the deadline. */
export async function retryRequest<Result>(
  scope: RequestScope,
  attemptRequest: () => Promise<Result>,
): Promise<Result> {
  const { stage, deadline, logger } = scope;
  const throwConvertedError = (error: unknown): never => {
    throw convertRequestError(scope, error);
  };

  return pRetry(() => attemptRequest().catch(throwConvertedError), {
    retries: MAX_RETRIES,
    minTimeout: MIN_BACKOFF_MS,
    randomize: true,
    signal: deadline.signal,
    async shouldRetry({ error, attemptNumber }) {
      if (!(error instanceof AiError) || !error.isRetryable || error.retryAfterMs >= deadline.getRemainingMs()) {
        return false;
      }
      logger.warn({ error, stage, attemptNumber }, "AI request will be retried");
      await delay(error.retryAfterMs, undefined, { signal: deadline.signal });
      return true;
    },
  }).catch(throwConvertedError);
}
