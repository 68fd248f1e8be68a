import { deleteCodesOfEmail } from "@/server/auth/email-code-queries";
import { revokeUserTokens } from "@/server/auth/tokens";
import { endOpenCall } from "@/server/call-session/end-call";
import type { Dependencies } from "@/server/dependencies";
import { unbindStoreSubscriptions } from "@/server/entitlements/queries";
import { deleteRateLimitCounters } from "@/server/http/rate-limiter";
import { lockUser, updateUser } from "@/server/users/queries";

import { enqueuePurge } from "./purge-user";

/** Revokes the user's tokens and releases their email and subscriptions. `PURGE_USER_JOB` deletes the data. */
export function deleteAccount({ db, clock }: Dependencies<"db" | "clock">, userId: string): Promise<void> {
  return db.transaction(async (transaction) => {
    const { authSubject: email } = await lockUser(transaction, userId);
    await endOpenCall({ db: transaction, clock }, userId);
    // The push token cascades from its session, so this also stops rings.
    await revokeUserTokens(transaction, userId);
    await unbindStoreSubscriptions(transaction, userId);
    if (email !== null) {
      await deleteCodesOfEmail(transaction, email);
      await deleteRateLimitCounters(transaction, email);
    }
    await updateUser(transaction, userId, { authSubject: null, deletedAt: clock.now() });
    await enqueuePurge(transaction, userId);
  });
}
