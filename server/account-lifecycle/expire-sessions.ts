import { deleteExpiredTokens } from "@/server/auth/tokens";
import type { Dependencies } from "@/server/dependencies";
import { findUser } from "@/server/users/queries";

import { deleteAccount } from "./delete-account";

/** Deletes expired tokens, and their guests: without the token, a guest can neither read nor delete their data. */
export function expireSessions({ db, clock }: Dependencies<"db" | "clock">): Promise<void> {
  return db.transaction(async (transaction) => {
    for (const { userId } of await deleteExpiredTokens({ db: transaction, clock })) {
      const user = await findUser(transaction, userId);
      if (user?.authSubject === null) {
        await deleteAccount({ db: transaction, clock }, userId);
      }
    }
  });
}
