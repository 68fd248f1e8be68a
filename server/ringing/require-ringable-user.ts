import { findOpenCall } from "@/server/calls/queries";
import { expireOverdueRings } from "@/server/calls/ring-transitions";
import type { Dependencies } from "@/server/dependencies";
import { requireTutorAccess } from "@/server/entitlements/queries";
import { ApiError } from "@/server/http/api-error";
import { getUser, requireLearner } from "@/server/users/queries";

/** Throws the reason for which `startRings` would skip the user. */
export async function requireRingableUser({ db, clock }: Dependencies<"db" | "clock">, userId: string): Promise<void> {
  requireLearner(await getUser(db, userId));
  await requireTutorAccess({ db, clock }, userId);
  await expireOverdueRings(db, clock.now(), userId);
  const openCall = await findOpenCall(db, userId);
  if (openCall) {
    throw new ApiError("call_in_progress", `callId=${openCall.id} is in state=${openCall.state}`);
  }
}
