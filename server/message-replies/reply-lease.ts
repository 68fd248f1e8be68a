import { and, eq, inArray, isNull, lte, or, type SQL, sql } from "drizzle-orm";

import type { Database } from "@/server/db/database";
import { type MessageRow, messages } from "@/server/db/schema/messages";
import { users } from "@/server/db/schema/users";
import type { Dependencies } from "@/server/dependencies";
import { MINUTE_MS } from "@/shared/durations";

export const REPLY_LEASE_MS = MINUTE_MS;

function matchUnleasedMessages(now: Date): SQL | undefined {
  return and(
    eq(messages.isAwaitingReply, true),
    or(isNull(messages.replyLeaseExpiresAt), lte(messages.replyLeaseExpiresAt, now)),
  );
}

/**
 * Takes the lease on the user's oldest unanswered message and counts an attempt. Returns undefined if there is none or
 * its lease is held, so a user's replies are generated one at a time and in order, across processes.
 */
export async function acquireReplyLease(
  { db, clock }: Dependencies<"db" | "clock">,
  userId: string,
): Promise<MessageRow | undefined> {
  const now = clock.now();
  const oldestUnansweredId = db
    .select({ id: messages.id })
    .from(messages)
    .where(and(eq(messages.userId, userId), eq(messages.isAwaitingReply, true)))
    .orderBy(messages.seq)
    .limit(1);
  const [message] = await db
    .update(messages)
    .set({
      replyAttemptCount: sql`${messages.replyAttemptCount} + 1`,
      replyLeaseExpiresAt: new Date(now.getTime() + REPLY_LEASE_MS),
    })
    .where(and(inArray(messages.id, oldestUnansweredId), matchUnleasedMessages(now)))
    .returning();
  return message;
}

/** Does nothing if the lease has expired and a later attempt holds it. */
export async function releaseReplyLease(db: Database, { id, replyAttemptCount }: MessageRow): Promise<void> {
  await db
    .update(messages)
    .set({ replyLeaseExpiresAt: null })
    .where(and(eq(messages.id, id), eq(messages.replyAttemptCount, replyAttemptCount)));
}

export function listUsersAwaitingReply({ db, clock }: Dependencies<"db" | "clock">): Promise<{ userId: string }[]> {
  return db
    .selectDistinct({ userId: messages.userId })
    .from(messages)
    .innerJoin(users, and(eq(users.id, messages.userId), isNull(users.deletedAt)))
    .where(matchUnleasedMessages(clock.now()));
}
