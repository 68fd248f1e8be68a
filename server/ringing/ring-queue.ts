import { and, eq, inArray, lte } from "drizzle-orm";

import type { Database } from "@/server/db/database";
import { runExclusiveTransaction } from "@/server/db/exclusive-transaction";
import { type QueuedRingRow, queuedRings } from "@/server/db/schema/schedule";
import { users } from "@/server/db/schema/users";
import type { PushDependencies } from "@/server/push/push-delivery";
import { MAX_MESSAGES_PER_REQUEST } from "@/server/push/push-sender";
import { listDueZonedOccurrences, queueDueSlots, type ZonedOccurrence } from "@/server/schedule/queue-due-slots";
import { MAX_RING_DELAY_MS } from "@/shared/ring-rules";

import { type RingBatch, sendRingAlerts } from "./ring-alerts";
import { startRings } from "./start-rings";

/** Enough to reach the push rate limit with responses of 500 ms. More would start rings long before their push. */
const CONCURRENT_BATCH_COUNT = 3;

/** Removes one batch of due rings from the queue, after locking their users. */
async function dequeueDueRings(transaction: Database, now: Date, userId?: string): Promise<QueuedRingRow[]> {
  const isDue = lte(queuedRings.dueAt, now);
  const lockedUsers = await transaction
    .select({ id: users.id })
    .from(queuedRings)
    .innerJoin(users, eq(users.id, queuedRings.userId))
    .where(and(isDue, userId === undefined ? undefined : eq(users.id, userId)))
    .orderBy(queuedRings.dueAt)
    .limit(MAX_MESSAGES_PER_REQUEST)
    .for("no key update", { of: users });
  const userIds = lockedUsers.map((user) => user.id);
  return transaction
    .delete(queuedRings)
    .where(and(isDue, inArray(queuedRings.userId, userIds)))
    .returning();
}

/** Returns null when no ring is due. */
function startNextBatch({ db, clock }: PushDependencies, userId?: string): Promise<RingBatch | null> {
  return runExclusiveTransaction(db, "rings", async (transaction) => {
    const now = clock.now();
    const dueRings = await dequeueDueRings(transaction, now, userId);
    const unexpiredRings = dueRings.filter(({ dueAt }) => now.getTime() - dueAt.getTime() <= MAX_RING_DELAY_MS);
    return dueRings.length > 0 ? startRings(transaction, now, unexpiredRings) : null;
  });
}

/** Starts the due rings of `userId`, or of all users. Each batch starts just before its push, so it gets its full timeout. */
export async function startQueuedRings(dependencies: PushDependencies, userId?: string): Promise<void> {
  let batch = await startNextBatch(dependencies, userId);
  while (batch) {
    await sendRingAlerts(dependencies, batch);
    batch = await startNextBatch(dependencies, userId);
  }
}

/** Alternates between queueing and starting rings, until no slot that matches `occurrences` remains. */
async function ringMatchingSlots(dependencies: PushDependencies, occurrences: ZonedOccurrence[]): Promise<void> {
  let queuedRingCount: number;
  do {
    queuedRingCount = await queueDueSlots(dependencies.db, occurrences);
    await startQueuedRings(dependencies);
  } while (queuedRingCount > 0);
}

/** The minute tick. Any number of processes can run it at once, and the next tick finishes an interrupted one. */
export async function ringDueSlots(dependencies: PushDependencies): Promise<void> {
  const occurrences = await listDueZonedOccurrences(dependencies.db, dependencies.clock.now());
  await Promise.all(Array.from({ length: CONCURRENT_BATCH_COUNT }, () => ringMatchingSlots(dependencies, occurrences)));
}
