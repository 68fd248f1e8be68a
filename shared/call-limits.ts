export const FREE_CALL_LIMIT_SEC = 10 * 60;
export const PAID_CALL_LIMIT_SEC = 20 * 60;

export function getCallLimitSec(isFreeCall: boolean): number {
  return isFreeCall ? FREE_CALL_LIMIT_SEC : PAID_CALL_LIMIT_SEC;
}
