import { declineRing, type RingReference } from "@/server/calls/ring-transitions";
import type { Dependencies } from "@/server/dependencies";
import { ApiError } from "@/server/http/api-error";
import { queueRing } from "@/server/schedule/queries";
import { lockUser } from "@/server/users/queries";
import { MINUTE_MS, SECOND_MS } from "@/shared/durations";
import { canSnoozeRing, SNOOZE_DELAY_MINUTES, TEST_RING_DELAY_SEC } from "@/shared/ring-rules";

import { requireRingableUser } from "./require-ringable-user";
import { loadRing } from "./ring-status";

/** Declines the ring and queues another one. Returns its due time. */
export function snoozeRing({ db, clock }: Dependencies<"db" | "clock">, ring: RingReference): Promise<Date> {
  const { userId, callId } = ring;
  return db.transaction(async (transaction) => {
    await lockUser(transaction, userId);
    const { kind } = await loadRing({ db: transaction, clock }, ring);
    if (!canSnoozeRing(kind)) {
      throw new ApiError("invalid_request", `callId=${callId} has kind=${kind}, which cannot be snoozed`);
    }
    const now = clock.now();
    if (!(await declineRing(transaction, now, ring))) {
      throw new ApiError("ring_expired", `No ringing call with callId=${callId}`);
    }
    const dueAt = new Date(now.getTime() + SNOOZE_DELAY_MINUTES * MINUTE_MS);
    await queueRing(transaction, { userId, kind: "snooze", dueAt });
    return dueAt;
  });
}

/** Returns the due time of the queued ring. */
export async function queueTestRing(
  { db, clock, rateLimiter }: Dependencies<"db" | "clock" | "rateLimiter">,
  userId: string,
): Promise<Date> {
  await requireRingableUser({ db, clock }, userId);
  await rateLimiter.consumeQuota("testRingsPerDay", userId);
  const dueAt = new Date(clock.now().getTime() + TEST_RING_DELAY_SEC * SECOND_MS);
  await queueRing(db, { userId, kind: "test", dueAt });
  return dueAt;
}
