import { and, eq, inArray, ne } from "drizzle-orm";

import { hashToken } from "@/server/auth/tokens";
import type { Database } from "@/server/db/database";
import { type PushTicketRow, pushTickets, pushTokens } from "@/server/db/schema/push";
import { lockUser } from "@/server/users/queries";
import type { PushRegistration } from "@/shared/api/ringing";

/** Makes the device the only one that rings for `userId`, and `userId` the only user that it rings for. */
export function savePushToken(
  db: Database,
  userId: string,
  sessionToken: string,
  { pushToken, platform }: PushRegistration,
): Promise<void> {
  const values = { userId, platform, authTokenHash: hashToken(sessionToken) };
  return db.transaction(async (transaction) => {
    await lockUser(transaction, userId);
    await transaction.delete(pushTokens).where(and(eq(pushTokens.userId, userId), ne(pushTokens.pushToken, pushToken)));
    await transaction
      .insert(pushTokens)
      .values({ pushToken, ...values })
      .onConflictDoUpdate({ target: pushTokens.pushToken, set: values });
  });
}

/** Omits each ticket whose token was deleted while its message was being sent. */
export function insertPushTickets(db: Database, tickets: PushTicketRow[]): Promise<void> {
  const ticketTokens = tickets.map((ticket) => ticket.pushToken);
  return db.transaction(async (transaction) => {
    const tokenRows = await transaction
      .select()
      .from(pushTokens)
      .where(inArray(pushTokens.pushToken, ticketTokens))
      .for("key share");
    const storedTokens = new Set(tokenRows.map((row) => row.pushToken));
    const validTickets = tickets.filter((ticket) => storedTokens.has(ticket.pushToken));
    if (validTickets.length > 0) {
      await transaction.insert(pushTickets).values(validTickets).onConflictDoNothing();
    }
  });
}
