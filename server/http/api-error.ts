import type { ErrorCode, LimitName, ReachedLimit } from "@/shared/api/errors";
import { SECOND_MS } from "@/shared/durations";

/** A failure that the client can act on. The app maps `code` to the learner's words. */
export class ApiError extends Error {
  readonly code: ErrorCode;
  readonly limit: ReachedLimit | undefined;

  constructor(code: ErrorCode, message: string, options: { limit?: ReachedLimit; cause?: unknown } = {}) {
    super(message, { cause: options.cause });
    this.code = code;
    this.limit = options.limit;
  }
}

export function createLimitError(name: LimitName, retryAfterMs: number): ApiError {
  const retryAfterSec = Math.ceil(retryAfterMs / SECOND_MS);
  return new ApiError("limit_reached", `limit=${name} reached, retryAfterSec=${retryAfterSec}`, {
    limit: { name, retryAfterSec },
  });
}
