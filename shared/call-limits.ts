import { SECONDS_PER_MINUTE } from "./durations";

export const FREE_CALL_LIMIT_SEC = 10 * SECONDS_PER_MINUTE;
export const PAID_CALL_LIMIT_SEC = 20 * SECONDS_PER_MINUTE;

export function getCallLimitSec(isFreeCall: boolean): number {
  return isFreeCall ? FREE_CALL_LIMIT_SEC : PAID_CALL_LIMIT_SEC;
}
