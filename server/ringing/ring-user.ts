import { findOpenCall } from "@/server/calls/queries";
import { expireOverdueRings } from "@/server/calls/ring-transitions";
import type { Dependencies } from "@/server/dependencies";
import { requireTutorAccess } from "@/server/entitlements/queries";
import { ApiError } from "@/server/http/api-error";
import type { PushDependencies } from "@/server/push/push-delivery";
import { getUser, lockUser, requireLearner } from "@/server/users/queries";

import { sendRingAlerts } from "./ring-alerts";
import { startRings } from "./start-rings";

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

/** Rings the user now, as a due slot does. */
export async function ringUser(dependencies: PushDependencies, userId: string): Promise<void> {
  const { db, clock } = dependencies;
  await requireRingableUser(dependencies, userId);
  const batch = await db.transaction(async (transaction) => {
    await lockUser(transaction, userId);
    return startRings(transaction, clock.now(), [{ userId, kind: "slot" }]);
  });
  await sendRingAlerts(dependencies, batch);
}
