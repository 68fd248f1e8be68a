import type { Dependencies } from "@/server/dependencies";
import { ApiError } from "@/server/http/api-error";
import { deleteRateLimitCounters } from "@/server/http/rate-limiter";

import { incrementAttemptCount, deleteMatchingCode, type EmailCode } from "./email-code-queries";

const MAX_ATTEMPTS_PER_CODE = 5;

type RedeemCodeDependencies = Dependencies<"db" | "clock" | "config" | "rateLimiter">;

/** Consumes a correct code, or throws `code_incorrect`, `code_expired`, `code_exhausted` or `limit_reached`. */
export async function redeemCode(
  dependencies: RedeemCodeDependencies,
  emailCode: EmailCode,
  clientAddress: string,
): Promise<void> {
  const { db, rateLimiter } = dependencies;
  const attemptNumber = await incrementAttemptCount(dependencies, emailCode);
  if (attemptNumber === undefined) {
    throw new ApiError("code_expired", "The email has no unused, unexpired code");
  }
  if (attemptNumber > MAX_ATTEMPTS_PER_CODE) {
    throw new ApiError("code_exhausted", `attemptNumber=${attemptNumber} exceeds maxAttempts=${MAX_ATTEMPTS_PER_CODE}`);
  }

  // An attempt counts as wrong before it is compared, so that concurrent guesses cannot exceed the daily limits.
  const emailAndAddress = `${emailCode.email} ${clientAddress}`;
  await rateLimiter.consumeQuota("wrongCodesPerEmailAddressDay", emailAndAddress);
  await rateLimiter.consumeQuota("wrongCodesPerEmailDay", emailCode.email);
  if (!(await deleteMatchingCode(dependencies, emailCode))) {
    const errorCode = attemptNumber === MAX_ATTEMPTS_PER_CODE ? "code_exhausted" : "code_incorrect";
    throw new ApiError(errorCode, `Wrong code at attemptNumber=${attemptNumber}`);
  }
  await rateLimiter.refundQuota("wrongCodesPerEmailDay", emailCode.email);
  await deleteRateLimitCounters(db, emailAndAddress);
}
