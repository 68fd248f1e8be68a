import type { PushDependencies } from "@/server/push/push-delivery";
import { requireRingableUser } from "@/server/ringing/require-ringable-user";
import { sendRingAlerts } from "@/server/ringing/ring-alerts";
import { startRings } from "@/server/ringing/start-rings";
import { lockUser } from "@/server/users/queries";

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
